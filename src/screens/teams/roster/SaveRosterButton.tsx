import { counted } from '../../../baseball/format';
import { describeSkipped } from '../../../files/roster/roster';
import { Button } from '../../../ui/Button';
import { ConfirmButton } from '../../../ui/Confirm';
import type { RosterDraft } from './use-roster-draft';

const ROWS_QUOTED = 3;

interface SaveRosterButtonProps {
  label: string;
  draft: RosterDraft;
  disabled?: boolean;
  onSave: () => unknown;
}

/** Asks first if part of the list would be left out: on a phone the preview may be out of sight. */
export function SaveRosterButton({ draft, onSave, ...props }: SaveRosterButtonProps) {
  const button = { ...props, icon: 'check', kind: 'primary' } as const;
  const { skipped, refusal } = draft.roster;
  const message = skipped.slice(0, ROWS_QUOTED).map(describeSkipped).join('\n') || refusal;
  if (draft.isEmpty || !message) return <Button {...button} onPress={() => onSave()} />;

  const title = `Leave out ${skipped.length > 0 ? counted(skipped.length, 'row') : 'the players'}?`;
  return (
    <ConfirmButton
      {...button}
      question={{ title, message, action: 'Leave out', cancel: 'Go back' }}
      onConfirm={onSave}
    />
  );
}
