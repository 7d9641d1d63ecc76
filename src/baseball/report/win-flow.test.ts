import fc from 'fast-check';
import { expect, test } from 'vitest';
import { appendEntry } from '../scoring/game';
import { PAD_NAMES } from '../scoring/pads';
import { propose } from '../scoring/propose/propose';
import { carryOn, play } from '../scoring/testing/play';
import { expectToAddUp } from './testing/expect-to-add-up';
import { reportOf } from './testing/report-of';
import { inningSpans } from './win-flow';

const creditOf = (team, player) => team.credits.find((credit) => credit.player === player);

test('has a point for the first pitch, each appearance and each runner play, and none for a pitch', () => {
  const { flow } = reportOf(play('b s 1B b SB droppedFoul K'));
  expect(flow.map(({ entry }) => entry?.event.result)).toEqual([
    undefined,
    'single',
    'steal',
    'strikeout',
  ]);
  expect(flow.map(({ change }) => Math.sign(change))).toEqual([0, 1, 1, -1]);
});

test('is from our side, at home or away', () => {
  const [away, home] = [false, true].map((isHome) => reportOf(play('HR', { isHome })).flow);
  expect(home[0].chance).toBeGreaterThan(0.5);
  expect(away[1].change).toBeGreaterThan(0.05);
  expect(home[1].chance).toBeCloseTo(1 - away[1].chance);
});

test.each([
  ['a win', ['HR K*6 K*6'], 1, 'play'],
  ['a walk-off loss', ['K*9 HR'], 0, 'play'],
  ['a tie', ['K*12', { type: 'end', reason: 'tie' }], 0.5, undefined],
  ['a called game', ['HR K*6', { type: 'end', reason: 'called' }], 1, undefined],
  [
    'a forfeit from ahead',
    ['HR', { type: 'end', reason: 'forfeit', winner: 'them' }],
    0,
    undefined,
  ],
])('%s ends at its result', (_, steps, chance, lastEvent) => {
  const last = reportOf(carryOn(play('', { rules: { innings: 2 } }), ...steps)).flow.at(-1);
  expect(last.chance).toBeCloseTo(chance, 9);
  expect(last.entry?.event.type).toBe(lastEvent);
});

test('a steal goes to the runner, and is worth the same whatever the count', () => {
  const [early, late] = ['1B SB', '1B s s SB'].map((script) => reportOf(play(script)));
  const { running } = creditOf(early.teams.us, 'us1');
  expect(running).toBeCloseTo(early.flow[2].change);
  expect(creditOf(late.teams.us, 'us1').running).toBeCloseTo(running, 9);
  expect(creditOf(late.teams.us, 'us2')).toBeUndefined();
});

test('a correction and a forfeit move the chart, but are no key play and nobody’s credit', () => {
  const report = reportOf(
    carryOn(
      play('K'),
      { type: 'correct', correction: { score: { us: 5 } } },
      { type: 'end', reason: 'forfeit', winner: 'them' },
    ),
  );
  expect(report.flow).toHaveLength(4);
  expect(report.keyPlays.map(({ play }) => play)).toEqual(['us1 strikes out']);
  expect(creditOf(report.teams.them, 'themP').total).toBeCloseTo(-report.flow[1].change, 9);
});

test('the visitors’ tiebreak runner is no credit to their next batter', () => {
  const rules = { innings: 1, tiebreak: { fromInning: 2, bases: 2, outs: 0 } };
  const outs = reportOf(play('K*9', { rules })).flow.slice(-3);
  expect(outs.map(({ change }) => change < -0.05)).toEqual([true, true, true]);
});

test('a game played on after its end was never won, so the next hit still helps', () => {
  const won = play('HR K*6', { rules: { innings: 1 } });
  const { flow } = reportOf(carryOn(won, { type: 'playOn' }, 'HR'));
  expect(Math.max(...flow.map(({ chance }) => chance))).toBeLessThan(1);
  expect(flow.at(-1).change).toBeGreaterThan(0);
});

test('the key plays are the five largest swings, whichever way they went', () => {
  const { keyPlays } = reportOf(play('HR K*3 BB K K HR', { rules: { innings: 1 } }));
  expect(keyPlays).toHaveLength(5);
  expect(keyPlays.slice(0, 2).map(({ entry }) => entry.batter)).toEqual(['them4', 'us1']);
});

test('innings divide the chart with no gap', () => {
  expect(inningSpans(reportOf(play('K*6 BB K')).flow)).toEqual([
    { inning: 1, from: 0, to: 6 },
    { inning: 2, from: 6, to: 8 },
  ]);
});

test('whatever is tapped, the report adds up', () => {
  const rules = { innings: 2, tiebreak: { fromInning: 2, bases: 3, outs: 0 } };
  const taps = fc.array(fc.constantFrom(...Object.keys(PAD_NAMES)), {
    minLength: 40,
    maxLength: 90,
  });
  fc.assert(
    fc.property(taps, fc.boolean(), (pads, isHome) => {
      let game = play('', { rules, isHome });
      for (const pad of pads) {
        const proposal = propose(game, { type: 'pad', pad });
        if (proposal.ok) game = appendEntry(game, proposal.entry);
      }
      expectToAddUp(reportOf(game));
    }),
    { seed: 5, numRuns: 40 },
  );
});
