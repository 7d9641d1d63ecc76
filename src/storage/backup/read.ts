import { z } from 'zod';
import { idSchema } from '../../baseball/ids';
import { playerSchema } from '../../baseball/player';
import { journalSchema } from '../../baseball/scoring/journal';
import { isPlaceholder } from '../../baseball/scoring/placeholders';
import { teamSchema } from '../../baseball/team';
import type { RecordedGame } from '../data-set';
import { brokenReference, type Rosters } from '../references';
import { parseJson } from '../rows';
import { settingsSchema, type Settings } from '../settings';
import { BACKUP_FORMAT, BACKUP_VERSION, checkImportSize, refuseImport } from './format';
import { CUT_SHORT, decode, outlineOf, type Span } from './outline';

export interface Backup extends Rosters {
  exportedAt: string;
  settings: Settings;
  /** Each parses and checks one game, and refuses the file if that game is unsound. */
  games: (() => RecordedGame)[];
}

const NOT_A_BACKUP = 'The file is not a backup from this app.';

const labelSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const outlineSchema = z.object({
  exportedAt: z.iso.datetime(),
  settings: settingsSchema,
  teams: z.array(z.unknown()),
  players: z.array(z.unknown()),
  games: z.array(z.unknown()),
});
const gameSchema = z.object({ id: idSchema, journal: z.tuple([z.int(), z.int()], 'Not a list') });

function check<Value>(schema: z.ZodType<Value>, value: unknown, what: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { path = [], message = '' } = result.error.issues[0] ?? {};
  const place = path.length > 0 ? ` at ${z.core.toDotPath(path)}` : '';
  return refuseImport(`${what} is damaged${place}: ${message.replace(/\.?$/, '.')}`);
}

function checkEach<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  values: unknown[],
  noun: string,
): Map<string, Item> {
  const items = new Map<string, Item>();
  for (const value of values) {
    const what = `${noun} ${items.size + 1} of the backup`;
    const item = check(schema, value, what);
    if (items.has(item.id)) refuseImport(`${what} repeats the id "${item.id}".`);
    items.set(item.id, item);
  }
  return items;
}

function checkPlayers({ teams, players }: Rosters): void {
  for (const { id, name, teamId } of players.values()) {
    if (!teams.has(teamId)) refuseImport(`${name} is on a team that the backup does not hold.`);
    if (isPlaceholder(id)) refuseImport(`${name} has an id that is kept for unknown opponents.`);
  }
}

async function readOutline(bytes: Uint8Array) {
  if (bytes.length === 0) refuseImport('The file is empty.');
  checkImportSize({ bytes: bytes.length });
  const text = await outlineOf(bytes);
  const json = parseJson(text);
  if (json === undefined && text.includes(BACKUP_FORMAT)) refuseImport(CUT_SHORT);

  const { version } = labelSchema.safeParse(json).data ?? refuseImport(NOT_A_BACKUP);
  if (version > BACKUP_VERSION) {
    refuseImport('The backup is from a newer release of this app. Update the app, then import it.');
  }
  return check(outlineSchema, json, 'The backup');
}

function readJournal(bytes: Uint8Array, [start, end]: Span, rosters: Rosters, what: string) {
  checkImportSize({ journalBytes: end - start });
  const json = parseJson(decode(bytes.subarray(start, end)));
  if (json === undefined) refuseImport(`${what} is damaged: its plays cannot be read.`);
  const journal = check(journalSchema, json, what);
  const fault = brokenReference(journal, rosters);
  return fault ? refuseImport(`${what} ${fault}.`) : journal;
}

/** Reads a backup as valid data, or throws a `Refusal` that names the cause. */
export async function readBackup(bytes: Uint8Array): Promise<Backup> {
  const { exportedAt, settings, ...lists } = await readOutline(bytes);
  const rosters = {
    teams: checkEach(teamSchema, lists.teams, 'Team'),
    players: checkEach(playerSchema, lists.players, 'Player'),
  };
  checkPlayers(rosters);
  const games = [...checkEach(gameSchema, lists.games, 'Game').values()].map(
    ({ id, journal }, index) =>
      () => ({
        id,
        journal: readJournal(bytes, journal, rosters, `Game ${index + 1} of the backup`),
      }),
  );
  return { exportedAt, settings, ...rosters, games };
}
