import {
  DH_RULE_NAMES,
  LINEUP_SIZE_NAMES,
  REENTRY_NAMES,
} from '../../../baseball/pregame/rule-words';
import { Card } from '../../../ui/Card';
import { namedOptions } from '../../../ui/Segmented';
import { Select } from '../../../ui/Select';
import { Toggle } from '../../../ui/Toggle';
import type { RulesProps } from './rules-props';

export function LineupRules({ rules, onChange }: RulesProps) {
  return (
    <Card title="Lineup">
      <Select
        label="Length"
        choices={namedOptions(LINEUP_SIZE_NAMES)}
        value={rules.lineupSize}
        onChange={(lineupSize) => onChange({ lineupSize })}
      />
      <Select
        label="Designated hitter"
        choices={namedOptions(DH_RULE_NAMES)}
        value={rules.designatedHitter}
        onChange={(designatedHitter) => onChange({ designatedHitter })}
      />
      <Select
        label="Re-entry"
        choices={namedOptions(REENTRY_NAMES)}
        value={rules.reentry}
        onChange={(reentry) => onChange({ reentry })}
      />
      <Toggle
        label="Courtesy runners"
        hint="The player who was run for stays in the game."
        value={rules.courtesyRunners}
        onChange={(courtesyRunners) => onChange({ courtesyRunners })}
      />
      <Toggle
        label="An empty slot is an out"
        hint="When a batter leaves and nobody replaces him. Otherwise his turn is skipped."
        value={rules.emptySlotIsOut}
        onChange={(emptySlotIsOut) => onChange({ emptySlotIsOut })}
      />
    </Card>
  );
}
