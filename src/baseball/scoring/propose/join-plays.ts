import { HOME, PLATE } from '../../bases/bases';
import type { EventId, EventOf } from '../events';
import type { Game } from '../game';
import { entryOf, sceneOf } from '../log';
import { playProblem } from '../plays/problem';
import { endsHalf, moveOf } from '../plays/scene';
import { isAward, isBatterResult, type Result } from '../results';
import { BATTER, reachedOn } from '../runners';

const PLAIN_RUNNING: readonly Result[] = ['advance', 'runScored', 'runnerOut'];

/** The batted ball just before a runner play, with that play's moves in it. Null if none is. */
export function joinedPlay({ events, state }: Game, id: EventId): EventOf<'play'> | null {
  const index = events.findLastIndex((event) => event.id === id);
  const [ball, running] = [events[index - 1], events[index]];
  if (running?.type !== 'play' || !PLAIN_RUNNING.includes(running.result) || running.errors)
    return null;
  if (ball?.type !== 'play' || ball.frame !== running.frame) return null;
  const entry = entryOf(state, ball.id);
  const { result } = ball;
  if (!entry || !isBatterResult(result) || isAward(result) || result === 'strikeout') return null;

  const scene = sceneOf(entry);
  const everyone = [...scene.runners, { id: BATTER, base: PLATE }];
  const moves = everyone.flatMap(({ id: runner }) => {
    const first = moveOf(ball, runner);
    const then = moveOf(running, runner === BATTER ? reachedOn(ball.id) : runner);
    return then ? { ...then, ...first, runner, to: then.to } : (first ?? []);
  });
  const joined = { ...ball, moves };
  if (endsHalf(scene, joined) && moves.some(({ to }) => to === HOME)) joined.runsBeforeOut = true;
  return playProblem(scene, joined) ? null : joined;
}
