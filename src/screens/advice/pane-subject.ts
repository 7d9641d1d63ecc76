import type { GameState } from '../../baseball/scoring/state';

/** What the pane is about. The batting order stands in wherever there is no advice to give. */
export function paneSubject({ battingSide, status, batter, setup }: GameState) {
  if (battingSide === 'them') return 'ourPitcher';
  return setup.showAdvice && status === 'live' && batter !== null ? 'advice' : 'battingOrder';
}
