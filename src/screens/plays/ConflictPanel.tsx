import type { EventId } from '../../baseball/scoring/events';
import { entryOf } from '../../baseball/scoring/log';
import type { Conflict, Repair } from '../../baseball/scoring/state';
import { useGameCommands, useGameSelector } from '../../state/game';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

function RepairButton({ repair, isPreferred }: { repair: Repair; isPreferred?: boolean }) {
  const { apply } = useGameCommands();
  const { label, gesture } = repair;
  if (gesture.type === 'remove') {
    return <Button label={label} icon="delete" onPress={() => apply(gesture)} />;
  }
  return (
    <Button
      label={label}
      kind={isPreferred ? 'primary' : 'secondary'}
      onPress={() => apply(gesture)}
    />
  );
}

interface ConflictPanelProps {
  conflict: Conflict;
  onInsertBefore: (eventId: EventId) => void;
}

export function ConflictPanel({ conflict, onInsertBefore }: ConflictPanelProps) {
  const { eventId, reason, repair, otherRepair } = conflict;
  // An applied event has a conflict only when the half-inning before it lacks outs.
  const isApplied = useGameSelector(({ state }) => entryOf(state, eventId)?.applied);

  return (
    <Box role="group" aria-label="Needs repair" paddingHorizontal="s" paddingBottom="s">
      <Notice tone="bad" text={isApplied ? reason : `Not counted. ${reason}`}>
        {isApplied && <Button label="Add a missed play" onPress={() => onInsertBefore(eventId)} />}
        {otherRepair && <RepairButton repair={otherRepair} />}
        <RepairButton repair={repair} isPreferred />
      </Notice>
    </Box>
  );
}
