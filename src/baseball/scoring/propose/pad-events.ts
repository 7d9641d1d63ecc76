import { BALLS_FOR_WALK, STRIKES_FOR_OUT } from '../../bases/bases';
import { activeCall } from '../calls';
import type { EventBody, Play } from '../events';
import type { Pad } from '../pads';
import { moveOf } from '../plays/scene';
import type { PitchCall } from '../results';
import type { GameState } from '../state';
import { likelyPlays, type PlayPad } from './likely-plays';

/** With a steal on, the runners who were sent are likelier than the table's. */
function followsSign(state: GameState, play: Play): boolean {
  const call = activeCall(state);
  if (!call || play.errors) return false;
  if (call.tactic === 'doubleSteal') return play.result === 'steal' && play.moves.length > 1;
  const sent = state.runners.find(({ player }) => player === call.player);
  const cause = sent && moveOf(play, sent.id)?.cause;
  return cause === play.result && (cause === 'steal' || cause === 'caughtStealing');
}

/** Whether `play` is a steal of third directly after a walk, with the walked batter holding. */
function isStealOnBallFour(state: GameState, play: Play): boolean {
  const previousEvent = state.halves.at(-1)?.entries.at(-1)?.event;
  const followsWalk = previousEvent?.type === 'play' && previousEvent.result === 'walk';
  return (
    followsWalk && play.result === 'steal' && play.moves.every(({ to }) => to === 3) && !play.errors
  );
}

/** What a tap on a pad that applies adds to the game. */
export function padEvents(state: GameState, pad: Pad): EventBody[] {
  const ballsToSpare = BALLS_FOR_WALK - 1 - state.situation.balls;
  const strikesToSpare = STRIKES_FOR_OUT - 1 - state.situation.strikes;
  const pitches = (call: PitchCall, length = 1) =>
    Array.from({ length }, (): EventBody => ({ type: 'pitch', call }));
  const play = (kind: PlayPad, details?: Partial<Play>): EventBody[] => {
    const plays = likelyPlays(state, kind);
    const likeliest =
      plays.find((candidate) => followsSign(state, candidate)) ??
      plays.find((candidate) => isStealOnBallFour(state, candidate)) ??
      plays[0];
    return likeliest ? [{ type: 'play', ...likeliest, ...details }] : [];
  };

  switch (pad) {
    case 'ball':
      return ballsToSpare ? pitches(pad) : play('walk');
    case 'autoBall':
      return ballsToSpare ? pitches(pad) : play('walk', { noPitch: true });
    case 'strike':
      return strikesToSpare ? pitches(pad) : play('strikeout');
    case 'autoStrike':
      return strikesToSpare ? pitches(pad) : play('strikeout', { noPitch: true });
    case 'foul':
      return pitches(pad);
    case 'foulBunt':
      return strikesToSpare ? pitches('foul') : play('strikeout', { bunt: true });
    case 'intentionalWalk':
      return play(pad, { noPitch: true });
    case 'walk':
      return [...pitches('ball', ballsToSpare), ...play(pad)];
    case 'strikeout':
    case 'droppedThird':
      return [...pitches('strike', strikesToSpare), ...play(pad)];
    default:
      return play(pad);
  }
}
