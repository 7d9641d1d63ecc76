import { useMemo } from 'react';
import { useScorebook } from './context';
import { scoringLevelOf } from './scoring-level';
import { useSource, useWhileFocused } from './subscriptions';

/** Runs per nine innings in the finished games. Null while they are too few to tell. */
const useRecordedRunsPerNine = () => useSource(useWhileFocused(useScorebook().tables.recorded));

/** Which tables are in use, without the cost of making them. */
export function useScoringLevel() {
  const settings = useSource(useWhileFocused(useScorebook().storage.catalog.settings));
  return scoringLevelOf(settings, useRecordedRunsPerNine());
}

/** The tables in use, with a label that says which they are. */
export function useExpectancy() {
  const { tables } = useScorebook();
  const { runsPerNine, label } = useScoringLevel();
  return useMemo(
    () => ({ expectancy: tables.at(runsPerNine), label }),
    [tables, runsPerNine, label],
  );
}
