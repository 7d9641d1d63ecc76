import { BALLS_FOR_WALK, HOME, OUT, PLATE } from '../../bases/bases';
import type { PlayerId } from '../../vocabulary';
import type { EventOf, Play } from '../events';
import type { Game } from '../game';
import type { Gesture } from '../gestures';
import { entryOf, sceneOf } from '../log';
import { PAD_NAMES } from '../pads';
import type { LogEntry, NameOf } from '../state';
import { describeDifference } from '../words/difference';
import { joinedPlay } from './join-plays';
import { likelyPlays } from './likely-plays';
import { baseOutRefusal } from './pad-refusal';

const MOST_ALTERNATIVES = 3;

interface Alternative {
  /** What would differ: "#24 to 2nd". */
  label: string;
  gesture: Gesture;
}

/** The ball is dead after an automatic call and after a foul bunt, so no runner can advance. */
const isDeadBall = ({ result, bunt, noPitch }: Play) => noPitch || (result === 'strikeout' && bunt);

function getCandidatePlays(entry: LogEntry, play: Play): Play[] {
  if (isDeadBall(play)) return [];
  const { result } = play;
  const reached = entry.after.outs === entry.before.outs;
  return likelyPlays(sceneOf(entry), result === 'strikeout' && reached ? 'droppedThird' : result);
}

/** The same event with other moves. What the scorer said of the ball itself stays. */
function withMoves(event: EventOf<'play'>, play: Play): EventOf<'play'> {
  const { id, frame, type, fielder, bunt } = event;
  return {
    id,
    frame,
    type,
    ...play,
    ...(fielder && { fielder }),
    ...(bunt && { bunt }),
  };
}

function asPartOfBattedBall(game: Game, event: EventOf<'play'>): Alternative[] {
  const joined = joinedPlay(game, event.id);
  if (!joined) return [];
  const verb = event.moves.some(({ to }) => to === HOME) ? 'Scored on' : 'Part of';
  const label = `${verb} the ${PAD_NAMES[joined.result].toLowerCase()}`;
  return [{ label, gesture: { type: 'joinPlays', event: event.id } }];
}

/** An intentional walk counts no pitch by default, but at three balls it may have been pitched. */
function offerPitchedWalk(entry: LogEntry, { noPitch, ...event }: EventOf<'play'>): Alternative[] {
  const isPossible =
    event.result === 'intentionalWalk' && entry.before.balls === BALLS_FOR_WALK - 1;
  return isPossible && noPitch
    ? [{ label: 'Ball four was pitched', gesture: { type: 'change', event } }]
    : [];
}

/** The next likeliest outcomes of the play just scored, until anything else is recorded. */
export function alternatives(game: Game, nameOf: NameOf): Alternative[] {
  const event = game.events.at(-1);
  const entry = event?.type === 'play' ? entryOf(game.state, event.id) : null;
  if (event?.type !== 'play' || !entry?.applied) return [];

  const offered = [...asPartOfBattedBall(game, event), ...offerPitchedWalk(entry, event)];
  for (const play of getCandidatePlays(entry, event)) {
    if (offered.length === MOST_ALTERNATIVES) break;
    const label = describeDifference(entry, play, nameOf);
    if (!label || offered.some((other) => other.label === label)) continue;
    offered.push({ label, gesture: { type: 'change', event: withMoves(event, play) } });
  }
  return offered;
}

export interface DroppedThirdCorrection {
  batter: PlayerId;
  gesture: Gesture;
}

/** Changes the last event to a dropped third strike. Null unless it is a strikeout that allows one. */
export function getDroppedThirdCorrection(game: Game): DroppedThirdCorrection | null {
  const event = game.events.at(-1);
  if (event?.type !== 'play' || event.result !== 'strikeout' || isDeadBall(event)) return null;
  const entry = entryOf(game.state, event.id);
  const batterOut = entry?.moves.find(({ from, to }) => from === PLATE && to === OUT);
  if (!entry || !batterOut || baseOutRefusal(entry.before, 'droppedThird')) return null;
  const [play] = likelyPlays(sceneOf(entry), 'droppedThird');
  if (!play) return null;
  return { batter: batterOut.player, gesture: { type: 'change', event: withMoves(event, play) } };
}
