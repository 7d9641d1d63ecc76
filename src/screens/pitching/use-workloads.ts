import { useMemo } from 'react';
import type { Day } from '../../baseball/day';
import { daysAfter, LOOKBACK_DAYS } from '../../baseball/pitching/rest';
import { workloadsOf, type Workloads } from '../../baseball/pitching/workloads';
import type { GameId, Side, TeamId } from '../../baseball/vocabulary';
import { useGameId, useGameSelector } from '../../state/game';
import { useSummaries } from '../../state/summaries';

/** A game resumed this week may have begun at any time. */
const ANY_START: Day = '0000-01-01';

/** The pitches thrown in a team's games, as far back as they can bear on `day`. */
export function useWorkloads(teamId: TeamId, day: Day, exceptGameId?: GameId): Workloads {
  const playedSince = useMemo(() => daysAfter(day, -LOOKBACK_DAYS), [day]);
  const { data: games } = useSummaries({
    teamId,
    playedSince,
    exceptGameId,
    range: { from: ANY_START, to: day },
  });
  return useMemo(() => workloadsOf(games ?? []), [games]);
}

/** Both teams' at once, outside the open game, so that a change of sides reads nothing. */
export function useGameWorkloads(): Record<Side, Workloads> {
  const gameId = useGameId();
  const { ourTeamId, opponentTeamId } = useGameSelector(({ state }) => state.setup);
  const day = useGameSelector(({ state }) => state.day);
  const us = useWorkloads(ourTeamId, day, gameId);
  const them = useWorkloads(opponentTeamId, day, gameId);
  return useMemo(() => ({ us, them }), [us, them]);
}
