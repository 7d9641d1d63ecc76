import { addDays } from 'date-fns/addDays';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { maskOf } from '../bases/bases';
import { dayOf } from '../day';
import { createExpectancy } from '../expectancy/expectancy';
import { RULE_PRESETS } from '../scoring/rules';
import type { GameState } from '../scoring/state';
import type { Background } from '../tactics/game-matchup';
import type { Team } from '../team';
import { FOXES, MILLERS, OUR_CLUB, PILOTS } from './clubs';
import { createDice } from './dice';
import { createPlayers, relieverOf, startersOf } from './rosters';
import { simulate } from './simulate';

const SEED = 16;
const CLUBS = [OUR_CLUB, MILLERS, FOXES, PILOTS];

const playedOut = () => false;
const notStarted = () => true;

/** We bat past the middle of a close game, with runners on first and third: all tactics apply. */
function isDecisionPoint({ battingSide, situation, turn }: GameState): boolean {
  const { inning, innings, bases, outs, lead } = situation;
  const isOpen = bases === maskOf([1, 3]) && outs < 2 && turn.pitches === 0;
  return battingSide === 'us' && inning > innings / 2 && Math.abs(lead) <= 2 && isOpen;
}

/** `day` counts from today. */
const SCHEDULE = [
  { day: -20, rival: MILLERS, until: playedOut },
  { day: -16, rival: FOXES, until: playedOut },
  { day: -13, rival: PILOTS, until: playedOut },
  { day: -9, rival: MILLERS, until: playedOut },
  { day: -6, rival: FOXES, until: playedOut },
  { day: -2, rival: PILOTS, until: playedOut },
  { day: 0, rival: MILLERS, until: isDecisionPoint },
  { day: 5, rival: FOXES, until: notStarted },
];

/** In early January, played games move back to December so that they fall in one season. */
function getGameDate(now: Date, dayOffset: number): Date {
  const dayOfYear = getDayOfYear(now);
  const spansNewYear = SCHEDULE.some(({ day }) => dayOfYear + day < 1);
  return addDays(now, spansNewYear && dayOffset <= 0 ? dayOffset - dayOfYear : dayOffset);
}

/**
 * A made-up season around today, with one game in progress. Each game is a function that plays it,
 * so that a screen can paint between two.
 */
export function sampleSeason(now: Date) {
  const teams = CLUBS.map(({ id, name }): Team => {
    return { id, name, isOwn: id === OUR_CLUB.id, isSample: true, createdAt: now.toISOString() };
  });
  const rosterDice = createDice(SEED);
  const players = CLUBS.flatMap((club) => createPlayers(club, rosterDice));
  const expectancy = createExpectancy(null);
  const background: Background = {
    level: 'hs',
    players: new Map(players.map((player) => [player.id, player])),
    roster: players.filter(({ teamId }) => teamId === OUR_CLUB.id).map(({ id }) => id),
    career: new Map(),
    stealsAllowed: { successes: 0, attempts: 0 },
  };

  const games = SCHEDULE.map(({ day, rival, until }, turn) => () => {
    const setup = {
      date: dayOf(getGameDate(now, day)),
      ourTeamId: OUR_CLUB.id,
      opponentTeamId: rival.id,
      isHome: turn % 2 === 0,
      lineups: { us: startersOf(OUR_CLUB, turn), them: startersOf(rival, turn) },
      rules: RULE_PRESETS.usHighSchool.rules,
      showAdvice: true,
    };
    const relievers = { us: relieverOf(OUR_CLUB), them: relieverOf(rival) };
    const simulation = { dice: createDice(SEED + turn), background, expectancy, relievers };
    let game = simulate(setup, simulation, until);
    // Not every game reaches a decision point. A retry continues the seeded random sequence.
    while (until === isDecisionPoint && !until(game.state))
      game = simulate(setup, simulation, until);
    return { id: `sample-game-${turn + 1}`, journal: game.journal };
  });
  return { teams, players, games };
}
