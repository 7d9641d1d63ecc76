import { useContents, useReplacement } from '../../state/backup';
import type { Contents, PreparedImport } from '../../state/commands/backup';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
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
  const currentContents = useContents();
  const replacement = useReplacement();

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
      <ContentsSummary
        label="This replaces"
        contents={currentContents}
        source="All that is on this device now, with its settings"
      />
      <ContentsSummary
        label="With"
        contents={contents}
        source={`From ${fileName}, made ${dayAndTime(exportedAt)}`}
      />
      <Box gap="s">
        <Notice text="Until the next import, you can take this one back in Settings." />
        {replacement && (
          <Notice
            tone="warning"
            text={`The data that was set aside on ${dayAndTime(replacement.at)} will be deleted for good.`}
          />
        )}
      </Box>
    </Sheet>
  );
}

interface ContentsSummaryProps {
  label: string;
  contents: Contents;
  source: string;
}

function ContentsSummary({ label, contents, source }: ContentsSummaryProps) {
  return (
    <Box role="group" aria-label={label} gap="xxs">
      <Text variant="label">{label}</Text>
      <Text variant="heading">{listContents(contents)}</Text>
      <Text variant="small">{source}</Text>
    </Box>
  );
}
