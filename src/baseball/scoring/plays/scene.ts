import { OUT, OUTS_PER_HALF, PLATE, type Origin } from '../../bases/bases';
import type { PlayerId, Situation } from '../../vocabulary';
import type { Move, Play, RunnerId } from '../events';
import { BATTER } from '../runners';
import type { AppliedMove, Runner } from '../state';

/** All that a play needs to know of the game that it lands in. */
export interface Scene {
  situation: Situation;
  /** Lead runner first. */
  runners: readonly Runner[];
  batter: PlayerId | null;
}

/** Null for a runner who is not there. */
export function originOf(scene: Scene, runner: RunnerId): Origin | null {
  return runner === BATTER ? PLATE : (scene.runners.find(({ id }) => id === runner)?.base ?? null);
}

export const moveOf = (play: Play, runner: RunnerId) =>
  play.moves.find((move) => move.runner === runner);

export const outsOn = (moves: readonly Pick<Move, 'to'>[]) =>
  moves.filter(({ to }) => to === OUT).length;

export const endsHalf = (scene: Scene, play: Play) =>
  scene.situation.outs + outsOn(play.moves) >= OUTS_PER_HALF;

/** Whether the batting team wins by taking the lead. */
export const canWalkOff = ({ half, inning, innings }: Situation) =>
  half === 'bottom' && inning >= innings;

export const isAidedByError = ({ cause, misplay }: Move | AppliedMove) =>
  cause === 'error' || Boolean(misplay);

/** Whether the play cannot have happened without an error. */
export const impliesError = ({ result, moves }: Play) =>
  result === 'error' ||
  result === 'interference' ||
  result === 'droppedFoul' ||
  moves.some(isAidedByError);

export const hasError = (play: Play) => play.errors !== undefined || impliesError(play);
