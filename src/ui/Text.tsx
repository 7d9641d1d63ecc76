import { createText } from '@shopify/restyle';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from './theme';

export const Text = createText<Theme>();
export type TextProps = ComponentProps<typeof Text>;

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });

/** Text whose digits are all one width, for columns and for numbers that change in place. */
export function Figures(props: Omit<TextProps, 'style'>) {
  return <Text {...props} style={styles.figures} />;
}
