import { counted } from '../../../baseball/format';
import { hasHittingEstimate } from '../../../baseball/player';
import type { RosterChange } from '../../../files/roster/merge';
import { describeSkipped, type Roster } from '../../../files/roster/roster';
import { Badge } from '../../../ui/Badge';
import { Box, Row } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { Jersey } from '../../../ui/Jersey';
import { LongList } from '../../../ui/LongList';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { WrapItem } from '../../../ui/WrapItem';
import { dotted, handsText } from '../words';
import type { RosterDraft } from './use-roster-draft';

const BADGES = {
  added: { text: 'New', tone: 'good' },
  updated: { text: 'Filled in', tone: 'warning' },
  unchanged: { text: 'On the team', tone: 'neutral' },
  archived: { text: 'Archived', tone: 'neutral' },
} as const;

function PreviewRow({ change: { kind, player } }: { change: RosterChange }) {
  const { contact, power, speed } = player.ratings;
  const detail = dotted(
    handsText(player),
    hasHittingEstimate(player) && `Contact ${contact} · Power ${power} · Speed ${speed}`,
  );
  return (
    <Row
      role="listitem"
      gap="m"
      paddingHorizontal="l"
      paddingVertical="s"
      borderTopWidth={1}
      borderColor="line"
    >
      <Jersey number={player.number} />
      <Row flex={1} flexWrap="wrap" rowGap="xs">
        <WrapItem basis={150}>
          <Text variant="strong">{player.name}</Text>
          {!!detail && <Text variant="small">{detail}</Text>}
        </WrapItem>
        <Badge {...BADGES[player.archived ? 'archived' : kind]} />
      </Row>
    </Row>
  );
}

const NoticeGap = () => <Box paddingTop="s" />;

function Faults({ roster: { refusal, skipped } }: { roster: Roster }) {
  if (!refusal && skipped.length === 0) return null;
  return (
    <Box gap="s" paddingHorizontal="l" paddingBottom="m">
      {refusal !== null && <Notice tone="bad" text={refusal} />}
      {skipped.length > 0 && (
        <LongList
          data={skipped}
          ItemSeparatorComponent={NoticeGap}
          renderItem={({ item }) => <Notice tone="warning" text={describeSkipped(item)} />}
        />
      )}
    </Box>
  );
}

/** What saving would do: the rows that would be left out, then each player as he was read. */
export function RosterPreview({ draft: { isEmpty, roster, changes } }: { draft: RosterDraft }) {
  if (isEmpty) {
    return (
      <Card title="Preview">
        <Text color="muted">
          Players show here as you type, so you can check them before saving.
        </Text>
      </Card>
    );
  }
  const note = dotted(
    counted(changes.length, 'player'),
    roster.skipped.length > 0 && `${counted(roster.skipped.length, 'row')} left out`,
    roster.entries.some(({ batting }) => batting) && 'Ratings suggested from the batting stats',
  );
  return (
    <Card title="Preview" note={note} isFlush>
      <Faults roster={roster} />
      <LongList
        role="list"
        aria-label="Preview"
        data={changes}
        renderItem={({ item }) => <PreviewRow change={item} />}
      />
    </Card>
  );
}
