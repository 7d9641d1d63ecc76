import { basesOn, HOME, OUT, PLATE, type Destination } from '../../bases/bases';
import type { FieldPosition, PlayerId } from '../../vocabulary';
import type { EventId, EventOf, Move, RunnerId } from '../events';
import { sceneOf } from '../log';
import { makeRoom } from '../plays/refit';
import { endsHalf, impliesError, moveOf, originOf, type Scene } from '../plays/scene';
import { padRefusal } from '../propose/pad-refusal';
import { currentFrame } from '../replay/innings';
import { openEntry } from '../replay/open-entry';
import { bystanderCause, RUNNER_RESULTS, hitBases, isBatterResult, usualCause } from '../results';
import type { Cause, Misplay, Result } from '../results';
import type { GameState, HalfInning, LogEntry } from '../state';
import { changeResult } from './change-result';

type PlayEvent = EventOf<'play'>;

/** A play being edited. Nothing reaches the game until its gesture is sent. */
export interface PlayDraft {
  play: PlayEvent;
  /** The play as it was logged, and the half that it is in. */
  entry: LogEntry;
  half: HalfInning;
  /** Whether saving adds the play to the game. */
  isNew: boolean;
}

/** One tap in the editor. */
export type DraftAction =
  /** To his own base, he holds. Runners in his way are pushed on. */
  | { type: 'send'; runner: RunnerId; to: Destination }
  | { type: 'cause'; runner: RunnerId; cause: Cause }
  | { type: 'misplay'; runner: RunnerId; misplay: Misplay | null }
  /** Null hands the ruling back to the rules. */
  | { type: 'rbi'; runner: RunnerId; rbi: boolean | null }
  | { type: 'earned'; runner: RunnerId; earned: boolean | null }
  | { type: 'chargedTo'; runner: RunnerId; pitcher: PlayerId | null }
  /** See `changeResult` for the moves that are kept. */
  | { type: 'result'; result: Result }
  | { type: 'errors'; errors: number }
  | { type: 'fielder'; fielder: FieldPosition | null }
  | { type: 'toggle'; flag: 'runsBeforeOut' | 'bunt' | 'noPitch' };

/** Null for an event that is not a play. Moves of runners who are no longer there are left out. */
export function openDraft(state: GameState, id: EventId): PlayDraft | null {
  const isIt = ({ event }: LogEntry) => event.id === id;
  const half = state.halves.findLast(({ entries }) => entries.some(isIt));
  const entry = half?.entries.find(isIt);
  if (!half || entry?.event.type !== 'play') return null;
  const moves = entry.event.moves.filter(({ runner }) => originOf(sceneOf(entry), runner) !== null);
  return { play: { ...entry.event, moves }, entry, half, isNew: false };
}

/** No event of the game has this id. The play gets its own when it is saved. */
const UNSAVED = -1;

/** A new play in which one runner moves up a base. Null if he is not on base. */
export function openRunnerDraft(state: GameState, runner: RunnerId): PlayDraft | null {
  const half = state.halves.at(-1);
  if (!half || padRefusal(state, 'advance') || !originOf(state, runner)) return null;
  const blank: PlayEvent = {
    id: UNSAVED,
    frame: currentFrame(state),
    type: 'play',
    result: 'advance',
    moves: [],
  };
  const play = editMove(state, blank, runner, (move) => move);
  return { play, entry: openEntry(state, play), half, isNew: true };
}

/** Sets an optional field. Null leaves it out, so that the stored play stays small. */
function withField<Whole extends object, Key extends keyof Whole>(
  whole: Whole,
  key: Key,
  value: Whole[Key] | null,
) {
  const copy = { ...whole };
  if (value === null) Reflect.deleteProperty(copy, key);
  else copy[key] = value;
  return copy;
}

/** A runner who was holding is taken to go one base. */
function editMove(scene: Scene, play: PlayEvent, runner: RunnerId, edit: (move: Move) => Move) {
  const from = originOf(scene, runner);
  if (from === null) return play;
  const oneBase = { runner, to: basesOn(from, 1), cause: usualCause(play.result) };
  const move = edit(moveOf(play, runner) ?? oneBase);
  const holds = from !== PLATE && move.to === from && move.misplay !== 'missedOut';
  const others = play.moves.filter((other) => other.runner !== runner);
  const edited = { ...play, moves: holds ? others : [...others, move] };
  const pushed = makeRoom(scene, edited);
  // A runner goes where he is sent, even into another's way: the draft then says what is wrong.
  const isObeyed = (moveOf({ ...play, moves: pushed }, runner)?.to ?? from) === move.to;
  return isObeyed && !endsHalf(scene, edited) ? { ...edited, moves: pushed } : edited;
}

/** Returns the move of `runner` to `to`, without the rulings of his previous move. */
function createMove(play: PlayEvent, runner: RunnerId, to: Destination): Move {
  const previous = moveOf(play, runner);
  const misplay = to === OUT ? undefined : previous?.misplay;
  let cause = previous?.cause ?? bystanderCause(play.result, to);
  // A steal attempt is scored by its outcome. The scorer can set the cause again afterwards.
  if (cause === 'steal' && to === OUT) cause = 'caughtStealing';
  else if (cause === 'caughtStealing' && to !== OUT && !misplay) cause = 'steal';
  return { runner, to, cause, ...(misplay && { misplay }) };
}

/** Rule 9.07(f): a runner who is safe only because of an error is charged a caught stealing. */
function setMisplay(move: Move, misplay: Misplay | null): Move {
  const isFailedSteal = move.cause === 'steal' && misplay === 'missedOut';
  return withField(isFailedSteal ? { ...move, cause: 'caughtStealing' } : move, 'misplay', misplay);
}

/** Caught stealing and pickoff put him out. A runner play is renamed if its name no longer fits. */
function withCause(scene: Scene, play: PlayEvent, runner: RunnerId, cause: Cause): PlayEvent {
  const putsOut = cause === 'caughtStealing' || cause === 'pickoff';
  const edited = editMove(scene, play, runner, (move) => ({
    ...move,
    cause,
    to: putsOut && !move.misplay ? OUT : move.to,
  }));
  const keepsName =
    isBatterResult(play.result) ||
    play.result === 'droppedFoul' ||
    edited.moves.some((move) => move.cause === play.result);
  const named = RUNNER_RESULTS.find((result) => result === cause);
  return named && !keepsName ? { ...edited, result: named } : edited;
}

function act(scene: Scene, play: PlayEvent, action: DraftAction): PlayEvent {
  const set = <Key extends keyof Move>(runner: RunnerId, key: Key, value: Move[Key] | null) =>
    editMove(scene, play, runner, (move) => withField(move, key, value));
  switch (action.type) {
    case 'send':
      return editMove(scene, play, action.runner, () => createMove(play, action.runner, action.to));
    case 'cause':
      return withCause(scene, play, action.runner, action.cause);
    case 'misplay':
      return editMove(scene, play, action.runner, (move) => setMisplay(move, action.misplay));
    case 'rbi':
      return set(action.runner, 'rbi', action.rbi);
    case 'earned':
      return set(action.runner, 'earned', action.earned);
    case 'chargedTo':
      return set(action.runner, 'chargedTo', action.pitcher);
    case 'result':
      return action.result === play.result ? play : changeResult(scene, play, action.result);
    case 'errors':
      return withField(play, 'errors', action.errors || null);
    case 'fielder':
      return withField(play, 'fielder', action.fielder);
    case 'toggle':
      return withField(play, action.flag, play[action.flag] ? null : true);
  }
}

/** Whether someone crosses the plate on a play that also makes the third out. */
export const isTimingPlay = (scene: Scene, play: PlayEvent) =>
  endsHalf(scene, play) && play.moves.some(({ to }) => to === HOME);

/** On a hit, a sacrifice fly or a runner play, the third out is nearly always a tag. */
const endsOnATag = ({ result }: PlayEvent) =>
  hitBases(result) > 0 ||
  result === 'error' ||
  result === 'sacrificeFly' ||
  !isBatterResult(result);

export function editDraft(draft: PlayDraft, action: DraftAction): PlayDraft {
  const scene = sceneOf(draft.entry);
  let play = act(scene, draft.play, action);
  // The error count and the timing of runs follow the moves, until the scorer sets them.
  if (impliesError(play) !== impliesError(draft.play) && (play.errors ?? 0) <= 1) {
    play = withField(play, 'errors', impliesError(play) ? 1 : null);
  }
  if (isTimingPlay(scene, play) !== isTimingPlay(scene, draft.play)) {
    play = withField(
      play,
      'runsBeforeOut',
      (isTimingPlay(scene, play) && endsOnATag(play)) || null,
    );
  }
  return { ...draft, play };
}
