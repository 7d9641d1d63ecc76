import type { ReactNode } from 'react';
import { Row } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TONES, type Tone } from '../../ui/theme';

interface StatusBannerProps {
  tone: Tone;
  text: string;
  children?: ReactNode;
}

/** A single-row alert that stays below the list while it scrolls. */
export function StatusBanner({ tone, text, children }: StatusBannerProps) {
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
      {children}
    </Row>
  );
}
