import { memo, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import { TACTIC_NAMES } from '../../baseball/tactics/names';
import type { Tactic } from '../../baseball/vocabulary';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import type { Color } from '../../ui/theme';
import { LOOKS, type RowStyles, type Standing } from './row-styles';
import { ShareAndGain, ShareBar } from './TacticFigures';

const MARKS: Partial<Record<Standing, string>> = {
  best: 'Best',
  close: 'As good',
};

interface WhyButtonProps {
  tactic: Tactic;
  color: Color;
  onExplain: (tactic: Tactic) => void;
}

const WhyButton = memo(function WhyButton({ tactic, color, onExplain }: WhyButtonProps) {
  return (
    <Tappable
      label={`Why: ${TACTIC_NAMES[tactic]}`}
      onPress={() => onExplain(tactic)}
      alignItems="center"
      borderTopWidth={1}
      borderColor="line"
    >
      <Icon name="help" color={color} size={22} />
    </Tappable>
  );
});

interface TacticRowProps {
  tactic: Tactic;
  standing: Standing;
  styles: RowStyles;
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
          <Text style={styles.name} numberOfLines={1}>
            {TACTIC_NAMES[tactic]}
            {!!mark && <Text style={styles.mark}>{`  ${mark}`}</Text>}
          </Text>
          {remark ? (
            <Text style={styles.reason}>{remark}</Text>
          ) : (
            <ShareBar tactic={tactic} styles={styles} />
          )}
        </View>
        {!action && <ShareAndGain tactic={tactic} styles={styles} />}
      </Pressable>
      {action}
      <WhyButton
        tactic={tactic}
        color={LOOKS[standing === 'called' ? 'called' : 'open'].quiet}
        onExplain={onExplain}
      />
    </View>
  );
});
