import { html, type Content, type Html } from './html';

/** A screen table's columns fit this as they are. */
export interface PrintColumn<Item> {
  title: string;
  text: (row: Item) => Content;
  isStrong?: boolean;
  isIndented?: (row: Item) => boolean;
  /** Set from the left and free to wrap, as the first column always is. The others are figures. */
  isWords?: boolean;
}

const classOf = <Item>({ isWords, isStrong }: PrintColumn<Item>, index: number) =>
  `${isWords || index === 0 ? 'words' : 'figure'}${isStrong ? ' strong' : ''}`;

export function printTable<Item>(
  columns: readonly PrintColumn<Item>[],
  rows: readonly Item[],
  totals?: Item,
): Html {
  const headings = columns.map(
    (column, index) => html`<th class="${classOf(column, index)}">${column.title}</th>`,
  );
  const line = (row: Item) =>
    html`<tr class="${row === totals && 'totals'}">
      ${columns.map(
        (column, index) =>
          html`<td class="${classOf(column, index)} ${column.isIndented?.(row) && 'indented'}">
            ${column.text(row)}
          </td>`,
      )}
    </tr>`;

  return html`<table class="data">
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(line)}${totals !== undefined && line(totals)}
    </tbody>
  </table>`;
}
