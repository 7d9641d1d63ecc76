import { z } from 'zod';
import { idSchema } from '../../baseball/ids';
import { playerSchema } from '../../baseball/player';
import { journalSchema } from '../../baseball/scoring/journal';
import { isPlaceholder } from '../../baseball/scoring/placeholders';
import { teamSchema } from '../../baseball/team';
import type { GameId } from '../../baseball/vocabulary';
import type { RangeReader } from '../../device/device';
import type { RecordedGame } from '../data-set';
import { brokenReference, type Rosters } from '../references';
import { parseJson } from '../rows';
import { settingsSchema, type Settings } from '../settings';
import { CHUNK_BYTES, createBufferedReader } from './buffered-reader';
import { BACKUP_FORMAT, BACKUP_VERSION, refuseImport, TRUNCATED } from './format';
import { findJournalSpans, type Span } from './journal-spans';

export interface Backup extends Rosters {
  exportedAt: string;
  settings: Settings;
  /** Each reads and validates one game, and rejects with a `Refusal` if it is invalid. */
  gameReaders: (() => Promise<RecordedGame>)[];
}

const NOT_A_BACKUP =
  'The file is not a backup from this app. A backup is a .json file in UTF-8, made by “Export a backup”.';

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().min(1) });
const outlineSchema = z.object({
  exportedAt: z.iso.datetime({ offset: true }),
  settings: settingsSchema,
  teams: z.array(z.unknown()),
  players: z.array(z.unknown()),
  games: z.array(z.unknown()),
});
const gameSchema = z.object({ id: idSchema, journal: z.tuple([z.int(), z.int()], 'Not a list') });

/** Replaces zod's default text, which lists every allowed value, where a schema has none of its own. */
const describeIssue: z.core.$ZodErrorMap = ({ code, input }) => {
  if (input === undefined) return 'A value is missing.';
  if (code === 'invalid_type') return 'The value is of the wrong kind.';
  if (code === 'invalid_value' || code === 'invalid_union')
    return 'The app does not know that value.';
  return undefined;
};

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, label: string): Value {
  const result = schema.safeParse(value, { error: describeIssue });
  if (result.success) return result.data;
  const { path = [], message = '' } = result.error.issues[0] ?? {};
  const location = path.length > 0 ? ` at ${z.core.toDotPath(path)}` : '';
  return refuseImport(`${label} is damaged${location}: ${message.replace(/\.?$/, '.')}`);
}

function checkEach<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  values: unknown[],
  noun: string,
): Map<string, Item> {
  const items = new Map<string, Item>();
  for (const value of values) {
    const what = `${noun} ${items.size + 1} of the backup`;
    const item = parseValue(schema, value, what);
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

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuseImport('The file is not UTF-8 text, so it is damaged or is not a backup.');
  }
}

/** Refuses a file that does not start as a JSON object, before the rest of it is scanned. */
async function checkFileStart(reader: RangeReader): Promise<void> {
  const firstChunk = await reader.readRange(0, CHUNK_BYTES);
  const text = new TextDecoder().decode(firstChunk).trimStart();
  if (text === '') refuseImport('The file is empty.');
  if (!/^\{\s*"/.test(text)) refuseImport(NOT_A_BACKUP);
}

/** Returns the backup's JSON with each journal replaced by its span. */
async function readOutlineText(reader: RangeReader): Promise<string> {
  const { spans, byteCount } = await findJournalSpans(reader);
  const parts: string[] = [];
  let offset = 0;
  for (const [start, end] of spans) {
    parts.push(decodeUtf8(await reader.readRange(offset, start)), JSON.stringify([start, end]));
    offset = end;
  }
  parts.push(decodeUtf8(await reader.readRange(offset, byteCount)));
  return parts.join('');
}

async function readOutline(reader: RangeReader) {
  await checkFileStart(reader);
  const text = await readOutlineText(reader);
  const json = parseJson(text);
  if (json === undefined && text.includes(BACKUP_FORMAT)) refuseImport(TRUNCATED);

  if (!formatSchema.safeParse(json).success) refuseImport(NOT_A_BACKUP);
  const { version } = parseValue(versionSchema, json, 'The backup');
  if (version > BACKUP_VERSION) {
    refuseImport('The backup is from a newer release of this app. Update the app, then import it.');
  }
  return parseValue(outlineSchema, json, 'The backup');
}

function parseJournal(bytes: Uint8Array, rosters: Rosters, gameLabel: string) {
  const json = parseJson(decodeUtf8(bytes));
  if (json === undefined) refuseImport(`${gameLabel} is damaged: its plays cannot be read.`);
  const journal = parseValue(journalSchema, json, gameLabel);
  const referenceError = brokenReference(journal, rosters);
  return referenceError ? refuseImport(`${gameLabel} ${referenceError}.`) : journal;
}

/**
 * Reads a backup as valid data, or rejects with a `Refusal` that names the cause. Journals are
 * nearly all of the file, so each stays on disk until its entry of `gameReaders` is called.
 */
export async function readBackup(file: RangeReader): Promise<Backup> {
  const reader = createBufferedReader(file);
  const { exportedAt, settings, ...lists } = await readOutline(reader);
  const rosters = {
    teams: checkEach(teamSchema, lists.teams, 'Team'),
    players: checkEach(playerSchema, lists.players, 'Player'),
  };
  checkPlayers(rosters);
  const games = [...checkEach(gameSchema, lists.games, 'Game').values()];

  async function readGame(id: GameId, span: Span, index: number): Promise<RecordedGame> {
    const bytes = await reader.readRange(...span);
    return { id, journal: parseJournal(bytes, rosters, `Game ${index + 1} of the backup`) };
  }
  const gameReaders = games.map((game, index) => () => readGame(game.id, game.journal, index));
  return { exportedAt, settings, ...rosters, gameReaders };
}
