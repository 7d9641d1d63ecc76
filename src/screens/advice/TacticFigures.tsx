import { memo } from 'react';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { gain } from '../../baseball/format';
import type { Tactic } from '../../baseball/vocabulary';
import { useShownAdvice } from './advice-context';
import type { RowStyles } from './row-styles';

interface FiguresProps {
  tactic: Tactic;
  styles: RowStyles;
}

const Figure = memo(function Figure({ style, text }: { style: TextStyle; text: string }) {
  return <Text style={style}>{text}</Text>;
});

// Scaled, not resized, so that a new length needs no layout.
const Bar = memo(function Bar({ style, length }: { style: ViewStyle; length: number }) {
  return <View style={[style, { transform: [{ scaleX: length }] }]} />;
});

/** The best call's bar fills the row, and the others are drawn against it. */
export function ShareBar({ tactic, styles }: FiguresProps) {
  const { tactics, best } = useShownAdvice();
  return (
    <Bar style={styles.bar} length={Math.min(1, tactics[tactic].share / tactics[best].share)} />
  );
}

export function ShareAndGain({ tactic, styles }: FiguresProps) {
  const { tactics, basis } = useShownAdvice();
  const advice = tactics[tactic];
  return (
    <>
      <Figure style={styles.share} text={`${advice.share}%`} />
      <Figure style={styles.gain} text={advice.isAvailable ? gain(advice.gain, basis) : ''} />
    </>
  );
}
