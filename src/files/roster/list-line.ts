import type { ThrowingHand } from '../../baseball/vocabulary';
import { isBlank, numberIn, readNumber, tidy } from './cells';
import { findHand, findPitchingHand, readBats, readThrows, type Hands } from './hands';
import { isSuffix } from './names';
import { hasStaffRole, NON_PLAYER_MESSAGE } from './non-players';
import {
  isHandPair,
  normalizeDetails,
  POSITION_LIST,
  readPlayerText,
  SINGLE_HAND_MESSAGE,
} from './player-text';
import { Unreadable, type RosterEntry } from './roster';
import { SEPARATORS, splitLine, STRAY_QUOTE_MESSAGE } from './split';

const MAX_PLAYER_TEXT_LENGTH = 200;
const AMBIGUOUS_CELLS_MESSAGE =
  'It is not clear which cell is which. Add a header row: Number, Name…';

/** Common roster cells that the app does not store: position, class year, height, weight, date. */
const IGNORED_CELL_PATTERNS = [
  new RegExp(`^${POSITION_LIST}$`),
  /^(fr\.|so\.|freshman|sophomore|senior)$/i,
  /^[\d\s'"’”()+./-]+(lbs?\.?|kg|cm)?$/,
];
/** "Ren Abe, Kai Lund" is two players, but "Garcia Lopez, Juan Carlos" is one. */
const TWO_WORD_PAIRS = /^[\p{L}'-]+ [\p{L}'-]+, [\p{L}'-]+ [\p{L}'-]{3,}$/u;

const isNumber = (cell: string) => !Number.isNaN(numberIn(cell));
const isIgnoredCell = (cell: string) => IGNORED_CELL_PATTERNS.some((pattern) => pattern.test(cell));

export const isNameCell = (cell: string) =>
  !isNumber(cell) && !findHand(cell) && !isHandPair(cell) && !isIgnoredCell(cell);

/** Reads the hands that have a cell each. With `pitchingHand`, a single cell is the batting side. */
function readHandCells(cells: readonly string[], pitchingHand: ThrowingHand | null): Hands | null {
  const handCells = cells.filter((cell) => findHand(cell) && !findPitchingHand(cell));
  const [bats, throws = pitchingHand, ...rest] = handCells;
  if (bats === undefined) return null;
  if (throws === null || rest.length > 0) throw new Unreadable(SINGLE_HAND_MESSAGE);
  return { bats: readBats(bats), throws: readThrows(throws) };
}

function splitCells(line: string, separator: string | undefined): string[] {
  const cells = splitLine(line, separator ?? ',');
  if (cells) return cells.filter((cell) => !isBlank(cell));
  if (separator) throw new Unreadable(STRAY_QUOTE_MESSAGE);
  // Without a separator, quotation marks enclose a nickname.
  return [tidy(line)];
}

/** Parses one line of a list that has no header. Cells are classified by their content. */
export function readListLine(text: string): RosterEntry {
  if (text.length > MAX_PLAYER_TEXT_LENGTH) throw new Unreadable('It is too long for one player.');
  const line = normalizeDetails(text);
  if (TWO_WORD_PAIRS.test(line)) {
    throw new Unreadable('It could be one player or two. Put each on a line, first name first.');
  }
  const separator = SEPARATORS.find((candidate) => line.includes(candidate));
  const cells = splitCells(line, separator);
  // As a column of its own, "Jr." or "Sr." is a class year. After a comma it is part of the name.
  const nameCells = cells.filter(
    (cell) => isNameCell(cell) && (separator === ',' || !isSuffix(cell)),
  );
  if (nameCells.filter((cell) => !isSuffix(cell)).length > 2) {
    throw new Unreadable(AMBIGUOUS_CELLS_MESSAGE);
  }

  // "Abe, Ren" has a space after its comma. The CSV columns "Ren,Abe" have none.
  const name = nameCells.join(separator === ',' && line.includes(', ') ? ', ' : ' ');
  const entry = readPlayerText([name, ...cells.filter(isHandPair)].join(' '));
  const numbers = [...cells.filter(isNumber).map(readNumber), entry.number];
  const [number = null, ...extraNumbers] = numbers.filter((value) => value !== null);
  if (extraNumbers.length > 0) throw new Unreadable(AMBIGUOUS_CELLS_MESSAGE);
  if (number === null && hasStaffRole(name)) throw new Unreadable(NON_PLAYER_MESSAGE);

  // "LHP" or "RHP" that remains in the name, as in "Ren Abe (hits LHP)", is not a position.
  const pitchingHand = findPitchingHand(entry.name) ? null : findPitchingHand(line);
  const { bats, throws } = readHandCells(cells, pitchingHand) ?? entry;
  return { ...entry, number, bats, throws: throws ?? pitchingHand };
}
