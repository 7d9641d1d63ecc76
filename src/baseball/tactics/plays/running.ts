import { occupiedBases } from '../../bases/bases';
import { stealers, stealsFrom } from '../../expectancy/break-even';
import { entry } from '../../expectancy/states';
import type { Base, Tactic } from '../../vocabulary';
import measured from '../data/measured.json';
import { blendCalls } from '../odds';
import { RUNNING } from '../priors';
import { runnerOn, type Spot } from '../spot';
import type { Profile } from '../types';
import { getForcedSwingPitch } from './forced-swing';
import { hasThreeBalls, hasTwoStrikes } from './next-pitch';
import { summarizePlan, type Plan } from './plan';
import { RUNNER_ADVANCES, getRunnerGoingOutcomes } from './runner-going';
import { getStealChance, type Jump } from './steal-chance';
import { createThrow, getThrowOutcomes, type Throw } from './throws';

const STRAIGHT: Jump = { odds: 1, speed: 1 };
const SET_PITCH: Jump = { odds: RUNNING.setPitch, speed: 1 };
const DELAYED: Jump = { odds: RUNNING.delayed, speed: RUNNING.delayedSpeed };
const LOOKING_IN: Jump = { odds: measured.hitAndRun.jumpOdds, speed: 1 };

/** The runners go on a set pitch, and the batter swings only if he likes it. */
const getFreeSwingOutcomes = (spot: Spot, catcherThrow: Throw, jump: Jump) =>
  getRunnerGoingOutcomes(spot, {
    catcherThrow,
    getPitch: spot.getPitchToBatter,
    hasHeadStart: jump !== DELAYED,
    staysOn: true,
  });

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
  // With three balls any pitch can end the appearance, so the runner cannot wait for a good jump.
  const isOnSetPitch = hasThreeBalls(spot.count);
  const priorSafeChance = isOnSetPitch
    ? getStealChance(priorSpot, going, { ...jump, odds: jump.odds * SET_PITCH.odds }).chance
    : chance;
  const calls = runner.record.tactics[tactic];

  function createPlan(safeChance: number): Plan {
    const catcherThrow = createThrow(spot, going, safeChance);
    const outcomes =
      isOnSetPitch && hasTwoStrikes(spot.count) && from !== 3
        ? getFreeSwingOutcomes(spot, catcherThrow, jump)
        : getThrowOutcomes(spot, catcherThrow, spot.count);
    return { player: runner, outcomes, successes: RUNNER_ADVANCES };
  }

  // The runner's calls change only the throw, not the batter's results at a full count.
  return {
    ...createPlan(calls ? blendCalls(priorSafeChance, usualChance, calls) : priorSafeChance),
    getPriorChance: () => summarizePlan(createPlan(priorSafeChance)).success.chance,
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
  const catcherThrow = createThrow(spot, going, getStealChance(spot, going, SET_PITCH).chance);
  return {
    player: runnerOn(spot, entry(going, 0)),
    outcomes: getFreeSwingOutcomes(spot, catcherThrow, SET_PITCH),
    successes: RUNNER_ADVANCES,
  };
}

export function planHitAndRun(spot: Spot): Plan {
  const going = sentRunners(spot);
  return {
    player: spot.batter,
    outcomes: getRunnerGoingOutcomes(spot, {
      catcherThrow: createThrow(spot, going, getStealChance(spot, going, LOOKING_IN).chance),
      getPitch: (count) => getForcedSwingPitch(spot, count),
      hasHeadStart: true,
      staysOn: false,
    }),
    successes: RUNNER_ADVANCES,
  };
}
