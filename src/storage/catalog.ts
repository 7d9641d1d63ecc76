import { createStore, type Store } from 'tinybase/store';
import { gameHeaderSchema, type GameHeader } from '../baseball/game-header';
import { BLANK_PLAYER, playerSchema, type Player } from '../baseball/player';
import { teamSchema, type Team } from '../baseball/team';
import type { GameId } from '../baseball/vocabulary';
import { byId } from './data-set';
import type { Change, Disk, Row } from './disk';
import { idsIn, keys } from './keys';
import { parseRow } from './rows';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';
import type { Source } from './source';

type Collection<Item> = Source<ReadonlyMap<string, Item>>;

/** The rows that stay in memory: all but logs, summaries and totals. No persister is attached. */
export interface Catalog {
  settings: Source<Settings>;
  teams: Collection<Team>;
  players: Collection<Player>;
  headers: Collection<GameHeader>;
  /** One game's header, at a cost that does not grow with the number of games. */
  header(id: GameId): GameHeader | undefined;
  hasDamagedHeader(): boolean;
  /** Follows a change that the disk has taken. */
  apply(change: Change): void;
  replace(rows: Row[]): void;
}

/** One table for each of these prefixes, with a row for each key. */
const TABLES = [keys.settings, keys.teams, keys.players, keys.headers];
const tableOf = (key: string) => TABLES.find((table) => key.startsWith(table));

const jsonAt = (store: Store, table: string, key: string) =>
  (store.getCell(table, key, 'json') ?? '') as string;

export async function readCatalogRows(book: Disk): Promise<Row[]> {
  return (await Promise.all(TABLES.map((table) => book.list(table)))).flat();
}

/** A damaged team or player gets a stand-in to rename, so that their games stay whole. */
function decodeTeam([key, json]: Row): Team {
  const [id = ''] = idsIn(key, keys.teams);
  const createdAt = new Date(0).toISOString();
  const standIn = { name: 'Unreadable team', isOwn: false, isSample: false, createdAt };
  return { ...(parseRow(teamSchema, json) ?? standIn), id };
}

const UNREADABLE_PLAYER = { ...BLANK_PLAYER, name: 'Unreadable player' };

function decodePlayer([key, json]: Row): Player {
  const [teamId = '', id = ''] = idsIn(key, keys.players);
  return { ...(parseRow(playerSchema, json) ?? UNREADABLE_PLAYER), id, teamId };
}

const decodeHeader = ([, json]: Row) => parseRow(gameHeaderSchema, json);

/** A table's rows as values, decoded when first read. A row keeps its identity until it changes. */
function watchTable<Item, Value>(
  store: Store,
  table: string,
  decode: (row: Row) => Item,
  collect: (items: Item[]) => Value,
): Source<Value> & { getItem(key: string): Item } {
  const decoded = new Map<string, Item>();
  let value: Value | undefined;
  const invalidateRow = (_store: Store, _table: string, key: string) => {
    decoded.delete(key);
    value = undefined;
  };
  let rowListenerId: string | undefined;

  function addRowListenerOnce() {
    // Added on the first read, so that it does not run for every row loaded at start-up. As a
    // mutator, it is called before any subscriber.
    rowListenerId ??= store.addRowListener(table, null, invalidateRow, true);
  }
  function getItem(key: string): Item {
    addRowListenerOnce();
    const item = decoded.get(key) ?? decode([key, jsonAt(store, table, key)]);
    decoded.set(key, item);
    return item;
  }
  return {
    getItem,
    get() {
      addRowListenerOnce();
      return (value ??= collect(store.getRowIds(table).map(getItem)));
    },
    subscribe(listener) {
      const id = store.addTableListener(table, () => listener());
      return () => void store.delListener(id);
    },
  };
}

export function createCatalog(): Catalog {
  const store = createStore();
  const headers = watchTable(store, keys.headers, decodeHeader, byId);

  function dropRows(prefix: string) {
    const table = tableOf(prefix);
    if (!table) return;
    for (const key of store.getRowIds(table)) if (key.startsWith(prefix)) store.delRow(table, key);
  }
  function putRow([key, json]: Row) {
    const table = tableOf(key);
    // The store would drop a damaged row that starts with U+FFFD, and its team or player with it.
    if (table) store.setCell(table, key, 'json', json.startsWith('{') ? json : '');
  }
  function apply({ put = [], drop = [] }: Change) {
    // Most taps write only a page of the log, which the catalog does not hold.
    if (drop.length === 0 && !put.some(([key]) => tableOf(key))) return;
    store.transaction(() => {
      drop.forEach(dropRows);
      put.forEach(putRow);
    });
  }

  return {
    settings: watchTable(
      store,
      keys.settings,
      ([, json]) => parseRow(settingsSchema, json),
      ([settings]) => settings ?? DEFAULT_SETTINGS,
    ),
    teams: watchTable(store, keys.teams, decodeTeam, byId),
    players: watchTable(store, keys.players, decodePlayer, byId),
    headers,
    header: (id) => headers.getItem(keys.header(id)),
    hasDamagedHeader: () => headers.get().size < store.getRowCount(keys.headers),
    apply,
    replace: (rows) => apply({ drop: TABLES, put: rows }),
  };
}
