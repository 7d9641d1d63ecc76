import { BALLS_FOR_WALK, STRIKES_FOR_OUT } from '../../bases/bases';
import { counted, halfInningName } from '../../format';
import { otherSide, type PlayerId, type Side } from '../../vocabulary';
import type { EventOf, GameEvent } from '../events';
import type { FieldGesture } from '../gestures';
import { lineupProblem } from '../lineup';
import { playersIn } from '../mentions';
import { playProblem } from '../plays/problem';
import { refit } from '../plays/refit';
import type { Scene } from '../plays/scene';
import { hasRepeats } from '../setup';
import type { Conflict, GameState, GameStatus, Repair } from '../state';
import { currentFrame, halfInningOf } from './innings';

export const STATUS_REASONS: Record<GameStatus, string> = {
  scheduled: 'The game has not started.',
  live: 'The game is under way.',
  suspended: 'The game is suspended.',
  final: 'The game is over.',
};
export const EMPTY_SLOT_REASON = 'An empty slot is up, which is an out.';

const PART_OF_A_HALF = new Set<GameEvent['type']>([
  'pitch',
  'play',
  'standIn',
  'emptySlot',
  'correction',
  'call',
]);

/** Whether the event makes sense only in its own half. A substitution holds wherever it falls. */
export const isPartOfAHalf = (event: GameEvent) => PART_OF_A_HALF.has(event.type);

const removal = ({ id }: GameEvent): Repair => ({
  label: 'Remove it',
  gesture: { type: 'remove', events: [id] },
});

const insertion = ({ id }: GameEvent, label: string, gesture: FieldGesture): Repair => ({
  label,
  gesture: { type: 'insert', before: id, gesture },
});

const change = (label: string, event: GameEvent): Repair => ({
  label,
  gesture: { type: 'change', event },
});

function conflict(event: GameEvent, reason: string, repair = removal(event), other?: Repair) {
  return { eventId: event.id, reason, repair, otherRepair: other ?? null };
}

/** For an event of a later half, while this one is short of three outs. */
export function unfinishedHalf({ situation }: GameState, event: GameEvent): Conflict {
  const half = halfInningName(situation);
  const endHalf: FieldGesture = { type: 'correct', correction: { endHalf: true } };
  const reason = `${half} ended with ${counted(situation.outs, 'out')}.`;
  return conflict(event, reason, insertion(event, `End ${half} there`, endHalf));
}

function timingConflict(state: GameState, event: GameEvent): Conflict | null {
  const reason = STATUS_REASONS[state.status];
  if (state.status === 'scheduled') return conflict(event, reason);
  if (state.status === 'suspended') {
    return conflict(event, reason, insertion(event, 'Resume the game', { type: 'resume' }));
  }
  if (state.status === 'final') {
    const playOn = insertion(event, 'Play on', { type: 'playOn' });
    return conflict(event, reason, removal(event), playOn);
  }
  if (event.frame >= currentFrame(state)) return null;
  const over = `${halfInningName(halfInningOf(event.frame))} already has three outs.`;
  return conflict(event, over, removal(event), {
    label: `Move the rest to ${halfInningName(state.situation)}`,
    gesture: { type: 'moveToNextHalf', from: event.id },
  });
}

function pitchConflict({ situation }: Scene, event: EventOf<'pitch'>): Conflict | null {
  const { call } = event;
  if (call === 'ball' || call === 'autoBall') {
    const isFourth = situation.balls === BALLS_FOR_WALK - 1;
    return isFourth ? conflict(event, 'This would be ball four, yet the batter stays up.') : null;
  }
  if (call === 'foul' || situation.strikes < STRIKES_FOR_OUT - 1) return null;
  const asFoul = change('Make it a foul', { ...event, call: 'foul' });
  const reason = 'This would be strike three, yet the batter stays up.';
  return conflict(event, reason, asFoul, removal(event));
}

function playConflict(scene: Scene, event: EventOf<'play'>): Conflict | null {
  const reason = playProblem(scene, event);
  if (!reason) return null;
  const fitted = refit(scene, event);
  if (!fitted) return conflict(event, reason);
  return conflict(event, reason, change('Fit it to the runners', fitted), removal(event));
}

function correctionProblem(state: GameState, event: EventOf<'correction'>): string | null {
  const { runners = [], slot = 0, score } = event;
  if (hasRepeats(runners.map(({ base }) => base))) return 'Two runners are on one base.';
  if (hasRepeats(runners.map(({ player }) => player))) return 'One player is on two bases.';
  if (slot >= state.teams[state.battingSide].lineup.length) return 'The order has no such slot.';
  const scoresUnseen = currentFrame(state) === 0 && score?.[otherSide(state.battingSide)];
  return scoresUnseen ? 'The home team has not batted yet.' : null;
}

/** Detects a runner or a tactic call of the fielding team, as after a home/away swap. */
function findWrongTeamProblem(state: GameState, event: GameEvent): string | null {
  if (!isPartOfAHalf(event)) return null;
  const hasPlayedFor = (side: Side, player: PlayerId) =>
    state.teams[side].stints.some((stint) => stint.player === player);
  const namesFielder = playersIn([event]).some(
    (player) =>
      hasPlayedFor(otherSide(state.battingSide), player) &&
      !hasPlayedFor(state.battingSide, player),
  );
  return namesFielder ? 'That player’s team is in the field.' : null;
}

function otherProblem(state: GameState, event: GameEvent): string | null {
  const onlyWhen = (...statuses: GameStatus[]) =>
    statuses.includes(state.status) ? null : STATUS_REASONS[state.status];
  switch (event.type) {
    case 'correction':
      return correctionProblem(state, event);
    case 'standIn':
      return state.runners.some(({ id }) => id === event.runner)
        ? null
        : 'That runner is not on base.';
    case 'emptySlot':
      return state.batter ? 'The slot that is up is not empty.' : null;
    case 'substitution':
      return (
        onlyWhen('live', 'suspended') ??
        lineupProblem(state.teams[event.side].lineup, event.changes)
      );
    case 'start':
      return onlyWhen('scheduled');
    case 'suspend':
      return onlyWhen('live');
    case 'resume':
      return onlyWhen('suspended');
    case 'playOn':
      return onlyWhen('live', 'final');
    case 'end':
      if (event.reason === 'forfeit') return event.winner ? null : 'A forfeit needs its winner.';
      if (event.reason === 'tie' && state.situation.lead !== 0) return 'The score is not tied.';
      return onlyWhen('live', 'suspended');
    default:
      return null;
  }
}

/** Why the event does not fit the game as it stands, with a repair. Null if it fits. */
export function conflictOf(state: GameState, scene: Scene, event: GameEvent): Conflict | null {
  const mistimed = isPartOfAHalf(event) ? timingConflict(state, event) : null;
  if (mistimed) return mistimed;
  if (event.type !== 'pitch' && event.type !== 'play') {
    const reason = findWrongTeamProblem(state, event) ?? otherProblem(state, event);
    return reason ? conflict(event, reason) : null;
  }
  if (!scene.batter) {
    const takeOut = insertion(event, 'Record the out', { type: 'emptySlotOut' });
    return conflict(event, EMPTY_SLOT_REASON, takeOut);
  }
  return event.type === 'pitch' ? pitchConflict(scene, event) : playConflict(scene, event);
}
