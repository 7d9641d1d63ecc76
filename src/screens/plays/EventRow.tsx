import type { LogEntry } from '../../baseball/scoring/state';
import { describeEntry } from '../../baseball/scoring/words/describe';
import { useNameOf } from '../../state/players';
import { Box, Row } from '../../ui/Box';
import { Button, IconButton } from '../../ui/Button';
import { useLayout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { describeRuns, formatBaseOutState, joinJerseyNumbers } from './entry-text';
import { EventMark } from './EventMark';

/** Widths below which the buttons wrap under the description. */
const MIN_PITCH_WIDTH = 140;
const MIN_EVENT_WIDTH = 260;

function EntryDetails({ entry }: { entry: LogEntry }) {
  const nameOf = useNameOf();
  const { event, applied, conflict, after } = entry;
  if (!applied) {
    return (
      <Text variant="smallStrong" color="dangerInk">
        Not counted. {conflict?.reason}
      </Text>
    );
  }
  if (event.type === 'pitch') {
    return <Text variant="small">{`Count ${after.balls}–${after.strikes}`}</Text>;
  }
  const lines = [formatBaseOutState(entry), ...describeRuns(entry, nameOf)];
  return <Text variant="small">{lines.join('\n')}</Text>;
}

interface EventRowProps {
  entry: LogEntry;
  canChange: boolean;
  onInsertBefore: () => void;
  onChange: () => void;
  onRemove: () => unknown;
}

export function EventRow({ entry, canChange, onInsertBefore, onChange, onRemove }: EventRowProps) {
  const { isNarrow } = useLayout();
  const description = describeEntry(entry, useNameOf());
  const isPitch = entry.event.type === 'pitch';
  const buttonText = isNarrow && isPitch ? null : undefined;

  return (
    <Row
      role="group"
      aria-label={description}
      flexWrap="wrap"
      justifyContent="flex-end"
      paddingHorizontal="m"
      paddingVertical="s"
      borderBottomWidth={1}
      borderColor="line"
    >
      <Row
        gap="m"
        flexGrow={1}
        maxWidth="100%"
        flexBasis={isPitch ? MIN_PITCH_WIDTH : MIN_EVENT_WIDTH}
      >
        <EventMark event={entry.event} />
        <Box flex={1}>
          <Text variant="strong">{joinJerseyNumbers(description)}</Text>
          <EntryDetails entry={entry} />
        </Box>
      </Row>
      <Row gap="xs" flexWrap="wrap" flexShrink={1} justifyContent="flex-end">
        <Button label="Insert before" text={buttonText} icon="add" onPress={onInsertBefore} />
        <Button
          label="Change"
          text={buttonText}
          icon="edit"
          disabled={!canChange}
          onPress={onChange}
        />
        <IconButton label="Remove" icon="delete" kind="caution" onPress={onRemove} />
      </Row>
    </Row>
  );
}
