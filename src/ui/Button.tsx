import {
  ActivityIndicator,
  PixelRatio,
  StyleSheet,
  type GestureResponderEvent,
} from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { MAX_BODY_FONT_SCALE } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { useTheme, type Color } from './theme';
import { useExclusiveTask } from './use-exclusive-task';

const KINDS = {
  primary: { ground: 'primary', border: 'primary', ink: 'onPrimary' },
  secondary: { ground: 'surface', border: 'outline', ink: 'ink' },
  quiet: { ground: 'clear', border: 'clear', ink: 'primaryInk' },
  danger: { ground: 'danger', border: 'danger', ink: 'onDanger' },
  caution: { ground: 'clear', border: 'danger', ink: 'dangerInk' },
  /** The main action on the scoreboard's green, as in a screen's header. */
  accent: { ground: 'accent', border: 'accent', ink: 'onAccent' },
  /** Any other action on the scoreboard's green. */
  board: { ground: 'boardRaised', border: 'boardLine', ink: 'onBoard' },
  boardQuiet: { ground: 'clear', border: 'clear', ink: 'onBoard' },
} as const satisfies Record<string, { ground: Color; border: Color; ink: Color }>;

export type ButtonProps = Omit<TappableProps, 'children' | 'onPress'> & {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** What is written on it, where that is shorter than the label. Null leaves the icon alone. */
  text?: string | null;
  maxFontScale?: number;
  /** Shows the spinner for work that `onPress` does not return. */
  isBusy?: boolean;
  /** While a promise that it returns is pending, taps are ignored and a spinner shows. */
  onPress: (event: GestureResponderEvent) => unknown;
};

export function Button({
  label,
  kind = 'secondary',
  icon,
  text = label,
  maxFontScale = MAX_BODY_FONT_SCALE,
  isBusy = false,
  onPress,
  ...props
}: ButtonProps) {
  const { ground, border, ink } = KINDS[kind];
  const { isSlow, runTask } = useExclusiveTask();
  const { colors } = useTheme();
  const hasSpinner = isSlow || isBusy;
  // The content stays under the spinner, so that the button keeps its size.
  const contentColor = hasSpinner ? 'clear' : ink;
  const textPadding = PixelRatio.getFontScale() > 1 ? 'm' : 'l';

  return (
    <Tappable
      label={label}
      onPress={(event) => void runTask(() => onPress(event))}
      flexDirection="row"
      alignItems="center"
      gap="s"
      maxWidth="100%"
      paddingHorizontal={text === null ? 'none' : textPadding}
      borderRadius="m"
      borderWidth={1}
      borderColor={border}
      backgroundColor={ground}
      {...props}
    >
      {icon && <Icon name={icon} color={contentColor} />}
      {text !== null && (
        <Text
          variant="strong"
          color={contentColor}
          textAlign="center"
          flexShrink={1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {text}
        </Text>
      )}
      {hasSpinner && (
        <ActivityIndicator
          aria-label="Working"
          color={colors[ink]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tappable>
  );
}

export function IconButton(props: Omit<ButtonProps, 'text'> & { icon: IconName }) {
  return <Button kind="quiet" text={null} {...props} />;
}
