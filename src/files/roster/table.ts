import { findBattingColumns, readBatting } from './batting-columns';
import { isBlank, readNumber } from './cells';
import { findPitchingHand, readBats, readHandPair, readThrows, type Hands } from './hands';
import {
  fieldCount,
  findColumns,
  hasNames,
  isPositionHeading,
  type Columns,
  type Field,
} from './headings';
import { joinName, readName } from './names';
import { hasStaffRole, isPlayerSection, isTotalsLabel, NON_PLAYER_MESSAGE } from './non-players';
import { extractNumber } from './player-text';
import { Unreadable, type RosterEntry, type SourceRow } from './roster';
import { SEPARATORS, splitLine, splitRows, STRAY_QUOTE_MESSAGE } from './split';

/** Titles and export metadata may precede the header. */
const MAX_HEADER_LINE_COUNT = 30;
const TRUE_VALUE = /^(y|yes|true|1|x)$/i;

interface Header {
  lineIndex: number;
  separator: string;
  cells: string[];
  columns: Columns;
}

/** Finds the line and separator that match the most fields. Returns null if no line is a header. */
export function findHeader(lines: readonly string[]): Header | null {
  let best: Header | null = null;
  for (const [lineIndex, line] of lines.slice(0, MAX_HEADER_LINE_COUNT).entries()) {
    for (const separator of SEPARATORS.filter((candidate) => line.includes(candidate))) {
      const cells = splitLine(line, separator) ?? [];
      const columns = findColumns(cells);
      const isHeader =
        cells.filter(Boolean).length > 1 && (hasNames(columns) || fieldCount(columns) > 1);
      if (isHeader && fieldCount(columns) > fieldCount(best?.columns ?? {})) {
        best = { lineIndex, separator, cells, columns };
      }
    }
  }
  return best;
}

/** Returns a row's cell for `field`, or '' if the table has no such column. */
type CellGetter = (field: Field) => string;

function getFullName(getCell: CellGetter): string {
  const getPart = (field: Field) => (isBlank(getCell(field)) ? '' : getCell(field));
  const [given, family] = [getPart('givenName'), getPart('familyName')];
  if (given && family) return joinName(given, family);
  if (!given && !family) return getCell('name');
  // With only one of the two parts, the "Name" column is either the full name or the other part.
  const name = getPart('name');
  const isFullName = ` ${name.replace(',', '')} `.includes(` ${given || family} `);
  return isFullName ? name : joinName(given || name, family || name);
}

function readHandColumns(getCell: CellGetter): Hands {
  const batsFirst = readHandPair(getCell('batsThrows'), 'batsFirst');
  const throwsFirst = readHandPair(getCell('throwsBats'), 'throwsFirst');
  return {
    bats: readBats(getCell('bats')) ?? batsFirst.bats ?? throwsFirst.bats,
    throws: readThrows(getCell('throws')) ?? batsFirst.throws ?? throwsFirst.throws,
  };
}

function readPlayer(getCell: CellGetter, columns: Columns): Omit<RosterEntry, 'batting'> {
  const role = getCell('role');
  // A role such as "Player/Coach" or "SS, Manager" is a player's.
  const isStaff = hasStaffRole(role) && !/player|[,/]/i.test(role);
  if (isStaff || TRUE_VALUE.test(getCell('isNonPlayer'))) throw new Unreadable(NON_PLAYER_MESSAGE);

  const fullName = getFullName(getCell);
  const [number, name] =
    columns.number === undefined ? extractNumber(fullName) : [getCell('number'), fullName];
  return { name: readName(name), number: readNumber(number), ...readHandColumns(getCell) };
}

/** True for a blank row, a totals row and a repeated header. */
function isIgnoredRow(cells: readonly string[], getCell: CellGetter, header: Header): boolean {
  const name = getFullName(getCell);
  const labels = isBlank(name) ? cells : [name, getCell('number')];
  const isRepeatedHeader = cells.every(
    (cell, index) => cell === header.cells[index] || isPlayerSection(cell),
  );
  return (
    cells.every(isBlank) || labels.some(isTotalsLabel) || (cells.length > 1 && isRepeatedHeader)
  );
}

export function parseTableRows(lines: readonly string[], header: Header): SourceRow[] {
  const { lineIndex, separator, columns } = header;
  if (!hasNames(columns)) {
    throw new Unreadable(
      `The header in row ${lineIndex + 1} has no column of names. Call one Name, or two First and Last.`,
    );
  }
  const battingColumns = findBattingColumns(header.cells);
  const isPositionColumn = header.cells.map(isPositionHeading);
  const readPitchingHand = (cells: readonly string[]) =>
    findPitchingHand(cells.filter((_, index) => isPositionColumn[index]).join(' '));
  const bodyLines = lines.slice(lineIndex + 1);

  return splitRows(bodyLines, separator).flatMap((cells, index) => {
    const getCell: CellGetter = (field) => cells?.[columns[field] ?? -1] ?? '';
    if (cells && isIgnoredRow(cells, getCell, header)) return [];

    function read(): RosterEntry {
      if (!cells) throw new Unreadable(STRAY_QUOTE_MESSAGE);
      if (separator === ',' && !cells.slice(header.cells.length).every(isBlank)) {
        throw new Unreadable('It has more cells than the header. Quote a name that has a comma.');
      }
      const batting = battingColumns && readBatting(cells, battingColumns);
      const player = readPlayer(getCell, columns);
      return { ...player, throws: player.throws ?? readPitchingHand(cells), batting };
    }
    const text = cells?.filter(Boolean).join(', ') ?? bodyLines[index] ?? '';
    return [{ row: lineIndex + index + 2, text, read }];
  });
}
