import { gain, percent } from '../../baseball/format';
import type { Moment } from '../../baseball/report/moments';
import { Box, Row } from '../../ui/Box';
import { IconButton } from '../../ui/Button';
import { Figures, Text } from '../../ui/Text';

/** Room for a play of two lines, so that stepping through the game moves nothing. */
const WORDS_HEIGHT = 64;

interface PlayStepperProps {
  moment: Moment;
  /** The index of the chart's last point. */
  last: number;
  onChoose: (index: number) => void;
}

/** Tells the chosen point's play. Points are too small to hit one by one, so it steps between them. */
export function PlayStepper({ moment, last, onChoose }: PlayStepperProps) {
  const { index, situation, play, score, chance, change } = moment;
  return (
    <Box
      role="group"
      aria-label="Chosen play"
      gap="xs"
      paddingHorizontal="l"
      paddingVertical="s"
      borderTopWidth={1}
      borderColor="line"
    >
      <Row>
        <Figures variant="title">{percent(chance)}</Figures>
        <Text variant="small" flex={1}>
          {index > 0 && (
            <Text variant="smallStrong" color={change < 0 ? 'dangerInk' : 'primaryInk'}>
              {`${gain(change, 'wins')}  `}
            </Text>
          )}
          {score}
        </Text>
        <IconButton
          label="Previous play"
          icon="back"
          kind="secondary"
          disabled={index === 0}
          onPress={() => onChoose(index - 1)}
        />
        <IconButton
          label="Next play"
          icon="forward"
          kind="secondary"
          disabled={index === last}
          onPress={() => onChoose(index + 1)}
        />
      </Row>
      <Box aria-live="polite" minHeight={WORDS_HEIGHT}>
        <Text variant="strong">{play}</Text>
        <Text variant="small">{situation}</Text>
      </Box>
    </Box>
  );
}
