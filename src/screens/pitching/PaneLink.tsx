import type { ReactNode } from 'react';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';

interface PaneLinkProps {
  title: string;
  onPress: () => void;
  children: ReactNode;
}

/** A summary in the pane that opens its details on a tap. */
export function PaneLink({ title, onPress, children }: PaneLinkProps) {
  return (
    <Tappable
      label={null}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="xs"
      paddingLeft="m"
      paddingRight="s"
      paddingVertical="s"
      borderTopWidth={1}
      borderColor="line"
    >
      <Box flex={1}>
        <Text variant="label">{title}</Text>
        {children}
      </Box>
      <Icon name="forward" color="muted" />
    </Tappable>
  );
}
