import { activeCall } from '../../baseball/scoring/calls';
import type { GameState, TacticCall } from '../../baseball/scoring/state';

/** The call that can still be taken off. A pinch hitter who has come in cannot. */
export function standingCall(state: GameState): TacticCall | null {
  const call = activeCall(state);
  return call?.tactic === 'pinchHitter' && call.player === state.batter ? null : call;
}
