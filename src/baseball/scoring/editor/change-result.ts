import { OUT } from '../../bases/bases';
import type { EventOf, Move, Play } from '../events';
import { playProblem } from '../plays/problem';
import { impliesError, moveOf, outsOn, type Scene } from '../plays/scene';
import { likelyPlays } from '../propose/likely-plays';
import { isAward, isBatterResult, type Result } from '../results';
import { BATTER } from '../runners';

const isBattedBall = (result: Result) =>
  isBatterResult(result) &&
  !isAward(result) &&
  result !== 'strikeout' &&
  result !== 'batterInterference';

function getDefaultPlay(scene: Scene, result: Result): Play {
  const moves: Move[] = isBatterResult(result) ? [{ runner: BATTER, to: OUT, cause: 'play' }] : [];
  return likelyPlays(scene, result)[0] ?? { result, moves };
}

/** Whether both are batted balls with the same outs and the same base for the batter. */
const differsOnlyInRuling = (play: Play, other: Play) =>
  isBattedBall(play.result) &&
  isBattedBall(other.result) &&
  outsOn(play.moves) === outsOn(other.moves) &&
  moveOf(play, BATTER)?.to === moveOf(other, BATTER)?.to;

/**
 * Returns `event` with another `result`. A changed ruling, such as a hit to an error, keeps the
 * moves, so later plays still apply. Any other change resets them to the default of `result`.
 */
export function changeResult(
  scene: Scene,
  event: EventOf<'play'>,
  result: Result,
): EventOf<'play'> {
  const { id, frame, type, fielder, moves, runsBeforeOut } = event;
  const defaultPlay = getDefaultPlay(scene, result);
  const renamedPlay: Play = { result, moves, ...(runsBeforeOut && { runsBeforeOut }) };
  if (impliesError(renamedPlay)) renamedPlay.errors = 1;
  const keepsMoves = differsOnlyInRuling(event, defaultPlay) && !playProblem(scene, renamedPlay);
  return {
    id,
    frame,
    type,
    ...(keepsMoves ? renamedPlay : defaultPlay),
    ...(fielder && { fielder }),
  };
}
