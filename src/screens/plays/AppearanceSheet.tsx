import { useState } from 'react';
import { ScrollView } from 'react-native';
import { halfInningName } from '../../baseball/format';
import { listAppearanceEventIds, type AppearanceGroup } from '../../baseball/report/play-by-play';
import type { EventId, GameEvent } from '../../baseball/scoring/events';
import { useGameCommands } from '../../state/game';
import { useNameOf } from '../../state/players';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { EventEditor, isEditable } from './EventEditor';
import { EventRow } from './EventRow';
import { InsertSheet } from './InsertSheet';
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
          <UndoButton />
          <Button label="Done" kind="primary" onPress={onClose} />
        </>
      }
    >
      <ScrollView>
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
            onPress={() => setInsertBeforeId(entries[0].event.id)}
          />
          {appearanceEventIds.length > 1 && (
            <Button
              label="Remove the whole at-bat"
              icon="delete"
              kind="caution"
              onPress={() => removeEvents(appearanceEventIds)}
            />
          )}
        </Row>
      </ScrollView>

      {editedEvent && <EventEditor event={editedEvent} onClose={() => setEditedEvent(null)} />}
      {insertBeforeId !== null && (
        <InsertSheet beforeId={insertBeforeId} onClose={() => setInsertBeforeId(null)} />
      )}
    </Sheet>
  );
}
