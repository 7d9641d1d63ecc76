import { gain } from '../../baseball/format';
import { shortName } from '../../baseball/player-names';
import {
  comparisonOf,
  leadingOptions,
  OUTCOME_NAMES,
  outlookOf,
  UNIT_NAMES,
  verdictOf,
} from '../../baseball/report/calls';
import type { ReportedCall } from '../../baseball/report/report';
import { situationName, stakesOf } from '../../baseball/report/words';
import { TACTIC_NAMES } from '../../baseball/tactics/names';
import { useGameCommands } from '../../state/game';
import { Badge } from '../../ui/Badge';
import { BasesGlyph } from '../../ui/Bases';
import { Box, Row } from '../../ui/Box';
import { Segmented } from '../../ui/Segmented';
import { Figures, Text } from '../../ui/Text';

/** Three parts side by side on a tablet, which wrap one under another as the window narrows. */
const PART = { flexGrow: 1, flexShrink: 1, flexBasis: 290, gap: 'xs' } as const;
const FIGURE_WIDTH = 46;

const OUTCOMES = (['success', 'fail', 'pending'] as const).map((value) => ({
  value,
  label: OUTCOME_NAMES[value],
}));

function Decision({ call }: { call: ReportedCall }) {
  return (
    <Box {...PART}>
      <Row>
        <BasesGlyph bases={call.situation.bases} />
        <Text variant="heading" flex={1}>
          {TACTIC_NAMES[call.tactic]} · {shortName(call.who)}
        </Text>
      </Row>
      <Text variant="small">{`${situationName(call.situation)}\n${stakesOf(call)}`}</Text>
      <Row>
        <Badge
          text={verdictOf(call)}
          tone={call.isGood ? 'good' : 'bad'}
          icon={call.isGood ? 'check' : 'warning'}
        />
      </Row>
      <Text variant="small">{comparisonOf(call)}</Text>
    </Box>
  );
}

function AdviceShown({ call }: { call: ReportedCall }) {
  const { basis } = call.shown;
  return (
    <Box {...PART}>
      <Row justifyContent="space-between" paddingHorizontal="xs">
        <Text variant="label" flexShrink={1}>
          The advisor showed
        </Text>
        <Text variant="label">{UNIT_NAMES[basis]}</Text>
      </Row>
      <Box>
        {leadingOptions(call).map((option) => {
          const isCalled = option.tactic === call.tactic;
          const variant = isCalled ? 'smallStrong' : 'small';
          return (
            <Row
              key={option.tactic}
              paddingHorizontal="xs"
              paddingVertical="xxs"
              borderRadius="s"
              backgroundColor={isCalled ? 'accentSoft' : 'clear'}
            >
              <Text variant={variant} flex={1}>
                {TACTIC_NAMES[option.tactic]}
                {isCalled && ' (called)'}
              </Text>
              <Figures variant={variant}>{option.share}%</Figures>
              <Figures variant={variant} minWidth={FIGURE_WIDTH} textAlign="right">
                {gain(option.gain, basis)}
              </Figures>
            </Row>
          );
        })}
      </Box>
      <Text variant="small" paddingHorizontal="xs">
        {outlookOf(call)}
      </Text>
    </Box>
  );
}

function Outcome({ call }: { call: ReportedCall }) {
  const { apply } = useGameCommands();
  return (
    <Box {...PART}>
      <Text variant="label">What happened</Text>
      <Segmented
        label="Outcome"
        options={OUTCOMES}
        value={call.outcome}
        onChange={(outcome) =>
          outcome !== call.outcome && apply({ type: 'answer', call: call.id, outcome })
        }
      />
      <Text variant="small">{call.play ?? 'No play has settled this call.'}</Text>
      {call.outcome === 'pending' && call.likely && (
        <Text variant="smallStrong">Likely answer: {OUTCOME_NAMES[call.likely]}</Text>
      )}
    </Box>
  );
}

export function CallRow({ call, number }: { call: ReportedCall; number: number }) {
  return (
    <Row
      role="group"
      aria-label={`Call ${number}: ${TACTIC_NAMES[call.tactic]}`}
      flexWrap="wrap"
      alignItems="flex-start"
      columnGap="xl"
      rowGap="m"
      padding="l"
      borderTopWidth={1}
      borderColor="line"
    >
      <Decision call={call} />
      <AdviceShown call={call} />
      <Outcome call={call} />
    </Row>
  );
}
