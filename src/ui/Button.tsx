import { useRef } from 'react';
import { PixelRatio, type GestureResponderEvent } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { MAX_BODY_FONT_SCALE } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import type { Color } from './theme';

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
  /** While a promise that it returns is pending, further taps are ignored. */
  onPress: (event: GestureResponderEvent) => unknown;
};

export function Button({
  label,
  kind = 'secondary',
  icon,
  text = label,
  maxFontScale = MAX_BODY_FONT_SCALE,
  onPress,
  ...props
}: ButtonProps) {
  const { ground, border, ink } = KINDS[kind];
  const isBusy = useRef(false);
  const textPadding = PixelRatio.getFontScale() > 1 ? 'm' : 'l';

  async function pressOnce(event: GestureResponderEvent) {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await onPress(event);
    } finally {
      isBusy.current = false;
    }
  }

  return (
    <Tappable
      label={label}
      onPress={(event) => void pressOnce(event)}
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
      {icon && <Icon name={icon} color={ink} />}
      {text !== null && (
        <Text
          variant="strong"
          color={ink}
          textAlign="center"
          flexShrink={1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {text}
        </Text>
      )}
    </Tappable>
  );
}

export function IconButton(props: Omit<ButtonProps, 'text'> & { icon: IconName }) {
  return <Button kind="quiet" text={null} {...props} />;
}
