import { DESTINATIONS, HOME } from '../../bases/bases';
import type { Move, Play } from '../events';
import { CAUSES, MISPLAYS, usualCause, type Result } from '../results';
import { BATTER } from '../runners';
import { endsHalf, impliesError, type Scene } from './scene';

/**
 * Where everyone went on a play, by base and not by name, so that it fits any game:
 * `3-H 1-3:extraBase B-X`. `B` is the batter, `H` home and `X` out. After a colon come a cause
 * that is not the result's usual one, and a misplay.
 */
export type Outcome = string;

export const DESTINATION_LETTERS = 'X123H';

function readMove(scene: Scene, result: Result, word: string): Move {
  const [from, letter = '', ...notes] = word.split(/[-:]/);
  const runner = from === 'B' ? BATTER : scene.runners.find(({ base }) => `${base}` === from)?.id;
  const to = DESTINATIONS[DESTINATION_LETTERS.indexOf(letter)];
  if (runner === undefined || to === undefined) throw new Error(`"${word}" is not a move here.`);
  const cause = CAUSES.find((name) => notes.includes(name)) ?? usualCause(result);
  const misplay = MISPLAYS.find((name) => notes.includes(name));
  return { runner, to, cause, ...(misplay && { misplay }) };
}

/** The play that an outcome for this scene's bases stands for. */
export function playOf(scene: Scene, result: Result, outcome: Outcome): Play {
  const words = outcome.split(' ').filter(Boolean);
  const play: Play = { result, moves: words.map((word) => readMove(scene, result, word)) };
  if (impliesError(play)) play.errors = 1;
  if (endsHalf(scene, play) && play.moves.some(({ to }) => to === HOME)) play.runsBeforeOut = true;
  return play;
}
