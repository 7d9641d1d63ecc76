import { useState, type ReactNode } from 'react';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { ConfirmDiscard } from '../navigation/LeaveGuard';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  /** The button that deletes what is being edited, kept away from Save. */
  removal?: ReactNode;
  onSave: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a form in it, which asks before it drops what was typed. */
export function FormSheet({ title, isDirty, removal, onSave, onClose, children }: FormSheetProps) {
  const [isAsking, setAsking] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setAsking(true) : onClose}
      footer={
        <>
          {removal}
          <Box flexGrow={1} />
          <Button label="Save" icon="check" kind="primary" onPress={() => onSave()} />
        </>
      }
    >
      {children}
      {isAsking && <ConfirmDiscard onConfirm={onClose} onCancel={() => setAsking(false)} />}
    </Sheet>
  );
}
