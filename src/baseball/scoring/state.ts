import type { Destination, Origin } from '../bases/bases';
import type { Day } from '../day';
import type { BattingLine, PitchingLine } from '../stats/record';
import type { Base, Half, PlayerId, Position, Side, Situation, Tactic } from '../vocabulary';
import type {
  AdviceShown,
  CallOutcome,
  DecisionOverrides,
  EndReason,
  EventId,
  GameEvent,
  RunnerId,
} from './events';
import type { Gesture } from './gestures';
import type { BatterResult, Cause, Misplay } from './results';
import type { Setup } from './setup';

export const GAME_STATUSES = ['scheduled', 'live', 'suspended', 'final'] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

export type NameOf = (player: PlayerId) => string;

export interface Runner {
  id: RunnerId;
  player: PlayerId;
  base: Base;
  /** The slot that he runs for, which is his row on a scorecard. */
  slot: number;
  /** Who is charged if he scores. */
  pitcher: PlayerId;
}

export interface Run {
  pitcher: PlayerId;
  rbi: boolean;
  /** A later play of the same half can change this. */
  earned: boolean;
}

export interface AppliedMove {
  /** The batter has here the id under which he goes on to run. */
  runner: RunnerId;
  player: PlayerId;
  from: Origin;
  to: Destination;
  cause: Cause;
  misplay: Misplay | null;
  /**
   * Set when `to` is home, unless a score correction cancelled the run. A runner who crossed the
   * plate too late to count has a base in `to`.
   */
  run: Run | null;
}

/** Batter and pitcher are those whom the rules charge, after a change in mid-count too. */
export interface PlateAppearance {
  batter: PlayerId;
  pitcher: PlayerId;
  result: BatterResult;
  rbi: number;
  pitches: number;
}

export interface Repair {
  label: string;
  gesture: Gesture;
}

export interface Conflict {
  eventId: EventId;
  reason: string;
  repair: Repair;
  /** A second way out, where the scorer may have meant either. */
  otherRepair: Repair | null;
}

/** One event, with how the game stood when it came and what it did. */
export interface LogEntry {
  event: GameEvent;
  battingSide: Side;
  slot: number;
  batter: PlayerId | null;
  pitcher: PlayerId;
  /** Before the event, lead runner first. */
  runners: readonly Runner[];
  before: Situation;
  /** In the same half and from the same side as `before`, so it can have three outs. */
  after: Situation;
  /** After the event. */
  score: Record<Side, number>;
  /** Lead runner first, batter last. */
  moves: AppliedMove[];
  appearance: PlateAppearance | null;
  /** For each change of a substitution, and for a stand-in, who had that place. */
  replaced: (PlayerId | null)[];
  /** False for an event that no longer fits. */
  applied: boolean;
  /** An applied event has one when the half before it is left short of three outs. */
  conflict: Conflict | null;
}

export interface HalfInning {
  inning: number;
  half: Half;
  side: Side;
  runs: number;
  /** The charged pitcher of each run that a score correction added. */
  correctedRunPitchers: PlayerId[];
  /** False until something happens in it. A line score leaves such a half blank. */
  begun: boolean;
  /** Its tiebreak runners. */
  placed: Runner[];
  entries: LogEntry[];
}

export interface Slot {
  /** Null once vacated. */
  player: PlayerId | null;
  position: Position | null;
}

/** One spell of one player in the game. Re-entry starts another. */
export interface Stint {
  player: PlayerId;
  /** Null for the player for whom the DH bats. */
  slot: number | null;
  positions: Position[];
  /** Null for a starter. */
  enteredAt: EventId | null;
}

/** One pitcher's game. A pitcher who returns to the mound carries on with the same one. */
export interface Outing {
  pitcher: PlayerId;
  line: PitchingLine;
  /** Index 0 is the first inning. */
  pitchesByInning: number[];
  /** A resumed game has more than one day. */
  pitchesByDay: Record<Day, number>;
  /** A letter for each pitch seen: B for a ball, S for a strike, foul or ball in play. */
  sequence: string;
}

export interface TeamState {
  lineup: Slot[];
  /** The slot at bat, or leading off the team's next half. */
  dueUp: number;
  pitcher: PlayerId;
  /** The player for whom the DH bats, while he is not the pitcher. */
  nonBattingFielder: Slot | null;
  hits: number;
  /** Made in the field by this team. */
  errors: number;
  /** In the halves that are over. */
  leftOnBase: number;
  /** Everyone who has been in the batting order or on base. */
  batting: Record<PlayerId, BattingLine>;
  outings: Outing[];
  stints: Stint[];
}

export interface TacticCall {
  id: EventId;
  side: Side;
  tactic: Tactic;
  player: PlayerId;
  batter: PlayerId | null;
  situation: Situation;
  shown: AdviceShown;
  /** True until a play settles it, another call takes over, or the half ends. */
  isOpen: boolean;
  settledBy: EventId | null;
  /** What the settling play suggests. Null where it says nothing, as when a steal was not tried. */
  likely: 'success' | 'fail' | null;
  outcome: CallOutcome;
}

export interface Ending {
  /** `regulation` and `walkOff` come by themselves. */
  reason: EndReason | 'regulation' | 'walkOff';
  /** Null for a tie. */
  winner: Side | null;
}

/** The appearance in progress. */
export interface Turn {
  pitches: number;
  /** A pitcher who left behind in the count, and is charged with a walk (rule 9.16(h)). */
  walkChargedTo: PlayerId | null;
  /** A batter who left with two strikes, and is charged with a strikeout (rule 9.15(b)). */
  strikeoutChargedTo: PlayerId | null;
}

export interface GameState {
  setup: Setup;
  status: GameStatus;
  ending: Ending | null;
  /** An ending that the rules now allow. The next pitch, or `playOn`, declines it. */
  offer: 'runRule' | 'tie' | null;
  /** The day of play: the setup's, until the game is resumed on another. */
  day: Day;
  /** Has three outs only in a final game. Playing on after the end lengthens its `innings`. */
  situation: Situation;
  score: Record<Side, number>;
  battingSide: Side;
  /** Null when an empty slot is up and the rules make it an out. */
  batter: PlayerId | null;
  onDeck: PlayerId | null;
  pitcher: PlayerId;
  /** Lead runner first. */
  runners: readonly Runner[];
  turn: Turn;
  teams: Record<Side, TeamState>;
  /** Every half so far, by frame. The last is the one being played. */
  halves: HalfInning[];
  /** The latest play, whatever has come since. */
  lastPlay: EventId | null;
  calls: TacticCall[];
  conflicts: Conflict[];
  decisions: DecisionOverrides;
}
