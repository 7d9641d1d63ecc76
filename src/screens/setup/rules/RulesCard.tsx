import { useState } from 'react';
import { counted } from '../../../baseball/format';
import { describeRules, rulePresetOf } from '../../../baseball/pregame/rule-words';
import { withRules } from '../../../baseball/pregame/setup-draft';
import { MOST_SCHEDULED_INNINGS, RULE_PRESETS, type Rules } from '../../../baseball/scoring/rules';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Select } from '../../../ui/Select';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { Toggle } from '../../../ui/Toggle';
import type { DraftProps } from '../draft-props';
import { RulesSheet } from './RulesSheet';

const PRESETS = Object.values(RULE_PRESETS).map(({ name, rules }) => ({
  value: rules,
  label: name,
  detail: [counted(rules.innings, 'inning'), ...describeRules(rules)].join(' · '),
}));

export function RulesCard({ draft, onChange }: DraftProps) {
  const [isEditing, setEditing] = useState(false);
  const { rules } = draft;
  const change = (changes: Partial<Rules>) =>
    onChange((now) => withRules(now, { ...now.rules, ...changes }));

  return (
    <Card
      title="Rules"
      action={
        <Button
          label="Edit rules"
          icon="sliders"
          kind="quiet"
          paddingHorizontal="xs"
          onPress={() => setEditing(true)}
        />
      }
    >
      <Select
        label="Rule set"
        placeholder="Your own"
        choices={PRESETS}
        value={rulePresetOf(rules)?.rules}
        onChange={change}
      />
      <Text variant="small">{describeRules(rules).join(' · ')}</Text>
      <Stepper
        label="Innings"
        value={rules.innings}
        min={1}
        max={MOST_SCHEDULED_INNINGS}
        onChange={(innings) => change({ innings })}
      />
      <Toggle
        label="Show advice"
        hint="Turn it off where a tablet is allowed for scoring only."
        value={draft.showAdvice}
        onChange={(showAdvice) => onChange((now) => ({ ...now, showAdvice }))}
      />
      {isEditing && (
        <RulesSheet rules={rules} onChange={change} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
