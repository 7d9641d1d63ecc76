import { byEnding, ENDINGS } from '../../expectancy/endings';
import type { PitchChances } from '../../expectancy/plate-model';
import { afterBall, afterStrike, type Count } from '../../expectancy/states';
import {
  branch,
  ON_BASE_KINDS,
  PRODUCTIVE_OUTS,
  type Outcome,
  type OutcomeKind,
} from '../outcomes';
import type { Spot } from '../spot';
import { hasTwoStrikes } from './next-pitch';
import {
  getBallFourOutcomes,
  getStrikeThreeOutcomes,
  getThrowOutcomes,
  type Throw,
} from './throws';

export const RUNNER_ADVANCES: readonly OutcomeKind[] = [
  'stolen',
  'allStolen',
  'stolenRun',
  'strikeoutStolen',
  'walkStolen',
  ...ON_BASE_KINDS,
  ...PRODUCTIVE_OUTS,
];

interface RunPlay {
  /** The throw that follows a pitch which is neither fouled nor put in play. */
  catcherThrow: Throw;
  getPitch(count: Count): PitchChances;
  hasHeadStart: boolean;
  /** Whether the sign stays on when a foul makes it two strikes. */
  staysOn: boolean;
}

/** The outcomes when the runners start with the pitch, and start again after a foul. */
export function getRunnerGoingOutcomes(spot: Spot, play: RunPlay): Outcome[] {
  const { state, valuer } = spot;
  const { catcherThrow } = play;
  const endingOutcomes = play.hasHeadStart
    ? valuer.getHeadStartOutcomes(state)
    : valuer.getEndingOutcomes(state, 0);
  const outcomes: Outcome[] = [];
  const endingChances = byEnding(() => 0);

  /** Adds the outcomes of the pitch at `count`, which is reached with `reachChance`. */
  function addPitch(count: Count, reachChance: number): void {
    const pitch = play.getPitch(count);
    const ballCount = afterBall(count);
    const strikeCount = afterStrike(count);
    // A two-strike foul repeats the pitch, so the other results share its probability.
    const weight = strikeCount === null ? reachChance / (1 - pitch.foul) : reachChance;

    const onBall =
      ballCount === null
        ? getBallFourOutcomes(spot, catcherThrow)
        : getThrowOutcomes(spot, catcherThrow, ballCount);
    const onStrike =
      strikeCount === null
        ? getStrikeThreeOutcomes(spot, catcherThrow)
        : getThrowOutcomes(spot, catcherThrow, strikeCount);
    outcomes.push(
      ...branch(weight * pitch.ball, onBall),
      ...branch(weight * (pitch.calledStrike + pitch.miss), onStrike),
    );
    for (const ending of ENDINGS) endingChances[ending] += weight * pitch.ends[ending];

    if (strikeCount === null) return;
    if (play.staysOn || !hasTwoStrikes(strikeCount)) {
      addPitch(strikeCount, weight * pitch.foul);
    } else {
      outcomes.push(
        ...branch(weight * pitch.foul, valuer.getSignOffOutcomes(state, strikeCount, 0)),
      );
    }
  }

  addPitch(spot.count, 1);
  for (const ending of ENDINGS)
    outcomes.push(...branch(endingChances[ending], endingOutcomes[ending]));
  return outcomes;
}
