import { undoLast } from '../../baseball/scoring/game';
import { logOf } from '../../baseball/scoring/log';
import type { LogEntry } from '../../baseball/scoring/state';
import { describeEntry } from '../../baseball/scoring/words/describe';
import { useGameCommands, useOpenGame } from '../../state/game';
import { useNameOf } from '../../state/players';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { useStack } from '../navigation/routes';

const canEndGame = ({ applied, event }: LogEntry) =>
  applied && ['end', 'play', 'correction', 'emptySlot'].includes(event.type);

export function ReopenSheet({ onClose }: { onClose: () => void }) {
  const stack = useStack();
  const game = useOpenGame();
  const nameOf = useNameOf();
  const { apply, undo } = useGameCommands();
  const last = logOf(game.state).findLast(canEndGame);
  if (!last) return null;

  async function reopenBy(command: Promise<{ ok: boolean }>) {
    if (!(await command).ok) return;
    onClose();
    stack.navigate('Live', { gameId: game.id }, { pop: true });
  }
  // Undo takes the latest gesture, which may by now be an answer or a correction worth keeping.
  const takeBack = () =>
    undoLast(game).state.status === 'final'
      ? apply({ type: 'remove', events: [last.event.id] })
      : undo();

  return (
    <Sheet title="Reopen the game" size="small" onClose={onClose}>
      <Field label="It ended by mistake" hint={`Takes back: ${describeEntry(last, nameOf)}`}>
        <Button
          label="Take back the ending"
          icon="undo"
          kind="primary"
          onPress={() => reopenBy(takeBack())}
        />
      </Field>
      {last.event.type !== 'end' && (
        <Field label="The teams play on" hint="Every play so far stands.">
          <Button
            label="Play another inning"
            icon="play"
            onPress={() => reopenBy(apply({ type: 'playOn' }))}
          />
        </Field>
      )}
    </Sheet>
  );
}
