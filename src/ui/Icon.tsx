import { memo } from 'react';
import { View } from 'react-native';
import { ICONS, type IconName } from './icons';
import { useTheme, type Color } from './theme';

interface IconProps {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, color = 'ink', size = 20 }: IconProps) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2.25} />
    </View>
  );
});
