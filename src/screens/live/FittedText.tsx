import { MAX_LIVE_FONT_SCALE } from '../../ui/layout';
import { Text, type TextProps } from '../../ui/Text';

/** A letter or a number, which fits its box without being truncated. */
export function ShortText(props: TextProps) {
  return <Text maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE} {...props} />;
}

/** Text in a box of fixed size. It is truncated, so that it cannot move a pad. */
export function FittedText(props: TextProps) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE} {...props} />;
}
