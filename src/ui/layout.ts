import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 600;
const WIDE_FROM = 900;
const SHORT_BELOW = 500;

/** The `maxFontSizeMultiplier` of text that cannot reflow: headers, tabs, tables and grids. */
export const MAX_FONT_SCALE = 1.3;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    /** An upright phone, or a split view. */
    isNarrow: width < NARROW_BELOW,
    /** Room for two columns. */
    isWide: width >= WIDE_FROM,
    /** A phone on its side. */
    isShort: height < SHORT_BELOW,
  };
}
