import { useContents } from '../../state/backup';
import type { PreparedImport } from '../../state/commands/backup';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { dayAndTime, listContents } from './words';

interface ConfirmImportProps {
  prepared: PreparedImport;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmImport({ prepared, onConfirm, onCancel }: ConfirmImportProps) {
  const { fileName, exportedAt, contents } = prepared;
  const current = useContents();

  return (
    <Sheet
      title="Replace your data?"
      size="small"
      onClose={onCancel}
      footer={
        <>
          <Button label="Cancel" onPress={onCancel} />
          <Button label="Replace" kind="danger" onPress={onConfirm} />
        </>
      }
    >
      <Field label="This replaces" hint="All that is on this device now, with its settings">
        <Text variant="heading">{listContents(current)}</Text>
      </Field>
      <Field label="With" hint={`From ${fileName}, made ${dayAndTime(exportedAt)}`}>
        <Text variant="heading">{listContents(contents)}</Text>
      </Field>
      <Notice text="Until the next import, you can take this one back in Settings." />
    </Sheet>
  );
}
