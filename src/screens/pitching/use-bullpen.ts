import { useMemo } from 'react';
import type { Day } from '../../baseball/day';
import type { PitchLimit } from '../../baseball/pitching/pitch-limit';
import { readinessOn, type Readiness, type Workload } from '../../baseball/pitching/rest';
import type { Player } from '../../baseball/player';
import { seasonOf, seasonRange } from '../../baseball/season/period';
import { emptyPitching, type PitchingLine } from '../../baseball/stats/record';
import type { GameId, TeamId } from '../../baseball/vocabulary';
import { usePlayers } from '../../state/players';
import { useSettings } from '../../state/settings';
import { useTeamTotals } from '../../state/summaries';
import { useWorkloads } from './use-workloads';

export interface Arm {
  player: Player;
  workload: Workload;
  readiness: Readiness;
  season: PitchingLine;
}

interface BullpenQuery {
  teamId: TeamId;
  day: Day;
  limit: PitchLimit;
  exceptGameId?: GameId;
}

/** A roster does not say who pitches, so the record does. */
export const hasPitched = ({ season, readiness }: Arm) =>
  season.pitches > 0 || readiness.today > 0 || readiness.last !== null;

/** A team's whole active roster as it stands on `day`, the busiest pitchers first. */
export function useBullpen({ teamId, day, limit, exceptGameId }: BullpenQuery): readonly Arm[] {
  const { seasonFirstMonth } = useSettings();
  const range = useMemo(
    () => seasonRange(seasonOf(day, seasonFirstMonth), seasonFirstMonth),
    [day, seasonFirstMonth],
  );
  const { data: totals } = useTeamTotals({ teamId, range, exceptGameId });
  const workloads = useWorkloads(teamId, day, exceptGameId);
  const roster = usePlayers(teamId);

  return useMemo(() => {
    const armOf = (player: Player): Arm => {
      const workload = workloads.get(player.id) ?? {};
      const season = totals?.players.get(player.id)?.pitching ?? emptyPitching();
      return { player, workload, season, readiness: readinessOn(limit, workload, day) };
    };
    return roster
      .filter(({ archived }) => !archived)
      .map(armOf)
      .sort((a, b) => b.season.pitches - a.season.pitches);
  }, [roster, workloads, totals, limit, day]);
}
