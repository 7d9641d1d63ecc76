import type { ReactNode } from 'react';
import { Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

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
      <Row flexGrow={1} flexBasis={220} maxWidth="100%" role={isAlarm ? 'alert' : undefined}>
        <Icon name={isAlarm ? 'warning' : 'info'} color={ink} />
        <Text variant="smallStrong" color={ink} flex={1}>
          {text}
        </Text>
      </Row>
      {children}
    </Row>
  );
}
