import { boxScore } from '../../stats/box-score';
import type { PlayerId } from '../../vocabulary';
import type { Game } from '../game';

/** Test player ids start with their side: `us3`, `themP`. */
const getSide = (player: PlayerId) => (player.startsWith('us') ? 'us' : 'them');

export const getBattingLine = ({ state }: Game, player: PlayerId) =>
  state.teams[getSide(player)].batting[player];

export const getPitchingLine = ({ state }: Game, player: PlayerId) =>
  boxScore(state).teams[getSide(player)].pitchers.find(({ pitcher }) => pitcher === player)?.line;

/** Returns the player on each occupied base: `{ 1: 'us2', 3: 'us1' }`. */
export const getRunners = ({ state }: Game) =>
  Object.fromEntries(state.runners.map(({ base, player }) => [base, player]));

/** Returns the play event at `playIndex`. A negative index counts from the end. */
export function getPlay({ events }: Game, playIndex: number) {
  const event = events.filter((candidate) => candidate.type === 'play').at(playIndex);
  if (!event) throw new Error(`The game has no play at playIndex ${playIndex}.`);
  return event;
}
