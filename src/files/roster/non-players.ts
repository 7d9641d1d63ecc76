import { headingKey } from './headings';
import { Unreadable, type SourceRow } from './roster';

const TOTALS_LABEL =
  /^((team|grand)?totals?(players)?(\d+(players?)?)?|\d+players|team|opponents?|glossary|合計)$/;
const PLAYER_SECTION =
  /^((pitch|catch|infield|outfield|start|hitt|batt|play)ers|(in|out)field|bench|subs|reserves)$/;
const STAFF_SECTION = /^(coaches|managers|(coaching)?staff|nonplayers)$/;
const STAFF_ROLE = /\b(coach|manager|scorekeeper|trainer|staff)\b|監督|コーチ|マネージャー/i;

export const NON_PLAYER_MESSAGE = 'It is listed as a coach or staff, not as a player.';

export const isTotalsLabel = (text: string) => TOTALS_LABEL.test(headingKey(text));
export const isPlayerSection = (text: string) => PLAYER_SECTION.test(headingKey(text));
const isStaffSection = (text: string) => STAFF_SECTION.test(headingKey(text));
export const isSectionHeading = (text: string) => isPlayerSection(text) || isStaffSection(text);
export const hasStaffRole = (text: string) => STAFF_ROLE.test(text);

/** Returns a copy of `row` that is reported as skipped, with `reason`. */
export const rejectRow = (row: SourceRow, reason: string): SourceRow => ({
  ...row,
  read() {
    throw new Unreadable(reason);
  },
});

/** Removes section headings such as "Pitchers", and rejects the rows of a staff section. */
export function applySections(rows: readonly SourceRow[]): SourceRow[] {
  const result: SourceRow[] = [];
  let isInStaffSection = false;
  for (const row of rows) {
    if (isPlayerSection(row.text)) isInStaffSection = false;
    else if (isStaffSection(row.text)) isInStaffSection = true;
    else result.push(isInStaffSection ? rejectRow(row, NON_PLAYER_MESSAGE) : row);
  }
  return result;
}
