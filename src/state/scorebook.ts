import type { Device } from '../device/device';
import type { OnProgress } from '../storage/progress';
import { createQueue, type Queue } from '../storage/queue';
import { openStorage, type Storage } from '../storage/storage';
import { createOpenGames, type OpenGames } from './open-games';
import { createRevisions, type Revisions } from './revisions';
import { createTables, type Tables } from './scoring-level';

/** All that the app holds while its database is open. Hooks read it and commands change it. */
export interface Scorebook {
  device: Device;
  storage: Storage;
  /** Carries every read and write of the database. */
  queue: Queue;
  games: OpenGames;
  revisions: Revisions;
  tables: Tables;
}

export async function openScorebook(device: Device, onRebuild?: OnProgress): Promise<Scorebook> {
  const storage = await openStorage(device.database, onRebuild);
  const queue = createQueue();
  const tables = createTables(storage.catalog);
  const games = createOpenGames(storage, queue, tables.measureRecorded);
  return { device, storage, queue, games, revisions: createRevisions(), tables };
}
