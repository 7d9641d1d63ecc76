import { occupiedBases } from '../../bases/bases';
import { stealers, stealsFrom } from '../../expectancy/break-even';
import { byEnding, totalOf, weighted } from '../../expectancy/endings';
import type { PitchChances } from '../../expectancy/plate-model';
import { afterBall, countOf, entry, type Count } from '../../expectancy/states';
import type { Base } from '../../vocabulary';
import measured from '../data/measured.json';
import { withOdds } from '../odds';
import { RUNNING } from '../priors';
import { runnerOn, type Spot } from '../spot';
import { hasTwoStrikes, nextPitch } from './next-pitch';
import type { Plan } from './plan';
import { RUNNER_ADVANCES, throwDown, withRunnerGoing } from './runner-going';
import { stealChance, type Jump } from './steal-chance';

const STRAIGHT: Jump = { odds: 1, speed: 1 };
const DELAYED: Jump = { odds: RUNNING.delayed, speed: RUNNING.delayedSpeed };
const LOOKING_IN: Jump = { odds: measured.hitAndRun.jumpOdds, speed: 1 };

/** The runners go on a set pitch, and the batter swings only if he likes it. */
function onThePitch(spot: Spot, going: readonly Base[], jump: Jump) {
  return withRunnerGoing(spot, {
    going,
    chance: stealChance(spot, going, { ...jump, odds: jump.odds * RUNNING.runAndHit }).chance,
    pitchAt: (count) => nextPitch(spot, count, spot.weights.both),
    hasHeadStart: jump !== DELAYED,
    staysOn: true,
  });
}

function stealing(spot: Spot, going: readonly Base[], jump: Jump): Plan {
  const from = entry(going, 0);
  const { chance, usual } = stealChance(spot, going, jump);
  // With a full count there is no pitch to steal on that does not end the appearance.
  const isFullCount = afterBall(spot.count) === null && hasTwoStrikes(spot.count);
  return {
    player: runnerOn(spot, from),
    outcomes:
      isFullCount && from !== 3
        ? onThePitch(spot, going, jump)
        : throwDown(spot, { going, chance }, spot.count),
    successes: RUNNER_ADVANCES,
    usualChance: usual,
  };
}

/** With runners on first and third, the steal is of second. */
const loneRunner = ({ situation: { bases } }: Spot) => stealers(bases, entry(stealsFrom(bases), 0));

export const steal = (spot: Spot) => stealing(spot, loneRunner(spot), STRAIGHT);
export const delayedSteal = (spot: Spot) => stealing(spot, loneRunner(spot), DELAYED);
export const doubleSteal = (spot: Spot) =>
  stealing(spot, stealers(spot.situation.bases, 'double'), STRAIGHT);

/** A runner on third holds. */
const sentRunners = (spot: Spot) =>
  occupiedBases(spot.situation.bases).filter((base) => base !== 3);

export function runAndHit(spot: Spot): Plan {
  const going = sentRunners(spot);
  return {
    player: runnerOn(spot, entry(going, 0)),
    outcomes: onThePitch(spot, going, STRAIGHT),
    successes: RUNNER_ADVANCES,
  };
}

/** The batter swings at whatever he can reach, and misses more if he strikes out more. */
function forcedSwing(spot: Spot, count: Count): PitchChances {
  const { both } = spot.weights;
  const free = nextPitch(spot, count, both);
  const ball = free.ball * RUNNING.unreachable;
  const swing = 1 - ball - free.ends.walk;
  const miss = swing * withOdds(measured.hitAndRun.miss, both.strikeout / both.groundOut);
  const fair = (swing - miss) * measured.hitAndRun.fairOnContact;
  // The nearest thing on record to contact that he did not choose is contact at 0–2.
  const protecting = nextPitch(spot, countOf(0, 2), both);
  const contact = { ...weighted(protecting.ends, RUNNING.forcedSwing), walk: 0 };
  const scale = fair / totalOf(contact);
  return {
    ball,
    calledStrike: 0,
    miss,
    foul: swing - miss - fair,
    ends: { ...byEnding((ending) => contact[ending] * scale), walk: free.ends.walk },
  };
}

export function hitAndRun(spot: Spot): Plan {
  const going = sentRunners(spot);
  return {
    player: spot.batter,
    outcomes: withRunnerGoing(spot, {
      going,
      chance: stealChance(spot, going, LOOKING_IN).chance,
      pitchAt: (count) => forcedSwing(spot, count),
      hasHeadStart: true,
      staysOn: false,
    }),
    successes: RUNNER_ADVANCES,
  };
}
