import { isOccupied } from '../bases/bases';
import { stealsFrom } from '../expectancy/break-even';
import type { Level } from '../expectancy/types';
import { percent } from '../format';
import type { BaseMask, Tactic } from '../vocabulary';
import { getLeague } from './league';
import { RUNNING } from './priors';
import { ON_BASE, splitOf } from './splits';
import type { Explanation, Matchup } from './types';

type Words = Pick<Explanation, 'description' | 'successMeans' | 'evidence' | 'evidenceNote'>;

const RUNNER_MOVES = 'A runner moves up, or the batter reaches base.';

const WORDS: Record<Tactic, Words> = {
  swingAway: {
    description: 'No sign: the batter hits as usual.',
    successMeans: 'The batter reaches base.',
    evidence: 'measured',
    evidenceNote: 'Measured on four MLB seasons, by count, outs and runners.',
  },
  sacrificeBunt: {
    description:
      'The batter gives himself up to move a runner. If he falls to two strikes, he swings away.',
    successMeans: RUNNER_MOVES,
    evidence: 'measured',
    evidenceNote:
      'Measured on MLB bunts with none out, late in close games, when the defense expects one. Fouled and missed bunts count.',
  },
  safetyBunt: {
    description: 'The batter shows the bunt late and runs for a hit.',
    successMeans: 'The batter reaches base, and nobody is out.',
    evidence: 'proxy',
    evidenceNote:
      'Estimated from MLB bunts with the bases empty, and marked down because those bunters chose themselves.',
  },
  squeeze: {
    description: 'The runner breaks from third with the pitch, and the batter must bunt it fair.',
    successMeans: 'The run scores, or the batter reaches base.',
    evidence: 'measured',
    evidenceNote:
      'Measured on a few hundred MLB bunts with a runner on third: a thin sample. How often a miss costs the runner is assumed.',
  },
  slash: {
    description: 'The batter shows bunt to draw the infield in, then chops at the ball.',
    successMeans: RUNNER_MOVES,
    evidence: 'assumed',
    evidenceNote:
      'Assumed: no play-by-play records it. It is taken to trade power and walks for ground balls.',
  },
  hitAndRun: {
    description: 'The runner goes with the pitch, and the batter swings at anything he can reach.',
    successMeans: RUNNER_MOVES,
    evidence: 'proxy',
    evidenceNote:
      'Estimated from MLB swings with a runner going, as signs are not recorded. The weaker contact of a forced swing is assumed.',
  },
  runAndHit: {
    description: 'The runner goes with the pitch, and the batter swings only if he likes it.',
    successMeans: RUNNER_MOVES,
    evidence: 'proxy',
    evidenceNote:
      'Estimated from MLB pitches with a runner going, and marked down because those runners picked their own jumps.',
  },
  steal: {
    description:
      'The runner goes when he gets his jump, and the batter then hits as usual. With three balls the runner cannot wait for one.',
    successMeans: 'The runner is safe.',
    evidence: 'measured',
    evidenceNote:
      'Measured on MLB steals, and marked down from the runners who were sent to the average runner.',
  },
  delayedSteal: {
    description: 'The runner waits for the defense to relax after the pitch, then goes.',
    successMeans: 'The runner is safe.',
    evidence: 'assumed',
    evidenceNote:
      'Assumed: no play-by-play records it. It is taken to work less often than a straight steal, and to depend less on speed.',
  },
  doubleSteal: {
    description: 'Every runner goes, and the defense plays on the lead one.',
    successMeans: 'Every runner is safe.',
    evidence: 'measured',
    evidenceNote:
      'Measured on several hundred MLB double steals, a thin sample, and marked down to the average runner.',
  },
  productiveOut: {
    description:
      'The batter shortens up and aims behind the runner, so that even an out moves him.',
    successMeans: RUNNER_MOVES,
    evidence: 'assumed',
    evidenceNote:
      'Where runners end up on an out is measured in MLB. How far a batter can steer that, and the power it costs him, are assumed.',
  },
  sacrificeFly: {
    description: 'The batter looks for a pitch to lift, so that the runner on third can tag up.',
    successMeans: 'The run scores, or the batter reaches base.',
    evidence: 'assumed',
    evidenceNote:
      'How often a fly scores the runner is measured in MLB. Batters show little control over hitting one, so only a small change is assumed.',
  },
  pinchHitter: {
    description: 'The bench bat best suited to this spot hits instead.',
    successMeans: 'The pinch hitter reaches base.',
    evidence: 'measured',
    evidenceNote:
      'Measured: MLB batters hit a little worse off the bench than they otherwise do. Fielding and later turns at bat are not counted.',
  },
};

const STEAL_OF_HOME: Partial<Words> = {
  evidence: 'assumed',
  evidenceNote: `Assumed: a straight steal of home is too rare to measure, and is put at ${percent(RUNNING.home)} for an average runner. It is less with two strikes, or late in a close game.`,
};

function isStraightStealOfHome(tactic: Tactic, bases: BaseMask): boolean {
  if (tactic === 'doubleSteal') return isOccupied(bases, 2) && isOccupied(bases, 3);
  return (tactic === 'steal' || tactic === 'delayedSteal') && stealsFrom(bases)[0] === 'home';
}

/** Explains why the displayed on-base chance can be below both the record and the prior. */
function getOnBaseNote(level: Level): string {
  const { successes, attempts } = splitOf(getLeague(level).endings, ON_BASE);
  return `A batter's record is judged against your level's average of ${percent(successes / attempts)} on base, then fitted to this count and to the scoring level in use.`;
}

export function getTacticWords(tactic: Tactic, { situation, level }: Matchup): Words {
  const words = WORDS[tactic];
  if (isStraightStealOfHome(tactic, situation.bases)) return { ...words, ...STEAL_OF_HOME };
  if (level === 'mlb' || words.evidence === 'assumed') return words;
  const notes = [
    words.evidenceNote,
    'What ratings and your league level change is mostly assumed.',
  ];
  if (tactic === 'swingAway' || tactic === 'pinchHitter') notes.push(getOnBaseNote(level));
  return { ...words, evidenceNote: notes.join(' ') };
}
