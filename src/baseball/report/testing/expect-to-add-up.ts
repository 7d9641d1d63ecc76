import { expect } from 'vitest';
import { HOME } from '../../bases/bases';
import { otherSide, SIDES } from '../../vocabulary';
import type { Report } from '../report';

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** For a game with no state corrections: the chart, the credits and the scorecards match the box. */
export function expectToAddUp({ flow, teams, winner }: Report): void {
  expect(flow.filter(({ chance }) => !(chance > -1e-9 && chance < 1 + 1e-9))).toEqual([]);
  if (winner) expect(flow.at(-1)?.chance).toBeCloseTo(Number(winner === 'us'), 8);
  const byPlays = sum(flow.map(({ entry, change }) => (entry?.event.type === 'play' ? change : 0)));

  for (const side of SIDES) {
    const { credits, scorecard, runs, hits, battingTotals } = teams[side];
    expect(sum(credits.map(({ total }) => total))).toBeCloseTo(
      side === 'us' ? byPlays : -byPlays,
      8,
    );

    const sumInnings = (key) => sum(scorecard.inningTotals.map((totals) => totals[key] ?? 0));
    expect(['hits', 'errors', 'leftOnBase'].map(sumInnings)).toEqual([
      hits,
      teams[otherSide(side)].errors,
      teams[side].leftOnBase,
    ]);

    const trips = scorecard.columns.flatMap((column) => column.trips);
    expect({
      runs: trips.filter(({ reached }) => reached === HOME).length,
      hits: trips.filter(({ isHit }) => isHit).length,
      outs: trips.filter(({ out }) => out).length,
      turns: trips.filter(({ batter }) => batter).length,
      rbi: sum(trips.map(({ rbi }) => rbi)),
    }).toEqual({
      runs,
      hits,
      outs: teams[otherSide(side)].pitchingTotals.line.outs,
      turns: battingTotals.line.plateAppearances,
      rbi: battingTotals.line.rbi,
    });
  }
}
