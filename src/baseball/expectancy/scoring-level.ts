import { OUTS_PER_HALF } from '../bases/bases';
import { LEAGUES, MIN_SAMPLE_SIZE } from '../tactics/priors';
import runTable from './data/run-expectancy.json';
import { entry } from './states';
import { FRESH_ROW } from './tables';
import type { Level } from './types';

export const NINE_INNINGS = 9;

/** The scoring levels that the tables can be rescaled to. */
export const RUNS_PER_NINE_RANGE = { min: 1, max: 25 };

export const withinScoringRange = (runsPerNine: number) =>
  Math.min(Math.max(runsPerNine, RUNS_PER_NINE_RANGE.min), RUNS_PER_NINE_RANGE.max);

export const levelRunsPerNine = (level: Level) =>
  level === 'mlb' ? NINE_INNINGS * entry(runTable, FRESH_ROW).runs : LEAGUES[level].runsPerNine;

/** One team's runs per nine innings, from both teams' runs and outs. Null while there are too few. */
export const recordedRunsPerNine = (runs: number, outs: number) =>
  outs < MIN_SAMPLE_SIZE.scoringLevelOuts
    ? null
    : withinScoringRange((runs * NINE_INNINGS * OUTS_PER_HALF) / outs);
