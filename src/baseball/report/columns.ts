import { decimal, eraLabel, inningsPitched } from '../format';
import { fullName } from '../player-names';
import { earnedRunAverage } from '../stats/rates';
import type { Batter, Pitcher, TeamReport } from './team-report';

/** A column of the report's tables, which are the same on screen and on paper. */
export interface ReportColumn<Row> {
  title: string;
  text: (row: Row) => string | number;
  /** Its least width on screen, in points. */
  width?: number;
  isStrong?: boolean;
  isIndented?: (row: Row) => boolean;
}

const NAME_WIDTH = 112;
const COUNT_WIDTH = 28;
const LONG_COUNT_WIDTH = 38;
const RATE_WIDTH = 58;
const POSITIONS_WIDTH = 54;
const MAX_POSITION_COUNT = 2;

/** "SS-P", or "CR" for a runner who never entered the batting order. */
function formatPositions({ positions, slot, isStarter }: Batter): string {
  if (slot === null && !isStarter) return 'CR';
  return positions.slice(0, MAX_POSITION_COUNT).join('-');
}

/** "W", "L", "S", or nothing. */
const decisionMark = ({ line }: Pitcher) =>
  'W'.repeat(line.wins) + 'L'.repeat(line.losses) + 'S'.repeat(line.saves);

/** "#18 Ana Varga (W)" */
export function pitcherLabel(pitcher: Pitcher): string {
  const mark = pitcher.player && decisionMark(pitcher);
  return mark ? `${fullName(pitcher)} (${mark})` : fullName(pitcher);
}

const count = <Count extends string>(title: string, key: Count) => ({
  title,
  text: ({ line }: { line: Record<Count, number> }) => line[key],
  width: COUNT_WIDTH,
});

export const lineScoreColumns = ({ innings }: TeamReport): ReportColumn<TeamReport>[] => [
  { title: 'Team', text: ({ name }) => name },
  ...innings.map((_, at) => ({
    title: String(at + 1),
    text: ({ inningMarks }: TeamReport) => inningMarks[at] ?? '',
  })),
  { title: 'R', text: ({ runs }) => runs, isStrong: true },
  { title: 'H', text: ({ hits }) => hits },
  { title: 'E', text: ({ errors }) => errors },
  { title: 'LOB', text: ({ leftOnBase }) => leftOnBase },
];

export const BATTING_COLUMNS: ReportColumn<Batter>[] = [
  { title: 'Batter', text: fullName, width: NAME_WIDTH, isIndented: ({ isStarter }) => !isStarter },
  { title: 'Pos', text: formatPositions, width: POSITIONS_WIDTH },
  count('AB', 'atBats'),
  count('R', 'runs'),
  { ...count('H', 'hits'), isStrong: true },
  { ...count('RBI', 'rbi'), width: LONG_COUNT_WIDTH },
  count('BB', 'walks'),
  count('K', 'strikeouts'),
];

export const pitchingColumns = (eraInnings: number): ReportColumn<Pitcher>[] => [
  { title: 'Pitcher', text: pitcherLabel, width: NAME_WIDTH },
  {
    title: 'IP',
    text: ({ line }) => inningsPitched(line.outs),
    width: LONG_COUNT_WIDTH,
    isStrong: true,
  },
  count('H', 'hits'),
  count('R', 'runs'),
  count('ER', 'earnedRuns'),
  count('BB', 'walks'),
  count('K', 'strikeouts'),
  { title: 'P', text: ({ line }) => line.pitches, width: LONG_COUNT_WIDTH },
  {
    title: eraLabel(eraInnings),
    text: ({ line }) => decimal(earnedRunAverage(line, eraInnings), 2),
    width: RATE_WIDTH,
  },
];
