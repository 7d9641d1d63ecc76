import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** A screen can stay open in one tab while an import or an erase removes its subject in another. */
export function Gone({ what }: { what: 'Team' | 'Player' }) {
  return (
    <Screen title={what}>
      <EmptyState
        icon="teams"
        title={`This ${what.toLowerCase()} is gone`}
        message="It is no longer on this device. Go back to see what is."
      />
    </Screen>
  );
}
