import type { ScorecardColumn } from '../../baseball/report/scorecard';

/** With more columns, the boxes are illegible on a portrait page. */
const MAX_COLUMNS_PER_PAGE = 11;

/** Splits `columns` into pages of similar width. An inning is split only if it exceeds a page. */
export function paginateColumns(columns: readonly ScorecardColumn[]): ScorecardColumn[][] {
  const pageCount = Math.ceil(columns.length / MAX_COLUMNS_PER_PAGE);
  const targetWidth = Math.ceil(columns.length / pageCount);
  let page: ScorecardColumn[] = [];
  const pages = [page];

  for (const column of columns) {
    const startsInning = page.length > 0 && page.at(-1)?.inning !== column.inning;
    const inningWidth = columns.filter(({ inning }) => inning === column.inning).length;
    const hasRoomForInning =
      page.length < targetWidth && page.length + inningWidth <= MAX_COLUMNS_PER_PAGE;
    if (page.length === MAX_COLUMNS_PER_PAGE || (startsInning && !hasRoomForInning)) {
      page = [];
      pages.push(page);
    }
    page.push(column);
  }
  return pages;
}
