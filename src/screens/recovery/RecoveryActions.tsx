import type { ReactNode } from 'react';
import { Box } from '../../ui/Box';
import { useLayout } from '../../ui/layout';

/** The buttons of an `EmptyState`: in its row on a wide window, and stacked on a narrow one. */
export function RecoveryActions({ children }: { children: ReactNode }) {
  const { isNarrow } = useLayout();
  if (!isNarrow) return children;
  return (
    <Box width={280} maxWidth="100%" gap="s">
      {children}
    </Box>
  );
}
