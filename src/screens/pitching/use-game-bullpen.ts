import { addWorkloads, readinessOn } from '../../baseball/pitching/rest';
import { sumRecords } from '../../baseball/stats/record';
import type { Side } from '../../baseball/vocabulary';
import { useGameId, useGameSelector } from '../../state/game';
import { useBullpen, type Arm } from './use-bullpen';

/** A side's roster in the open game, with that game's pitches counted too. */
export function useGameBullpen(side: Side): readonly Arm[] {
  const exceptGameId = useGameId();
  const { ourTeamId, opponentTeamId, rules } = useGameSelector(({ state }) => state.setup);
  const day = useGameSelector(({ state }) => state.day);
  const outings = useGameSelector(({ state }) => state.teams[side].outings);
  const limit = rules.pitchLimit;
  const teamId = side === 'us' ? ourTeamId : opponentTeamId;

  return useBullpen({ teamId, day, limit, exceptGameId }).map((arm) => {
    const outing = outings.find(({ pitcher }) => pitcher === arm.player.id);
    if (!outing) return arm;
    const workload = addWorkloads([arm.workload, outing.pitchesByDay]);
    const season = sumRecords([{ pitching: arm.season }, { pitching: outing.line }]).pitching;
    return { ...arm, workload, season, readiness: readinessOn(limit, workload, day) };
  });
}
