import type { ReactNode } from 'react';
import { Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';
import { WrapItem } from './WrapItem';

interface NoticeProps {
  text: string;
  tone?: Tone;
  /** A button that acts on it. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'neutral', children }: NoticeProps) {
  const { ground, ink } = TONES[tone];
  const isAlarm = tone === 'bad' || tone === 'warning';
  useAnnouncement(tone === 'bad' ? text : null);
  return (
    <Row flexWrap="wrap" padding="m" borderRadius="m" backgroundColor={ground}>
      <WrapItem
        basis={220}
        role={isAlarm ? 'alert' : undefined}
        flexDirection="row"
        alignItems="center"
        gap="s"
      >
        <Icon name={isAlarm ? 'warning' : 'info'} color={ink} />
        <Text variant="smallStrong" color={ink} flex={1}>
          {text}
        </Text>
      </WrapItem>
      {children}
    </Row>
  );
}
