import { useMemo } from 'react';
import { situationName } from '../../baseball/report/words';
import type { EventId } from '../../baseball/scoring/events';
import { stateBefore } from '../../baseball/scoring/game';
import { STATUS_REASONS } from '../../baseball/scoring/replay/conflicts';
import type { GameState, NameOf } from '../../baseball/scoring/state';
import { useOpenGame } from '../../state/game';
import { useNameOf } from '../../state/players';

function describeState({ status, situation, batter }: GameState, nameOf: NameOf): string {
  if (status !== 'live') return STATUS_REASONS[status];
  const batterName = batter ? nameOf(batter) : 'An empty slot';
  return `${situationName(situation)} · ${batterName} up, ${situation.balls}–${situation.strikes}`;
}

/** The state of the open game just before `eventId`, with a one-line description of it. */
export function useStateBefore(eventId: EventId) {
  const game = useOpenGame();
  const state = useMemo(() => stateBefore(game, eventId), [game, eventId]);
  return { state, description: describeState(state, useNameOf()) };
}
