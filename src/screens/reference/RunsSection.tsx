import { decimal, percent } from '../../baseball/format';
import type { Situation } from '../../baseball/vocabulary';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { baseOutCountName, baseOutName, countName } from '../advice/situation-names';
import { BY_BALLS, BY_BASES, BY_OUTS, BY_STRIKES } from './axes';
import { HeatGrid } from './HeatGrid';
import { PlayValues } from './PlayValues';
import type { SectionProps } from './situation';

export function RunsSection({ expectancy, ...grid }: SectionProps) {
  const read = (situation: Situation) => ({
    value: decimal(expectancy.runs(situation), 3),
    note: `${percent(expectancy.scoringChance(situation))} score`,
    heat: expectancy.runs(situation),
  });
  return (
    <>
      <Card
        title={`Run expectancy at ${countName(grid.situation)}`}
        note="The runs that a team goes on to score in the inning, on average, and how often it scores at all."
      >
        <HeatGrid
          label="Run expectancy by runners and outs"
          rows={BY_BASES}
          columns={BY_OUTS}
          read={read}
          {...grid}
        />
        <Text variant="small">
          To price a play, find the spot before it and the spot after it. A sacrifice goes from
          “1st, 0 outs” to “2nd, 1 out”: the difference is what the bunt costs, even when it works.
        </Text>
      </Card>
      <Card
        title="What each play is worth"
        note={`${baseOutCountName(grid.situation)}. The runs that a play scores, plus the change in the runs still to come.`}
      >
        <PlayValues situation={grid.situation} expectancy={expectancy} />
      </Card>
      <Card
        title="What the count is worth"
        note={`${baseOutName(grid.situation)}. Every ball helps, and every strike hurts.`}
      >
        <HeatGrid
          label="Run expectancy by count"
          rows={BY_BALLS}
          columns={BY_STRIKES}
          read={read}
          {...grid}
        />
      </Card>
    </>
  );
}
