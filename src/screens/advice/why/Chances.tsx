import { percent } from '../../../baseball/format';
import type { Explanation } from '../../../baseball/tactics/types';
import { Box, Row } from '../../../ui/Box';
import { Meter } from '../../../ui/Meter';
import { Stat } from '../../../ui/Stat';
import { Text } from '../../../ui/Text';
import type { Color } from '../../../ui/theme';
import { WrapItem } from '../../../ui/WrapItem';
import { needSentence } from './sentences';

function Chance({ label, chance, color }: { label: string; chance: number; color: Color }) {
  const value = chance > 1 ? 'Over 100%' : percent(Math.max(0, chance), 1);
  return (
    <WrapItem basis={130} gap="xs">
      <Stat isOnBoard label={label} value={value} />
      <Meter label={label} fraction={chance} color={color} track="boardRaised" />
    </WrapItem>
  );
}

/** The success chance expected, beside the one needed. */
export function Chances({ explanation }: { explanation: Explanation }) {
  const { successChance, neededChance, successMeans } = explanation;
  const need = needSentence(explanation);
  return (
    <Box backgroundColor="board" borderRadius="m" padding="l" gap="s">
      <Row flexWrap="wrap" gap="l" marginBottom="xs">
        <Chance label="Success expected" chance={successChance} color="accent" />
        {neededChance !== null && (
          <Chance label="Success needed" chance={neededChance} color="onBoardMuted" />
        )}
      </Row>
      {!!need && <Text color="onBoard">{need}</Text>}
      <Text variant="small" color="onBoardMuted">
        What counts as success: {successMeans}
      </Text>
    </Box>
  );
}
