import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

type ListRowProps = Omit<TappableProps, 'label' | 'children'> & {
  title: string;
  detail?: string;
  /** The title, unless given. */
  label?: string;
  leading?: ReactNode;
  /** A chevron, unless given. */
  trailing?: ReactNode;
};

export function ListRow({
  title,
  detail,
  label = title,
  leading,
  trailing = <Icon name="forward" color="muted" />,
  ...props
}: ListRowProps) {
  return (
    <Tappable
      label={label}
      accessibilityHint={detail}
      flexDirection="row"
      alignItems="center"
      gap="m"
      minHeight={56}
      paddingHorizontal="l"
      paddingVertical="s"
      backgroundColor="surface"
      borderTopWidth={1}
      borderColor="line"
      {...props}
    >
      {leading}
      <Box flex={1}>
        <Text variant="strong">{title}</Text>
        {!!detail && <Text variant="small">{detail}</Text>}
      </Box>
      {trailing}
    </Tappable>
  );
}
