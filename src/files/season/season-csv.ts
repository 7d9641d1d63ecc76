import type { Statistic } from '../../baseball/season/statistics';
import { successRate, tacticLines } from '../../baseball/season/tactic-success';
import type { PlayerLine, TeamTable } from '../../baseball/season/team-table';
import { TACTIC_NAMES } from '../../baseball/tactics/names';
import { rounded, toCsv } from '../csv';

export const seasonCsv = (lines: readonly PlayerLine[], statistics: readonly Statistic[]) =>
  toCsv([
    ['Number', 'Player', ...statistics.map(({ title }) => title)],
    ...lines.map(({ number, name, record }) => [
      number,
      name,
      ...statistics.map(({ value, places }) => rounded(value(record), places)),
    ]),
  ]);

/** A row for each player and tactic, then the team's. */
export const tacticsCsv = ({ lines, total }: TeamTable) =>
  toCsv([
    ['Number', 'Player', 'Tactic', 'Calls', 'Worked', 'Rate'],
    ...[...lines, total].flatMap(({ number, name, record }) =>
      tacticLines(record).map((line) => [
        number,
        name,
        TACTIC_NAMES[line.tactic],
        line.attempts,
        line.successes,
        rounded(successRate(line), 3),
      ]),
    ),
  ]);
