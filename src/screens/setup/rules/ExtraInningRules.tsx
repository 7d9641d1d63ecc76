import { EMPTY, maskOf } from '../../../baseball/bases/bases';
import { basesName } from '../../../baseball/bases/names';
import { ordinal } from '../../../baseball/format';
import { MOST_INNINGS } from '../../../baseball/scoring/rules';
import { BasesPicker } from '../../../ui/Bases';
import { Row } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import type { RulesProps } from './rules-props';

export function ExtraInningRules({ rules: { innings, ties, tiebreak }, onChange }: RulesProps) {
  const usualTiebreak = { fromInning: innings + 1, bases: maskOf([2]), outs: 0 };
  return (
    <Card title="Extra innings">
      <Toggle
        label="Ties stand"
        hint="A game that is tied after its last inning can end there."
        value={ties}
        onChange={(isOn) => onChange({ ties: isOn })}
      />
      <Toggle
        label="Tiebreak runners"
        hint="The previous batters start on base. You can choose others in the game."
        value={tiebreak !== null}
        onChange={(isOn) => onChange({ tiebreak: isOn ? usualTiebreak : null })}
      />
      {tiebreak && (
        <>
          <Row>
            <Text variant="strong" flex={1}>
              {basesName(tiebreak.bases)}
            </Text>
            <BasesPicker
              bases={tiebreak.bases}
              onChange={(bases) =>
                bases !== EMPTY && onChange({ tiebreak: { ...tiebreak, bases } })
              }
            />
          </Row>
          <Stepper
            label="From inning"
            value={tiebreak.fromInning}
            min={1}
            max={MOST_INNINGS}
            format={ordinal}
            onChange={(fromInning) => onChange({ tiebreak: { ...tiebreak, fromInning } })}
          />
          <Stepper
            label="Outs to start"
            value={tiebreak.outs}
            min={0}
            max={2}
            onChange={(outs) => onChange({ tiebreak: { ...tiebreak, outs } })}
          />
        </>
      )}
    </Card>
  );
}
