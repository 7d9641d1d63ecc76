import type { Player } from '../../../baseball/player';
import { fullName } from '../../../baseball/player-names';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

export function NotesCard({ roster }: { roster: readonly Player[] }) {
  const noted = roster.filter(({ notes, archived }) => !archived && notes.trim() !== '');
  return (
    <Card title="Notes">
      {noted.length === 0 && (
        <Text variant="small">Tap a player to write down what you have seen.</Text>
      )}
      {noted.map((player) => (
        <Box key={player.id}>
          <Text variant="strong">{fullName(player)}</Text>
          <Text color="muted">{player.notes.trim()}</Text>
        </Box>
      ))}
    </Card>
  );
}
