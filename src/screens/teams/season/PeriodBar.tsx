import { useState, type ReactNode } from 'react';
import { dayOf } from '../../../baseball/day';
import { seasonName, type DayRange, type Season } from '../../../baseball/season/period';
import { useDevice } from '../../../device/context';
import { useSettings } from '../../../state/settings';
import { Box, Row } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { ChoiceSheet, type Choice } from '../../../ui/ChoiceSheet';
import { DayField } from '../../../ui/DayField';
import { useLayout } from '../../../ui/layout';
import { WrapItem } from '../../../ui/WrapItem';
import type { PeriodChoice } from './use-period';

type Pickable = Season | 'all' | 'dates';

function PeriodButton({ choice: { period, seasons, games, choose } }: { choice: PeriodChoice }) {
  const { seasonFirstMonth } = useSettings();
  const device = useDevice();
  const [isOpen, setOpen] = useState(false);

  const choices: Choice<Pickable>[] = [
    ...seasons.map((value) => ({ value, label: `${seasonName(value, seasonFirstMonth)} season` })),
    { value: 'all', label: 'All seasons' },
    { value: 'dates', label: 'Date range' },
  ];
  const value = period.kind === 'season' ? period.season : period.kind;
  const shown = choices.find((choice) => choice.value === value)?.label ?? 'Season';

  function pick(picked: Pickable) {
    const today = dayOf(device.now());
    const range = { from: games.at(-1)?.date ?? today, to: games[0]?.date ?? today };
    if (picked === 'dates') choose({ kind: picked, range });
    else choose(picked === 'all' ? { kind: picked } : { kind: 'season', season: picked });
  }

  return (
    <>
      <Button
        label={`Period: ${shown}`}
        text={shown}
        icon="calendar"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title="Period"
          choices={choices}
          value={value}
          onChoose={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function RangeFields({
  range,
  onChange,
}: {
  range: DayRange;
  onChange: (range: DayRange) => void;
}) {
  const { isNarrow } = useLayout();
  return (
    <Row
      flexWrap="wrap"
      alignItems="flex-start"
      justifyContent={isNarrow ? 'flex-start' : 'flex-end'}
    >
      <DayField label="From" value={range.from} onChange={(from) => onChange({ ...range, from })} />
      <DayField
        label="To"
        value={range.to}
        error={range.to < range.from ? 'This is before the first day.' : undefined}
        onChange={(to) => onChange({ ...range, to })}
      />
    </Row>
  );
}

/** A screen's view switch, with the choice of season or dates beside it once there are games. */
export function PeriodBar({ choice, children }: { choice: PeriodChoice; children: ReactNode }) {
  const { period, seasons, choose } = choice;
  const { isNarrow } = useLayout();
  return (
    <Box gap="s">
      <Row flexWrap="wrap" justifyContent="space-between">
        <WrapItem basis={340} maxWidth={isNarrow ? '100%' : 560}>
          {children}
        </WrapItem>
        {seasons.length > 0 && <PeriodButton choice={choice} />}
      </Row>
      {period.kind === 'dates' && (
        <RangeFields range={period.range} onChange={(range) => choose({ kind: 'dates', range })} />
      )}
    </Box>
  );
}
