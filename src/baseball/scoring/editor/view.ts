import { DESTINATIONS, OUT, PLATE, type Destination, type Origin } from '../../bases/bases';
import type { FieldPosition, PlayerId } from '../../vocabulary';
import type { RunnerId } from '../events';
import type { Gesture } from '../gestures';
import { sceneOf } from '../log';
import { pitchOf } from '../plays/pitch';
import { playOut } from '../plays/play-out';
import { playProblem } from '../plays/problem';
import { moveOf, outsOn } from '../plays/scene';
import { judgeRuns } from '../replay/earned-runs';
import { isAward, isBatterResult, usualCause } from '../results';
import type { Cause, Misplay, Result } from '../results';
import { BATTER, reachedOn } from '../runners';
import type { NameOf, Run } from '../state';
import { isTimingPlay, type PlayDraft } from './draft';

export interface DraftRow {
  runner: RunnerId;
  player: PlayerId;
  name: string;
  from: Origin;
  /** Equal to `from` for a runner who holds. The batter's is 0 only when he is out. */
  to: Destination;
  /** Where he can be sent, in the order of the bases, with Out last. */
  destinations: Destination[];
  cause: Cause;
  /** The causes that go with this result. */
  causes: Cause[];
  misplay: Misplay | null;
  /** The rulings on his run as they would stand, overrides included. */
  run: Run | null;
}

/** All that the editor shows. */
export interface DraftView {
  result: Result;
  errors: number;
  fielder: FieldPosition | null;
  bunt: boolean;
  /** Whether the play counts a pitch (the `noPitch` flag, reversed). Null if it never has one. */
  pitch: boolean | null;
  /** Null unless a runner crosses the plate on the third out. */
  runsBeforeOut: boolean | null;
  /** Lead runner first, batter last. */
  rows: DraftRow[];
  /** Those who have pitched in this half, to whom a run can be charged. */
  pitchers: PlayerId[];
  /** Why it cannot be saved, or null. */
  problem: string | null;
  /** What Save sends. */
  gesture: Gesture;
}

const ON_A_BATTED_BALL: Cause[] = ['play', 'throw', 'error'];
const ON_A_PITCH: Cause[] = ['play', 'wildPitch', 'passedBall', 'error'];
const ON_THE_BASES: Cause[] = ['steal', 'caughtStealing', 'pickoff', 'indifference'];

function causesFor(result: Result, from: Origin): Cause[] {
  if (isBatterResult(result) && !isAward(result) && result !== 'strikeout') return ON_A_BATTED_BALL;
  if (from === PLATE) return ON_A_PITCH;
  return [...new Set([usualCause(result), ...ON_A_PITCH, ...ON_THE_BASES])];
}

/** The draft's runs by their runners' origins, judged with the rest of the half. */
function runsOf({ play, entry, half, isNew }: PlayDraft, batter: PlayerId): Map<Origin, Run> {
  const { slot, before } = entry;
  const pitcher = entry.appearance?.pitcher ?? entry.pitcher;
  const { moves } = playOut(sceneOf(entry), play, {
    id: reachedOn(play.id),
    player: batter,
    slot,
    pitcher,
  });
  const after = { ...before, outs: before.outs + outsOn(moves) };
  const edited = { ...entry, event: play, moves, after, applied: true };
  const entries = half.entries.map((other) => (other === entry ? edited : other));
  if (isNew) entries.push(edited);
  const verdicts = judgeRuns({ ...half, entries });
  const runs = new Map<Origin, Run>();
  for (const { runner, from, run } of moves) {
    if (run) runs.set(from, { ...run, earned: verdicts.get(runner) ?? true });
  }
  return runs;
}

export function viewDraft(draft: PlayDraft, nameOf: NameOf): DraftView {
  const { play, entry, half } = draft;
  const { result } = play;
  const scene = sceneOf(entry);
  const problem = playProblem(scene, play);
  const runs = entry.batter && !problem ? runsOf(draft, entry.batter) : null;

  const row = (runner: RunnerId, player: PlayerId, from: Origin): DraftRow => {
    const move = moveOf(play, runner);
    return {
      runner,
      player,
      name: nameOf(player),
      from,
      to: move?.to ?? from,
      destinations: [...DESTINATIONS.filter((to) => to !== OUT && to >= from), OUT],
      cause: move?.cause ?? usualCause(result),
      causes: causesFor(result, from),
      misplay: move?.misplay ?? null,
      run: runs?.get(from) ?? null,
    };
  };
  const rows = entry.runners.map(({ id, player, base }) => row(id, player, base));
  if (entry.batter && isBatterResult(result)) rows.push(row(BATTER, entry.batter, PLATE));
  const thrown = half.entries.filter(
    ({ event }) => event.type === 'pitch' || event.type === 'play',
  );

  return {
    result,
    errors: play.errors ?? 0,
    fielder: play.fielder ?? null,
    bunt: play.bunt ?? false,
    pitch: pitchOf({ result }) ? !play.noPitch : null,
    runsBeforeOut: isTimingPlay(scene, play) ? (play.runsBeforeOut ?? false) : null,
    rows,
    pitchers: [...new Set(thrown.map(({ pitcher }) => pitcher))],
    problem,
    gesture: draft.isNew ? { type: 'play', play } : { type: 'change', event: play },
  };
}
