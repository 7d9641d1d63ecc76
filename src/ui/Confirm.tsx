import { useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useExclusiveTask } from './use-exclusive-task';

interface Question {
  title: string;
  /** What will happen, and whether it can be taken back. */
  message: string;
  /** The verb on the button that goes ahead. */
  action: string;
  cancel?: string;
}

interface ConfirmProps extends Question {
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** Asks before something is lost. Open while it is mounted. */
export function Confirm({
  title,
  message,
  action,
  cancel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmProps) {
  return (
    <Sheet
      title={title}
      size="small"
      onClose={onCancel}
      footer={
        <>
          <Button label={cancel} onPress={onCancel} />
          <Button label={action} kind="danger" onPress={onConfirm} />
        </>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}

type ConfirmButtonProps = Omit<ButtonProps, 'onPress'> & {
  question: Question;
  onConfirm: () => unknown;
};

/** A button that asks its question before it acts. */
export function ConfirmButton({ question, onConfirm, ...button }: ConfirmButtonProps) {
  const [isAsking, setAsking] = useState(false);
  const { isSlow, runTask } = useExclusiveTask();
  return (
    <>
      <Button kind="caution" {...button} isBusy={isSlow} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          {...question}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            return runTask(onConfirm);
          }}
        />
      )}
    </>
  );
}
