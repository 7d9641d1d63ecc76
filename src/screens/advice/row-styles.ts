import { StyleSheet } from 'react-native';
import { PRESSED_OPACITY } from '../../ui/Tappable';
import { darkTheme, FONTS, lightTheme, TAP_SIZE, type Color, type Theme } from '../../ui/theme';

/** How a tactic's row stands out, or stands back. */
export type Standing = 'called' | 'best' | 'close' | 'open' | 'unavailable';

interface Look {
  ground: Color;
  ink: Color;
  quiet: Color;
  bar: Color;
}

const LOOKS: Record<Standing, Look> = {
  called: { ground: 'primary', ink: 'onPrimary', quiet: 'onPrimary', bar: 'onPrimary' },
  best: { ground: 'accentSoft', ink: 'ink', quiet: 'accentInk', bar: 'primary' },
  close: { ground: 'accentSoft', ink: 'ink', quiet: 'accentInk', bar: 'primary' },
  open: { ground: 'surface', ink: 'ink', quiet: 'muted', bar: 'primaryBar' },
  unavailable: { ground: 'ground', ink: 'muted', quiet: 'muted', bar: 'clear' },
};

export const SHARE_WIDTH = 52;
export const GAIN_WIDTH = 56;

const WHY_GLYPH_SIZE = 22;
const WHY_GLYPH_BORDER = 1.5;

const LARGE_NAME = { fontSize: 20, lineHeight: 26 };

function createRowStyles(
  { colors, spacing, textVariants }: Theme,
  standing: Standing,
  isLarge: boolean,
) {
  const look = LOOKS[standing];
  const ink = colors[look.ink];
  const quiet = colors[look.quiet];
  const isDimmed = standing === 'unavailable';
  return StyleSheet.create({
    row: { flexGrow: 1, flexDirection: 'row', backgroundColor: colors[look.ground] },
    call: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: TAP_SIZE,
      paddingLeft: spacing.s,
      borderTopWidth: 1,
      borderTopColor: colors.line,
      borderLeftWidth: spacing.xs,
      borderLeftColor: standing === 'best' ? colors.accent : colors.clear,
    },
    whyButton: {
      width: TAP_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderTopWidth: 1,
      borderColor: colors.line,
    },
    whyGlyph: {
      ...textVariants.smallStrong,
      width: WHY_GLYPH_SIZE,
      height: WHY_GLYPH_SIZE,
      lineHeight: WHY_GLYPH_SIZE - 2 * WHY_GLYPH_BORDER,
      textAlign: 'center',
      color: quiet,
      borderColor: quiet,
      borderWidth: WHY_GLYPH_BORDER,
      borderRadius: WHY_GLYPH_SIZE / 2,
    },
    pressed: { opacity: PRESSED_OPACITY },
    words: { flex: 1 },
    name: {
      ...textVariants.strong,
      ...(isLarge && LARGE_NAME),
      color: ink,
      ...(isDimmed && { fontFamily: FONTS.regular }),
    },
    mark: { ...textVariants.smallStrong, color: quiet },
    reason: { ...textVariants.small, color: quiet },
    track: {
      height: isLarge ? 12 : 8,
      marginVertical: spacing.xxs,
      backgroundColor: colors.ground,
    },
    bar: { flex: 1, backgroundColor: colors[look.bar] },
    share: {
      ...(isDimmed ? textVariants.small : textVariants[isLarge ? 'title' : 'heading']),
      minWidth: isLarge ? SHARE_WIDTH + spacing.m : SHARE_WIDTH,
      textAlign: 'right',
      fontVariant: ['tabular-nums'],
      color: ink,
    },
    gain: {
      ...textVariants.smallStrong,
      minWidth: GAIN_WIDTH,
      paddingLeft: spacing.xs,
      textAlign: 'right',
      fontVariant: ['tabular-nums'],
      color: quiet,
    },
  });
}

export type RowStyles = ReturnType<typeof createRowStyles>;

const createStylesByStanding = (theme: Theme, isLarge: boolean): Record<Standing, RowStyles> => ({
  called: createRowStyles(theme, 'called', isLarge),
  best: createRowStyles(theme, 'best', isLarge),
  close: createRowStyles(theme, 'close', isLarge),
  open: createRowStyles(theme, 'open', isLarge),
  unavailable: createRowStyles(theme, 'unavailable', isLarge),
});

const createStylesBySize = (theme: Theme) => ({
  regular: createStylesByStanding(theme, false),
  large: createStylesByStanding(theme, true),
});

/** Static style sheets by colour scheme, size and standing: restyle would resolve them per render. */
export const ROW_STYLES = {
  light: createStylesBySize(lightTheme),
  dark: createStylesBySize(darkTheme),
};
