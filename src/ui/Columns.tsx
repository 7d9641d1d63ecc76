import type { ReactNode } from 'react';
import { Box } from './Box';
import { useLayout } from './layout';

/** `Column`s side by side on a wide window, and one under the other elsewhere. */
export function Columns({ children }: { children: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <Box flexDirection={isWide ? 'row' : 'column'} gap="l">
      {children}
    </Box>
  );
}

export function Column({ weight = 1, children }: { weight?: number; children: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <Box flex={isWide ? weight : undefined} gap="l">
      {children}
    </Box>
  );
}
