import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Tactic } from '../../baseball/vocabulary';
import { useShownAdvice } from './advice-context';

const Bar = memo(function Bar({ style, length }: { style: ViewStyle; length: number }) {
  return <View style={[style, { width: `${100 * length}%` }]} />;
});

/** The tactic's share as a fraction of the best call's share. */
export function ShareBar({ tactic, style }: { tactic: Tactic; style: ViewStyle }) {
  const { tactics, best } = useShownAdvice();
  return <Bar style={style} length={Math.min(1, tactics[tactic].share / tactics[best].share)} />;
}
