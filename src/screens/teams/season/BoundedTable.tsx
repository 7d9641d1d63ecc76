import { DataTable, type DataTableProps } from '../../../ui/DataTable';
import { RowLimit } from '../RowLimit';

/** A `DataTable` for a row count that grows with every season. */
export function BoundedTable<Item>(props: DataTableProps<Item>) {
  return (
    <RowLimit rowCount={props.rows.length}>
      {(maxRowCount) => <DataTable {...props} maxRowCount={maxRowCount} />}
    </RowLimit>
  );
}
