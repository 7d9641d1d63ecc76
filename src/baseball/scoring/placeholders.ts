import type { PlayerId } from '../vocabulary';
import { FULL_LINEUP } from './rules';
import type { Lineup } from './setup';

const ROLE_NAMES = { batter: 'Batter', pitcher: 'Pitcher' };
export type PlaceholderRole = keyof typeof ROLE_NAMES;

const PLACEHOLDER = /^unknown-(batter|pitcher)-(\d+)$/;

/** Stands for an opponent whose name is not known. It means nothing outside its own game. */
export const placeholderId = (role: PlaceholderRole, number: number): PlayerId =>
  `unknown-${role}-${number}`;

export const isPlaceholder = (player: PlayerId) => PLACEHOLDER.test(player);

/** "Batter 3", "Pitcher 1"; null for a real player. */
export function placeholderName(player: PlayerId): string | null {
  const [, role, number = ''] = PLACEHOLDER.exec(player) ?? [];
  return role === 'batter' || role === 'pitcher' ? `${ROLE_NAMES[role]} ${number}` : null;
}

/** The lineup of an opponent whose card has not come. */
export const unknownLineup = (size = FULL_LINEUP): Lineup => ({
  batters: Array.from({ length: size }, (_, slot) => ({
    player: placeholderId('batter', slot + 1),
    position: null,
  })),
  pitcher: placeholderId('pitcher', 1),
});
