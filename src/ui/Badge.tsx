import { Row } from './Box';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { TONES, type Tone } from './theme';

interface BadgeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ text, tone = 'neutral', icon }: BadgeProps) {
  const { ground, ink } = TONES[tone];
  return (
    <Row
      gap="xs"
      maxWidth="100%"
      paddingHorizontal="s"
      paddingVertical="xs"
      borderRadius="s"
      backgroundColor={ground}
    >
      {icon && <Icon name={icon} color={ink} size={14} />}
      <Text variant="label" color={ink} flexShrink={1}>
        {text}
      </Text>
    </Row>
  );
}
