import { openDraft } from '../../../baseball/scoring/editor/draft';
import type { RunnerId } from '../../../baseball/scoring/events';
import { useOpenGame } from '../../../state/game';
import { PlayEditor } from './PlayEditor';

interface EditorProps {
  runner?: RunnerId;
  onClose: () => void;
}

export function LastPlayEditor(props: EditorProps) {
  const { state } = useOpenGame();
  const draft = state.lastPlay === null ? null : openDraft(state, state.lastPlay);
  return draft && <PlayEditor draft={draft} {...props} />;
}

export const RunnerEditor = LastPlayEditor;
