import { expect, test } from 'vitest';
import { play } from '../scoring/testing/play';
import { sumRecords } from '../stats/record';
import { matchupOf } from './game-matchup';

const BACKGROUND = {
  level: 'hs',
  players: new Map(),
  roster: ['us1', 'us2', 'reserve'],
  career: new Map([['us1', sumRecords([{ batting: { atBats: 10, hits: 3 } }])]]),
  stealsAllowed: { successes: 2, attempts: 4 },
};

const getMatchupAfter = (script) => matchupOf(play(script).state, BACKGROUND);

test('the matchup names the batter, the hitter on deck, the runners and the pitcher', () => {
  expect(getMatchupAfter('1B')).toMatchObject({
    batter: { id: 'us2' },
    onDeck: { id: 'us3' },
    runners: { 1: { id: 'us1' } },
    pitcher: { id: 'themP' },
  });
});

test('the bench excludes the players in the lineup', () => {
  expect(getMatchupAfter('').bench.map(({ id }) => id)).toEqual(['reserve']);
});

test("the current game is added to a player's record", () => {
  expect(getMatchupAfter('1B').runners[1].record.batting).toMatchObject({ atBats: 11, hits: 4 });
});

test("the current game is added to the opponent's steals allowed", () => {
  expect(getMatchupAfter('1B SB CS').stealsAllowed).toEqual({ successes: 3, attempts: 6 });
});

test('there is no matchup while the opponent bats', () => {
  expect(getMatchupAfter('K*3')).toBeNull();
});
