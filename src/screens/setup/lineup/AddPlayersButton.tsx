import type { TeamId } from '../../../baseball/vocabulary';
import { Button } from '../../../ui/Button';
import { useStack } from '../../navigation/routes';

export function AddPlayersButton({ teamId }: { teamId: TeamId }) {
  const stack = useStack();
  return (
    <Button
      label="Add players"
      icon="addPlayer"
      kind="quiet"
      paddingHorizontal="xs"
      onPress={() => stack.push('ImportRoster', { teamId })}
    />
  );
}
