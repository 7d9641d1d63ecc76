import type { ReactNode } from 'react';
import { Row } from './Box';

/** The buttons at the foot of a screen or sheet, the main one last. */
export function ActionBar({ children }: { children: ReactNode }) {
  return (
    <Row
      flexWrap="wrap"
      justifyContent="flex-end"
      paddingHorizontal="l"
      paddingVertical="s"
      backgroundColor="surface"
      borderTopWidth={1}
      borderColor="line"
    >
      {children}
    </Row>
  );
}
