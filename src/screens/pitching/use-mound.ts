import { useMemo } from 'react';
import type { Day } from '../../baseball/day';
import { allowanceOf } from '../../baseball/pitching/allowance';
import { outingOf } from '../../baseball/pitching/outings';
import type { PitchLimit } from '../../baseball/pitching/pitch-limit';
import { addWorkloads, readinessOn, type Workload } from '../../baseball/pitching/rest';
import { pitchWarning } from '../../baseball/pitching/warnings';
import type { Workloads } from '../../baseball/pitching/workloads';
import type { Side } from '../../baseball/vocabulary';
import { useOpenGame } from '../../state/game';

/** All his pitches but today's in this game. */
function useOtherWork(limit: PitchLimit, day: Day, otherGames?: Workload, thisGame?: Workload) {
  return useMemo(() => {
    const workload = addWorkloads([otherGames ?? {}, { ...thisGame, [day]: 0 }]);
    return { workload, before: readinessOn(limit, workload, day) };
  }, [limit, day, otherGames, thisGame]);
}

/** A side's pitcher in the open game, and where his count stands. */
export function useMound(side: Side, workloads: Record<Side, Workloads>) {
  const { state } = useOpenGame();
  const { day } = state;
  const limit = state.setup.rules.pitchLimit;
  const { pitcher } = state.teams[side];
  const outing = outingOf(state, side, pitcher);
  const pitches = outing.pitchesByDay[day] ?? 0;
  const elsewhere = workloads[side].get(pitcher);
  // Only in a resumed game has he thrown on another day. Otherwise no pitch changes `before`.
  const resumed = outing.line.pitches > pitches ? outing.pitchesByDay : undefined;

  const { workload, before } = useOtherWork(limit, day, elsewhere, resumed);
  const allowance = allowanceOf(limit, before, pitches);
  const warning = pitchWarning(allowance, before.resting);
  return { pitcher, outing, day, limit, workload, before, allowance, warning };
}

export type Mound = ReturnType<typeof useMound>;
