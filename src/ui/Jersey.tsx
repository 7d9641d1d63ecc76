import { Box } from './Box';
import { Text } from './Text';

/** A player's number on a scoreboard plate. */
export function Jersey({ number, isLarge }: { number: number | null; isLarge?: boolean }) {
  const size = isLarge ? 72 : 38;
  return (
    <Box
      minWidth={size}
      minHeight={size}
      paddingHorizontal="xxs"
      alignItems="center"
      justifyContent="center"
      borderRadius="s"
      backgroundColor="boardRaised"
    >
      <Text variant={isLarge ? 'display' : 'heading'} color="onBoard">
        {number ?? '–'}
      </Text>
    </Box>
  );
}
