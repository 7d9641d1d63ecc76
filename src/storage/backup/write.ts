import type { DataSet, RecordedGame } from '../data-set';
import { DEFAULT_SETTINGS, type Settings } from '../settings';
import { BACKUP_FORMAT, BACKUP_VERSION, checkExportSize } from './format';

type Outline = Pick<DataSet, 'teams' | 'players'> & { settings?: Settings; exportedAt?: Date };

/** An upper bound on a game's line without its journal: the id, the keys and the punctuation. */
const MAX_GAME_OUTLINE_BYTES = 128;

const FOOTER = '\n]}\n';

const formatList = (items: readonly unknown[]) =>
  `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;

function formatHeader(outline: Outline): string {
  const { teams, players, settings = DEFAULT_SETTINGS, exportedAt = new Date(0) } = outline;
  return [
    `{"format":${JSON.stringify(BACKUP_FORMAT)}`,
    `"version":${BACKUP_VERSION}`,
    `"exportedAt":${JSON.stringify(exportedAt)}`,
    `"settings":${JSON.stringify(settings)}`,
    `"teams":${formatList(teams)}`,
    `"players":${formatList(players)}`,
    '"games":[',
  ].join(',\n');
}

/**
 * Encodes one JSON document, with a line for each team, player and game. The file is `header`, the
 * result of each `encodeGame` call, then `footer`. Throws a `Refusal` past a size limit.
 */
export function createBackupEncoder(outline: Outline) {
  const textEncoder = new TextEncoder();
  const header = textEncoder.encode(formatHeader(outline));
  const footer = textEncoder.encode(FOOTER);
  const emptyBytes = header.length + footer.length;
  const size = { fileBytes: emptyBytes, outlineBytes: emptyBytes, gameCount: 0 };
  checkExportSize(size);

  function encodeGame({ id, journal }: RecordedGame) {
    const separator = size.gameCount === 0 ? '\n' : ',\n';
    const bytes = textEncoder.encode(separator + JSON.stringify({ id, journal }));
    size.fileBytes += bytes.length;
    size.outlineBytes += MAX_GAME_OUTLINE_BYTES;
    size.gameCount += 1;
    checkExportSize({ ...size, journalBytes: bytes.length });
    return bytes;
  }

  return { header, encodeGame, footer };
}

/** Returns the text of a backup file, for data that is already in memory. */
export function writeBackup(data: DataSet & Outline): string {
  const { header, encodeGame, footer } = createBackupEncoder(data);
  const chunks = [header, ...data.games.map(encodeGame), footer];
  return chunks.map((chunk) => new TextDecoder().decode(chunk)).join('');
}
