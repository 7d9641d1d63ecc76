import { useGameSelector } from '../../state/game';
import { usePlayer } from '../../state/players';
import { Box } from '../../ui/Box';
import { Text } from '../../ui/Text';

/** Our estimate of their pitcher, and our note on him. An unnamed pitcher has neither. */
export function PitcherScouting() {
  const pitcher = usePlayer(useGameSelector(({ state }) => state.teams.them.pitcher));
  if (!pitcher) return null;
  const { ratings, notes } = pitcher;
  return (
    <Box padding="m" gap="xxs" borderTopWidth={1} borderColor="line">
      <Text variant="label">Scouting</Text>
      <Text variant="strong">{`Stuff ${ratings.stuff} of 5, control ${ratings.control} of 5`}</Text>
      {!!notes && <Text>{notes}</Text>}
    </Box>
  );
}
