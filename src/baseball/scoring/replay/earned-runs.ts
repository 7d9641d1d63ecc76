import { HOME, OUT, OUTS_PER_HALF, PLATE } from '../../bases/bases';
import type { PlayerId } from '../../vocabulary';
import type { EventOf, RunnerId } from '../events';
import { FORCING_RESULTS } from '../plays/play-out';
import { moveOf } from '../plays/scene';
import { hitBases, isAward } from '../results';
import { BATTER } from '../runners';
import type { AppliedMove, HalfInning, LogEntry } from '../state';

type PlayEvent = EventOf<'play'>;

/** The half-inning as it would have gone without errors and passed balls (rule 9.16). */
interface Rebuilt {
  /** Where each runner would be, lead runner first. One who owes his life to a misplay is absent. */
  places: Map<RunnerId, number>;
  /** Outs missed behind each pitcher. A reliever gets none from before he came in (9.16(i)). */
  missedOuts: Map<PlayerId, number>;
  /** Runners who would be out already, so that putting them out now adds nothing. */
  spared: Set<RunnerId>;
  batterSpared: boolean;
  earned: Set<RunnerId>;
}

function missOut({ missedOuts }: Rebuilt, count = 1): void {
  for (const [pitcher, outs] of missedOuts) missedOuts.set(pitcher, Math.max(0, outs + count));
}

function shouldBeOut({ result }: PlayEvent, { from, to, cause, misplay }: AppliedMove): boolean {
  if (misplay === 'missedOut') return true;
  if (from !== PLATE || to === OUT || hitBases(result) > 0 || isAward(result)) return false;
  return result === 'error' || cause === 'error' || cause === 'passedBall';
}

/** The bases that a runner would have gained on this play with no misplay. */
function cleanBases({ result }: PlayEvent, { from, to, cause, misplay }: AppliedMove): number {
  if (to === OUT || cause === 'passedBall' || cause === 'pickoff') return 0;
  if (cause === 'steal') return 1;
  const gained = to - from;
  if (cause === 'error') return Math.min(gained, hitBases(result));
  if (misplay) return Math.max(0, gained - 1);
  return result === 'error' ? Math.min(gained, 1) : gained;
}

function takeOuts(rebuilt: Rebuilt, { moves }: LogEntry, play: PlayEvent): void {
  const { places, spared } = rebuilt;
  if (play.result === 'droppedFoul' && !rebuilt.batterSpared) {
    rebuilt.batterSpared = true;
    missOut(rebuilt);
  }
  // 9.16(f): a batter who reaches by forcing out an unearned runner takes his place.
  const replacesUnearned =
    FORCING_RESULTS.includes(play.result) &&
    moves.some(({ runner, from, to }) => to === OUT && from !== PLATE && !places.has(runner));

  for (const move of moves) {
    const { runner, from, to } = move;
    if (from === PLATE) {
      if (rebuilt.batterSpared) spared.add(runner);
      else if (play.result !== 'interference' && !replacesUnearned) places.set(runner, PLATE);
      rebuilt.batterSpared = false;
    }
    if (shouldBeOut(play, move) && !spared.has(runner)) {
      spared.add(runner);
      missOut(rebuilt);
    }
    if (to === OUT && spared.has(runner) && play.result !== 'fieldersChoice') missOut(rebuilt, -1);
    if (to === OUT || spared.has(runner)) places.delete(runner);
  }
}

function advance({ places }: Rebuilt, { moves, runners }: LogEntry, play: PlayEvent): void {
  let behind = PLATE;
  for (const [runner, place] of [...places].reverse()) {
    const own = moves.find((move) => move.runner === runner);
    const isWhereHeWouldBe =
      place === PLATE || runners.some(({ id, base }) => id === runner && base === place);
    // One whom a misplay put further on moves as the hit allows, or as the man on his base did.
    const model = isWhereHeWouldBe ? own : (moves.find(({ from }) => from === place) ?? own);
    const least = isWhereHeWouldBe ? 0 : hitBases(play.result);
    const gained = Math.max(least, model ? cleanBases(play, model) : 0);
    behind = Math.min(HOME, Math.max(place + gained, behind + 1));
    places.set(runner, behind);
  }
}

/** A correction is taken at its word: its runners got there fairly, unless already known not to. */
function followCorrection({ places }: Rebuilt, entry: LogEntry, known: Set<RunnerId>): void {
  for (const { id, base } of entry.runners) if (!known.has(id)) places.set(id, base);
}

function rebuild({ entries, placed }: Pick<HalfInning, 'entries' | 'placed'>): Set<RunnerId> {
  const rebuilt: Rebuilt = {
    places: new Map(),
    missedOuts: new Map(),
    spared: new Set(),
    batterSpared: false,
    earned: new Set(),
  };
  const { places, missedOuts, earned } = rebuilt;
  const allMoves = entries.flatMap(({ moves }) => moves);
  const known = new Set(placed.map(({ id }) => id));

  for (const entry of entries) {
    const { event } = entry;
    if (event.type !== 'play' || !entry.applied) continue;
    if (!missedOuts.has(entry.pitcher)) missedOuts.set(entry.pitcher, 0);
    followCorrection(rebuilt, entry, known);
    for (const { id } of entry.runners) known.add(id);
    for (const { runner } of entry.moves) known.add(runner);
    takeOuts(rebuilt, entry, event);
    advance(rebuilt, entry, event);
    const outs = event.runsBeforeOut ? entry.before.outs : entry.after.outs;
    for (const [runner, place] of places) {
      if (place !== HOME) continue;
      places.delete(runner);
      const run = allMoves.find((move) => move.runner === runner && move.run)?.run;
      if (run && outs + (missedOuts.get(run.pitcher) ?? 0) < OUTS_PER_HALF) earned.add(runner);
    }
  }
  return earned;
}

/** Whether each run of the half so far is earned, by its runner. The scorer's ruling comes first. */
export function judgeRuns(half: Pick<HalfInning, 'entries' | 'placed'>): Map<RunnerId, boolean> {
  const earned = rebuild(half);
  const verdicts = new Map<RunnerId, boolean>();
  for (const { event, moves } of half.entries) {
    if (event.type !== 'play') continue;
    for (const { runner, from, run } of moves) {
      const ruling = moveOf(event, from === PLATE ? BATTER : runner)?.earned;
      if (run) verdicts.set(runner, ruling ?? earned.has(runner));
    }
  }
  return verdicts;
}
