import { useState } from 'react';
import { callsSummary } from '../../baseball/report/calls';
import type { ReportedCall } from '../../baseball/report/report';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { CallRow } from './CallRow';

/** A coach who calls every pitch should still find the box score. */
const SHOWN_AT_FIRST = 6;

export function Calls({ calls }: { calls: ReportedCall[] }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? calls : calls.slice(0, SHOWN_AT_FIRST);
  const unseenPending = calls.slice(shown.length).filter(({ outcome }) => outcome === 'pending');

  if (calls.length === 0) {
    return (
      <Card title="Calls">
        <Text color="muted">
          No tactic was called. Tap one while we bat, and it is reviewed here: the decision first,
          then the luck.
        </Text>
      </Card>
    );
  }
  return (
    <Card isFlush title="Calls" note={callsSummary(calls)}>
      {shown.map((call, index) => (
        <CallRow key={call.id} call={call} number={index + 1} />
      ))}
      {shown.length < calls.length && (
        <ListRow
          title={`Show all ${calls.length} calls`}
          detail={unseenPending.length > 0 ? `${unseenPending.length} more to answer` : undefined}
          trailing={<Icon name="down" color="muted" />}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
