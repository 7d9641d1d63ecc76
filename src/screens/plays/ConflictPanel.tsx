import type { EventId } from '../../baseball/scoring/events';
import { entryOf } from '../../baseball/scoring/log';
import type { Conflict } from '../../baseball/scoring/state';
import { useGameCommands, useGameSelector } from '../../state/game';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

interface ConflictPanelProps {
  conflict: Conflict;
  onInsertBefore: (eventId: EventId) => void;
}

export function ConflictPanel({ conflict, onInsertBefore }: ConflictPanelProps) {
  const { eventId, reason, repair, otherRepair } = conflict;
  const { apply } = useGameCommands();
  // An applied event has a conflict only when the half-inning before it lacks outs.
  const isApplied = useGameSelector(({ state }) => entryOf(state, eventId)?.applied);

  return (
    <Box role="group" aria-label="Needs repair" paddingHorizontal="s" paddingBottom="s">
      <Notice tone="bad" text={isApplied ? reason : `Not counted. ${reason}`}>
        {isApplied && <Button label="Add a missed play" onPress={() => onInsertBefore(eventId)} />}
        {otherRepair && (
          <Button label={otherRepair.label} onPress={() => apply(otherRepair.gesture)} />
        )}
        <Button label={repair.label} kind="primary" onPress={() => apply(repair.gesture)} />
      </Notice>
    </Box>
  );
}
