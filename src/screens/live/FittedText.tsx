import { Text, type TextProps } from '../../ui/Text';

export const MAX_LIVE_FONT_SCALE = 1.1;

/** Text in a place of fixed size. It is cut short rather than push a pad out of its place. */
export function FittedText(props: TextProps) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE} {...props} />;
}
