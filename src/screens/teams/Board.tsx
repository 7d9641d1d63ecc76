import type { ReactNode } from 'react';
import { Row } from '../../ui/Box';
import { useLayout } from '../../ui/layout';
import { Stat } from '../../ui/Stat';

interface Figure {
  label: string;
  value: string;
  note?: string;
}

interface BoardProps {
  figures: readonly Figure[];
  /** Whose figures they are, before them. */
  subject?: ReactNode;
  /** A button after them. */
  action?: ReactNode;
}

/** Four bare figures, or two with notes, fill a row on a phone. */
const WIDTH = { bare: 66, withNote: 150 };
const DIGIT_WIDTH = 13;
const LABEL_WIDTH = 56;

function getMinWidth({ value, note }: Figure, fontScale: number): number {
  if (note) return WIDTH.withNote * fontScale;
  const textWidth = Math.max(LABEL_WIDTH, value.length * DIGIT_WIDTH);
  return Math.max(WIDTH.bare, textWidth * fontScale);
}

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
          flexBasis={getMinWidth(figure, fontScale)}
        />
      ))}
      {action}
    </Row>
  );
}
