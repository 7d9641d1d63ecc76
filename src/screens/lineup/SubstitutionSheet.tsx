import { useState } from 'react';
import type { LineupGesture } from '../../baseball/scoring/gestures';
import { getRuleViolation } from '../../baseball/substitutions/candidates';
import {
  createLineupDraft,
  getLineupChanges,
  type LineupDraft,
} from '../../baseball/substitutions/lineup-draft';
import { useDevice } from '../../device/context';
import { useOpenGame } from '../../state/game';
import { useNameOf } from '../../state/players';
import { Box } from '../../ui/Box';
import { Confirm } from '../../ui/Confirm';
import { useLayout } from '../../ui/layout';
import { useTeamName } from '../live/team-names';
import { ConfirmDiscard } from '../navigation/LeaveGuard';
import type { GestureSheetProps } from './edited-game';
import { EditedStateSheet } from './EditedStateSheet';
import { LineupPanel } from './LineupPanel';
import type { PlayerViolation } from './panel-props';
import { BatterPanel, PitcherPanel, RunnerPanel } from './ReplacementPanels';
import { getInitialTab, listTabs, type SubstitutionTab } from './substitution-tabs';
import { SubstitutionTabList } from './SubstitutionTabList';
import { useRecordGesture } from './use-record-gesture';

/** The same for every panel, so that the tabs do not move. It shrinks to fit the window. */
const BODY_HEIGHT = 760;

interface OverrideRequest {
  gesture: LineupGesture;
  message: string;
}

export function SubstitutionSheet({ state, onSubmit, onClose }: GestureSheetProps) {
  const device = useDevice();
  const { isNarrow } = useLayout();
  const game = { ...useOpenGame(), state };
  const { designatedHitter } = state.setup.rules;
  const getName = useNameOf();
  const teamNames = { us: useTeamName('us'), them: useTeamName('them') };
  const [tab, setTab] = useState(() => getInitialTab(state, getName));
  const [draft, setDraft] = useState<LineupDraft | null>(null);
  const [blockedTarget, setBlockedTarget] = useState<SubstitutionTab | 'close' | null>(null);
  const [overrideRequest, setOverrideRequest] = useState<OverrideRequest | null>(null);
  const recordGesture = useRecordGesture(onSubmit, () => {
    device.toast({ kind: 'done', title: 'Substitution saved' });
    onClose();
  });

  function navigateTo(target: SubstitutionTab | 'close') {
    setBlockedTarget(null);
    setDraft(null);
    if (target === 'close') onClose();
    else setTab(target);
  }

  function requestNavigation(target: SubstitutionTab | 'close') {
    const hasUnsavedChanges =
      tab.type === 'lineup' && draft && getLineupChanges(state.teams[tab.side], draft).length > 0;
    if (hasUnsavedChanges) setBlockedTarget(target);
    else navigateTo(target);
  }

  function submitGesture(gesture: LineupGesture, violation: PlayerViolation | null) {
    const message = violation
      ? `${getName(violation.player)}: ${violation.reason}.`
      : getRuleViolation(game, gesture);
    if (message) setOverrideRequest({ gesture, message });
    else void recordGesture(gesture);
  }

  return (
    <EditedStateSheet
      state={state}
      title="Substitution"
      size="large"
      scrolls={false}
      onClose={() => requestNavigation('close')}
    >
      <Box height={BODY_HEIGHT} flexShrink={1} flexDirection={isNarrow ? 'column' : 'row'}>
        <SubstitutionTabList
          tabs={listTabs(state, getName, teamNames)}
          selectedTab={tab}
          onSelect={requestNavigation}
        />
        <Box key={tab.title} role="tabpanel" aria-label={tab.title} flex={1}>
          {tab.type === 'batter' && <BatterPanel onSubmit={submitGesture} />}
          {tab.type === 'pitcher' && <PitcherPanel onSubmit={submitGesture} />}
          {tab.type === 'runner' && <RunnerPanel runner={tab.runner} onSubmit={submitGesture} />}
          {tab.type === 'lineup' && (
            <LineupPanel
              side={tab.side}
              draft={draft ?? createLineupDraft(state.teams[tab.side], designatedHitter)}
              onChange={setDraft}
              onSubmit={submitGesture}
            />
          )}
        </Box>
      </Box>
      {overrideRequest && (
        <Confirm
          title="Against this game’s rules"
          message={`${overrideRequest.message} If the umpire allows it, record it anyway.`}
          action="Record anyway"
          onConfirm={() => {
            setOverrideRequest(null);
            return recordGesture({ ...overrideRequest.gesture, anyway: true });
          }}
          onCancel={() => setOverrideRequest(null)}
        />
      )}
      {blockedTarget && (
        <ConfirmDiscard
          onConfirm={() => navigateTo(blockedTarget)}
          onCancel={() => setBlockedTarget(null)}
        />
      )}
    </EditedStateSheet>
  );
}
