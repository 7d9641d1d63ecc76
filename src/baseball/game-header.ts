import { z } from 'zod';
import { daySchema } from './day';
import { idSchema } from './ids';
import { END_REASONS } from './scoring/events';
import type { Game } from './scoring/game';
import { setupSchema } from './scoring/setup';
import { GAME_STATUSES, type GameState } from './scoring/state';
import type { GameSummary } from './stats/summary';
import { HALVES, SIDES, type GameId, type Side, type TeamId } from './vocabulary';

/** What a list needs to know of a game without opening it. It can be rebuilt from the journal. */
export const gameHeaderSchema = setupSchema
  .pick({ date: true, ourTeamId: true, opponentTeamId: true, isHome: true })
  .extend({
    id: idSchema,
    /** When it was set up, in seconds since 1970. This orders the games of one day. */
    createdAt: z.int(),
    /** The latest day of play: later than `date` once the game is resumed. */
    lastDay: daySchema,
    status: z.enum(GAME_STATUSES),
    score: z.object({ us: z.int(), them: z.int() }),
    ending: z
      .object({
        reason: z.enum([...END_REASONS, 'regulation', 'walkOff']),
        winner: z.enum(SIDES).nullable(),
      })
      .nullable(),
    inning: z.int(),
    half: z.enum(HALVES),
    /** The runs and outs of both teams' pitchers, once the game is final. */
    pitched: z.object({ runs: z.int(), outs: z.int() }).nullable(),
  });
export type GameHeader = z.infer<typeof gameHeaderSchema>;

export interface SummarizedGame {
  header: GameHeader;
  summary: GameSummary;
}

function runsAndOuts({ teams }: GameState) {
  const total = { runs: 0, outs: 0 };
  for (const { line } of [...teams.us.outings, ...teams.them.outings]) {
    total.runs += line.runs;
    total.outs += line.outs;
  }
  return total;
}

export function headerOf(
  id: GameId,
  { journal, state }: Pick<Game, 'journal' | 'state'>,
): GameHeader {
  const { date, ourTeamId, opponentTeamId, isHome } = state.setup;
  return {
    date,
    ourTeamId,
    opponentTeamId,
    isHome,
    id,
    createdAt: journal[0]?.createdAt ?? 0,
    lastDay: state.day,
    status: state.status,
    score: { us: state.score.us, them: state.score.them },
    ending: state.ending,
    inning: state.situation.inning,
    half: state.situation.half,
    pitched: state.status === 'final' ? runsAndOuts(state) : null,
  };
}

/** Null for a team that is not in the game. */
export function sideOf({ ourTeamId, opponentTeamId }: GameHeader, teamId: TeamId): Side | null {
  if (teamId === ourTeamId) return 'us';
  return teamId === opponentTeamId ? 'them' : null;
}

const compareCodeUnits = (a: string, b: string) => Number(a > b) - Number(a < b);

export const oldestFirst = (a: GameHeader, b: GameHeader) =>
  compareCodeUnits(a.date, b.date) || a.createdAt - b.createdAt || compareCodeUnits(a.id, b.id);
