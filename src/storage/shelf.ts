import { z } from 'zod';
import { within, type Change, type Disk } from './disk';
import { Refusal } from './refusal';
import { parseRow, row } from './rows';

/**
 * A book is one whole set of teams, players, settings and games. An import fills a spare book and
 * then points the shelf at it, so it is whole or absent, and the book that it replaced is kept.
 */
const BOOKS = ['a', 'b', 'c'] as const;
type BookName = (typeof BOOKS)[number];

const shelfSchema = z.object({
  current: z.enum(BOOKS),
  replaced: z
    .object({ book: z.enum(BOOKS), by: z.enum(['import', 'takeBack']), at: z.iso.datetime() })
    .nullable(),
});
export type Shelf = z.infer<typeof shelfSchema>;

export const NEW_SHELF: Shelf = { current: 'a', replaced: null };
const SHELF_KEY = 'shelf/';
const rootOf = (book: BookName) => `${book}/`;

export const bookOn = (disk: Disk, book: BookName) => within(disk, rootOf(book));

export async function readShelf(disk: Disk): Promise<Shelf> {
  const [json] = await disk.get([SHELF_KEY]);
  if (json === undefined) return NEW_SHELF;
  const shelf = parseRow(shelfSchema, json);
  if (!shelf) throw new Error('The record of which data is in use is damaged.');
  return shelf;
}

const unusedBooks = ({ current, replaced }: Shelf) =>
  BOOKS.filter((book) => book !== current && book !== replaced?.book);

/** With three books and at most two in use, there is always one. */
export const spareBook = (shelf: Shelf) => unusedBooks(shelf)[0] as BookName;

export const emptyUnusedBooks = (shelf: Shelf): Change => ({
  drop: unusedBooks(shelf).map(rootOf),
});

export const shelfChange = (shelf: Shelf): Change => ({
  ...emptyUnusedBooks(shelf),
  put: [row(SHELF_KEY, shelf)],
});

export const afterImport = (shelf: Shelf, now: Date): Shelf => ({
  current: spareBook(shelf),
  replaced: { book: shelf.current, by: 'import', at: now.toISOString() },
});

export function afterSwap({ current, replaced }: Shelf, now: Date): Shelf {
  if (!replaced) throw new Refusal('There is no import to take back.');
  const by = replaced.by === 'import' ? 'takeBack' : 'import';
  return { current: replaced.book, replaced: { book: current, by, at: now.toISOString() } };
}
