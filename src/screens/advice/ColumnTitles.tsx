import { memo } from 'react';
import type { Basis } from '../../baseball/vocabulary';
import { Box, Row } from '../../ui/Box';
import { Text } from '../../ui/Text';
import { TAP_SIZE } from '../../ui/theme';
import { GAIN_WIDTH, SHARE_WIDTH } from './row-styles';
import { GAIN_TITLES } from './verdict';

interface ColumnTitlesProps {
  scoringLevel: string;
  basis: Basis;
}

/** The header row of the tactic list. Its first cell names the scoring level in use. */
export const ColumnTitles = memo(function ColumnTitles({ scoringLevel, basis }: ColumnTitlesProps) {
  return (
    <Row flexGrow={0.5} gap="none" paddingLeft="m" backgroundColor="sunken" minHeight={18}>
      <Text variant="label" letterSpacing={0} textTransform="none" flex={1}>
        {scoringLevel}
      </Text>
      <Text variant="label" letterSpacing={0} textAlign="right" minWidth={SHARE_WIDTH}>
        Share
      </Text>
      <Text
        variant="label"
        letterSpacing={0}
        textAlign="right"
        minWidth={GAIN_WIDTH}
        paddingLeft="xs"
      >
        {GAIN_TITLES[basis]}
      </Text>
      <Box width={TAP_SIZE} />
    </Row>
  );
});
