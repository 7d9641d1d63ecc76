import { fullName } from '../../baseball/player-names';
import type { Decision, Report } from '../../baseball/report/report';
import { pitchingDay } from '../../baseball/report/words';
import { Box, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { useLayout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { WrapItem } from '../../ui/WrapItem';
import { LineScoreBoard } from './LineScoreBoard';

const MAX_HEADLINE_SCALE = 1.1;

function PitcherOfRecord({ title, pitcher }: Decision) {
  return (
    <WrapItem accessible role="group" aria-label={`${title}: ${fullName(pitcher)}`} basis={200}>
      <Text variant="strong" color="onBoard">
        <Text variant="label" color="accent">
          {title}
        </Text>
        {`  ${fullName(pitcher)}`}
      </Text>
      <Text variant="small" color="onBoardMuted">
        {pitchingDay(pitcher.line)}
      </Text>
    </WrapItem>
  );
}

interface ResultBoardProps {
  report: Report;
  onChangeDecisions: () => void;
}

/** The result, the line score and the pitchers of record, on the scoreboard's green. */
export function ResultBoard({ report, onChangeDecisions }: ResultBoardProps) {
  const { isNarrow, isWide } = useLayout();
  return (
    <Box gap="m" padding={isNarrow ? 'm' : 'l'} borderRadius="m" backgroundColor="board">
      <Box>
        <Text variant="label" color="accent">
          {report.standing}
        </Text>
        <Text
          role="heading"
          variant={isWide ? 'display' : 'title'}
          color="onBoard"
          maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
        >
          {report.headline}
        </Text>
      </Box>
      <LineScoreBoard report={report} />
      {report.winner && (
        <Row flexWrap="wrap" gap="m" paddingTop="m" borderTopWidth={1} borderColor="boardLine">
          {report.decisions.map((decision) => (
            <PitcherOfRecord key={decision.title} {...decision} />
          ))}
          {report.decisions.length === 0 && (
            <Text variant="small" color="onBoardMuted" flex={1}>
              No pitcher has the win or the loss.
            </Text>
          )}
          <Button
            label="Change win, loss and save"
            text="Change"
            kind="board"
            icon="edit"
            onPress={onChangeDecisions}
          />
        </Row>
      )}
    </Box>
  );
}
