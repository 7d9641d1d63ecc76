import { getUnixTime } from 'date-fns/getUnixTime';
import { counted } from '../../baseball/format';
import { useGameHeaders } from '../../state/game-headers';
import { useSettings } from '../../state/settings';
import { useTeamLookup } from '../../state/teams';
import { Badge } from '../../ui/Badge';
import { Box, Row } from '../../ui/Box';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { dayAndTime } from './words';

/** Counts the games created after `lastBackupAt`, excluding the sample season. */
function useNewGameCount(lastBackupAt: string | null): number {
  const headers = useGameHeaders();
  const teams = useTeamLookup();
  return headers
    .filter(({ ourTeamId }) => !teams.get(ourTeamId)?.isSample)
    .filter(({ createdAt }) => !lastBackupAt || createdAt > getUnixTime(lastBackupAt)).length;
}

export function LastBackup() {
  const { lastBackupAt } = useSettings();
  const newGameCount = useNewGameCount(lastBackupAt);

  return (
    <Box gap="s">
      <Stat
        isOnBoard
        label="Last backup"
        value={lastBackupAt ? dayAndTime(lastBackupAt) : 'Never'}
      />
      {newGameCount > 0 && (
        <Row>
          <Badge
            tone="warning"
            icon="warning"
            text={`${counted(newGameCount, 'game')} not backed up`}
          />
        </Row>
      )}
      <Text variant="small" color="onBoardMuted" maxWidth={520}>
        Your teams and games are on this device only. Keep a backup file somewhere else, and import
        it to restore them or to move to another device.
      </Text>
    </Box>
  );
}
