import { memo } from 'react';
import { findConflict, type AppearanceGroup } from '../../baseball/report/play-by-play';
import { scoreName } from '../../baseball/report/words';
import type { EventId } from '../../baseball/scoring/events';
import type { LogEntry } from '../../baseball/scoring/state';
import { describeEntry } from '../../baseball/scoring/words/describe';
import { useNameOf } from '../../state/players';
import { Badge } from '../../ui/Badge';
import { BasesGlyph } from '../../ui/Bases';
import { Box, Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { useLayout } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { ConflictPanel } from './ConflictPanel';
import { describeOpenAppearance, formatPitchSequence, joinJerseyNumbers } from './entry-text';
import { EventMark, MARK_WIDTH } from './EventMark';

/** The score after `entry`, if it changed. */
function ScoreBadge({ entry: { before, after, score } }: { entry: LogEntry }) {
  return after.lead !== before.lead && <Badge text={scoreName(score)} tone="live" />;
}

/** The bases and outs after `entry`. */
function BaseOutState({ entry: { applied, after } }: { entry: LogEntry }) {
  if (!applied) return null;
  return (
    <Box alignItems="center" minWidth={MARK_WIDTH}>
      <BasesGlyph bases={after.bases} size={9} />
      <Text variant="caption" color="muted">
        {after.outs} out
      </Text>
    </Box>
  );
}

interface EntryLineProps {
  entry: LogEntry;
  isResult: boolean;
  detail: string;
}

function EntryLine({ entry, isResult, detail }: EntryLineProps) {
  const nameOf = useNameOf();
  return (
    <Row>
      <EventMark event={entry.event} />
      <Row flex={1} flexWrap="wrap" justifyContent="space-between" rowGap="xs">
        <Box flexShrink={1}>
          <Text variant={isResult ? 'strong' : 'smallStrong'} color={isResult ? 'ink' : 'muted'}>
            {joinJerseyNumbers(describeEntry(entry, nameOf))}
          </Text>
          {!!detail && <Text variant="small">{detail}</Text>}
        </Box>
        <ScoreBadge entry={entry} />
      </Row>
    </Row>
  );
}

interface AppearanceRowProps {
  appearance: AppearanceGroup;
  onOpen: (key: string) => void;
  onInsertBefore: (eventId: EventId) => void;
}

export const AppearanceRow = memo(function AppearanceRow({
  appearance,
  onOpen,
  onInsertBefore,
}: AppearanceRowProps) {
  const nameOf = useNameOf();
  const { isNarrow } = useLayout();
  const { key, entries, result } = appearance;
  const listedEntries = entries.filter(({ event }) => event.type !== 'pitch');
  const pitchSequence = formatPitchSequence(appearance);
  const openText = describeOpenAppearance(appearance, nameOf);
  const sentences = [...listedEntries.map((entry) => describeEntry(entry, nameOf)), openText];
  const conflict = findConflict(appearance);

  return (
    <Box backgroundColor="surface" borderWidth={1} borderTopWidth={0} borderColor="line">
      <Tappable
        label={sentences.filter(Boolean).join('. ')}
        accessibilityHint="Change, remove or insert a play"
        onPress={() => onOpen(key)}
        flexDirection="row"
        alignItems="center"
        gap="xs"
        paddingVertical="s"
        paddingLeft="m"
        paddingRight="s"
      >
        <Box flex={1} gap="xs">
          {listedEntries.map((entry) => (
            <EntryLine
              key={entry.event.id}
              entry={entry}
              isResult={entry === result}
              detail={entry === result ? pitchSequence : ''}
            />
          ))}
          {openText !== null && (
            <Row>
              <Box width={MARK_WIDTH} alignItems="center">
                <Icon name="ball" />
              </Box>
              <Box flex={1}>
                <Text variant="strong">{openText}</Text>
                <Text variant="small">{pitchSequence}</Text>
              </Box>
            </Row>
          )}
        </Box>
        <BaseOutState entry={entries.at(-1) ?? entries[0]} />
        {!isNarrow && <Icon name="forward" color="muted" />}
      </Tappable>
      {conflict && <ConflictPanel conflict={conflict} onInsertBefore={onInsertBefore} />}
    </Box>
  );
});
