import type { PitchCall, Result } from './results';

export type Pad = PitchCall | Result | 'droppedThird' | 'foulBunt';

/**
 * The pads that are always on screen, in their fixed places. A result's tap counts its pitch. A
 * runner pad, Wild pitch and Passed ball included, never does: tap the pitch, then the pad.
 */
export const PITCH_PADS = ['ball', 'strike', 'foul'] as const satisfies Pad[];
export const RESULT_PAD_ROWS = [
  ['single', 'double', 'triple', 'homeRun', 'walk', 'hitByPitch'],
  ['strikeout', 'groundOut', 'flyOut', 'lineOut', 'doublePlay', 'fieldersChoice'],
  ['sacrificeBunt', 'sacrificeFly', 'error', 'wildPitch', 'passedBall'],
] as const satisfies Pad[][];
export const RUNNER_PADS = [
  'steal',
  'caughtStealing',
  'pickoff',
  'advance',
  'runnerOut',
  'runScored',
] as const satisfies Pad[];

/** The pads under More, whose button follows the last row of results. */
export const MORE_PADS: readonly Pad[] = [
  'intentionalWalk',
  'droppedThird',
  'foulBunt',
  'droppedFoul',
  'interference',
  'batterInterference',
  'triplePlay',
  'balk',
  'indifference',
  'autoBall',
  'autoStrike',
];

/** In full: what a screen reader says, and what the play-by-play and Undo call it. */
export const PAD_NAMES: Record<Pad, string> = {
  ball: 'Ball',
  strike: 'Strike',
  foul: 'Foul',
  autoBall: 'Automatic ball',
  autoStrike: 'Automatic strike',
  single: 'Single',
  double: 'Double',
  triple: 'Triple',
  homeRun: 'Home run',
  walk: 'Walk',
  intentionalWalk: 'Intentional walk',
  hitByPitch: 'Hit by pitch',
  strikeout: 'Strikeout',
  droppedThird: 'Dropped third strike',
  foulBunt: 'Foul bunt',
  groundOut: 'Ground out',
  flyOut: 'Fly out',
  lineOut: 'Line out',
  doublePlay: 'Double play',
  triplePlay: 'Triple play',
  fieldersChoice: 'Fielder’s choice',
  sacrificeBunt: 'Sac bunt',
  sacrificeFly: 'Sac fly',
  error: 'Error',
  interference: 'Catcher’s interference',
  batterInterference: 'Batter’s interference',
  steal: 'Stolen base',
  caughtStealing: 'Caught stealing',
  pickoff: 'Pickoff',
  wildPitch: 'Wild pitch',
  passedBall: 'Passed ball',
  balk: 'Balk',
  indifference: 'Defensive indifference',
  advance: 'Advance',
  runnerOut: 'Runner out',
  runScored: 'Run scored',
  droppedFoul: 'Dropped foul',
};

const ABBREVIATIONS: Partial<Record<Pad, string>> = {
  single: '1B',
  double: '2B',
  triple: '3B',
  homeRun: 'HR',
  walk: 'BB',
  hitByPitch: 'HBP',
  strikeout: 'K',
  doublePlay: 'DP',
  fieldersChoice: 'FC',
  steal: 'SB',
  caughtStealing: 'CS',
};

/** What is printed on the pad. */
export const padLabel = (pad: Pad) => ABBREVIATIONS[pad] ?? PAD_NAMES[pad];
