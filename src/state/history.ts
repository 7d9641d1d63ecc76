import { useMemo } from 'react';
import { isPlaceholder } from '../baseball/scoring/placeholders';
import { seasonOf, seasonRange, type DayRange } from '../baseball/season/period';
import type { Attempts, PlayerRecord } from '../baseball/stats/record';
import type { GameId, PlayerId, TeamId } from '../baseball/vocabulary';
import { findTotals } from '../storage/game-queries';
import type { Storage } from '../storage/storage';
import { useGameId, useGameSelector } from './game';
import { useGameQuery } from './game-query';
import { useSettings } from './settings';

/** What both teams' players have done outside one game. A player who has not played is absent. */
export interface History {
  career: ReadonlyMap<PlayerId, PlayerRecord>;
  /** The season of that game. */
  season: ReadonlyMap<PlayerId, PlayerRecord>;
  /** Steals tried against the opponent, and how many were made. */
  stealsAllowed: Attempts;
}

interface HistoryFilter {
  exceptGameId: GameId;
  ourTeamId: TeamId;
  opponentTeamId: TeamId;
  season: DayRange;
}

async function findBothTeams(storage: Storage, filter: HistoryFilter, range?: DayRange) {
  const { exceptGameId, ourTeamId, opponentTeamId } = filter;
  const ours = await findTotals(storage, { teamId: ourTeamId, range, exceptGameId });
  const theirs = await findTotals(storage, { teamId: opponentTeamId, range, exceptGameId });
  const known = [...ours.players, ...theirs.players].filter(([id]) => !isPlaceholder(id));
  return { players: new Map(known), allowed: theirs.against.batting };
}

async function findHistory(storage: Storage, filter: HistoryFilter): Promise<History> {
  const career = await findBothTeams(storage, filter);
  const season = await findBothTeams(storage, filter, filter.season);
  const { steals, caughtStealing } = career.allowed;
  return {
    career: career.players,
    season: season.players,
    stealsAllowed: { successes: steals, attempts: steals + caughtStealing },
  };
}

/** The history behind the open game. No tap of that game makes it load again. */
export function useHistory() {
  const exceptGameId = useGameId();
  const { date, ourTeamId, opponentTeamId } = useGameSelector((game) => game.state.setup);
  const { seasonFirstMonth } = useSettings();
  const season = useMemo(
    () => seasonRange(seasonOf(date, seasonFirstMonth), seasonFirstMonth),
    [date, seasonFirstMonth],
  );
  return useGameQuery(findHistory, { exceptGameId, ourTeamId, opponentTeamId, season });
}
