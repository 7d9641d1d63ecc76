import { expect, test } from 'vitest';
import { expectToAddUp } from '../../src/baseball/report/testing/expect-to-add-up';
import { reportOf } from '../../src/baseball/report/testing/report-of';
import { realGames } from './real-games';

test('over a team’s season, every chart, credit and scorecard agrees with its box score', () => {
  const { games } = realGames({ seasons: [2024], team: 'NYN' });
  expect(games).toHaveLength(162);
  for (const { game } of games) expectToAddUp(reportOf(game));
});
