import type { ReactNode } from 'react';
import { Box, Row, type BoxProps } from './Box';
import { Text } from './Text';
import { WrapItem } from './WrapItem';

type CardProps = BoxProps & {
  title?: string;
  /** A line under the title. */
  note?: string;
  /** A control at the title's right. */
  action?: ReactNode;
  /** Lets rows and tables run to the card's edges. */
  isFlush?: boolean;
};

export function Card({ title, note, action, isFlush, children, ...box }: CardProps) {
  return (
    <Box
      backgroundColor="surface"
      borderRadius="m"
      borderWidth={1}
      borderColor="line"
      overflow="hidden"
      {...box}
    >
      {!!title && (
        <Row flexWrap="wrap" minHeight={52} paddingHorizontal="l" paddingVertical="s">
          <WrapItem basis={140}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {!!note && <Text variant="small">{note}</Text>}
          </WrapItem>
          {action}
        </Row>
      )}
      {isFlush ? (
        children
      ) : (
        <Box padding="l" paddingTop={title ? 'xs' : 'l'} gap="m">
          {children}
        </Box>
      )}
    </Box>
  );
}
