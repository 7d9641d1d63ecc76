import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Sheet } from '../../ui/Sheet';

interface PaneSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet as wide as the pane, whose content runs to its edges. */
export function PaneSheet({ children, ...sheet }: PaneSheetProps) {
  return (
    <Sheet size="small" scrolls={false} {...sheet}>
      <ScrollView tabIndex={0}>{children}</ScrollView>
    </Sheet>
  );
}
