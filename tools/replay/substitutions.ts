import { pitcherSlot } from '../../src/baseball/scoring/eligibility';
import type { LineupGesture } from '../../src/baseball/scoring/gestures';
import { slotOf } from '../../src/baseball/scoring/lineup';
import { propose } from '../../src/baseball/scoring/propose/propose';
import type { GameState } from '../../src/baseball/scoring/state';
import { clubOf, playerId, type RecordedGame, type SubRow } from '../mlb/season';
import { positionOf } from '../mlb/setup';
import type { Scorer } from './scorer';

/** The quickest way that the substitution sheet has to make the change. */
function gestureFor(state: GameState, game: RecordedGame, sub: SubRow): LineupGesture {
  const club = clubOf(sub.SUB_HOME_ID);
  const side = game.row[`${club}_TEAM_ID`] === state.setup.ourTeamId ? 'us' : 'them';
  const team = state.teams[side];
  const player = playerId(game, club, sub.SUB_ID);
  const slot = sub.SUB_LINEUP_ID === '0' ? null : Number(sub.SUB_LINEUP_ID) - 1;
  const position = positionOf(sub.SUB_FLD_CD);

  if (side === state.battingSide) {
    const runner = state.runners.find((candidate) => candidate.slot === slot);
    if (position === 'PH' && slot === team.dueUp) return { type: 'pinchHit', player };
    if (position === 'PR' && runner) return { type: 'pinchRun', base: runner.base, player };
  }
  const isFromBench = slotOf(team, player) === null && team.pitcher !== player;
  if (position === 'P' && isFromBench && slot === pitcherSlot(state, side)) {
    return { type: 'changePitcher', side, player };
  }
  return { type: 'substitute', side, changes: [{ slot, player, position }] };
}

export function substitute(scorer: Scorer, game: RecordedGame, sub: SubRow): void {
  const gesture = gestureFor(scorer.state, game, sub);
  scorer.take(propose(scorer.game, gesture).ok ? gesture : { ...gesture, anyway: true });
}
