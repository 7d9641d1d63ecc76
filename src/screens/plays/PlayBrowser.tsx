import { useState } from 'react';
import {
  listConflictingAppearances,
  type AppearanceGroup,
  type HalfInningGroup,
} from '../../baseball/report/play-by-play';
import type { EventId } from '../../baseball/scoring/events';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { useLayout } from '../../ui/layout';
import { formatConflictCount } from './entry-text';
import { InningPicker } from './InningPicker';
import { PlayList } from './PlayList';
import { StatusBanner } from './StatusBanner';

interface ScrollTarget {
  firstInning: number;
  appearanceKey?: string;
}

/** The latest plate appearance, with the previous inning above it. */
function getInitialTarget(groups: readonly HalfInningGroup[]): ScrollTarget {
  const latest = groups.at(-1)?.appearances.at(-1);
  return { firstInning: (latest?.inning ?? 1) - 1, appearanceKey: latest?.key };
}

interface PlayBrowserProps {
  groups: readonly HalfInningGroup[];
  onOpen: (key: string) => void;
  onInsertBefore: (eventId: EventId) => void;
}

/** The list with the controls that scroll it: the inning picker and the link to a conflict. */
export function PlayBrowser({ groups, ...rowCallbacks }: PlayBrowserProps) {
  const { isShort } = useLayout();
  const [target, setTarget] = useState(() => getInitialTarget(groups));
  const [jumpCount, setJumpCount] = useState(0);
  const [visibleInnings, setVisibleInnings] = useState<number[]>([]);
  const innings = [...new Set(groups.map(({ inning }) => inning))];
  const conflicting = listConflictingAppearances(groups);
  const [firstConflicting] = conflicting;

  function jumpToTarget(nextTarget: ScrollTarget) {
    setTarget(nextTarget);
    setJumpCount(jumpCount + 1);
  }

  function showAppearance({ inning, key }: AppearanceGroup) {
    jumpToTarget({ firstInning: inning, appearanceKey: key });
  }

  return (
    <Box flex={1} flexDirection={isShort ? 'row' : 'column'}>
      <InningPicker
        innings={innings}
        visibleInnings={visibleInnings}
        conflictingInnings={conflicting.map(({ inning }) => inning)}
        isVertical={isShort}
        onSelect={(firstInning) => jumpToTarget({ firstInning })}
      />
      <Box flex={1}>
        <PlayList
          key={jumpCount}
          groups={groups}
          // A removal can delete every inning from the target on.
          firstInning={Math.min(target.firstInning, Math.max(...innings))}
          initialKey={target.appearanceKey}
          onVisibleInningsChange={setVisibleInnings}
          onShowAppearance={showAppearance}
          {...rowCallbacks}
        />
        {firstConflicting && (
          <StatusBanner tone="bad" text={formatConflictCount(conflicting.length)}>
            <Button label="Show" onPress={() => showAppearance(firstConflicting)} />
          </StatusBanner>
        )}
      </Box>
    </Box>
  );
}
