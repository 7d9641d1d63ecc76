import { useState, type ReactNode } from 'react';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

/** Covers the roster of any one season, so that only multi-season lists need the button. */
const ROWS_PER_PAGE = 70;

interface RowLimitProps {
  rowCount: number;
  children: (maxRowCount: number) => ReactNode;
}

/** Bounds the rendered rows of a list inside a scrolling screen, where it cannot be virtualised. */
export function RowLimit({ rowCount, children }: RowLimitProps) {
  const [maxRowCount, setMaxRowCount] = useState(ROWS_PER_PAGE);
  return (
    <>
      {children(maxRowCount)}
      {rowCount > maxRowCount && (
        <Row flexWrap="wrap" padding="m" paddingLeft="l" borderTopWidth={1} borderColor="line">
          <Text variant="small" flexGrow={1}>
            Showing {maxRowCount} of {rowCount}
          </Text>
          <Button label="Show more" onPress={() => setMaxRowCount(maxRowCount + ROWS_PER_PAGE)} />
        </Row>
      )}
    </>
  );
}
