import type { Day } from '../day';
import type { Base, PlayerId, Side, Tactic } from '../vocabulary';
import type {
  AdviceShown,
  CallOutcome,
  Correction,
  DecisionOverrides,
  EndReason,
  EventId,
  GameEvent,
  LineupChange,
  Play,
} from './events';
import type { JournalEntry } from './journal';
import type { Pad } from './pads';
import type { Setup } from './setup';

/** `anyway` records a change that the game's rules forbid, since umpires do allow them. */
export type LineupGesture = { anyway?: boolean } & (
  | { type: 'pinchHit'; player: PlayerId }
  | { type: 'pinchRun'; base: Base; player: PlayerId }
  | { type: 'courtesyRun'; base: Base; player: PlayerId }
  /**
   * From the bench, he takes the old pitcher's slot, if that one batted. From the field, he trades
   * positions with an old pitcher who bats, or whose DH may bat for any fielder.
   */
  | { type: 'changePitcher'; side: Side; player: PlayerId }
  /** Any other change: positions, a double switch, losing the DH, a slot added or vacated. */
  | { type: 'substitute'; side: Side; changes: LineupChange[] }
);

/** Something that happened on the field. It goes last in the game, unless it is inserted. */
export type FieldGesture =
  | { type: 'pad'; pad: Pad }
  /** A play made up in the editor. */
  | { type: 'play'; play: Play }
  | LineupGesture
  | { type: 'chooseTiebreakRunners'; runners: { base: Base; player: PlayerId }[] }
  /** Takes the out for an empty slot whose turn has come (`state.batter` is null). */
  | { type: 'emptySlotOut' }
  | { type: 'correct'; correction: Correction }
  /** Only a forfeit needs its `winner`. */
  | { type: 'end'; reason: EndReason; winner?: Side }
  | { type: 'suspend' }
  | { type: 'resume'; date?: Day }
  /** Declines an offered ending, or reopens a final game for another inning. */
  | { type: 'playOn' };

/** All that a screen can do to a game. */
export type Gesture =
  | FieldGesture
  | { type: 'start' }
  | { type: 'editSetup'; setup: Setup }
  | { type: 'identify'; placeholder: PlayerId; player: PlayerId }
  /** Before the next pitch, another tactic replaces the call, and the same one cancels it. */
  | { type: 'call'; tactic: Tactic; player: PlayerId; shown: AdviceShown }
  | { type: 'answer'; call: EventId; outcome: CallOutcome }
  /** Replaces every earlier override. */
  | { type: 'decide'; decisions: DecisionOverrides }
  /** Replaces the event that has the same id. */
  | { type: 'change'; event: GameEvent }
  | { type: 'remove'; events: EventId[] }
  /** Moves an event that follows its half's third out, and the rest of that half, to the next. */
  | { type: 'moveToNextHalf'; from: EventId }
  /** Makes a runner play part of the batted ball just before it, so that its runs are batted in. */
  | { type: 'joinPlays'; event: EventId }
  | { type: 'insert'; before: EventId; gesture: FieldGesture }
  /** Replaces `event` with the events of `gesture`, in one journal entry. */
  | { type: 'replace'; event: EventId; gesture: FieldGesture };

export type Proposal = { ok: true; entry: JournalEntry } | { ok: false; reason: string };
