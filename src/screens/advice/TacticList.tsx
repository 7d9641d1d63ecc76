import type { ReactNode } from 'react';
import type { Advice } from '../../baseball/tactics/types';
import { TACTICS, type Tactic } from '../../baseball/vocabulary';
import type { NameOf, TacticCall } from '../../baseball/scoring/state';
import { useScheme } from '../../ui/theme';
import { ROW_STYLES, type Standing } from './row-styles';
import { TacticRow } from './TacticRow';
import { PLAYER_TACTICS } from './verdict';

function standingOf(advice: Advice, tactic: Tactic): Standing {
  if (!advice.tactics[tactic].isAvailable) return 'unavailable';
  if (tactic === advice.best) return 'best';
  return advice.tooClose.includes(tactic) ? 'close' : 'open';
}

export interface TacticListProps {
  advice: Advice;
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
  advice,
  nameOf,
  isLarge = false,
  call,
  callAction,
  onCall,
  onExplain,
}: TacticListProps) {
  const styles = ROW_STYLES[useScheme()][isLarge ? 'large' : 'regular'];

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
        whyButtonStyles={isCalled ? styles.called : styles.open}
        reason={own.isAvailable || isCalled ? undefined : own.reason}
        player={PLAYER_TACTICS.includes(tactic) && player ? nameOf(player) : undefined}
        action={isCalled ? callAction : undefined}
        onPress={onCall ?? onExplain}
        onExplain={onExplain}
      />
    );
  });
}
