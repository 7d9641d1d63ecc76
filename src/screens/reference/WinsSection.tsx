import { decimal, percent } from '../../baseball/format';
import type { Situation } from '../../baseball/vocabulary';
import { Row } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { WrapItem } from '../../ui/WrapItem';
import { BY_BASES, BY_OUTS } from './axes';
import { HeatGrid } from './HeatGrid';
import { gameSpotName, type SectionProps } from './situation';
import { WinCurve } from './WinCurve';

/** The customary bands of the leverage index. */
const MEDIUM_LEVERAGE = 0.85;
const HIGH_LEVERAGE = 2;

function leverageBand(leverage: number): string {
  if (leverage >= HIGH_LEVERAGE) return 'High';
  return leverage >= MEDIUM_LEVERAGE ? 'Medium' : 'Low';
}

export function WinsSection({ expectancy, ...grid }: SectionProps) {
  const leverage = expectancy.leverage(grid.situation);
  const read = (situation: Situation) => ({
    value: percent(expectancy.wins(situation), 1),
    note: `${decimal(expectancy.leverage(situation), 1)}×`,
    heat: expectancy.wins(situation),
  });
  return (
    <>
      <Card
        title="Win expectancy by lead"
        note="How often the team at bat goes on to win, between equal teams. The steeper the curve, the more one run matters."
      >
        <WinCurve expectancy={expectancy} {...grid} />
        <Text variant="small" textAlign="center">
          Lead of the team at bat. Tap the curve to change it.
        </Text>
        <Row
          flexWrap="wrap"
          columnGap="l"
          rowGap="xs"
          padding="m"
          borderRadius="m"
          backgroundColor="ground"
        >
          <Stat label="Leverage" value={`${decimal(leverage, 1)}×`} />
          <WrapItem basis={190}>
            <Text variant="small">
              <Text variant="smallStrong">{leverageBand(leverage)}. </Text>
              Leverage is how far this batter can swing the game, where an average turn at bat is 1.
              From {HIGH_LEVERAGE} up, it is the moment for your best reliever or pinch hitter.
            </Text>
          </WrapItem>
        </Row>
      </Card>
      <Card
        title="Across the inning"
        note={`${gameSpotName(grid.situation)}. The chance of winning, and the leverage.`}
      >
        <HeatGrid
          label="Win expectancy by runners and outs"
          rows={BY_BASES}
          columns={BY_OUTS}
          read={read}
          {...grid}
        />
      </Card>
    </>
  );
}
