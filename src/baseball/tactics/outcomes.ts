import { ON_BASE_ENDINGS } from '../expectancy/endings';

export const OUTCOME_LABELS = {
  walk: 'Walk or hit by pitch',
  single: 'Single',
  double: 'Double',
  triple: 'Triple',
  homeRun: 'Home run',
  error: 'Safe on an error or a late throw',
  strikeout: 'Strikeout',
  out: 'Out in play',
  outMovesRunner: 'An out, and a runner moves up',
  outScoresRun: 'An out, and a run scores',
  doublePlay: 'Double play',
  stolen: 'Runner takes the base',
  stolenRun: 'Runner steals home',
  allStolen: 'Both runners take a base',
  caught: 'Runner thrown out',
  strikeoutStolen: 'Strikeout, but the runner takes the base',
  strikeoutCaught: 'Strikeout, and the runner is thrown out',
  walkStolen: 'Ball four, and the runner takes the base',
  walkCaught: 'Ball four, but the runner is thrown out',
  signOffOnBase: 'Two-strike swing: batter reaches base',
  signOffScoresRun: 'Two-strike swing: out, run scores',
  signOffMovesRunner: 'Two-strike swing: out, runner moves up',
  signOffOut: 'Two-strike swing: batter out',
  wildThrow: 'Bunt thrown away, extra bases',
  buntHit: 'Bunt down, everyone safe',
  sacrifice: 'Batter out, runner moves up',
  squeezedHome: 'Batter out, run scores',
  buntWasted: 'Batter out, lead runner stays',
  leadRunnerOut: 'Lead runner thrown out',
  hungUp: 'Bunt missed, runner tagged out',
};
export type OutcomeKind = keyof typeof OUTCOME_LABELS;

export const ON_BASE_KINDS: readonly OutcomeKind[] = [...ON_BASE_ENDINGS, 'signOffOnBase'];
export const RUN_SCORING_OUTS: readonly OutcomeKind[] = ['outScoresRun', 'signOffScoresRun'];
export const PRODUCTIVE_OUTS: readonly OutcomeKind[] = [
  ...RUN_SCORING_OUTS,
  'outMovesRunner',
  'signOffMovesRunner',
];

/** Maps an outcome of swinging away to its kind when a sign came off at two strikes before it. */
export function getSignOffKind(kind: OutcomeKind): OutcomeKind {
  if (kind === 'outScoresRun') return 'signOffScoresRun';
  if (kind === 'outMovesRunner') return 'signOffMovesRunner';
  return ON_BASE_KINDS.includes(kind) ? 'signOffOnBase' : 'signOffOut';
}

/** One way that a call can turn out, valued at the end of the batter's appearance. */
export interface Outcome {
  kind: OutcomeKind;
  chance: number;
  value: number;
}

export function expectedValue(outcomes: readonly Pick<Outcome, 'chance' | 'value'>[]): number {
  return outcomes.reduce((total, { chance, value }) => total + chance * value, 0);
}

/** The same outcomes, as one branch that is taken with this chance. */
export const branch = (chance: number, outcomes: readonly Outcome[]): Outcome[] =>
  outcomes.map(({ kind, chance: within, value }) => ({ kind, chance: chance * within, value }));

/** One outcome for each kind that can happen, at its average value. */
export function mergeOutcomes(outcomes: readonly Outcome[]): Outcome[] {
  const merged = new Map<OutcomeKind, Outcome>();
  for (const { kind, chance, value } of outcomes) {
    if (chance <= 0) continue;
    const sum = merged.get(kind);
    if (sum) {
      sum.chance += chance;
      sum.value += ((value - sum.value) * chance) / sum.chance;
    } else {
      merged.set(kind, { kind, chance, value });
    }
  }
  return [...merged.values()];
}
