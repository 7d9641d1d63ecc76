import { format } from 'date-fns/format';
import { useCommands } from '../../state/commands';
import { ERA_INNINGS, useSettings } from '../../state/settings';
import { Card } from '../../ui/Card';
import { Select } from '../../ui/Select';
import { SettingChoice } from './SettingChoice';

const ERA_OPTIONS = ERA_INNINGS.map((value) => ({ value, label: `${value} innings` }));

const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: format(new Date(0, index), 'MMMM'),
}));

export function StatisticsCard() {
  const { seasonFirstMonth } = useSettings();
  const { updateSettings } = useCommands();
  return (
    <Card title="Statistics">
      <SettingChoice name="eraInnings" label="ERA is earned runs per" options={ERA_OPTIONS} />
      <Select
        label="A season starts in"
        choices={MONTHS}
        value={seasonFirstMonth}
        onChange={(month) => updateSettings({ seasonFirstMonth: month })}
      />
    </Card>
  );
}
