import { memo, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { gain } from '../../baseball/format';
import { TACTIC_NAMES } from '../../baseball/tactics/names';
import type { Advice } from '../../baseball/tactics/types';
import type { Tactic } from '../../baseball/vocabulary';
import { MAX_FONT_SCALE } from '../../ui/layout';
import { AdviceText } from './AdviceText';
import type { RowStyles, Standing } from './row-styles';
import { ShareBar } from './ShareBar';

const MARKS: Partial<Record<Standing, string>> = {
  best: 'Best',
  close: 'Close',
};

function formatGain({ tactics, basis }: Advice, tactic: Tactic): string {
  const advice = tactics[tactic];
  return advice.isAvailable ? gain(advice.gain, basis) : '';
}

interface WhyButtonProps {
  tactic: Tactic;
  styles: RowStyles;
  onExplain: (tactic: Tactic) => void;
}

// A text glyph instead of an icon: 13 SVG trees would mount on every third out.
const WhyButton = memo(function WhyButton({ tactic, styles, onExplain }: WhyButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`Why: ${TACTIC_NAMES[tactic]}`}
      onPress={() => onExplain(tactic)}
      style={({ pressed }) => [styles.whyButton, pressed && styles.pressed]}
    >
      <Text allowFontScaling={false} style={styles.whyGlyph}>
        ?
      </Text>
    </Pressable>
  );
});

interface TacticRowProps {
  tactic: Tactic;
  standing: Standing;
  styles: RowStyles;
  /** Separate from `styles`, so that most changes of standing do not re-render that button. */
  whyButtonStyles: RowStyles;
  /** Why it cannot be called. */
  reason?: string;
  /** Who would run, or come in to bat. */
  player?: string;
  /** A button that follows the call up. */
  action?: ReactNode;
  onPress: (tactic: Tactic) => unknown;
  onExplain: (tactic: Tactic) => void;
}

/** The button has no label of its own: it reads out its words and its current figures. */
export const TacticRow = memo(function TacticRow({
  tactic,
  standing,
  styles,
  whyButtonStyles,
  reason,
  player,
  action,
  onPress,
  onExplain,
}: TacticRowProps) {
  const mark = [MARKS[standing], player].filter(Boolean).join(' · ');
  const remark = standing === 'called' ? 'Called. Tap to cancel' : reason;
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        disabled={standing === 'unavailable'}
        onPress={() => onPress(tactic)}
        style={({ pressed }) => [styles.call, pressed && styles.pressed]}
      >
        <View style={styles.words}>
          <Text style={styles.name} maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={1}>
            {TACTIC_NAMES[tactic]}
            {!!mark && <Text style={styles.mark}>{`  ${mark}`}</Text>}
          </Text>
          {remark ? (
            <Text style={styles.reason} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {remark}
            </Text>
          ) : (
            <View style={styles.track}>
              <ShareBar tactic={tactic} style={styles.bar} />
            </View>
          )}
        </View>
        {!action && (
          <>
            <Text style={styles.share} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              <AdviceText format={({ tactics }) => `${tactics[tactic].share}%`} />
            </Text>
            <Text style={styles.gain} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              <AdviceText format={(advice) => formatGain(advice, tactic)} />
            </Text>
          </>
        )}
      </Pressable>
      {action}
      <WhyButton tactic={tactic} styles={whyButtonStyles} onExplain={onExplain} />
    </View>
  );
});
