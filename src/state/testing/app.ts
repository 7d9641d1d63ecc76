import type { Pad } from '../../baseball/scoring/pads';
import type { GameId } from '../../baseball/vocabulary';
import type { Device, TextFile } from '../../device/device';
import type { DataSet } from '../../storage/data-set';
import { createTestDatabase, type TestDatabase } from '../../storage/testing/database';
import { createMemoryWriter, createPickedFile } from '../../storage/testing/files';
import { createCommands } from '../commands/create-commands';
import type { Outcome } from '../commands/outcome';
import { openScorebook } from '../scorebook';

export const NOW = new Date('2027-06-01T12:00:00.000Z');

export async function succeed<Value>(command: Promise<Outcome<Value>>): Promise<Value> {
  const outcome = await command;
  if (!outcome.ok) throw new Error(`${outcome.message} ${outcome.detail ?? ''}`);
  return outcome.value;
}

/** All of the app that lies under its screens. Open one again on the same database to restart. */
export async function openApp(database: TestDatabase = createTestDatabase()) {
  const toasts: string[] = [];
  const temporaryFiles: TextFile[] = [];
  let picked: ReturnType<typeof createPickedFile> | null = null;
  let ids = 0;
  const device: Partial<Device> = {
    database,
    createFileWriter: (file) =>
      createMemoryWriter((text) => temporaryFiles.push({ ...file, text })),
    eraseTemporaryFiles: () => Promise.resolve(void temporaryFiles.splice(0)),
    pickFile: () => Promise.resolve(picked),
    toast: ({ title }) => void toasts.push(title),
    now: () => NOW,
    newId: () => `id-${++ids}`,
  };
  const scorebook = await openScorebook(device as Device);
  const commands = createCommands(scorebook);

  function pickBackup(content: string | Uint8Array, size?: number) {
    const file = createPickedFile(content);
    picked = { ...file, size: size ?? file.size };
    return commands.prepareImport();
  }

  return {
    ...scorebook,
    ...commands,
    catalog: scorebook.storage.catalog,
    database,
    toasts,
    temporaryFiles,
    pickBackup,
    tap: (id: GameId, pad: Pad) => commands.applyGesture(id, { type: 'pad', pad }),
    async importBackup(content: string | Uint8Array) {
      const prepared = await pickBackup(content);
      return prepared.ok ? commands.finishImport() : prepared;
    },
    async backupText() {
      await succeed(commands.exportBackup());
      return temporaryFiles.at(-1)?.text ?? '';
    },
    /** Holds a game open, as a screen does. */
    async showGame(id: GameId) {
      const { get, subscribe } = scorebook.games.watch(id);
      const close = subscribe(() => undefined);
      await scorebook.queue(() => undefined);
      return { get, close };
    },
  };
}

export async function appWith(data: DataSet) {
  const app = await openApp();
  await succeed(app.addDataSet(data));
  return app;
}
