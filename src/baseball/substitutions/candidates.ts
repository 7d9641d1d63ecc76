import { nextPlaceholder, whyIneligible, type Role } from '../scoring/eligibility';
import type { GameEvent } from '../scoring/events';
import type { Game } from '../scoring/game';
import type { LineupGesture } from '../scoring/gestures';
import { slotOf } from '../scoring/lineup';
import { propose } from '../scoring/propose/propose';
import type { GameState, Runner } from '../scoring/state';
import type { PlayerId, Side } from '../vocabulary';
import { findPlayerIndex, getLineupChanges, getPitcher, type LineupDraft } from './lineup-draft';

export interface Candidate {
  player: PlayerId;
  isInLineup: boolean;
  /** The rule that forbids the role to this player, or null. */
  violation: string | null;
}

export interface CandidateQuery {
  side: Side;
  role: Role;
  lineup: LineupDraft;
}

/** Whether `player` already has the role, or cannot physically take it under any rules. */
function isExcluded(state: GameState, { role, lineup }: CandidateQuery, player: PlayerId) {
  switch (role.as) {
    case 'pitcher':
      return player === getPitcher(lineup);
    case 'batter':
      return player === lineup.slots[role.slot]?.player;
    case 'courtesyRunner':
      return player === state.batter || state.runners.some((runner) => runner.player === player);
  }
}

/** The players of `roster`, then any others who have played for the side, such as placeholders. */
export function listCandidates(
  state: GameState,
  query: CandidateQuery,
  roster: readonly PlayerId[],
): Candidate[] {
  const { side, role, lineup } = query;
  const team = state.teams[side];
  const players = new Set([...roster, ...team.stints.map(({ player }) => player)]);
  return [...players]
    .filter((player) => !isExcluded(state, query, player))
    .map((player) => {
      // A reordering is validated as a whole, by `getRuleViolation`.
      const isReordering = role.as === 'batter' && slotOf(team, player) !== null;
      return {
        player,
        isInLineup: findPlayerIndex(lineup, player) >= 0 || player === lineup.nonBatter.player,
        violation: isReordering ? null : whyIneligible(state, side, player, role),
      };
    });
}

/** A placeholder id used neither by `game` nor by the unsaved changes in `lineup`. */
export function createPlaceholder(game: Game, { side, role, lineup }: CandidateQuery): PlayerId {
  const changes = getLineupChanges(game.state.teams[side], lineup);
  const unsaved: GameEvent = { id: game.nextId, frame: 0, type: 'substitution', side, changes };
  const placeholderRole = role.as === 'pitcher' ? 'pitcher' : 'batter';
  return nextPlaceholder({ ...game, events: [...game.events, unsaved] }, placeholderRole);
}

/** The reason that `gesture` is refused, if `anyway` would override it. Otherwise null. */
export function getRuleViolation(game: Game, gesture: LineupGesture): string | null {
  const proposal = propose(game, gesture);
  if (proposal.ok) return null;
  return propose(game, { ...gesture, anyway: true }).ok ? proposal.reason : null;
}

/** Whether a replacement for `runner` is more likely a courtesy runner than a pinch runner. */
export function isCourtesyRunnerLikely({ setup, teams, battingSide }: GameState, runner: Runner) {
  const { courtesyRunners, lineupSize } = setup.rules;
  const position = teams[battingSide].lineup[runner.slot]?.position;
  return courtesyRunners && (position === 'P' || position === 'C' || lineupSize === 'everyone');
}
