import { createBox } from '@shopify/restyle';
import type { ComponentProps } from 'react';
import type { Theme } from './theme';

export const Box = createBox<Theme>();
export type BoxProps = ComponentProps<typeof Box>;

/** Children side by side, centred on one line. */
export function Row(props: BoxProps) {
  return <Box flexDirection="row" alignItems="center" gap="s" {...props} />;
}
