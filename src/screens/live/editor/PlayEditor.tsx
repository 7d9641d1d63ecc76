import { useState, type ReactNode } from 'react';
import { basesName } from '../../../baseball/bases/names';
import { counted, halfInningName } from '../../../baseball/format';
import {
  editDraft,
  type DraftAction,
  type PlayDraft,
} from '../../../baseball/scoring/editor/draft';
import { viewDraft } from '../../../baseball/scoring/editor/view';
import type { RunnerId } from '../../../baseball/scoring/events';
import { useGameCommands } from '../../../state/game';
import { useNameOf } from '../../../state/players';
import { Box } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { Confirm } from '../../../ui/Confirm';
import { FieldError } from '../../../ui/Field';
import { useLayout } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { Toggle } from '../../../ui/Toggle';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { EditorDiamond, FIELD_WIDTH } from './EditorDiamond';
import { PlayDetails } from './PlayDetails';
import { ResultButton } from './ResultButton';
import { RunnerCard } from './RunnerCard';
import { RunRulings } from './RunRulings';

const SIDE_BY_SIDE_FROM = 760;

interface PlayEditorProps {
  /** Read once, when the editor opens. */
  draft: PlayDraft;
  title?: string;
  /** Whom the diamond moves first. The lead runner, unless given. */
  runner?: RunnerId;
  /** More buttons for the foot of the sheet. */
  actions?: ReactNode;
  onClose: () => void;
}

/** Edits a play of the open game. Nothing reaches the game until Save, which is one entry to undo. */
export function PlayEditor({
  draft: opened,
  title = 'Edit play',
  runner,
  actions,
  onClose,
}: PlayEditorProps) {
  const { apply } = useGameCommands();
  const isSideBySide = useLayout().width >= SIDE_BY_SIDE_FROM;
  const [initialDraft] = useState(opened);
  const [draft, setDraft] = useState(initialDraft);
  const [chosen, setChosen] = useState(runner);
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const view = viewDraft(draft, useNameOf());
  const { before } = draft.entry;

  function edit(action: DraftAction) {
    setDraft((current) => editDraft(current, action));
    if ('runner' in action) setChosen(action.runner);
  }

  async function save() {
    if ((await apply(view.gesture)).ok) onClose();
  }

  function requestClose() {
    if (draft === initialDraft) onClose();
    else setConfirmingDiscard(true);
  }

  const details = <PlayDetails view={view} onEdit={edit} />;
  return (
    <Sheet
      title={title}
      subtitle={`${halfInningName(before)} · ${counted(before.outs, 'out')} · ${basesName(before.bases)}`}
      size="large"
      onClose={requestClose}
      footer={
        <>
          {view.problem && (
            <Box flexGrow={1} maxWidth="100%">
              <FieldError message={view.problem} />
            </Box>
          )}
          {actions}
          <Button
            label="Save play"
            icon="check"
            kind="primary"
            disabled={view.problem !== null}
            onPress={save}
          />
        </>
      }
    >
      <Box flexDirection={isSideBySide ? 'row' : 'column'} gap="l">
        <Box width={isSideBySide ? FIELD_WIDTH : undefined} gap="s">
          <EditorDiamond rows={view.rows} chosen={chosen} onChoose={setChosen} onEdit={edit} />
          {isSideBySide && details}
        </Box>
        <Box flex={isSideBySide ? 1 : undefined} gap="s">
          <ResultButton result={view.result} situation={before} onEdit={edit} />
          {view.runsBeforeOut !== null && (
            <Box
              paddingHorizontal="m"
              paddingVertical="xs"
              borderRadius="m"
              backgroundColor="accentSoft"
            >
              <Toggle
                label="Run scored before the third out"
                hint="It counts only if that out was not a force."
                value={view.runsBeforeOut}
                onChange={() => edit({ type: 'toggle', flag: 'runsBeforeOut' })}
              />
            </Box>
          )}
          {view.rows.map((row) => (
            <RunnerCard key={row.runner} row={row} onEdit={edit} />
          ))}
          {view.rows.map((row) => (
            <RunRulings key={row.runner} row={row} pitchers={view.pitchers} onEdit={edit} />
          ))}
        </Box>
        {!isSideBySide && details}
        <DoubleTapGuard />
      </Box>
      {isConfirmingDiscard && (
        <Confirm
          title="Discard your changes?"
          message="The changes to this play have not been saved."
          action="Discard"
          cancel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
