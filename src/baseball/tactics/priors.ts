/**
 * Every constant of the advice that `npm run tables` does not build, with its source or the word
 * "assumed". Unless it says otherwise, each multiplies odds or a weight, so 1 changes nothing.
 */
import type { Weights } from '../expectancy/endings';

/**
 * `mix` is per 100 appearances. Its `errors` is MLB's rate of reaching on an error, scaled by the
 * level's fielding percentage. `steals` is stolen bases for each single or walk.
 */
export const LEAGUES = {
  // Runs and mix: one US club, ages 15–17, its games taken as seven innings. The rest is assumed.
  hs: {
    runsPerNine: 7.7,
    mix: { walks: 18.2, singles: 18.4, gapHits: 5.3, homeRuns: 0.45, errors: 2.7, strikeouts: 17 },
    steals: 0.25,
    odds: { steal: 1.35, buntDown: 1, wildThrow: 1.3 },
  },
  // Runs, mix and steal odds: NCAA Division I, 2021–22. The rest is assumed.
  college: {
    runsPerNine: 6.53,
    mix: { walks: 13.7, singles: 16.1, gapHits: 5, homeRuns: 2.54, errors: 1.2, strikeouts: 20.2 },
    steals: 0.1,
    odds: { steal: 1, buntDown: 1.2, wildThrow: 1.1 },
  },
  // Assumed.
  amateur: {
    runsPerNine: 5.5,
    mix: { walks: 12.5, singles: 16.5, gapHits: 4.8, homeRuns: 1.5, errors: 1.2, strikeouts: 18 },
    steals: 0.12,
    odds: { steal: 1.1, buntDown: 1.2, wildThrow: 1.1 },
  },
  // Assumed.
  rec: {
    runsPerNine: 9,
    mix: { walks: 18, singles: 19.5, gapHits: 5.5, homeRuns: 0.5, errors: 3.2, strikeouts: 17 },
    steals: 0.25,
    odds: { steal: 1.4, buntDown: 0.8, wildThrow: 1.5 },
  },
};

/** What one point of a 1–5 rating does. Assumed. */
export const RATING_STEPS = {
  contact: { strikeout: 0.8, single: 1.1, double: 1.05 },
  power: { homeRun: 1.4, double: 1.15, triple: 1.1, walk: 1.04 },
  speed: { single: 1.02, triple: 1.4, error: 1.08 },
  stuff: { strikeout: 1.2, single: 0.95, double: 0.92, triple: 0.92, homeRun: 0.88 },
  control: { walk: 0.78 },
} satisfies Record<string, Partial<Weights>>;

/**
 * How a change of swing weighs the endings, and then the outs that it aims at. `withTwoStrikes`
 * also applies at two strikes, where the measured swing already protects the plate. Assumed.
 */
export const APPROACHES = {
  slash: {
    endings: { walk: 0.8, double: 0.6, homeRun: 0.25, strikeout: 1.2, groundOut: 1.3, airOut: 0.8 },
    withTwoStrikes: { strikeout: 1.7 },
    outs: { outMovesRunner: 1.2 },
  },
  productiveOut: {
    endings: { walk: 0.85, double: 0.8, homeRun: 0.55, groundOut: 1.15 },
    withTwoStrikes: { strikeout: 1.25 },
    outs: { outMovesRunner: 1.3 },
  },
  sacrificeFly: {
    endings: { walk: 0.85, single: 0.9, double: 0.95, groundOut: 0.85, airOut: 1.15 },
    withTwoStrikes: { strikeout: 1.25 },
    outs: { outScoresRun: 1.15 },
  },
};

/** The factor on a slash's strikeouts for each point of contact. Assumed. */
export const SLASH_CONTACT_STEP = 0.92;

/** Assumed. */
export const RUNNING = {
  /** The step is larger below average, since the slowest runners are not in the recorded steals. */
  speedStep: { aboveAverage: 1.45, belowAverage: 1.65 },
  /** For a point of speed, the share gained of what the better runner outcomes are worth. */
  extraBaseStep: 0.1,
  /** Other than of second, the steals on record were tried only when the defence offered them. */
  onTheSign: 0.45,
  thirdLateAndClose: 0.6,
  firstAndThirdOnTheSign: 0.85,
  delayed: 0.6,
  /** The share of a runner's speed that counts in a delayed steal. */
  delayedSpeed: 0.5,
  /** The runner must go on the next pitch. MLB runners sent at a full count are safe 58% of the time. */
  setPitch: 0.54,
  /** A chance: the average runner's at a straight steal of home. */
  home: 0.25,
  homeSpeedStep: { straight: 1.1, onThrowToSecond: 1.25 },
  /** The exponent on the opponent's and the level's steal odds in a play at home. */
  homeDefenceExponent: 0.3,
  homeLateAndClose: 0.6,
  homeWithTwoStrikes: 0.4,
};

/** The hit-and-run's swings at pitches that the batter would have taken. Assumed. */
export const FORCED_SWING = {
  /** The share of balls within reach. */
  reachableShare: 0.6,
  /** Two-strike balls are thrown further outside the zone. */
  chaseMiss: { beforeTwoStrikes: 1.5, withTwoStrikes: 12 },
  /** The exponent on the batter's strikeout odds in his odds of a miss. */
  missExponent: 1.7,
  endings: { single: 0.9, double: 0.7, triple: 0.7, homeRun: 0.35, groundOut: 1.2, airOut: 0.85 },
};

/** Assumed. */
export const BUNTING = {
  contactStep: 1.15,
  stuffStep: 0.92,
  batterSpeedStep: 1.25,
  runnerSpeedStep: 0.8,
  forceAtHome: 3,
  /** Those who bunt for a hit on record chose themselves. */
  hitOnTheSign: 0.28,
  hitLateAndClose: 0.6,
  /** A bunt aimed at a hit moves the runner less often when it fails. */
  sacrificeByAccident: 0.5,
  /** Without the squeeze on, the runner on third waits to see the ball down. */
  runnerWaits: { buntHit: 0.4, buntWasted: 1.5 },
  /** The share of the recorded squeeze hits that become outs at first. The run still scores. */
  squeezeHitsLost: { onTheSign: 0.25, runConceded: 0.6 },
  /** The recorded two-strike bunts are by batters selected for their skill. */
  twoStrikesOnTheSign: 0.6,
  /** The odds of ball four to a bunter: the pitcher throws a strike to take the out. */
  ballFour: 0.7,
  /** A chance: that the runner is out when a squeeze is missed. */
  hungUp: 0.7,
};

/** The tries or appearances at which a record counts for half. */
export const HALF_WEIGHT = {
  /** The n/(n+10) of the product's rules. */
  calls: 10,
  /** Assumed. */
  stealsAllowed: 30,
  /** Assumed: singles and walks, for a suggested speed rating. */
  timesOnFirst: 12,
  /** Of MLB's constants. Reaching base needs about 100 in one amateur club, against 300. */
  amateurShare: 1 / 3,
};

/** The smallest samples that are used. Assumed. */
export const MIN_SAMPLE_SIZE = {
  /** Appearances, to suggest a rating other than 3. */
  ratingAppearances: 25,
  /** Both teams' outs, to measure a scoring level: three seven-inning games. */
  scoringLevelOuts: 126,
};

/** Scores within this many runs of the best are too close to matter. Assumed. */
export const TOO_CLOSE = 0.015;
