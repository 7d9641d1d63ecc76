import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import type { TacticCall } from '../../baseball/scoring/state';
import { callGesture } from '../../baseball/tactics/call-gesture';
import type { Advice } from '../../baseball/tactics/types';
import type { Tactic } from '../../baseball/vocabulary';
import { useGameCommands, useGameSelector } from '../../state/game';
import { useNameOf } from '../../state/players';
import { AdvicePanel } from './AdvicePanel';
import { SendInButton } from './SendInButton';
import { standingCall } from './standing-call';
import { TheirPitcherButton } from './TheirPitcherButton';
import type { Briefing } from './use-briefing';
import { useLiveAdvice } from './use-live-advice';

/** Calls a tactic, or cancels the call. It is one function all game, so that no row renders for it. */
function useToggleCall(advice: Advice | undefined, call: TacticCall | null) {
  const { apply } = useGameCommands();
  const shown = useRef({ advice, call });
  useLayoutEffect(() => {
    shown.current = { advice, call };
  });

  return useCallback(
    (tactic: Tactic) => {
      const { advice, call } = shown.current;
      const own = advice?.tactics[tactic];
      if (call?.tactic === tactic) void apply({ type: 'remove', events: [call.id] });
      else if (advice && own?.isAvailable) void apply(callGesture(advice, own));
    },
    [apply],
  );
}

export function LiveAdvice({ briefing }: { briefing: Briefing }) {
  const live = useLiveAdvice(briefing);
  const call = useGameSelector(({ state }) => standingCall(state));
  const toggleCall = useToggleCall(live?.advice, call);
  const nameOf = useNameOf();

  const isOnBench = live?.matchup.bench.some(({ id }) => id === call?.player);
  const waiting = call?.tactic === 'pinchHitter' && isOnBench ? call.player : null;
  const sendIn = useMemo(() => waiting && <SendInButton player={waiting} />, [waiting]);
  const theirPitcher = useMemo(() => <TheirPitcherButton briefing={briefing} />, [briefing]);

  return (
    live && (
      <AdvicePanel
        {...live}
        scoringLevel={briefing.tables.label}
        nameOf={nameOf}
        action={theirPitcher}
        call={call}
        callAction={sendIn}
        onCall={toggleCall}
      />
    )
  );
}
