import { memo } from 'react';
import { ordinal } from '../../baseball/format';
import { pitchCount } from '../../baseball/pitching/warnings';
import { useGameSelector } from '../../state/game';
import { Box, Row } from '../../ui/Box';
import { Figures, Text } from '../../ui/Text';

const Inning = memo(function Inning({ inning, pitches }: { inning: number; pitches: number }) {
  return (
    <Box
      accessible
      role="listitem"
      aria-label={`${ordinal(inning)} inning: ${pitchCount(pitches)}`}
      flex={1}
      minWidth={20}
    >
      <Figures variant="label" letterSpacing={0} textAlign="center" allowFontScaling={false}>
        {inning}
      </Figures>
      <Box
        borderRadius="s"
        paddingVertical="xxs"
        backgroundColor={pitches > 0 ? 'primarySoft' : 'ground'}
      >
        <Figures
          variant="strong"
          textAlign="center"
          color={pitches > 0 ? 'ink' : 'muted'}
          allowFontScaling={false}
        >
          {pitches || '·'}
        </Figures>
      </Box>
    </Box>
  );
});

export function PitchesByInning({ pitches }: { pitches: readonly number[] }) {
  const innings = useGameSelector(({ state }) =>
    Math.max(state.setup.rules.innings, state.situation.inning),
  );
  return (
    <Row flexWrap="wrap" rowGap="none">
      <Text variant="label">{'Pitches\nby inning'}</Text>
      <Row role="list" aria-label="Pitches by inning" flex={1} flexWrap="wrap" gap="xxs">
        {Array.from({ length: innings }, (_, index) => (
          <Inning key={index} inning={index + 1} pitches={pitches[index] ?? 0} />
        ))}
      </Row>
    </Row>
  );
}
