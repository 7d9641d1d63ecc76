import { afterSteal } from '../../expectancy/break-even';
import { ENDINGS, ON_BASE_ENDINGS, type ByEnding } from '../../expectancy/endings';
import type { PitchChances, Transition } from '../../expectancy/plate-model';
import { afterBall, afterStrike, HALF_OVER, stateOf, type Count } from '../../expectancy/states';
import type { Base } from '../../vocabulary';
import runnerGoing from '../data/runner-going.json';
import { branch, type Outcome, type OutcomeKind } from '../outcomes';
import type { Spot } from '../spot';
import { hasTwoStrikes } from './next-pitch';
import { PRODUCTIVE_OUTS } from './swings';

const STOLEN: readonly OutcomeKind[] = ['stolen', 'allStolen', 'stolenRun'];
export const RUNNER_ADVANCES: readonly OutcomeKind[] = [
  ...STOLEN,
  'strikeoutStolen',
  ...ON_BASE_ENDINGS,
  ...PRODUCTIVE_OUTS,
];

/** By state: where a ball in play leaves runners who were off with the pitch. */
const HEAD_STARTS: readonly Partial<ByEnding<readonly Transition[]>>[] = runnerGoing;

export interface Attempt {
  /** Lead runner first. */
  going: readonly Base[];
  /** That he beats the throw, if there is one. */
  chance: number;
}

/** The catcher throws, and the batter stays up with this count. */
export function throwDown(spot: Spot, { going, chance }: Attempt, count: Count): Outcome[] {
  const { outs, bases } = spot.situation;
  const { safe, caught } = afterSteal(bases, going);
  const { sameBatter } = spot.valuer;
  return [
    {
      kind: safe.runs > 0 ? 'stolenRun' : going.length > 1 ? 'allStolen' : 'stolen',
      chance,
      value: sameBatter(stateOf(outs, safe.bases), count, safe.runs),
    },
    {
      kind: 'caught',
      chance: 1 - chance,
      value: sameBatter(stateOf(outs + 1, caught.bases), count, 0),
    },
  ];
}

function throwOnStrikeThree({ situation, valuer }: Spot, { going, chance }: Attempt): Outcome[] {
  const { safe, caught } = afterSteal(situation.bases, going);
  const whenSafe = stateOf(situation.outs + 1, safe.bases);
  const whenCaught = stateOf(situation.outs + 2, caught.bases);
  const value = valuer.nextBatter(whenSafe, 0);
  if (whenSafe === HALF_OVER) return [{ kind: 'strikeout', chance: 1, value }];
  return [
    { kind: 'strikeoutStolen', chance, value },
    { kind: 'strikeoutCaught', chance: 1 - chance, value: valuer.nextBatter(whenCaught, 0) },
  ];
}

interface RunPlay extends Attempt {
  pitchAt(count: Count): PitchChances;
  hasHeadStart: boolean;
  /** Whether the sign stays on when a foul makes it two strikes. */
  staysOn: boolean;
}

/** The runners go with the pitch, and go again after a foul. */
export function withRunnerGoing(spot: Spot, play: RunPlay): Outcome[] {
  const { state, valuer } = spot;
  const held = valuer.endings(state, 0);
  const headStart = (play.hasHeadStart && HEAD_STARTS[state]) || {};

  const inPlay = (chances: ByEnding) =>
    ENDINGS.flatMap((ending) => {
      const plays = headStart[ending];
      return branch(
        chances[ending],
        plays ? valuer.playOut(state, 0, ending, plays) : held[ending],
      );
    });

  function from(count: Count): Outcome[] {
    const pitch = play.pitchAt(count);
    const [ball, strike] = [afterBall(count), afterStrike(count)];
    const settled = [
      ...branch(pitch.ball, ball === null ? held.walk : throwDown(spot, play, ball)),
      ...branch(
        pitch.calledStrike + pitch.miss,
        strike === null ? throwOnStrikeThree(spot, play) : throwDown(spot, play, strike),
      ),
      ...inPlay(pitch.ends),
    ];
    if (strike === null) return branch(1 / (1 - pitch.foul), settled);
    if (play.staysOn || !hasTwoStrikes(strike)) {
      return [...settled, ...branch(pitch.foul, from(strike))];
    }
    const value = valuer.sameBatter(state, strike, 0);
    return [...settled, { kind: 'signOff', chance: pitch.foul, value }];
  }

  return from(spot.count);
}
