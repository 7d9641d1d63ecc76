import {
  MOST_INNINGS,
  MOST_RUN_RULES,
  LARGEST_RUN_RULE,
  type Rules,
} from '../../../baseball/scoring/rules';
import { Box } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Stepper } from '../../../ui/Stepper';
import type { RulesProps } from './rules-props';

type RunRule = Rules['runRules'][number];

const USUAL_RULE: RunRule = { lead: 10, afterInning: 5 };

export function RunRules({ rules: { runRules }, onChange }: RulesProps) {
  const replace = (index: number, ...rule: RunRule[]) =>
    onChange({ runRules: runRules.flatMap((old, other) => (other === index ? rule : old)) });

  return (
    <Card title="Run rule" note="The app offers to end the game. It never does so by itself.">
      {runRules.map((rule, index) => (
        <Box key={index} gap="s" padding="m" borderRadius="m" backgroundColor="ground">
          <Stepper
            label="Lead"
            value={rule.lead}
            min={1}
            max={LARGEST_RUN_RULE}
            onChange={(lead) => replace(index, { ...rule, lead })}
          />
          <Stepper
            label="After inning"
            value={rule.afterInning}
            min={1}
            max={MOST_INNINGS}
            onChange={(afterInning) => replace(index, { ...rule, afterInning })}
          />
          <Button label="Remove this run rule" kind="quiet" onPress={() => replace(index)} />
        </Box>
      ))}
      <Button
        label="Add a run rule"
        icon="add"
        disabled={runRules.length >= MOST_RUN_RULES}
        onPress={() => onChange({ runRules: [...runRules, USUAL_RULE] })}
      />
    </Card>
  );
}
