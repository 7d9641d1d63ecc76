import { openDraft } from '../../baseball/scoring/editor/draft';
import type { GameEvent } from '../../baseball/scoring/events';
import type { FieldGesture } from '../../baseball/scoring/gestures';
import { useGameCommands, useOpenGame } from '../../state/game';
import { CorrectionSheet } from '../game-control/CorrectionSheet';
import { TiebreakSheet } from '../game-control/TiebreakSheet';
import { SubstitutionSheet } from '../lineup/SubstitutionSheet';
import { PlayEditor } from '../live/editor/PlayEditor';
import { PadPicker } from '../live/pads/PadPicker';
import { listAvailablePads } from './available-pads';
import { CallEditor } from './CallEditor';
import { useStateBefore } from './use-state-before';

/** An event of any other type can only be removed. */
const EDITABLE_TYPES: readonly GameEvent['type'][] = [
  'pitch',
  'play',
  'call',
  'substitution',
  'standIn',
  'correction',
];

export const isEditable = ({ type }: GameEvent) => EDITABLE_TYPES.includes(type);

/** Opens the sheet that edits the type of `event`. */
export function EventEditor({ event, onClose }: { event: GameEvent; onClose: () => void }) {
  const game = useOpenGame();
  const { apply } = useGameCommands();
  const { state, description } = useStateBefore(event.id);

  function replaceEvent(gesture: FieldGesture) {
    return apply({ type: 'replace', event: event.id, gesture });
  }

  const sheetProps = { state, onSubmit: replaceEvent, onClose };
  switch (event.type) {
    case 'pitch':
      return (
        <PadPicker
          title="Change the pitch"
          subtitle={description}
          pads={listAvailablePads(state)}
          refusal={() => null}
          onPick={(pad) => replaceEvent({ type: 'pad', pad })}
          onClose={onClose}
        />
      );
    case 'play': {
      const draft = openDraft(game.state, event.id);
      return draft && <PlayEditor draft={draft} onClose={onClose} />;
    }
    case 'call':
      return <CallEditor event={event} onClose={onClose} />;
    case 'substitution':
      return <SubstitutionSheet {...sheetProps} />;
    case 'standIn':
      if (event.role === 'tiebreak') return <TiebreakSheet {...sheetProps} />;
      return <SubstitutionSheet {...sheetProps} />;
    case 'correction':
      return <CorrectionSheet {...sheetProps} initial={event} />;
    default:
      return null;
  }
}
