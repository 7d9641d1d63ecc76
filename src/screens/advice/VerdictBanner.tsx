import { memo, type ReactNode } from 'react';
import { Box, Row } from '../../ui/Box';
import { Text } from '../../ui/Text';
import type { Verdict } from './verdict';

interface VerdictBannerProps extends Verdict {
  /** A button at the right edge. */
  action?: ReactNode;
  isLarge?: boolean;
}

export const VerdictBanner = memo(function VerdictBanner({
  title,
  bestCall,
  detail,
  action,
  isLarge,
}: VerdictBannerProps) {
  return (
    <Row flexGrow={2} paddingLeft="m" paddingRight="s" backgroundColor="accent">
      <Box accessible role="group" aria-label={`${title}: ${bestCall} ${detail}`.trim()} flex={1}>
        <Text variant="label" color="onAccent">
          {title}
        </Text>
        <Text
          variant={isLarge ? 'display' : 'title'}
          color="onAccent"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          allowFontScaling={false}
        >
          {bestCall}
          <Text variant={isLarge ? 'heading' : 'tight'} color="onAccent" allowFontScaling={false}>
            {detail && `  ${detail}`}
          </Text>
        </Text>
      </Box>
      {action}
    </Row>
  );
});
