import { useState } from 'react';
import { openDraft, openRunnerDraft } from '../../../baseball/scoring/editor/draft';
import type { RunnerId } from '../../../baseball/scoring/events';
import { BATTER, reachedOn } from '../../../baseball/scoring/runners';
import type { GameState } from '../../../baseball/scoring/state';
import { useOpenGame } from '../../../state/game';
import { Button } from '../../../ui/Button';
import { PlayEditor } from './PlayEditor';

interface EditorProps {
  runner?: RunnerId;
  onClose: () => void;
}

const lastPlayDraft = (state: GameState) =>
  state.lastPlay === null ? null : openDraft(state, state.lastPlay);

export function LastPlayEditor({ runner, onClose }: EditorProps) {
  const draft = lastPlayDraft(useOpenGame().state);
  if (!draft) return null;
  const wasBatting = runner === reachedOn(draft.play.id);
  return <PlayEditor draft={draft} runner={wasBatting ? BATTER : runner} onClose={onClose} />;
}

/** A runner who is not where the board has him either has just moved, or was put there wrongly. */
export function RunnerEditor({ runner, onClose }: Required<EditorProps>) {
  const { state } = useOpenGame();
  const [isFixingLastPlay, setFixingLastPlay] = useState(state.status !== 'live');
  const draft = openRunnerDraft(state, runner);
  if (isFixingLastPlay || !draft) return <LastPlayEditor runner={runner} onClose={onClose} />;

  const hasPlayThisHalf = lastPlayDraft(state)?.play.frame === draft.play.frame;
  return (
    <PlayEditor
      title="New runner play"
      draft={draft}
      runner={runner}
      actions={
        hasPlayThisHalf && (
          <Button label="Edit last play instead" onPress={() => setFixingLastPlay(true)} />
        )
      }
      onClose={onClose}
    />
  );
}
