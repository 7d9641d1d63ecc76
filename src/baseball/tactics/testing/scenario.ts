import { occupiedBases } from '../../bases/bases';
import { createSituation, getExpectancy } from '../../expectancy/testing/fixtures';
import type { Level } from '../../expectancy/types';
import type { Ratings } from '../../player';
import { sumRecords, type Attempts, type SparseRecord } from '../../stats/record';
import type { Situation, Tactic } from '../../vocabulary';
import { advise } from '../advise';
import { explain } from '../explain';
import { averageProfile } from '../matchup';
import type { Matchup, Profile } from '../types';

type PlayerOverrides = Partial<Ratings & Pick<Profile, 'bats' | 'throws'>> & SparseRecord;

/** The differences from average players at level `mlb` on the first pitch of a game. */
interface Scenario extends Partial<Situation> {
  level?: Level;
  runsPerNine?: number | null;
  batter?: PlayerOverrides;
  onDeck?: PlayerOverrides;
  /** Applies to every runner. */
  runner?: PlayerOverrides;
  pitcher?: PlayerOverrides;
  bench?: PlayerOverrides[];
  stealsAllowed?: Attempts;
}

export const LEVELS: Level[] = ['mlb', 'hs', 'college', 'amateur', 'rec'];
export const WEAK_HITTER = { contact: 1, power: 1 };
export const STRONG_HITTER = { contact: 5, power: 5 };
export const BOTTOM_OF_NINTH = { inning: 9, half: 'bottom' } as const;

function createProfile(id: string, overrides: PlayerOverrides = {}): Profile {
  const { bats = null, throws = null, batting, pitching, tactics, ...ratings } = overrides;
  const record = sumRecords([{ batting, pitching, tactics }]);
  return { ...averageProfile(id, ratings), bats, throws, record };
}

function createMatchup(scenario: Scenario): Matchup {
  const situation = createSituation(scenario);
  return {
    situation,
    level: scenario.level ?? 'mlb',
    batter: createProfile('batter', scenario.batter),
    onDeck: createProfile('on-deck', scenario.onDeck),
    runners: Object.fromEntries(
      occupiedBases(situation.bases).map((base) => [
        base,
        createProfile(`runner-${base}`, scenario.runner),
      ]),
    ),
    bench: (scenario.bench ?? []).map((player, index) => createProfile(`bench-${index}`, player)),
    pitcher: createProfile('pitcher', scenario.pitcher),
    stealsAllowed: scenario.stealsAllowed ?? { successes: 0, attempts: 0 },
  };
}

export const getAdvice = (scenario: Scenario) =>
  advise(createMatchup(scenario), getExpectancy(scenario.runsPerNine));

export function getExplanation(tactic: Tactic, scenario: Scenario) {
  const explanation = explain(createMatchup(scenario), getExpectancy(scenario.runsPerNine), tactic);
  if (!explanation) throw new Error(`${tactic} is unavailable in ${JSON.stringify(scenario)}.`);
  return explanation;
}

export const getGain = (tactic: Tactic, scenario: Scenario) =>
  getExplanation(tactic, scenario).gain;

export const getSuccessChance = (tactic: Tactic, scenario: Scenario) =>
  getExplanation(tactic, scenario).successChance;

/** The gain of `tactic` minus that of swinging away. */
export function getAdvantage(tactic: Tactic, scenario: Scenario): number {
  const { gain, swingAwayGain } = getExplanation(tactic, scenario);
  return gain - swingAwayGain;
}

export const listAvailableTactics = (scenario: Scenario) =>
  Object.values(getAdvice(scenario).tactics).filter((advice) => advice.isAvailable);
