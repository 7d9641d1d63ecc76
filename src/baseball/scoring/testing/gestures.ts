import type { PlayerId } from '../../vocabulary';
import { editDraft, openDraft, type DraftAction } from '../editor/draft';
import type { Correction } from '../events';
import type { Game } from '../game';
import type { FieldGesture } from '../gestures';
import { perform } from './play';
import { getPlay } from './queries';

export const changePitcher = (player: PlayerId): FieldGesture => ({
  type: 'changePitcher',
  side: player.startsWith('us') ? 'us' : 'them',
  player,
});

export const correctState = (correction: Correction): FieldGesture => ({
  type: 'correct',
  correction,
});

/** Opens the editor on the play at `playIndex`, applies `actions` and saves. */
export function editPlay(game: Game, playIndex: number, ...actions: DraftAction[]): Game {
  const draft = openDraft(game.state, getPlay(game, playIndex).id);
  if (!draft) throw new Error(`The play at playIndex ${playIndex} has no log entry.`);
  return perform(game, { type: 'change', event: actions.reduce(editDraft, draft).play });
}
