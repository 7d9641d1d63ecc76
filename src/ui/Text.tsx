import { createText } from '@shopify/restyle';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BODY_FONT_SCALE } from './layout';
import type { Theme } from './theme';

const ThemedText = createText<Theme>();
export type TextProps = ComponentProps<typeof ThemedText>;

export function Text(props: TextProps) {
  return <ThemedText maxFontSizeMultiplier={MAX_BODY_FONT_SCALE} {...props} />;
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });

/** Text whose digits are all one width, for columns and for numbers that change in place. */
export function Figures(props: Omit<TextProps, 'style'>) {
  return <Text {...props} style={styles.figures} />;
}
