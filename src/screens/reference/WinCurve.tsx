import { WIDEST_LEAD } from '../../baseball/expectancy/win-lookup';
import { percent, signed } from '../../baseball/format';
import { Chart } from '../../ui/Chart';
import { useTheme } from '../../ui/theme';
import type { SectionProps } from './situation';

const HEIGHT = 240;
const LEADS = Array.from({ length: 2 * WIDEST_LEAD + 1 }, (_, index) => index - WIDEST_LEAD);

/** The chance of winning at every lead. A tap on the curve sets the lead. */
export function WinCurve({ situation, expectancy, onChange }: SectionProps) {
  const { colors } = useTheme();
  const points = LEADS.map((lead) => ({
    lead: signed(lead, 0),
    wins: expectancy.wins({ ...situation, lead }),
  }));

  return (
    <Chart
      label="Chance of winning, by the lead of the team at bat"
      data={points}
      xKey="lead"
      yKey="wins"
      height={HEIGHT}
      curve="monotone"
      yDomain={[0, 1]}
      formatYLabel={(value) => percent(value)}
      area
      areaFill={{ fromOpacity: 0.14, toOpacity: 0.14 }}
      selectedIndex={LEADS.indexOf(situation.lead)}
      activeDot={{ radius: 8, fill: colors.accent, stroke: colors.ink, strokeWidth: 2 }}
      crosshair={{ color: colors.outline }}
      tooltip={false}
      interaction={{
        mode: 'tap',
        onSelect: ({ index }) => onChange({ lead: index - WIDEST_LEAD }),
      }}
    />
  );
}
