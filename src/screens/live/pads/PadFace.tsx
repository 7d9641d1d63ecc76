import { StyleSheet, Text, View } from 'react-native';
import { lightTheme, useTheme } from '../../../ui/theme';
import { MAX_LIVE_FONT_SCALE } from '../../../ui/layout';
import type { PadLook } from './pad-looks';

/** Text up to this length, such as "HBP", fits every pad without shrinking. */
const SHORT_TEXT_LENGTH = 4;

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: lightTheme.borderRadii.m,
    borderWidth: 1,
  },
  text: { textAlign: 'center' },
  caption: lightTheme.textVariants.caption,
});

const { strong, tight, heading, title, display } = lightTheme.textVariants;
const textStyles = StyleSheet.create({ strong, tight, heading, title, display });

export function usePadFaceStyle(look: PadLook) {
  const { colors } = useTheme();
  return [styles.face, { borderColor: colors[look.border], backgroundColor: colors[look.ground] }];
}

interface PadTextProps {
  look: PadLook;
  text: string;
  variant: 'strong' | 'tight' | 'heading' | 'title' | 'display';
  /** `text` shrinks to fit this many lines. */
  lineCount: number;
  caption?: string | null;
}

/** Uses React Native's primitives, not restyle: one play can recolour twelve pads at once. */
export function PadText({ look, text, variant, lineCount, caption }: PadTextProps) {
  const { colors } = useTheme();
  const textColor = { color: colors[look.ink] };
  const canOverflow = text.length > SHORT_TEXT_LENGTH;
  return (
    <>
      <Text
        style={[textStyles[variant], styles.text, textColor]}
        numberOfLines={canOverflow ? lineCount : undefined}
        // A word in the `tight` variant already fills the width of a phone's pad.
        maxFontSizeMultiplier={variant === 'tight' ? 1 : MAX_LIVE_FONT_SCALE}
        adjustsFontSizeToFit={canOverflow}
      >
        {text}
      </Text>
      {!!caption && (
        <Text
          style={[styles.caption, styles.text, textColor]}
          numberOfLines={lineCount === 1 ? 1 : undefined}
          allowFontScaling={false}
          adjustsFontSizeToFit={lineCount === 1}
        >
          {caption}
        </Text>
      )}
    </>
  );
}

export function PadFace(props: PadTextProps) {
  return (
    <View style={usePadFaceStyle(props.look)}>
      <PadText {...props} />
    </View>
  );
}
