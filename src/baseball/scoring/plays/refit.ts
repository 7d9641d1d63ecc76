import { basesOn, OUT, OUTS_PER_HALF, PLATE } from '../../bases/bases';
import type { Move, Play } from '../events';
import { bystanderCause, type Result } from '../results';
import { BATTER } from '../runners';
import { isThirdOutBeforeFirst, playProblem, resultProblem } from './problem';
import { moveOf, originOf, outsOn, type Scene } from './scene';

/** What a result becomes when its moves no longer bear it out. */
const PLAINER: Partial<Record<Result, Result>> = {
  doublePlay: 'groundOut',
  triplePlay: 'groundOut',
  sacrificeBunt: 'groundOut',
  sacrificeFly: 'flyOut',
};

/** Pushes runners on, from the batter forward, until no one shares a base or is passed. */
export function makeRoom(scene: Scene, play: Play): Move[] {
  const batter = moveOf(play, BATTER);
  const moves = batter ? [batter] : [];

  let behind: number = batter?.to ?? PLATE;
  for (const { id, base } of [...scene.runners].reverse()) {
    const move = moveOf(play, id);
    const place = move?.to ?? base;
    const to = place !== OUT && place <= behind ? basesOn(behind, 1) : place;
    if (move || to !== base) {
      moves.unshift({ runner: id, cause: bystanderCause(play.result, to), ...move, to });
    }
    if (to !== OUT) behind = to;
  }
  return moves;
}

/** The nearest play that fits the scene, or null if nothing of it is left. */
export function refit<Stored extends Play>(scene: Scene, play: Stored): Stored | null {
  const possible = play.moves.filter(({ runner, to }) => {
    const from = originOf(scene, runner);
    return from !== null && (to === OUT || to > from);
  });
  const surplus = Math.max(0, scene.situation.outs + outsOn(possible) - OUTS_PER_HALF);
  const spared = possible.filter(({ to }) => to === OUT).slice(0, surplus);
  const kept = { ...play, moves: possible.filter((move) => !spared.includes(move)) };
  const moved = { ...kept, moves: makeRoom(scene, kept) };
  const result = resultProblem(scene, moved) ? (PLAINER[play.result] ?? play.result) : play.result;
  const fitted = { ...moved, result };
  if (isThirdOutBeforeFirst(scene, fitted)) delete fitted.runsBeforeOut;
  return playProblem(scene, fitted) ? null : fitted;
}
