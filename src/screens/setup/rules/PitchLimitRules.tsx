import { counted } from '../../../baseball/format';
import {
  HIGHEST_PITCH_LIMIT,
  MOST_LIMITED_DAYS,
  PITCH_LIMIT_PRESETS,
  type PitchLimit,
} from '../../../baseball/pitching/pitch-limit';
import { pitchLimitPresetOf } from '../../../baseball/pregame/rule-words';
import { Row } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Field } from '../../../ui/Field';
import { Select } from '../../../ui/Select';
import { Stepper } from '../../../ui/Stepper';
import { Toggle } from '../../../ui/Toggle';
import type { RulesProps } from './rules-props';

const PRESETS = Object.values(PITCH_LIMIT_PRESETS).map(({ name, limit }) => ({
  value: limit,
  label: name,
}));

/** `usual` is where each limit starts when it is turned on. */
const LIMITS = [
  {
    key: 'daily',
    name: 'Daily limit',
    unit: 'Pitches in a day',
    usual: 100,
    max: HIGHEST_PITCH_LIMIT,
    step: 1,
  },
  {
    key: 'weekly',
    name: 'Weekly limit',
    unit: 'Pitches in seven days',
    usual: 200,
    max: HIGHEST_PITCH_LIMIT,
    step: 5,
  },
  {
    key: 'daysInARow',
    name: 'Limit on days in a row',
    unit: 'Days in a row',
    usual: 2,
    max: MOST_LIMITED_DAYS,
    step: 1,
  },
] as const;

const USUAL_REST_STEP = 15;

export function PitchLimitRules({ rules: { pitchLimit }, onChange }: RulesProps) {
  const change = (changes: Partial<PitchLimit>) =>
    onChange({ pitchLimit: { ...pitchLimit, ...changes } });

  return (
    <Card title="Pitch limits">
      <Select
        label="Pitch limit"
        placeholder="Your own"
        choices={PRESETS}
        value={pitchLimitPresetOf(pitchLimit)?.limit}
        onChange={change}
      />
      {LIMITS.map((limit) => (
        <OptionalLimit
          key={limit.key}
          limit={limit}
          value={pitchLimit[limit.key]}
          onChange={(value) => change({ [limit.key]: value })}
        />
      ))}
      <RestThresholds
        thresholds={pitchLimit.restThresholds}
        onChange={(restThresholds) => change({ restThresholds })}
      />
    </Card>
  );
}

interface OptionalLimitProps {
  limit: (typeof LIMITS)[number];
  value: number | null;
  onChange: (value: number | null) => void;
}

function OptionalLimit({
  limit: { name, unit, usual, max, step },
  value,
  onChange,
}: OptionalLimitProps) {
  return (
    <>
      <Toggle
        label={name}
        value={value !== null}
        onChange={(isOn) => onChange(isOn ? usual : null)}
      />
      {value !== null && (
        <Stepper label={unit} value={value} min={step} max={max} step={step} onChange={onChange} />
      )}
    </>
  );
}

interface RestThresholdsProps {
  thresholds: number[];
  onChange: (thresholds: number[]) => void;
}

function RestThresholds({ thresholds, onChange }: RestThresholdsProps) {
  const last = thresholds.at(-1);
  const next = (last ?? 0) + USUAL_REST_STEP;
  const hint =
    last === undefined
      ? 'No rest is required.'
      : `More than ${last} pitches: ${counted(thresholds.length, 'day')} of rest.`;

  return (
    <Field label="Rest after a day’s pitches" hint={hint}>
      {thresholds.map((pitches, days) => (
        <Stepper
          key={days}
          label={days === 0 ? 'No rest up to' : `${counted(days, 'day')} up to`}
          value={pitches}
          min={(thresholds[days - 1] ?? 0) + 1}
          max={(thresholds[days + 1] ?? HIGHEST_PITCH_LIMIT) - 1}
          onChange={(most) =>
            onChange(thresholds.map((old, other) => (other === days ? most : old)))
          }
        />
      ))}
      <Row flexWrap="wrap" marginVertical="xs">
        <Button
          label="Add a step"
          flexGrow={1}
          disabled={thresholds.length >= MOST_LIMITED_DAYS || next > HIGHEST_PITCH_LIMIT}
          onPress={() => onChange([...thresholds, next])}
        />
        <Button
          label="Remove a step"
          flexGrow={1}
          disabled={last === undefined}
          onPress={() => onChange(thresholds.slice(0, -1))}
        />
      </Row>
    </Field>
  );
}
