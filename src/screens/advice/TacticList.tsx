import { useMemo, type ReactNode } from 'react';
import type { Advice } from '../../baseball/tactics/types';
import { TACTICS, type Tactic } from '../../baseball/vocabulary';
import type { NameOf, TacticCall } from '../../baseball/scoring/state';
import { useTheme } from '../../ui/theme';
import { useShownAdvice } from './advice-context';
import { rowStylesOf, type Standing } from './row-styles';
import { TacticRow } from './TacticRow';

/** The calls that leave open who is meant. */
const NAMES_ITS_PLAYER: readonly Tactic[] = ['steal', 'delayedSteal', 'pinchHitter'];

function standingOf(advice: Advice, tactic: Tactic): Standing {
  if (!advice.tactics[tactic].isAvailable) return 'unavailable';
  if (tactic === advice.best) return 'best';
  return advice.tooClose.includes(tactic) ? 'close' : 'open';
}

export interface TacticListProps {
  nameOf: NameOf;
  isLarge?: boolean;
  call?: TacticCall | null;
  /** A button for the called tactic's row. */
  callAction?: ReactNode;
  /** Without it, a row opens its explanation. */
  onCall?: (tactic: Tactic) => unknown;
  onExplain: (tactic: Tactic) => void;
}

/** All thirteen, always in the same order, so that a thumb learns where each one is. */
export function TacticList({
  nameOf,
  isLarge = false,
  call,
  callAction,
  onCall,
  onExplain,
}: TacticListProps) {
  const advice = useShownAdvice();
  const theme = useTheme();
  const styles = useMemo(() => rowStylesOf(theme, isLarge), [theme, isLarge]);

  return TACTICS.map((tactic) => {
    const own = advice.tactics[tactic];
    const isCalled = tactic === call?.tactic;
    const player = isCalled ? call.player : own.isAvailable && own.playerId;
    const standing = isCalled ? 'called' : standingOf(advice, tactic);
    return (
      <TacticRow
        key={tactic}
        tactic={tactic}
        standing={standing}
        styles={styles[standing]}
        reason={own.isAvailable || isCalled ? undefined : own.reason}
        player={NAMES_ITS_PLAYER.includes(tactic) && player ? nameOf(player) : undefined}
        action={isCalled ? callAction : undefined}
        onPress={onCall ?? onExplain}
        onExplain={onExplain}
      />
    );
  });
}
