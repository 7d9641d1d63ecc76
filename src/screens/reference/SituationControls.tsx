import { basesName } from '../../baseball/bases/names';
import { WIDEST_LEAD } from '../../baseball/expectancy/win-lookup';
import { ordinal, signed } from '../../baseball/format';
import { MOST_SCHEDULED_INNINGS } from '../../baseball/scoring/rules';
import { BasesPicker } from '../../ui/Bases';
import { Box, Row } from '../../ui/Box';
import { numberOptions, Segmented, type Option } from '../../ui/Segmented';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { WrapItem } from '../../ui/WrapItem';
import { BALLS, OUTS, STRIKES, type SituationProps } from './situation';

/** Every extra inning has the values of the last scheduled one. */
const LATEST_INNING = 15;

const HALF_OPTIONS = [
  { value: 'top', label: 'Top' },
  { value: 'bottom', label: 'Bottom' },
] as const;

const COUNTERS = [
  { field: 'outs', label: 'Outs', options: numberOptions(OUTS) },
  { field: 'balls', label: 'Balls', options: numberOptions(BALLS) },
  { field: 'strikes', label: 'Strikes', options: numberOptions(STRIKES) },
] as const;

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value>(props: ChoiceRowProps<Value>) {
  return (
    <Row>
      <Text variant="strong" flex={1}>
        {props.label}
      </Text>
      <Box minWidth={188}>
        <Segmented {...props} />
      </Box>
    </Row>
  );
}

export function SituationControls({ situation, onChange }: SituationProps) {
  return (
    <Row flexWrap="wrap" alignItems="flex-end" columnGap="xl">
      <WrapItem basis={250} gap="s">
        <Row>
          <Box flex={1}>
            <Text variant="strong">Runners</Text>
            <Text variant="small">{basesName(situation.bases)}</Text>
          </Box>
          <BasesPicker bases={situation.bases} onChange={(bases) => onChange({ bases })} />
        </Row>
        {COUNTERS.map(({ field, ...choice }) => (
          <ChoiceRow
            key={field}
            {...choice}
            value={situation[field]}
            onChange={(value) => onChange({ [field]: value })}
          />
        ))}
      </WrapItem>
      <WrapItem basis={250} gap="s">
        <ChoiceRow
          label="Half"
          options={HALF_OPTIONS}
          value={situation.half}
          onChange={(half) => onChange({ half })}
        />
        <Stepper
          label="Inning"
          value={situation.inning}
          min={1}
          max={LATEST_INNING}
          format={ordinal}
          onChange={(inning) => onChange({ inning })}
        />
        <Stepper
          label="Lead"
          hint="Of the team at bat"
          value={situation.lead}
          min={-WIDEST_LEAD}
          max={WIDEST_LEAD}
          format={(lead) => signed(lead, 0)}
          onChange={(lead) => onChange({ lead })}
        />
        <Stepper
          label="Game length"
          hint="In innings"
          value={situation.innings}
          min={1}
          max={MOST_SCHEDULED_INNINGS}
          onChange={(innings) => onChange({ innings })}
        />
      </WrapItem>
    </Row>
  );
}
