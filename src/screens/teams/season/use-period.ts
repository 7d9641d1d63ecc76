import { useMemo, useState } from 'react';
import type { Period } from '../../../baseball/season/period';
import { teamGames, type TeamGames } from '../../../baseball/season/team-games';
import type { TeamId } from '../../../baseball/vocabulary';
import { useGameHeaders } from '../../../state/game-headers';
import { useSettings } from '../../../state/settings';

export interface PeriodChoice extends TeamGames {
  choose: (period: Period) => void;
}

/** The stretch of a team's games that is on show, latest first. */
export function usePeriod(teamId: TeamId, initial?: Period): PeriodChoice {
  const { seasonFirstMonth } = useSettings();
  const headers = useGameHeaders();
  const [chosen, choose] = useState(initial);
  return useMemo(
    () => ({ ...teamGames(headers, teamId, seasonFirstMonth, chosen), choose }),
    [headers, teamId, seasonFirstMonth, chosen],
  );
}
