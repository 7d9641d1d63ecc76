import type { Player } from '../baseball/player';
import type { Journal } from '../baseball/scoring/journal';
import type { Team } from '../baseball/team';
import type { GameId } from '../baseball/vocabulary';

export interface RecordedGame {
  id: GameId;
  journal: Journal;
}

/** Teams with their players and their games. */
export interface DataSet {
  teams: readonly Team[];
  players: readonly Player[];
  games: readonly RecordedGame[];
}

export const byId = <Item extends { id: string }>(items: readonly (Item | undefined)[]) =>
  new Map(items.filter((item) => item !== undefined).map((item) => [item.id, item]));
