import type { Team } from '../../../baseball/team';
import { Box } from '../../../ui/Box';
import { Text } from '../../../ui/Text';

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();

/** A team's initials on a plate: yellow for ours, green for an opponent's. */
export function Crest({ team: { name, isOwn } }: { team: Team }) {
  const size = isOwn ? 60 : 44;
  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="s"
      backgroundColor={isOwn ? 'accent' : 'boardRaised'}
    >
      <Text
        variant={isOwn ? 'title' : 'heading'}
        color={isOwn ? 'onAccent' : 'onBoard'}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </Box>
  );
}
