import type { Day } from '../../baseball/day';
import type { PitchLimit } from '../../baseball/pitching/pitch-limit';
import { addWorkloads, readinessOn } from '../../baseball/pitching/rest';
import type { Outing } from '../../baseball/scoring/state';
import { sumRecords } from '../../baseball/stats/record';
import type { Side } from '../../baseball/vocabulary';
import { useGameId, useGameSelector } from '../../state/game';
import { useBullpen, type Arm } from './use-bullpen';

/** Adds the player's entry in `outings`, if he has one, to `arm`. */
export function addOuting(arm: Arm, outings: readonly Outing[], limit: PitchLimit, day: Day): Arm {
  const outing = outings.find(({ pitcher }) => pitcher === arm.player.id);
  if (!outing) return arm;
  const workload = addWorkloads([arm.workload, outing.pitchesByDay]);
  const season = sumRecords([{ pitching: arm.season }, { pitching: outing.line }]).pitching;
  return { ...arm, workload, season, readiness: readinessOn(limit, workload, day) };
}

/** A side's roster in the open game, with that game's pitches counted too. */
export function useGameBullpen(side: Side): readonly Arm[] {
  const exceptGameId = useGameId();
  const { ourTeamId, opponentTeamId, rules } = useGameSelector(({ state }) => state.setup);
  const day = useGameSelector(({ state }) => state.day);
  const outings = useGameSelector(({ state }) => state.teams[side].outings);
  const limit = rules.pitchLimit;
  const teamId = side === 'us' ? ourTeamId : opponentTeamId;

  return useBullpen({ teamId, day, limit, exceptGameId }).map((arm) =>
    addOuting(arm, outings, limit, day),
  );
}
