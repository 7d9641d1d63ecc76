import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { halfInningName } from '../../baseball/format';
import {
  countConflictingPlays,
  listAppearanceEventIds,
  type AppearanceGroup,
} from '../../baseball/report/play-by-play';
import type { EventId, GameEvent } from '../../baseball/scoring/events';
import { useGameCommands, useOpenGame } from '../../state/game';
import { useNameOf } from '../../state/players';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { formatConflictCount } from './entry-text';
import { EventEditor, isEditable } from './EventEditor';
import { EventRow } from './EventRow';
import { InsertSheet } from './InsertSheet';
import { StatusBanner } from './StatusBanner';
import { UndoButton } from './UndoButton';

interface AppearanceSheetProps {
  appearance: AppearanceGroup;
  onClose: () => void;
}

/** Lists every event of one plate appearance. It stays open after an edit to show the outcome. */
export function AppearanceSheet({ appearance, onClose }: AppearanceSheetProps) {
  const nameOf = useNameOf();
  const { apply } = useGameCommands();
  const [editedEvent, setEditedEvent] = useState<GameEvent | null>(null);
  const [insertBeforeId, setInsertBeforeId] = useState<EventId | null>(null);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const { journal, state } = useOpenGame();
  const [initialJournalLength] = useState(journal.length);
  const hasEdits = journal.length > initialJournalLength;
  const conflictCount = countConflictingPlays(state);
  const { entries } = appearance;
  const appearanceEventIds = listAppearanceEventIds(appearance);
  const matchup = entries.findLast(
    ({ event, before }) => appearanceEventIds.includes(event.id) && before.half === appearance.half,
  );

  async function removeEvents(events: EventId[]) {
    const { ok } = await apply({ type: 'remove', events });
    // Without its last event, `appearance.key` refers to the next batter.
    const isLastRemoved = events.some((id) => id === entries.at(-1)?.event.id);
    if (ok && isLastRemoved) onClose();
  }

  return (
    <Sheet
      title={matchup?.batter ? `${nameOf(matchup.batter)} at bat` : 'Between batters'}
      subtitle={[halfInningName(appearance), matchup && `${nameOf(matchup.pitcher)} pitching`]
        .filter(Boolean)
        .join(' · ')}
      size="large"
      scrolls={false}
      onClose={onClose}
      footer={
        <>
          {hasEdits && <UndoButton flex={1} />}
          <Button label="Done" kind="primary" onPress={onClose} />
        </>
      }
    >
      {/* The result is the last event and the one most often edited. */}
      <ScrollView
        ref={scrollView}
        onContentSizeChange={() => {
          if (!hasEdits) scrollView.current?.scrollToEnd({ animated: false });
        }}
      >
        {entries.map((entry) => (
          <EventRow
            key={entry.event.id}
            entry={entry}
            canChange={isEditable(entry.event)}
            onInsertBefore={() => setInsertBeforeId(entry.event.id)}
            onChange={() => setEditedEvent(entry.event)}
            onRemove={() => removeEvents([entry.event.id])}
          />
        ))}
        <Row flexWrap="wrap" padding="m">
          <Button
            label="Insert a missed batter before"
            icon="addPlayer"
            flexGrow={1}
            onPress={() => setInsertBeforeId(entries[0].event.id)}
          />
          {appearanceEventIds.length > 1 && (
            <Button
              label="Remove the whole at-bat"
              icon="delete"
              kind="caution"
              flexGrow={1}
              onPress={() => removeEvents(appearanceEventIds)}
            />
          )}
        </Row>
      </ScrollView>
      {hasEdits && conflictCount > 0 && (
        <StatusBanner tone="bad" text={formatConflictCount(conflictCount)} />
      )}

      {editedEvent && <EventEditor event={editedEvent} onClose={() => setEditedEvent(null)} />}
      {insertBeforeId !== null && (
        <InsertSheet beforeId={insertBeforeId} onClose={() => setInsertBeforeId(null)} />
      )}
    </Sheet>
  );
}
