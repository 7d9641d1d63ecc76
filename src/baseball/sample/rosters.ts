import { AVERAGE_RATINGS, BLANK_PLAYER, type Player } from '../player';
import type { Lineup } from '../scoring/setup';
import type { Position } from '../vocabulary';
import type { Club } from './clubs';
import type { Dice } from './dice';

const STARTERS: Position[] = ['CF', '2B', 'SS', '1B', 'DH', '3B', 'RF', 'C', 'LF'];
const ROTATION = 2;
const NUMBERS = [7, 4, 12, 24, 33, 5, 9, 2, 8, 18, 21, 31, 14, 27];

/** Most players are average. */
const RATING_WEIGHTS = [1, 4, 7, 4, 1].map((weight, index) => [index + 1, weight] as const);
const PITCHER_BATTING_RATINGS = { contact: 2, power: 2, speed: 3 };

const idOf = (club: Club, place: number) => `${club.id}-${place + 1}`;

export const relieverOf = (club: Club) => idOf(club, STARTERS.length + ROTATION);

export const startersOf = (club: Club, turn: number): Lineup => ({
  batters: STARTERS.map((position, place) => ({ player: idOf(club, place), position })),
  pitcher: idOf(club, STARTERS.length + (turn % ROTATION)),
});

function createRatings(dice: Dice, isPitcher: boolean): Player['ratings'] {
  const pickRating = () => dice.pick(RATING_WEIGHTS);
  return isPitcher
    ? { ...PITCHER_BATTING_RATINGS, stuff: pickRating(), control: pickRating() }
    : { ...AVERAGE_RATINGS, contact: pickRating(), power: pickRating(), speed: pickRating() };
}

export function createPlayers(club: Club, dice: Dice): Player[] {
  const numberOffset = dice.pick(NUMBERS.map((_, offset) => [offset, 1] as const));
  return club.players.map((name, index) => {
    const isPitcher = index >= STARTERS.length && index <= STARTERS.length + ROTATION;
    return {
      ...BLANK_PLAYER,
      id: idOf(club, index),
      teamId: club.id,
      name,
      number: NUMBERS[(index + numberOffset) % NUMBERS.length] ?? null,
      bats: dice.happens(0.3) ? 'L' : 'R',
      throws: isPitcher && dice.happens(0.35) ? 'L' : 'R',
      ratings: createRatings(dice, isPitcher),
      notes: club.notes[index] ?? '',
    };
  });
}
