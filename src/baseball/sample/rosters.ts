import { BLANK_PLAYER, type Player } from '../player';
import type { Lineup } from '../scoring/setup';
import type { Position } from '../vocabulary';
import type { Club } from './clubs';
import type { Dice } from './dice';

const STARTERS: Position[] = ['CF', '2B', 'SS', '1B', 'DH', '3B', 'RF', 'C', 'LF'];
const ROTATION = 2;
const NUMBERS = [7, 4, 12, 24, 33, 5, 9, 2, 8, 18, 21, 31, 14, 27];

/** Most players are average. */
const RATING_WEIGHTS = [1, 4, 7, 4, 1].map((weight, index) => [index + 1, weight] as const);

const idOf = (club: Club, place: number) => `${club.id}-${place + 1}`;

export const relieverOf = (club: Club) => idOf(club, STARTERS.length + ROTATION);

export const startersOf = (club: Club, turn: number): Lineup => ({
  batters: STARTERS.map((position, place) => ({ player: idOf(club, place), position })),
  pitcher: idOf(club, STARTERS.length + (turn % ROTATION)),
});

export function playersOf(club: Club, dice: Dice): Player[] {
  const rating = () => dice.pick(RATING_WEIGHTS);
  const numberShift = dice.pick(NUMBERS.map((_, shift) => [shift, 1] as const));
  return club.players.map((name, place) => ({
    ...BLANK_PLAYER,
    id: idOf(club, place),
    teamId: club.id,
    name,
    number: NUMBERS[(place + numberShift) % NUMBERS.length] ?? null,
    bats: dice.happens(0.3) ? 'L' : 'R',
    throws: place >= STARTERS.length && dice.happens(0.35) ? 'L' : 'R',
    ratings: {
      contact: rating(),
      power: rating(),
      speed: rating(),
      stuff: rating(),
      control: rating(),
    },
    notes: club.notes[place] ?? '',
  }));
}
