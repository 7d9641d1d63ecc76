import { HOME, isBase, OUT, OUTS_PER_HALF, PLATE } from '../../bases/bases';
import type { PlayerId } from '../../vocabulary';
import type { Play, RunnerId } from '../events';
import { FORCING_RESULTS } from '../plays/play-out';
import { moveOf } from '../plays/scene';
import { hitBases, isAward } from '../results';
import { BATTER } from '../runners';
import type { AppliedMove, HalfInning, LogEntry } from '../state';
import { getErrorlessAdvance } from './errorless-advance';

type HalfLog = Pick<HalfInning, 'entries' | 'placed'>;

/** The half-inning without its errors and passed balls (rule 9.16). */
interface Reconstruction {
  /** The reconstructed base of each runner who can still score an earned run. */
  bases: Map<RunnerId, number>;
  /** The actual base of each runner after the previous play. */
  actualBases: Map<RunnerId, number>;
  /** By pitcher. A reliever gets none from before he entered (rule 9.16(i)). */
  missedOuts: Map<PlayerId, number>;
  /** Runners who are already counted in `missedOuts`. */
  presumedOut: Set<RunnerId>;
  /** Whether a dropped foul extended the current plate appearance. */
  isBatterPresumedOut: boolean;
}

function addMissedOuts({ missedOuts }: Reconstruction, delta: 1 | -1): void {
  for (const [pitcher, outs] of missedOuts) missedOuts.set(pitcher, Math.max(0, outs + delta));
}

function isMissedOut({ result }: Play, { from, to, cause, misplay }: AppliedMove): boolean {
  if (misplay === 'missedOut') return true;
  if (from !== PLATE || to === OUT || hitBases(result) > 0 || isAward(result)) return false;
  return result === 'error' || cause === 'error' || cause === 'passedBall';
}

/** Adds, moves and removes the runners that a state correction changed since the previous play. */
function applyRunnerCorrections(
  { bases, actualBases }: Reconstruction,
  { runners }: LogEntry,
): void {
  for (const id of actualBases.keys()) {
    if (runners.some((runner) => runner.id === id)) continue;
    actualBases.delete(id);
    bases.delete(id);
  }
  for (const { id, base } of runners) {
    const isMoved = bases.has(id) && actualBases.get(id) !== base;
    if (isMoved || !actualBases.has(id)) bases.set(id, base);
    actualBases.set(id, base);
  }
}

function addBatter(reconstruction: Reconstruction, { moves }: LogEntry, play: Play): void {
  const { bases, presumedOut } = reconstruction;
  const batter = moves.find(({ from }) => from === PLATE)?.runner;
  if (batter === undefined) return;
  // Rule 9.16(f): a batter who forces out an unearned runner is unearned too.
  const replacesUnearnedRunner =
    FORCING_RESULTS.includes(play.result) &&
    moves.some(({ runner, from, to }) => to === OUT && from !== PLATE && !bases.has(runner));
  if (reconstruction.isBatterPresumedOut) presumedOut.add(batter);
  else if (play.result !== 'interference' && !replacesUnearnedRunner) bases.set(batter, PLATE);
  reconstruction.isBatterPresumedOut = false;
}

function applyOuts(reconstruction: Reconstruction, { moves }: LogEntry, play: Play): void {
  const { bases, presumedOut } = reconstruction;
  if (play.result === 'droppedFoul' && !reconstruction.isBatterPresumedOut) {
    reconstruction.isBatterPresumedOut = true;
    addMissedOuts(reconstruction, 1);
  }
  for (const move of moves) {
    const { runner, to } = move;
    if (isMissedOut(play, move) && !presumedOut.has(runner)) {
      presumedOut.add(runner);
      addMissedOuts(reconstruction, 1);
    }
    // One runner counts as one out, except that a fielder's choice could have retired the batter.
    if (to === OUT && presumedOut.has(runner) && play.result !== 'fieldersChoice') {
      addMissedOuts(reconstruction, -1);
    }
    if (to === OUT || presumedOut.has(runner)) bases.delete(runner);
  }
}

function advanceRunners({ bases, actualBases }: Reconstruction, entry: LogEntry, play: Play): void {
  const trailingFirst = [...bases].sort(([, a], [, b]) => a - b);
  let previousDestination = PLATE;
  for (const [runner, base] of trailingFirst) {
    const unforcedDestination = base + getErrorlessAdvance(entry, play, runner, base);
    const destination = Math.min(HOME, Math.max(unforcedDestination, previousDestination + 1));
    bases.set(runner, destination);
    previousDestination = destination;
  }
  for (const { runner, to } of entry.moves) {
    if (isBase(to)) actualBases.set(runner, to);
    else actualBases.delete(runner);
  }
}

/** Returns the runners who score in the reconstruction before its third out. */
function findEarnedRunners({ entries, placed }: HalfLog): Set<RunnerId> {
  const reconstruction: Reconstruction = {
    bases: new Map(),
    actualBases: new Map(placed.map(({ id, base }) => [id, base])),
    missedOuts: new Map(),
    presumedOut: new Set(),
    isBatterPresumedOut: false,
  };
  const { bases, missedOuts } = reconstruction;
  const scoringMoves = entries.flatMap(({ moves }) => moves).filter(({ run }) => run);
  const earnedRunners = new Set<RunnerId>();

  for (const entry of entries) {
    const { event } = entry;
    if (event.type !== 'play' || !entry.applied) continue;
    if (!missedOuts.has(entry.pitcher)) missedOuts.set(entry.pitcher, 0);
    applyRunnerCorrections(reconstruction, entry);
    addBatter(reconstruction, entry, event);
    applyOuts(reconstruction, entry, event);
    advanceRunners(reconstruction, entry, event);

    const outs = event.runsBeforeOut ? entry.before.outs : entry.after.outs;
    for (const [runner, base] of bases) {
      if (base !== HOME) continue;
      bases.delete(runner);
      const run = scoringMoves.find((move) => move.runner === runner)?.run;
      if (run && outs + (missedOuts.get(run.pitcher) ?? 0) < OUTS_PER_HALF)
        earnedRunners.add(runner);
    }
  }
  return earnedRunners;
}

/** Returns whether each run of `half` is earned, by runner. An override takes precedence. */
export function judgeRuns(half: HalfLog): Map<RunnerId, boolean> {
  const earnedRunners = findEarnedRunners(half);
  const isEarnedByRunner = new Map<RunnerId, boolean>();
  for (const { event, moves } of half.entries) {
    if (event.type !== 'play') continue;
    for (const { runner, from, run } of moves) {
      if (!run) continue;
      const override = moveOf(event, from === PLATE ? BATTER : runner)?.earned;
      isEarnedByRunner.set(runner, override ?? earnedRunners.has(runner));
    }
  }
  return isEarnedByRunner;
}
