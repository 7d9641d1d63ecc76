import { openDraft } from '../../baseball/scoring/editor/draft';
import type { GameEvent } from '../../baseball/scoring/events';
import { PITCH_CALLS } from '../../baseball/scoring/results';
import { useGameCommands, useOpenGame } from '../../state/game';
import { PlayEditor } from '../live/editor/PlayEditor';
import { PadPicker } from '../live/pads/PadPicker';
import { CallEditor } from './CallEditor';
import { useStateBefore } from './use-state-before';

/** The other event types have no parameters to edit here, and can only be removed. */
const EDITABLE_TYPES: readonly GameEvent['type'][] = ['pitch', 'play', 'call'];

export const isEditable = ({ type }: GameEvent) => EDITABLE_TYPES.includes(type);

/** Opens the sheet that edits the type of `event`. */
export function EventEditor({ event, onClose }: { event: GameEvent; onClose: () => void }) {
  const game = useOpenGame();
  const { apply } = useGameCommands();
  const { description } = useStateBefore(event.id);

  switch (event.type) {
    case 'pitch':
      return (
        <PadPicker
          title="Change the pitch"
          subtitle={description}
          pads={PITCH_CALLS}
          refusal={() => null}
          onPick={(call) => apply({ type: 'change', event: { ...event, call } })}
          onClose={onClose}
        />
      );
    case 'play': {
      const draft = openDraft(game.state, event.id);
      return draft && <PlayEditor draft={draft} onClose={onClose} />;
    }
    case 'call':
      return <CallEditor event={event} onClose={onClose} />;
    default:
      return null;
  }
}
