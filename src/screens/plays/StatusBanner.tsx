import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TONES, type Tone } from '../../ui/theme';

interface StatusBannerProps {
  tone: Tone;
  text: string;
  action: string;
  onPress: () => void;
}

/** A single-row alert that stays below the list while it scrolls. */
export function StatusBanner({ tone, text, action, onPress }: StatusBannerProps) {
  const { ground, ink } = TONES[tone];
  return (
    <Row
      paddingHorizontal="l"
      paddingVertical="xs"
      backgroundColor={ground}
      borderTopWidth={1}
      borderColor="line"
    >
      <Icon name="warning" color={ink} />
      <Text role="alert" variant="smallStrong" color={ink} flex={1}>
        {text}
      </Text>
      <Button label={action} onPress={onPress} />
    </Row>
  );
}
