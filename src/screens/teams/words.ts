import type { Player, Ratings } from '../../baseball/player';
import type { Team } from '../../baseball/team';

export const HAND_NAMES = { L: 'Left', R: 'Right', S: 'Switch' };

/** "Bats left · Throws right", with only the hands that are known. */
export const handsText = ({ bats, throws }: Pick<Player, 'bats' | 'throws'>) =>
  dotted(
    bats && (bats === 'S' ? 'Switch hitter' : `Bats ${HAND_NAMES[bats].toLowerCase()}`),
    throws && `Throws ${HAND_NAMES[throws].toLowerCase()}`,
  );

/** The parts that are there, with a dot between them. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const RATING_NAMES: [keyof Ratings, string][] = [
  ['contact', 'Contact'],
  ['power', 'Power'],
  ['speed', 'Speed'],
  ['stuff', 'Pitching stuff'],
  ['control', 'Pitching control'],
];

export const RATINGS_NOTE = '3 is average for your league. Recorded play takes over as it grows.';

export const kindOfTeam = ({ isOwn }: Pick<Team, 'isOwn'>) => (isOwn ? 'Our team' : 'Opponent');

export const DISCIPLINE_NAMES = { batting: 'Batting', pitching: 'Pitching' };

export const NO_CALLS = 'Call a tactic during a game, then mark it succeeded or failed.';
