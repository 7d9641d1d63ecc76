import type { Database } from '../device/database';
import { rebuildCaches, refreshCaches } from './cache-rebuild';
import { createCatalog, readCatalogRows, type Catalog } from './catalog';
import { createDisk, type Disk } from './disk';
import { migrate } from './migrations';
import type { OnProgress } from './progress';
import { Refusal } from './refusal';
import {
  afterImport,
  afterSwap,
  bookOn,
  emptyUnusedBooks,
  NEW_SHELF,
  readShelf,
  shelfChange,
  spareBook,
  type Shelf,
} from './shelf';
import { createVariable, type Source } from './source';

/** The open database. Its asynchronous methods must be called one at a time. */
export interface Storage {
  catalog: Catalog;
  shelf: Source<Shelf>;
  /** The book in use. A commit reaches the catalog only once the disk has it. */
  readonly book: Disk;
  /** Fills a spare book. If that fails, nothing of it is left. */
  stageBook(fill: (book: Disk) => Promise<void>): Promise<void>;
  discardStagedBook(): Promise<void>;
  /** Puts the staged book in use, in one commit, and keeps the one that it replaces. */
  adoptStagedBook(now: Date): Promise<void>;
  /** Trades the book in use for the one that it replaced. */
  swapBack(now: Date): Promise<void>;
  erase(): Promise<void>;
}

async function openDisk(database: Database): Promise<Disk> {
  const connection = await database.open();
  await migrate(connection);
  return createDisk(connection);
}

async function loadCatalog(book: Disk, onRebuild?: OnProgress): Promise<Catalog> {
  const catalog = createCatalog();
  await refreshCaches(book, onRebuild);
  catalog.replace(await readCatalogRows(book));
  if (catalog.hasDamagedHeader()) {
    await rebuildCaches(book, onRebuild);
    catalog.replace(await readCatalogRows(book));
  }
  return catalog;
}

const followedBy = (catalog: Catalog, book: Disk): Disk => ({
  ...book,
  async commit(change) {
    await book.commit(change);
    catalog.apply(change);
  },
});

/** Rejects if the database cannot be read or is from a newer release, so nothing can write to it. */
export async function openStorage(database: Database, onRebuild?: OnProgress): Promise<Storage> {
  let disk = await openDisk(database);
  let isStaged = false;
  const shelf = createVariable(await readShelf(disk));
  const currentBook = () => bookOn(disk, shelf.get().current);
  const catalog = await loadCatalog(currentBook(), onRebuild);

  async function discardStagedBook() {
    isStaged = false;
    await disk.commit(emptyUnusedBooks(shelf.get()));
  }

  async function switchTo(next: Shelf) {
    const book = bookOn(disk, next.current);
    await refreshCaches(book);
    const rows = await readCatalogRows(book);
    await disk.commit(shelfChange(next));
    isStaged = false;
    shelf.set(next);
    catalog.replace(rows);
  }

  return {
    catalog,
    shelf,
    get book() {
      return followedBy(catalog, currentBook());
    },
    async stageBook(fill) {
      await discardStagedBook();
      try {
        await fill(bookOn(disk, spareBook(shelf.get())));
        isStaged = true;
      } finally {
        if (!isStaged) await discardStagedBook();
      }
    },
    discardStagedBook,
    async adoptStagedBook(now) {
      if (!isStaged) throw new Refusal('No import is waiting. Pick the file again.');
      await switchTo(afterImport(shelf.get(), now));
    },
    swapBack: async (now) => switchTo(afterSwap(shelf.get(), now)),
    async erase() {
      isStaged = false;
      try {
        await database.erase();
        shelf.set(NEW_SHELF);
        catalog.replace([]);
      } finally {
        disk = await openDisk(database);
      }
      await refreshCaches(currentBook());
    },
  };
}
