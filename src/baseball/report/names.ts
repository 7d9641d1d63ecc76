import type { Player } from '../player';
import type { PlayerId, Side } from '../vocabulary';

export type Named = Pick<Player, 'name' | 'number'>;

/** Who is who in one game. */
export interface Names {
  teams: Record<Side, string>;
  player: (id: PlayerId) => Named;
}
