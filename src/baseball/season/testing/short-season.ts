import { BLANK_PLAYER, type Player } from '../../player';
import type { Game } from '../../scoring/game';
import { unknownLineup } from '../../scoring/placeholders';
import { carryOn, play, TEST_ADVICE, testLineup } from '../../scoring/testing/play';

const OUR_NAMES =
  'Ren Abe, Kai Lund, =1+1, 山田 太郎, Max Ito, Gus Hale, Ari Cole, Jon Diaz, Ned Frey, Sam Quinn, Lou Webb';
const THEIR_NAMES =
  'Ty Nash, <b>x, Al Voss, Cy Dunn, Ed Marsh, Ike Bell, Joe Tran, Leo Kerr, Moe Sims, Rex Ward, Vic Shaw';
/** Nine batters, the right-handed pitcher `P` and the left-handed pitcher `L`. */
const ID_SUFFIXES = '123456789PL';

const createTeam = (id: string, name: string, isOwn: boolean) => ({
  id,
  name,
  isOwn,
  isSample: false,
  createdAt: '2026-03-01T00:00:00.000Z',
});

/** The lead-off batter is a switch hitter. All others bat right. */
const createRoster = (side: string, teamId: string, names: string): Player[] =>
  names.split(', ').map((name, index) => ({
    ...BLANK_PLAYER,
    id: `${side}${ID_SUFFIXES[index]}`,
    teamId,
    name,
    number: index + 1,
    bats: index === 0 ? 'S' : 'R',
    throws: ID_SUFFIXES[index] === 'L' ? 'L' : 'R',
  }));

const playOneInning = (date: string, script: string, theirLineup = testLineup('them')) =>
  play(script, {
    date,
    rules: { innings: 1 },
    lineups: { us: testLineup('us'), them: theirLineup },
  });

/** Calls a steal for runner `us1`, and records `outcome` as both the play and the answer. */
function callSteal(game: Game, outcome: 'success' | 'fail'): Game {
  const call = { type: 'call', tactic: 'steal', player: 'us1', shown: TEST_ADVICE } as const;
  const afterAttempt = carryOn(game, call, outcome === 'success' ? 'b SB' : 'b CS');
  return carryOn(afterAttempt, { type: 'answer', call: afterAttempt.state.calls[0].id, outcome });
}

/**
 * Three one-inning away games against the Millers: a 1–0 win in 2026, a 1–0 win against their
 * left-handed pitcher in 2027, and a 0–1 loss to a lineup of placeholders in 2027.
 */
export function createShortSeason() {
  const leftHandedLineup = { ...testLineup('them'), pitcher: 'themL' };
  const afterSteal = callSteal(playOneInning('2027-04-17', '1B', leftHandedLineup), 'success');
  const afterCaught = callSteal(playOneInning('2027-05-01', 'BB', unknownLineup()), 'fail');
  const games = [
    playOneInning('2026-05-02', 'HR K*3 K*3'),
    carryOn(afterSteal, '2B(2-H B-2) K*3 1B SB SH K*2'),
    carryOn(afterCaught, 'K*2 HR'),
  ];
  return {
    teams: [createTeam('our-team', 'Hawks', true), createTeam('their-team', 'Millers', false)],
    players: [
      ...createRoster('us', 'our-team', OUR_NAMES),
      ...createRoster('them', 'their-team', THEIR_NAMES),
    ],
    games: games.map((game, index) => ({ id: `game-${index + 1}`, journal: game.journal })),
  };
}
