import type { PlayerId } from '../../../baseball/vocabulary';
import { useDevice } from '../../../device/context';
import { useCommands } from '../../../state/commands';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';

export function ArchivedNotice({ playerId }: { playerId: PlayerId }) {
  const device = useDevice();
  const { restorePlayer } = useCommands();

  async function restore() {
    if ((await restorePlayer(playerId)).ok)
      device.toast({ kind: 'done', title: 'Player restored' });
  }

  return (
    <Notice
      tone="warning"
      text="This player is archived: kept in the records, but left out of new lineups."
    >
      <Button label="Restore player" icon="restore" onPress={restore} />
    </Notice>
  );
}
