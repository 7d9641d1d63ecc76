import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 600;
const WIDE_FROM = 900;
const SHORT_BELOW = 500;

/** The `maxFontSizeMultiplier` of the live screen's fixed-size parts. */
export const MAX_LIVE_FONT_SCALE = 1.1;

/** The `maxFontSizeMultiplier` of text that cannot reflow: headers, tabs, tables and grids. */
export const MAX_FONT_SCALE = 1.3;

/** The `maxFontSizeMultiplier` of all other text: the 200% that WCAG requires. */
export const MAX_BODY_FONT_SCALE = 2;

export function useLayout() {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_BODY_FONT_SCALE);
  return {
    width,
    height,
    fontScale,
    /** An upright phone, or a split view. */
    isNarrow: width < NARROW_BELOW,
    /** Room for two columns at this text size. */
    isWide: width >= WIDE_FROM * Math.max(1, fontScale / MAX_FONT_SCALE),
    /** A phone on its side. */
    isShort: height < SHORT_BELOW,
  };
}
