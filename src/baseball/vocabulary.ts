export type PlayerId = string;
export type TeamId = string;
export type GameId = string;

/** The coach's team and its opponent, whichever of them is at home. */
export const SIDES = ['us', 'them'] as const;
export type Side = (typeof SIDES)[number];
export const otherSide = (side: Side): Side => (side === 'us' ? 'them' : 'us');

export const HALVES = ['top', 'bottom'] as const;
export type Half = (typeof HALVES)[number];

export const BASES = [1, 2, 3] as const;
export type Base = (typeof BASES)[number];

/** Occupied bases as a bit mask, 0–7: 1 is first, 2 is second, 4 is third. */
export type BaseMask = number;

/** In scorebook order: the pitcher is 1 and the right fielder is 9. */
export const FIELD_POSITIONS = ['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'RF'] as const;
export type FieldPosition = (typeof FIELD_POSITIONS)[number];

/** EH is an extra hitter: he bats, and neither fields nor bats for a fielder. */
export const POSITIONS = [...FIELD_POSITIONS, 'DH', 'EH', 'PH', 'PR'] as const;
export type Position = (typeof POSITIONS)[number];

export const isFieldPosition = (position: Position | null) =>
  FIELD_POSITIONS.some((fieldPosition) => fieldPosition === position);

export const THROWING_HANDS = ['L', 'R'] as const;
export type ThrowingHand = (typeof THROWING_HANDS)[number];

export const BATTING_HANDS = ['L', 'R', 'S'] as const;
export type BattingHand = (typeof BATTING_HANDS)[number];

/** The levels that a coach can pick. */
export const LEAGUE_LEVELS = ['hs', 'college', 'amateur', 'rec'] as const;
export type LeagueLevel = (typeof LEAGUE_LEVELS)[number];

export const TACTICS = [
  'swingAway',
  'sacrificeBunt',
  'safetyBunt',
  'squeeze',
  'slash',
  'hitAndRun',
  'runAndHit',
  'steal',
  'delayedSteal',
  'doubleSteal',
  'productiveOut',
  'sacrificeFly',
  'pinchHitter',
] as const;
export type Tactic = (typeof TACTICS)[number];

/** What a tactic is valued in: expected runs, or the chance of winning when late and close. */
export const VALUE_BASES = ['runs', 'wins'] as const;
export type Basis = (typeof VALUE_BASES)[number];

/** Where a game stands before a pitch, from the batting team's side. */
export interface Situation {
  /** The scheduled length of the game. */
  innings: number;
  inning: number;
  half: Half;
  outs: number;
  bases: BaseMask;
  balls: number;
  strikes: number;
  /** Negative when the batting team trails. */
  lead: number;
  /** How both halves of this inning begin, where a tiebreak places runners. */
  tiebreak?: { outs: number; bases: BaseMask };
}
