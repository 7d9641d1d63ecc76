import type { ReactNode } from 'react';
import { Row } from '../../ui/Box';
import { useLayout } from '../../ui/layout';
import { Stat } from '../../ui/Stat';

interface BoardProps {
  figures: readonly { label: string; value: string; note?: string }[];
  /** Whose figures they are, before them. */
  subject?: ReactNode;
  /** A button after them. */
  action?: ReactNode;
}

/** Four bare figures, or two with notes, fill a row on a phone. */
const WIDTH = { bare: 75, withNote: 150 };

/** Headline figures on the scoreboard's green. */
export function Board({ figures, subject, action }: BoardProps) {
  const { fontScale } = useLayout();
  return (
    <Row
      flexWrap="wrap"
      rowGap="m"
      columnGap="s"
      padding="l"
      borderRadius="m"
      backgroundColor="board"
    >
      {subject}
      {figures.map((figure) => (
        <Stat
          key={figure.label}
          {...figure}
          isOnBoard
          flexGrow={1}
          flexBasis={fontScale * (figure.note ? WIDTH.withNote : WIDTH.bare)}
        />
      ))}
      {action}
    </Row>
  );
}
