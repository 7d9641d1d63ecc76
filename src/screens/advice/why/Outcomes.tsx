import { gain, percent } from '../../../baseball/format';
import type { ExplainedOutcome, Explanation } from '../../../baseball/tactics/types';
import type { Basis } from '../../../baseball/vocabulary';
import { Box, Row, type BoxProps } from '../../../ui/Box';
import { Icon } from '../../../ui/Icon';
import { Figures, Text } from '../../../ui/Text';
import { GAIN_TITLES } from '../verdict';
import { getMarginOverSwingAway, roundChances } from './rounding';

const FIGURE = { minWidth: 60, textAlign: 'right' } as const;

function Line(props: BoxProps) {
  return (
    <Row role="row" paddingVertical="xs" paddingHorizontal="s" borderColor="line" {...props} />
  );
}

function Outcome({ outcome, basis }: { outcome: ExplainedOutcome; basis: Basis }) {
  const { label, chance, value, isSuccess } = outcome;
  return (
    <Line borderBottomWidth={1}>
      <Row
        accessible
        role="cell"
        aria-label={`${label}: ${isSuccess ? 'works' : 'fails'}`}
        flex={1}
      >
        <Icon
          name={isSuccess ? 'check' : 'close'}
          color={isSuccess ? 'primaryInk' : 'muted'}
          size={16}
        />
        <Text variant="small" color="ink" flex={1}>
          {label}
        </Text>
      </Row>
      <Figures role="cell" {...FIGURE}>
        {percent(chance, 1)}
      </Figures>
      <Figures
        role="cell"
        variant="strong"
        color={value < 0 ? 'dangerInk' : 'primaryInk'}
        {...FIGURE}
      >
        {gain(value, basis)}
      </Figures>
    </Line>
  );
}

function SummaryRow({ label, chance, value }: { label: string; chance?: string; value: string }) {
  return (
    <Line backgroundColor="ground">
      <Text role="rowheader" variant="smallStrong" flex={1}>
        {label}
      </Text>
      <Figures role="cell" variant="strong" {...FIGURE}>
        {chance}
      </Figures>
      <Figures role="cell" variant="strong" {...FIGURE}>
        {value}
      </Figures>
    </Line>
  );
}

export function Outcomes({ explanation }: { explanation: Explanation }) {
  const { tactic, outcomes, swingAwayGain, basis } = explanation;
  return (
    <Box role="table" aria-label="Outcomes">
      <Line backgroundColor="sunken">
        <Text role="columnheader" variant="label" flex={1}>
          Outcome
        </Text>
        <Text role="columnheader" variant="label" {...FIGURE}>
          Chance
        </Text>
        <Text role="columnheader" variant="label" {...FIGURE}>
          {GAIN_TITLES[basis]}
        </Text>
      </Line>
      {roundChances(outcomes).map((outcome) => (
        <Outcome key={outcome.label} outcome={outcome} basis={basis} />
      ))}
      <SummaryRow label="On average" chance="100%" value={gain(explanation.gain, basis)} />
      {tactic !== 'swingAway' && (
        <>
          <SummaryRow label="Swinging away instead" value={gain(swingAwayGain, basis)} />
          <SummaryRow label="Difference" value={gain(getMarginOverSwingAway(explanation), basis)} />
        </>
      )}
    </Box>
  );
}
