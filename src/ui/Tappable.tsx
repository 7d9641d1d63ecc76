import { createBox } from '@shopify/restyle';
import type { ComponentProps } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { TAP_SIZE, type Theme } from './theme';

const PressableBox = createBox<Theme, PressableProps>(Pressable);

export const PRESSED_OPACITY = 0.6;

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
});
const pressFeedback = ({ pressed }: { pressed: boolean }) => (pressed ? styles.pressed : null);

export type TappableProps = Omit<ComponentProps<typeof PressableBox>, 'style' | 'aria-label'> & {
  /** What a screen reader says. */
  label: string;
};

/** With a null `label`, a screen reader reads the text inside the control. */
type SelfLabelledProps = Omit<TappableProps, 'label'> & { label: null };

/** The base of every control: labelled, thumb-sized, and dimmed while pressed. */
export function Tappable({ label, ...props }: TappableProps | SelfLabelledProps) {
  return (
    <PressableBox
      role="button"
      aria-label={label ?? undefined}
      minHeight={TAP_SIZE}
      minWidth={TAP_SIZE}
      justifyContent="center"
      style={props.disabled ? styles.disabled : pressFeedback}
      {...props}
    />
  );
}
