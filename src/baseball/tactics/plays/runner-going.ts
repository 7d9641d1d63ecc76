import { afterSteal } from '../../expectancy/break-even';
import { byEnding, ENDINGS, ON_BASE_ENDINGS } from '../../expectancy/endings';
import type { PitchChances } from '../../expectancy/plate-model';
import { afterBall, afterStrike, HALF_OVER, stateOf, type Count } from '../../expectancy/states';
import type { Base } from '../../vocabulary';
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
  const { getValueWithBatter } = spot.valuer;
  return [
    {
      kind: safe.runs > 0 ? 'stolenRun' : going.length > 1 ? 'allStolen' : 'stolen',
      chance,
      value: getValueWithBatter(stateOf(outs, safe.bases), count, safe.runs),
    },
    {
      kind: 'caught',
      chance: 1 - chance,
      value: getValueWithBatter(stateOf(outs + 1, caught.bases), count, 0),
    },
  ];
}

function throwOnStrikeThree({ situation, valuer }: Spot, { going, chance }: Attempt): Outcome[] {
  const { safe, caught } = afterSteal(situation.bases, going);
  const whenSafe = stateOf(situation.outs + 1, safe.bases);
  const whenCaught = stateOf(situation.outs + 2, caught.bases);
  const value = valuer.getValueAfterBatter(whenSafe, 0);
  if (whenSafe === HALF_OVER) return [{ kind: 'strikeout', chance: 1, value }];
  return [
    { kind: 'strikeoutStolen', chance, value },
    {
      kind: 'strikeoutCaught',
      chance: 1 - chance,
      value: valuer.getValueAfterBatter(whenCaught, 0),
    },
  ];
}

interface RunPlay extends Attempt {
  pitchAt(count: Count): PitchChances;
  hasHeadStart: boolean;
  /** Whether the sign stays on when a foul makes it two strikes. */
  staysOn: boolean;
}

/** The outcomes when the runners start with the pitch, and start again after a foul. */
export function getRunnerGoingOutcomes(spot: Spot, play: RunPlay): Outcome[] {
  const { state, valuer } = spot;
  const endingOutcomes = play.hasHeadStart
    ? valuer.getHeadStartOutcomes(state)
    : valuer.getEndingOutcomes(state, 0);
  const outcomes: Outcome[] = [];
  const endingChances = byEnding(() => 0);

  /** Adds the outcomes of the pitch at `count`, which is reached with `reachChance`. */
  function addPitch(count: Count, reachChance: number): void {
    const pitch = play.pitchAt(count);
    const ballCount = afterBall(count);
    const strikeCount = afterStrike(count);
    // A two-strike foul repeats the pitch, so the other results share its probability.
    const weight = strikeCount === null ? reachChance / (1 - pitch.foul) : reachChance;

    const onBall = ballCount === null ? endingOutcomes.walk : throwDown(spot, play, ballCount);
    const onStrike =
      strikeCount === null ? throwOnStrikeThree(spot, play) : throwDown(spot, play, strikeCount);
    outcomes.push(
      ...branch(weight * pitch.ball, onBall),
      ...branch(weight * (pitch.calledStrike + pitch.miss), onStrike),
    );
    for (const ending of ENDINGS) endingChances[ending] += weight * pitch.ends[ending];

    if (strikeCount === null) return;
    if (play.staysOn || !hasTwoStrikes(strikeCount)) {
      addPitch(strikeCount, weight * pitch.foul);
    } else {
      const value = valuer.getValueWithBatter(state, strikeCount, 0);
      outcomes.push({ kind: 'signOff', chance: weight * pitch.foul, value });
    }
  }

  addPitch(spot.count, 1);
  for (const ending of ENDINGS)
    outcomes.push(...branch(endingChances[ending], endingOutcomes[ending]));
  return outcomes;
}
