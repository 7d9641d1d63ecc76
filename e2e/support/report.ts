import Papa from 'papaparse';
import { BATTING_HEADINGS, PITCHING_HEADINGS } from '../../src/baseball/stats/headings';
import { importBackup } from './backup';
import { button } from './controls';
import { printedPage, sharedFile } from './device';
import { expect } from './test';

/** Imports `dataSet` and opens the report of its one final game. */
export async function openReport(page, dataSet) {
  const opponent = dataSet.teams.find(({ isOwn }) => !isOwn);
  await page.goto('/');
  await importBackup(page, dataSet);
  await page.getByRole('button', { name: opponent.name }).click();
  await expect(button(page, 'Share')).toBeVisible();
}

async function share(page, format, receive) {
  await button(page, 'Share').click();
  const file = await receive(page, () => button(page, `Share as ${format}`).click());
  await button(page, 'Close').click();
  return file;
}

export const exportText = (page) => share(page, 'text', sharedFile);
export const exportCsv = (page) => share(page, 'CSV', sharedFile);
export const exportPdf = (page) => share(page, 'PDF', printedPage);

/** One of the file's tables, each row keyed by the headings. */
function section(csv, title) {
  const heading = `${title}\r\n`;
  const table = csv.split('\r\n\r\n').find((part) => part.startsWith(heading));
  return Papa.parse(table.slice(heading.length), { header: true, delimiter: ',' }).data;
}

const playerLines = (rows, headings) =>
  rows.map((row) => ({
    team: row.Team,
    player: row.Player,
    line: Object.fromEntries(
      Object.entries(headings).map(([count, heading]) => [count, Number(row[heading])]),
    ),
  }));

/** Shares the open report as CSV and reads it back. The visitors come first in every table. */
export async function exportReport(page) {
  const { text } = await exportCsv(page);
  return {
    lineScore: section(text, 'Line score').map(({ Team, R, H, E, LOB, ...innings }) => ({
      team: Team,
      innings: Object.values(innings).map((runs) => (runs === '' ? null : Number(runs))),
      runs: Number(R),
      hits: Number(H),
      errors: Number(E),
      leftOnBase: Number(LOB),
    })),
    batting: playerLines(section(text, 'Batting'), BATTING_HEADINGS),
    pitching: playerLines(section(text, 'Pitching'), PITCHING_HEADINGS),
    calls: section(text, 'Calls'),
  };
}
