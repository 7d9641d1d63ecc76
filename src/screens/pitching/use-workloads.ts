import { useMemo } from 'react';
import type { Day } from '../../baseball/day';
import { addCalendarDays, LOOKBACK_DAYS } from '../../baseball/pitching/rest';
import { workloadsOf, type Workloads } from '../../baseball/pitching/workloads';
import type { GameId, Side, TeamId } from '../../baseball/vocabulary';
import { useGameId, useGameSelector } from '../../state/game';
import type { Loaded } from '../../state/game-query';
import { useSummaries } from '../../state/summaries';

/** A game resumed this week may have begun at any time. */
const ANY_START: Day = '0000-01-01';

/** The pitches thrown in a team's games, as far back as they can bear on `day`. */
export function useWorkloads(teamId: TeamId, day: Day, exceptGameId?: GameId): Loaded<Workloads> {
  const playedSince = useMemo(() => addCalendarDays(day, -LOOKBACK_DAYS), [day]);
  const { data: games, hasFailed } = useSummaries({
    teamId,
    playedSince,
    exceptGameId,
    range: { from: ANY_START, to: day },
  });
  return useMemo(() => ({ data: games && workloadsOf(games), hasFailed }), [games, hasFailed]);
}

/** Both teams' at once, outside the open game, so that a change of sides reads nothing. */
export function useGameWorkloads(): Loaded<Record<Side, Workloads>> {
  const gameId = useGameId();
  const { ourTeamId, opponentTeamId } = useGameSelector(({ state }) => state.setup);
  const day = useGameSelector(({ state }) => state.day);
  const us = useWorkloads(ourTeamId, day, gameId);
  const them = useWorkloads(opponentTeamId, day, gameId);
  return useMemo(
    () => ({
      data: us.data && them.data && { us: us.data, them: them.data },
      hasFailed: us.hasFailed || them.hasFailed,
    }),
    [us, them],
  );
}
