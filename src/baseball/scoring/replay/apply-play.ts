import { STRIKES_FOR_OUT } from '../../bases/bases';
import { countAppearance } from '../../stats/appearances';
import type { PlayerId } from '../../vocabulary';
import type { EventOf } from '../events';
import { pitchOf } from '../plays/pitch';
import { playOut } from '../plays/play-out';
import { outsOn } from '../plays/scene';
import { hitBases, isBatterResult, isWalk, type Cause, type PitchCall } from '../results';
import { reachedOn } from '../runners';
import type { AppliedMove, GameState, HalfInning, LogEntry, PlateAppearance } from '../state';
import { countRun } from './correct-score';
import { judgeRuns } from './earned-runs';
import { battingLine, countPitch, defence, offence, onMound, outing, snapshot } from './lines';
import { nextBatter, setRunners } from './order';

type PlayEvent = EventOf<'play'>;

function addStrike({ situation }: GameState): void {
  situation.strikes = Math.min(situation.strikes + 1, STRIKES_FOR_OUT - 1);
}

export function applyPitch(state: GameState, call: PitchCall): void {
  if (call === 'ball' || call === 'autoBall') state.situation.balls += 1;
  else addStrike(state);
  if (call === 'ball') countPitch(state, 'ball');
  if (call === 'strike' || call === 'foul') countPitch(state, 'strike');
}

export function addOuts(state: GameState, outs: number): void {
  state.situation.outs += outs;
  onMound(state).line.outs += outs;
}

function countMoves(state: GameState, half: HalfInning, moves: readonly AppliedMove[]): void {
  for (const { player, cause, run } of moves) {
    const line = () => battingLine(offence(state), player);
    if (cause === 'steal') line().steals += 1;
    if (cause === 'caughtStealing') line().caughtStealing += 1;
    if (!run) continue;
    line().runs += 1;
    countRun(state, half, run, 1);
  }
}

function countBatter(state: GameState, play: PlayEvent, appearance: PlateAppearance): void {
  const { result, rbi } = appearance;
  const batter = battingLine(offence(state), appearance.batter);
  const pitcher = outing(defence(state), appearance.pitcher).line;
  countAppearance(batter, result, rbi);
  if (play.bunt || result === 'sacrificeBunt') batter.bunts += 1;
  pitcher.battersFaced += 1;
  if (hitBases(result) > 0) {
    offence(state).hits += 1;
    pitcher.hits += 1;
  }
  if (result === 'homeRun') pitcher.homeRuns += 1;
  if (isWalk(result)) pitcher.walks += 1;
  if (result === 'strikeout') pitcher.strikeouts += 1;
  if (result === 'hitByPitch') pitcher.hitBatters += 1;
}

/** Removes each `chargedTo` whose pitcher has not pitched, as after an edit of an earlier event. */
function dropStaleCharges(state: GameState, play: PlayEvent): PlayEvent {
  const hasPitched = (player: PlayerId) =>
    defence(state).outings.some(({ pitcher }) => pitcher === player);
  const moves = play.moves.map((move) =>
    move.chargedTo && !hasPitched(move.chargedTo) ? { ...move, chargedTo: undefined } : move,
  );
  return { ...play, moves };
}

/** Counts every run as earned. `judgeEarnedRuns` follows, once the play is in the half's log. */
export function applyPlay(
  state: GameState,
  play: PlayEvent,
  entry: LogEntry,
  half: HalfInning,
  atPlate: PlayerId,
): void {
  const { result } = play;
  const { turn } = state;
  const batter = (result === 'strikeout' && turn.strikeoutChargedTo) || atPlate;
  const pitcher = (isWalk(result) && turn.walkChargedTo) || entry.pitcher;
  const scene = { situation: entry.before, runners: entry.runners, batter: atPlate };
  const batterRunner = { id: reachedOn(play.id), player: atPlate, slot: entry.slot, pitcher };
  const { moves, runners } = playOut(scene, dropStaleCharges(state, play), batterRunner);
  const involves = (cause: Cause) => result === cause || moves.some((move) => move.cause === cause);

  const pitch = pitchOf(play);
  if (pitch) countPitch(state, pitch);
  if (pitch && result === 'droppedFoul') addStrike(state);
  if (involves('wildPitch')) onMound(state).line.wildPitches += 1;
  if (involves('balk')) onMound(state).line.balks += 1;
  if (play.errors) defence(state).errors += play.errors;
  countMoves(state, half, moves);
  addOuts(state, outsOn(moves));
  setRunners(state, runners);
  entry.moves = moves;
  state.lastPlay = play.id;

  if (!isBatterResult(result)) return;
  const rbi = moves.filter(({ run }) => run?.rbi).length;
  entry.appearance = { batter, pitcher, result, rbi, pitches: turn.pitches };
  countBatter(state, play, entry.appearance);
  nextBatter(state);
}

/** Judges every run of the half again, since a later play can make an earlier run earned. */
export function judgeEarnedRuns(state: GameState, half: HalfInning): void {
  if (half.runs === 0) return;
  const played = snapshot(half);
  const verdicts = judgeRuns(played);
  const isMisjudged = ({ runner, run }: AppliedMove) => run && run.earned !== verdicts.get(runner);
  if (!played.entries.some(({ moves }) => moves.some(isMisjudged))) return;
  for (const { moves } of half.entries) {
    for (const { run } of moves.filter(isMisjudged)) {
      if (!run) continue;
      run.earned = !run.earned;
      outing(defence(state), run.pitcher).line.earnedRuns += run.earned ? 1 : -1;
    }
  }
}
