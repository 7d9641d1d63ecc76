import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Row } from './Box';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

const styles = StyleSheet.create({ base: { transform: [{ rotate: '45deg' }] } });

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" gap="m" padding="xl">
      <Box width={96} height={96} alignItems="center" justifyContent="center">
        <Box
          position="absolute"
          width={68}
          height={68}
          borderRadius="m"
          backgroundColor="board"
          style={styles.base}
        />
        <Icon name={icon} color="accent" size={32} />
      </Box>
      <Text role="heading" variant="title" textAlign="center">
        {title}
      </Text>
      <Text color="muted" textAlign="center" maxWidth={440}>
        {message}
      </Text>
      <Row flexWrap="wrap" justifyContent="center" marginTop="xs">
        {children}
      </Row>
    </Box>
  );
}
