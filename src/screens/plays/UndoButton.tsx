import { undoLabel } from '../../baseball/scoring/words/undo-label';
import { useDevice } from '../../device/context';
import { useGameCommands, useGameSelector } from '../../state/game';
import { Button, type ButtonProps } from '../../ui/Button';

export function UndoButton(props: Pick<ButtonProps, 'kind' | 'maxWidth' | 'flex'>) {
  const device = useDevice();
  const { undo } = useGameCommands();
  const label = useGameSelector(undoLabel);

  async function undoLastEntry() {
    const { ok } = await undo();
    if (ok) device.toast({ kind: 'done', title: 'Undone' });
  }

  return (
    <Button
      label={label ?? 'Undo'}
      icon="undo"
      disabled={label === null}
      onPress={undoLastEntry}
      {...props}
    />
  );
}
