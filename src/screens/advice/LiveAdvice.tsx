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
function useToggleCall(advice: Advice | undefined, call: TacticCall | null, onDone?: () => void) {
  const { apply } = useGameCommands();
  const shown = useRef({ advice, call });
  useLayoutEffect(() => {
    shown.current = { advice, call };
  });

  return useCallback(
    async (tactic: Tactic) => {
      const { advice, call } = shown.current;
      const own = advice?.tactics[tactic];
      if (call?.tactic === tactic) {
        await apply({ type: 'remove', events: [call.id] });
      } else if (advice && own?.isAvailable) {
        const { ok } = await apply(callGesture(advice, own));
        if (ok && tactic !== 'pinchHitter') onDone?.();
      }
    },
    [apply, onDone],
  );
}

export interface LiveAdviceProps {
  briefing: Briefing;
  isLarge?: boolean;
  /** Once a call is saved, and nothing is left to do about it. */
  onDone?: () => void;
}

export function LiveAdvice({ briefing, isLarge, onDone }: LiveAdviceProps) {
  const live = useLiveAdvice(briefing);
  const call = useGameSelector(({ state }) => standingCall(state));
  const toggleCall = useToggleCall(live?.advice, call, onDone);
  const nameOf = useNameOf();

  const isOnBench = live?.matchup.bench.some(({ id }) => id === call?.player);
  const waiting = call?.tactic === 'pinchHitter' && isOnBench ? call.player : null;
  const sendIn = useMemo(
    () => waiting && <SendInButton player={waiting} onDone={onDone} />,
    [waiting, onDone],
  );
  const theirPitcher = useMemo(() => <TheirPitcherButton briefing={briefing} />, [briefing]);

  return (
    live && (
      <AdvicePanel
        {...live}
        scoringLevel={briefing.tables.label}
        nameOf={nameOf}
        isLarge={isLarge}
        action={theirPitcher}
        call={call}
        callAction={sendIn}
        onCall={toggleCall}
      />
    )
  );
}
