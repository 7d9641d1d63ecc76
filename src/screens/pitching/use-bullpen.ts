import { useMemo } from 'react';
import type { Day } from '../../baseball/day';
import type { PitchLimit } from '../../baseball/pitching/pitch-limit';
import { readinessOn, type Readiness, type Workload } from '../../baseball/pitching/rest';
import type { Workloads } from '../../baseball/pitching/workloads';
import type { Player } from '../../baseball/player';
import { seasonOf, seasonRange } from '../../baseball/season/period';
import { emptyPitching, type PitchingLine, type PlayerRecord } from '../../baseball/stats/record';
import type { GameId, PlayerId, TeamId } from '../../baseball/vocabulary';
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

interface BullpenSources extends Pick<BullpenQuery, 'day' | 'limit'> {
  roster: readonly Player[];
  workloads: Workloads;
  seasonRecords: ReadonlyMap<PlayerId, PlayerRecord> | undefined;
}

/** The active players of `roster` with their readiness on `day`, by season pitch count, descending. */
export function listArms({ roster, workloads, seasonRecords, limit, day }: BullpenSources): Arm[] {
  return roster
    .filter(({ archived }) => !archived)
    .map((player) => {
      const workload = workloads.get(player.id) ?? {};
      const season = seasonRecords?.get(player.id)?.pitching ?? emptyPitching();
      return { player, workload, season, readiness: readinessOn(limit, workload, day) };
    })
    .sort((a, b) => b.season.pitches - a.season.pitches);
}

/** Empty while the workloads load and if they fail to, so that nobody is wrongly shown as rested. */
export function useBullpen({ teamId, day, limit, exceptGameId }: BullpenQuery): readonly Arm[] {
  const { seasonFirstMonth } = useSettings();
  const range = useMemo(
    () => seasonRange(seasonOf(day, seasonFirstMonth), seasonFirstMonth),
    [day, seasonFirstMonth],
  );
  const { data: totals } = useTeamTotals({ teamId, range, exceptGameId });
  const { data: workloads } = useWorkloads(teamId, day, exceptGameId);
  const roster = usePlayers(teamId);

  return useMemo(
    () =>
      workloads ? listArms({ roster, workloads, seasonRecords: totals?.players, limit, day }) : [],
    [roster, workloads, totals, limit, day],
  );
}
