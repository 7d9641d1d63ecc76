import { StyleSheet, Text, View } from 'react-native';
import { lightTheme, useTheme } from '../../../ui/theme';
import { MAX_LIVE_FONT_SCALE } from '../FittedText';
import type { PadLook } from './pad-looks';

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: lightTheme.borderRadii.m,
    borderWidth: 1,
  },
});

interface PadFaceProps {
  look: PadLook;
  text: string;
  variant: 'strong' | 'tight' | 'heading' | 'title' | 'display';
  /** `text` shrinks to fit this many lines. */
  lineCount: number;
  caption?: string | null;
}

/** Uses React Native's primitives, not the kit: one play can restyle twelve pads at once. */
export function PadFace({ look, text, variant, lineCount, caption }: PadFaceProps) {
  const { colors, textVariants } = useTheme();
  const faceColors = { borderColor: colors[look.border], backgroundColor: colors[look.ground] };
  const textStyle = { color: colors[look.ink], textAlign: 'center' } as const;
  return (
    <View style={[styles.face, faceColors]}>
      <Text
        style={[textVariants[variant], textStyle]}
        numberOfLines={lineCount}
        maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
        adjustsFontSizeToFit
      >
        {text}
      </Text>
      {!!caption && (
        <Text
          style={[textVariants.caption, textStyle]}
          numberOfLines={lineCount === 1 ? 1 : undefined}
          maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
          adjustsFontSizeToFit={lineCount === 1}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}
