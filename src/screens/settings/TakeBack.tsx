import { useReplacement } from '../../state/backup';
import { useCommands } from '../../state/commands';
import { ConfirmButton } from '../../ui/Confirm';
import { Notice } from '../../ui/Notice';
import { useSuccessToast } from './use-success-toast';
import { dayAndTime } from './words';

const AFTER = {
  import: {
    happened: 'A backup was imported',
    label: 'Take back the import',
    question: {
      title: 'Take back the import?',
      message:
        'Your data returns to how it was just before the import. What is here now is kept aside until the next import, so you can change your mind.',
      action: 'Take it back',
    },
    done: 'Import taken back',
  },
  takeBack: {
    happened: 'An import was taken back',
    label: 'Redo the import',
    question: {
      title: 'Redo the import?',
      message:
        'Your data returns to how it was just before you took the import back. What is here now is kept aside until the next import.',
      action: 'Redo it',
    },
    done: 'Import redone',
  },
};

export function TakeBack() {
  const replacement = useReplacement();
  const { swapBack } = useCommands();
  const withToast = useSuccessToast();
  if (!replacement) return null;

  const { happened, label, question, done } = AFTER[replacement.by];
  return (
    <Notice text={`${happened} on ${dayAndTime(replacement.at)}.`}>
      <ConfirmButton
        label={label}
        icon="undo"
        kind="secondary"
        question={question}
        onConfirm={() => withToast(swapBack(), done)}
      />
    </Notice>
  );
}
