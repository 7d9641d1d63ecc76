import { occupiedBases } from '../../bases/bases';
import { stealers, stealsFrom } from '../../expectancy/break-even';
import { afterBall, entry } from '../../expectancy/states';
import type { Base, Tactic } from '../../vocabulary';
import measured from '../data/measured.json';
import { RUNNING } from '../priors';
import { runnerOn, type Spot } from '../spot';
import type { Profile } from '../types';
import { getForcedSwingPitch } from './forced-swing';
import { hasTwoStrikes, nextPitch } from './next-pitch';
import type { Plan } from './plan';
import { RUNNER_ADVANCES, throwDown, getRunnerGoingOutcomes } from './runner-going';
import { getStealChance, type Jump } from './steal-chance';

const STRAIGHT: Jump = { odds: 1, speed: 1 };
const DELAYED: Jump = { odds: RUNNING.delayed, speed: RUNNING.delayedSpeed };
const LOOKING_IN: Jump = { odds: measured.hitAndRun.jumpOdds, speed: 1 };

/** The runners go on a set pitch, and the batter swings only if he likes it. */
function onThePitch(spot: Spot, going: readonly Base[], jump: Jump) {
  return getRunnerGoingOutcomes(spot, {
    going,
    chance: getStealChance(spot, going, { ...jump, odds: jump.odds * RUNNING.runAndHit }).chance,
    pitchAt: (count) => nextPitch(spot, count, spot.weights.both),
    hasHeadStart: jump !== DELAYED,
    staysOn: true,
  });
}

type StealTactic = Extract<Tactic, 'steal' | 'delayedSteal' | 'doubleSteal'>;

/** Removes the calls of `tactic` from the box-score steals, so that no attempt counts twice. */
function excludeCalledSteals(runner: Profile, tactic: StealTactic): Profile {
  const { batting, tactics } = runner.record;
  const calls = tactics[tactic];
  if (!calls) return runner;
  const steals = Math.max(batting.steals - calls.successes, 0);
  const caughtStealing = Math.max(batting.caughtStealing - (calls.attempts - calls.successes), 0);
  return {
    ...runner,
    record: { ...runner.record, batting: { ...batting, steals, caughtStealing } },
  };
}

function planStealAttempt(
  spot: Spot,
  tactic: StealTactic,
  going: readonly Base[],
  jump: Jump,
): Plan {
  const from = entry(going, 0);
  const runner = runnerOn(spot, from);
  const runners = { ...spot.runners, [from]: excludeCalledSteals(runner, tactic) };
  const priorSpot = { ...spot, runners };
  const { chance, usualChance } = getStealChance(priorSpot, going, jump);
  // At a full count the runner can only start on a pitch that ends the appearance.
  const isFullCount = afterBall(spot.count) === null && hasTwoStrikes(spot.count);
  return {
    player: runner,
    outcomes:
      isFullCount && from !== 3
        ? onThePitch(priorSpot, going, jump)
        : throwDown(priorSpot, { going, chance }, spot.count),
    successes: RUNNER_ADVANCES,
    usualChance,
  };
}

/** With runners on first and third, the steal is of second. */
const loneRunner = ({ situation: { bases } }: Spot) => stealers(bases, entry(stealsFrom(bases), 0));

export const planSteal = (spot: Spot) =>
  planStealAttempt(spot, 'steal', loneRunner(spot), STRAIGHT);
export const planDelayedSteal = (spot: Spot) =>
  planStealAttempt(spot, 'delayedSteal', loneRunner(spot), DELAYED);
export const planDoubleSteal = (spot: Spot) =>
  planStealAttempt(spot, 'doubleSteal', stealers(spot.situation.bases, 'double'), STRAIGHT);

/** A runner on third holds. */
const sentRunners = (spot: Spot) =>
  occupiedBases(spot.situation.bases).filter((base) => base !== 3);

export function planRunAndHit(spot: Spot): Plan {
  const going = sentRunners(spot);
  return {
    player: runnerOn(spot, entry(going, 0)),
    outcomes: onThePitch(spot, going, STRAIGHT),
    successes: RUNNER_ADVANCES,
  };
}

export function planHitAndRun(spot: Spot): Plan {
  const going = sentRunners(spot);
  return {
    player: spot.batter,
    outcomes: getRunnerGoingOutcomes(spot, {
      going,
      chance: getStealChance(spot, going, LOOKING_IN).chance,
      pitchAt: (count) => getForcedSwingPitch(spot, count),
      hasHeadStart: true,
      staysOn: false,
    }),
    successes: RUNNER_ADVANCES,
  };
}
