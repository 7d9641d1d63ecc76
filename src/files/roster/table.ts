import { findBattingColumns, readBatting } from './batting-columns';
import { isBlank, readBats, readHands, readNumber, readThrows, splitHands } from './cells';
import type { Hands } from './cells';
import { fieldCount, findColumns, hasNames, headingKey } from './headings';
import type { Columns, Field } from './headings';
import { joinName, readName } from './names';
import { Unreadable, type SourceRow } from './roster';
import { SEPARATORS, splitLine, splitRows, UNCLOSED_QUOTE } from './split';

/** Titles and export details may come first, but not pages of them. */
const LINES_BEFORE_HEADER = 30;
const FOOTER = /^((team|grand)?totals?|team|opponents?|glossary)$/;

interface Header {
  line: number;
  separator: string;
  cells: string[];
  columns: Columns;
}

/** The line, and the way of splitting it, that names the most fields. Null for a bare list. */
export function findHeader(lines: readonly string[]): Header | null {
  let best: Header | null = null;
  for (const [line, text] of lines.slice(0, LINES_BEFORE_HEADER).entries()) {
    for (const separator of SEPARATORS.filter((mark) => text.includes(mark))) {
      const cells = splitLine(text, separator) ?? [];
      const columns = findColumns(cells);
      const isHeader =
        cells.filter(Boolean).length > 1 && (hasNames(columns) || fieldCount(columns) > 1);
      if (isHeader && fieldCount(columns) > fieldCount(best?.columns ?? {})) {
        best = { line, separator, cells, columns };
      }
    }
  }
  return best;
}

type Cell = (field: Field) => string;

function nameIn(cell: Cell): string {
  const part = (field: Field) => (isBlank(cell(field)) ? '' : cell(field));
  const [whole, given, family] = [part('name'), part('givenName'), part('familyName')];
  const isWhole = whole !== '' && ` ${whole.replace(',', '')} `.includes(` ${given || family} `);
  // Beside "Surname" alone, a column called "Name" holds the given name, and the other way round.
  if (given && family) return joinName(given, family);
  return isWhole || !(given || family) ? whole : joinName(given || whole, family || whole);
}

function handsIn(cell: Cell): Hands {
  const pair = readHands(cell('batsThrows'));
  const [throws, bats] = splitHands(cell('throwsBats'));
  return {
    bats: readBats(cell('bats') || bats) ?? pair.bats,
    throws: readThrows(cell('throws') || throws) ?? pair.throws,
  };
}

/** Blank rows, totals, and the header again at the top of a second page. */
function holdsNoPlayer(cells: readonly string[], cell: Cell, header: Header): boolean {
  const name = nameIn(cell);
  const labels = name ? [name, cell('number')] : cells;
  return (
    cells.every(isBlank) ||
    labels.some((label) => FOOTER.test(headingKey(label))) ||
    cells.join() === header.cells.join()
  );
}

export function tableRows(lines: readonly string[], header: Header): SourceRow[] {
  const { line, separator, columns } = header;
  if (!hasNames(columns)) {
    throw new Unreadable(
      `The header in row ${line + 1} has no column of names. Call one Name, or two First and Last.`,
    );
  }
  const rowAbove = splitLine(lines[line - 1] ?? '', separator) ?? [];
  const batting = findBattingColumns(header.cells, rowAbove);
  const body = lines.slice(line + 1);

  return splitRows(body, separator).flatMap((cells, index) => {
    const cell: Cell = (field) => cells?.[columns[field] ?? -1] ?? '';
    if (cells && holdsNoPlayer(cells, cell, header)) return [];

    function read() {
      if (!cells) throw new Unreadable(UNCLOSED_QUOTE);
      if (separator === ',' && !cells.slice(header.cells.length).every(isBlank)) {
        throw new Unreadable('It has more cells than the header. Quote a name that has a comma.');
      }
      return {
        name: readName(nameIn(cell)),
        number: readNumber(cell('number')),
        ...handsIn(cell),
        batting: batting && readBatting(cells, batting),
      };
    }
    const text = cells?.filter(Boolean).join(', ') ?? body[index] ?? '';
    return [{ row: line + index + 2, text, read }];
  });
}
