import { Row } from '../../../ui/Box';
import { Button, IconButton } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { useLayout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import type { RosterDraft } from './use-roster-draft';

const EXAMPLE = '4 Ren Abe L/R\n15 Kai Lund\nBo Park';

/** Where a roster comes from: a typed or pasted list, or a file. */
export function RosterSource({ draft }: { draft: RosterDraft }) {
  const { isWide } = useLayout();
  return (
    <>
      {draft.fileName === null ? (
        <TextField
          label="Players"
          hint="One on each line. Number and bats/throws are optional. You can paste a table too."
          placeholder={EXAMPLE}
          multiline
          numberOfLines={isWide ? 10 : 5}
          autoCapitalize="words"
          value={draft.text}
          onChangeText={draft.setText}
        />
      ) : (
        <Row paddingLeft="m" borderRadius="m" backgroundColor="sunken">
          <Icon name="file" />
          <Text variant="strong" flex={1}>
            {draft.fileName}
          </Text>
          <IconButton label="Remove file" icon="close" onPress={draft.removeFile} />
        </Row>
      )}
      <Row flexWrap="wrap" columnGap="m">
        <Button label="Pick a CSV file" icon="import" onPress={draft.pickFile} />
        <Text variant="small" flex={1} minWidth={180}>
          From a spreadsheet, or GameChanger’s season stats.
        </Text>
      </Row>
    </>
  );
}
