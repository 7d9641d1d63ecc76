import type { Gesture } from '../baseball/scoring/gestures';
import type { JournalEntry } from '../baseball/scoring/journal';
import type { Device } from '../device/device';
import type { Change } from '../storage/disk';
import type { OnProgress } from '../storage/progress';
import { createQueue, type Queue } from '../storage/queue';
import { openStorage, type Storage } from '../storage/storage';
import { createOpenGames, type OpenGame, type OpenGames } from './open-games';
import { createRevisions, type Revisions } from './revisions';
import { createTables, type Tables } from './scoring-level';

/** A gesture with the journal entry, the game and the database change that it produces. */
export interface GestureResult {
  gesture: Gesture;
  entry: JournalEntry;
  game: OpenGame;
  change: Change;
}

/** All that the app holds while its database is open. Hooks read it and commands change it. */
export interface Scorebook {
  device: Device;
  storage: Storage;
  /** Carries every read and write of the database. */
  queue: Queue;
  games: OpenGames;
  /** The last result of `prepareGesture`, by the game that it was computed from. */
  preparedGestures: WeakMap<OpenGame, GestureResult>;
  revisions: Revisions;
  tables: Tables;
}

export async function openScorebook(device: Device, onRebuild?: OnProgress): Promise<Scorebook> {
  const storage = await openStorage(device.database, onRebuild);
  const queue = createQueue();
  const tables = createTables(storage.catalog);
  const games = createOpenGames(storage, queue, tables.measureRecorded);
  return {
    device,
    storage,
    queue,
    games,
    preparedGestures: new WeakMap(),
    revisions: createRevisions(),
    tables,
  };
}
