import { OUT, type Destination } from '../bases/bases';

/** Results that end a plate appearance. */
const BATTER_RESULTS = [
  'single',
  'double',
  'triple',
  'homeRun',
  'walk',
  'intentionalWalk',
  'hitByPitch',
  'strikeout',
  'groundOut',
  'flyOut',
  'lineOut',
  'doublePlay',
  'triplePlay',
  'fieldersChoice',
  'sacrificeBunt',
  'sacrificeFly',
  'error',
  /** By the catcher: the batter is awarded first. */
  'interference',
  'batterInterference',
] as const;
export type BatterResult = (typeof BATTER_RESULTS)[number];

/** Results after which the same batter is still up. */
export const RUNNER_RESULTS = [
  'steal',
  'caughtStealing',
  'pickoff',
  'wildPitch',
  'passedBall',
  'balk',
  'indifference',
  'advance',
  'runnerOut',
  'runScored',
  'droppedFoul',
] as const;

export const RESULTS = [...BATTER_RESULTS, ...RUNNER_RESULTS] as const;
export type Result = (typeof RESULTS)[number];

const ENDS_APPEARANCE = new Set<Result>(BATTER_RESULTS);
export const isBatterResult = (result: Result): result is BatterResult =>
  ENDS_APPEARANCE.has(result);

const HIT_BASES: Partial<Record<Result, number>> = { single: 1, double: 2, triple: 3, homeRun: 4 };

/** 1 for a single to 4 for a home run, and 0 for what is not a hit. */
export const hitBases = (result: Result) => HIT_BASES[result] ?? 0;

export const isWalk = (result: Result) => result === 'walk' || result === 'intentionalWalk';

/** Whether the batter is given first base, so that only forced runners need move. */
export const isAward = (result: Result) =>
  isWalk(result) || result === 'hitByPitch' || result === 'interference';

export const isSacrifice = (result: Result) =>
  result === 'sacrificeBunt' || result === 'sacrificeFly';

/** Why a runner moved. `play` is the batted ball, the award, or simply running. */
export const CAUSES = [
  'play',
  'steal',
  'caughtStealing',
  'pickoff',
  'wildPitch',
  'passedBall',
  'balk',
  'indifference',
  'error',
  /** On a throw to another base, which bats in no run. */
  'throw',
] as const;
export type Cause = (typeof CAUSES)[number];

/** The cause that a result gives its moves unless the scorer names another. */
export const usualCause = (result: Result): Cause =>
  CAUSES.find((cause) => cause === result && cause !== 'error') ?? 'play';

/** The cause for a runner who was holding, and so is not the one that the result speaks of. */
export function bystanderCause(result: Result, to: Destination): Cause {
  if (result === 'steal' && to === OUT) return 'caughtStealing';
  const isPutOut = result === 'caughtStealing' || result === 'pickoff';
  return isPutOut && to !== OUT ? 'play' : usualCause(result);
}

/** What an error added to a move that has another cause: its last base, or his life. */
export const MISPLAYS = ['extraBase', 'missedOut'] as const;
export type Misplay = (typeof MISPLAYS)[number];

/** The automatic ball and strike change the count, and are not pitches. */
export const PITCH_CALLS = ['ball', 'strike', 'foul', 'autoBall', 'autoStrike'] as const;
export type PitchCall = (typeof PITCH_CALLS)[number];
