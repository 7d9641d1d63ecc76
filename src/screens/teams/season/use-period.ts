import { useMemo, useState } from 'react';
import { ALL_SEASONS, type Period } from '../../../baseball/season/period';
import { teamGames, type TeamGames } from '../../../baseball/season/team-games';
import type { Team } from '../../../baseball/team';
import { useGameHeaders } from '../../../state/game-headers';
import { useSettings } from '../../../state/settings';

export interface PeriodChoice extends TeamGames {
  choose: (period: Period) => void;
}

/**
 * The selected period and the games of `team` in it, latest first. The default is the latest season
 * for an own team, and all seasons for an opponent, who has few games in any one season.
 */
export function usePeriod(team: Team, initialPeriod?: Period): PeriodChoice {
  const { seasonFirstMonth } = useSettings();
  const headers = useGameHeaders();
  const [period, setPeriod] = useState(initialPeriod ?? (team.isOwn ? undefined : ALL_SEASONS));
  return useMemo(
    () => ({ ...teamGames(headers, team.id, seasonFirstMonth, period), choose: setPeriod }),
    [headers, team.id, seasonFirstMonth, period],
  );
}
