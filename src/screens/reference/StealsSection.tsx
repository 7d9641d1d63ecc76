import { BASE_MASKS } from '../../baseball/bases/bases';
import { breakEven, STEAL_NAMES, stealsFrom } from '../../baseball/expectancy/break-even';
import type { Steal } from '../../baseball/expectancy/types';
import { percent } from '../../baseball/format';
import { VALUE_BASES, type Situation } from '../../baseball/vocabulary';
import { Row } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { STEAL_TARGETS } from '../advice/situation-names';
import { basesAxis, BY_OUTS } from './axes';
import { HeatGrid } from './HeatGrid';
import type { SectionProps } from './situation';
import { StealFormula } from './StealFormula';

const EVERY_STEAL = BASE_MASKS.flatMap((bases) =>
  stealsFrom(bases).map((steal) => {
    const axis = basesAxis(bases);
    const going = steal === 'double' ? 'double steal' : `steal ${STEAL_TARGETS[steal]}`;
    return { ...axis, steal, title: `${axis.title}:\n${going}` };
  }),
);

const FORMULA =
  'A steal risks an out to gain a base.\nIt pays if it works more often than (now − caught) ÷ (safe − caught).';
const NOTES: Partial<Record<Steal, string>> = {
  home: `${FORMULA} Safe includes the run.`,
  double: `${FORMULA} Caught means that the lead runner is out and the rest move up.`,
};

export function StealsSection({ expectancy, situation, onChange }: SectionProps) {
  const steals = stealsFrom(situation.bases);
  function read(cell: Situation, { steal }: { steal: Steal }) {
    const byRuns = breakEven(expectancy, cell, steal, 'runs');
    const byWins = breakEven(expectancy, cell, steal, 'wins');
    return { value: percent(byRuns, 1), note: `${percent(byWins)} by wins`, heat: -byRuns };
  }

  return (
    <>
      {steals.length === 0 && (
        <Notice text="Put a runner on base, or tap a steal below, to see its break-even worked out." />
      )}
      {steals.map((steal) => (
        <Card
          key={steal}
          role="group"
          aria-label={STEAL_NAMES[steal]}
          title={STEAL_NAMES[steal]}
          note={NOTES[steal] ?? FORMULA}
        >
          <Row flexWrap="wrap" alignItems="stretch" gap="m">
            {VALUE_BASES.map((basis) => (
              <StealFormula
                key={basis}
                expectancy={expectancy}
                situation={situation}
                steal={steal}
                basis={basis}
              />
            ))}
          </Row>
        </Card>
      ))}
      <Card
        title="Every steal"
        note="The success rate needed to break even: by runs, then by wins at this inning and score. The stronger the green, the lower the rate needed. A low rate is not yet a good bet: home is far harder to steal."
      >
        <HeatGrid
          label="Break-even of every steal"
          rows={EVERY_STEAL}
          columns={BY_OUTS}
          isStacked
          read={read}
          situation={situation}
          onChange={onChange}
        />
      </Card>
    </>
  );
}
