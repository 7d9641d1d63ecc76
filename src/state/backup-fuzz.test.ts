import fc from 'fast-check';
import { expect, it } from 'vitest';
import { unknownLineup } from '../baseball/scoring/placeholders';
import { carryOn, play, TEST_ADVICE, testLineup } from '../baseball/scoring/testing/play';
import { writeBackup } from '../storage/backup/write';
import { league } from '../storage/testing/data';
import { appWith, succeed } from './testing/app';
import { mutationsOf } from './testing/mutations';

const MUTATIONS = 10_000;
const A_STATED_CAUSE =
  /^The (file|backup) is |^(Team|Player|Game) \d+ of the backup |does not hold/;

/** Small, so that a mutation is as likely to meet a play as a player. */
function smallLeague() {
  const lineups = { us: testLineup('us', 3), them: unknownLineup(3) };
  const { journal } = carryOn(
    play('b 1B', { lineups, rules: { innings: 1, lineupSize: 'short' } }),
    { type: 'call', tactic: 'steal', player: 'us1', shown: TEST_ADVICE },
    'SB 1B(2-H B-2)',
    { type: 'pinchHit', player: 'usBench' },
    { type: 'correct', correction: { outs: 2 } },
    { type: 'end', reason: 'called' },
  );
  const data = league({ id: 'g', journal });
  return { ...data, players: data.players.filter(({ id }) => /^us[123PB]/.test(id)) };
}

it('reads each of 10,000 mutated backups as valid data, or refuses it with its cause', async () => {
  const app = await appWith(smallLeague());
  const contents = () =>
    app.database.sql('SELECT group_concat(key || json) AS text FROM records')[0].text;
  let before = contents();
  let imported = 0;

  const isReadOrRefused = fc.asyncProperty(
    mutationsOf(writeBackup(smallLeague())),
    async (file) => {
      const outcome = await app.importBackup(file);
      if (outcome.ok) {
        const { damagedGames } = await succeed(app.exportBackup());
        expect(damagedGames, 'games too damaged to export').toEqual([]);
        before = contents();
        imported += 1;
      } else {
        expect(outcome.detail).toMatch(A_STATED_CAUSE);
        expect(contents()).toBe(before);
      }
    },
  );
  await fc.assert(isReadOrRefused, { seed: 6, numRuns: MUTATIONS, endOnFailure: true });

  expect(imported).toBeGreaterThan(MUTATIONS / 20);
  expect(imported).toBeLessThan(MUTATIONS / 2);
});
