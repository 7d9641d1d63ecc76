import { createExpectancy } from '../baseball/expectancy/expectancy';
import { levelRunsPerNine, recordedRunsPerNine } from '../baseball/expectancy/scoring-level';
import type { Expectancy } from '../baseball/expectancy/types';
import { decimal } from '../baseball/format';
import { addCounts } from '../baseball/stats/record';
import type { LeagueLevel } from '../baseball/vocabulary';
import type { Catalog } from '../storage/catalog';
import type { Settings } from '../storage/settings';
import { createVariable, type Source } from '../storage/source';

export const LEAGUE_LEVEL_NAMES: Record<LeagueLevel, string> = {
  hs: 'High school',
  college: 'College',
  amateur: 'Amateur',
  rec: 'Recreational',
};

interface ScoringLevel {
  /** Null for the bundled tables. */
  runsPerNine: number | null;
  label: string;
}

const MLB: ScoringLevel = { runsPerNine: null, label: 'MLB 2021–24' };

const rescaled = (name: string, runsPerNine: number): ScoringLevel => ({
  runsPerNine,
  label: `${name}, ${decimal(runsPerNine, 1)} runs per 9`,
});

export function scoringLevelOf(settings: Settings, recorded: number | null): ScoringLevel {
  const { scoringLevel, leagueLevel, typedRunsPerNine } = settings;
  switch (scoringLevel) {
    case 'mlb':
      return MLB;
    case 'league':
      return rescaled(LEAGUE_LEVEL_NAMES[leagueLevel], levelRunsPerNine(leagueLevel));
    case 'typed':
      return rescaled('Your league', typedRunsPerNine);
    case 'recorded':
      return recorded === null ? MLB : rescaled('Your games', recorded);
  }
}

/** Of the finished games. Sample games count only until there is a real one. */
function measure({ headers, teams }: Catalog): number | null {
  const finished = [...headers.get().values()].filter(({ pitched }) => pitched);
  const real = finished.filter(({ ourTeamId }) => !teams.get().get(ourTeamId)?.isSample);
  const total = { runs: 0, outs: 0 };
  for (const { pitched } of real.length > 0 ? real : finished) addCounts(total, pitched ?? {});
  return recordedRunsPerNine(total.runs, total.outs);
}

/** The expectancy tables, which are too slow to rescale on a tap. */
export interface Tables {
  /** Runs per nine in the recorded games when last measured. Null while they are too few. */
  recorded: Source<number | null>;
  /** A tap never asks for this, not even the one that ends a game. */
  measureRecorded: () => void;
  /** The last tables made are kept. */
  at(runsPerNine: number | null): Expectancy;
}

export function createTables(catalog: Catalog): Tables {
  const recorded = createVariable(measure(catalog));
  let last: { runsPerNine: number | null; expectancy: Expectancy } | undefined;
  return {
    recorded,
    measureRecorded: () => recorded.set(measure(catalog)),
    at(runsPerNine) {
      if (last?.runsPerNine !== runsPerNine) {
        last = { runsPerNine, expectancy: createExpectancy(runsPerNine) };
      }
      return last.expectancy;
    },
  };
}
