import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function GamesScreen() {
  return (
    <Screen title="Games">
      <EmptyState icon="ball" title="No games yet" message="Start by making your team." />
    </Screen>
  );
}
