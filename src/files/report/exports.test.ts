import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { call } from '../../baseball/report/testing/call';
import { reportOf } from '../../baseball/report/testing/report-of';
import { carryOn, play } from '../../baseball/scoring/testing/play';
import { reportCsv } from './report-csv';
import { reportPage } from './report-page';
import { reportText } from './report-text';

const GAME = carryOn(
  play('1B', { rules: { innings: 1 } }),
  call('sacrificeBunt', 'us2'),
  'SH HR K*5',
);
const pageOf = (report) => reportPage(report, { eraInnings: 9, tables: 'MLB tables' });
const rowsOf = (report) => Papa.parse(reportCsv(report, 9), { delimiter: ',' }).data;
const allNamed = (name) =>
  reportOf(GAME, { teams: { us: name, them: name }, player: () => ({ name, number: null }) });

test('the text tells the game in short lines, with nothing lined up by spaces', () => {
  const text = reportText(reportOf(GAME));
  expect(text).toMatch(/^⚾ Hawks beat Millers 2–0\nSat, Apr 17, 2027 · Final\n/);
  expect(text).toContain('• Hawks: 2 (2 R, 2 H, 0 E, 0 LOB)');
  expect(text).toContain('• us3: 1 for 1, HR, 2 RBI, R\n');
  expect(text).toContain('• usP (W): 1.0 IP, 0 H, 0 R, 0 ER, 0 BB, 3 K, 9 pitches');
  expect(text).toContain('Sacrifice bunt, us2: Costly call, outcome pending');
  expect(text).not.toMatch(/ {2}|\t/);
});

test('the text leaves out a list that would be empty', () => {
  expect(reportText(reportOf(play()))).not.toMatch(/call|Key plays|batting/);
});

test('the CSV gives a call’s cost as a plain negative number', () => {
  const rows = rowsOf(reportOf(GAME));
  const [headings, values] = rows.slice(rows.findIndex(([title]) => title === 'Calls') + 1);
  expect(Object.fromEntries(headings.map((heading, at) => [heading, values[at]]))).toMatchObject({
    Bases: '1st',
    Call: 'Sacrifice bunt',
    'Share %': '7',
    'Best option': 'Stolen base',
    'Gain over best other option': '-0.25',
    Outcome: 'Pending',
  });
});

test('no cell of the CSV is a formula, though every name is =1+1', () => {
  const cells = rowsOf(allNamed('=1+1')).flat();
  expect(cells).toContain("'=1+1");
  expect(cells).toContain("'=1+1 singles");
  expect(cells.filter((cell) => /^[=+@]|^-\D/.test(cell))).toEqual([]);
});

test('no line of the text is a formula either, should it be pasted into a sheet', () => {
  expect(reportText(allNamed('=1+1'))).not.toMatch(/^=/m);
});

test('no name is markup on the printed page', () => {
  const page = pageOf(allNamed('"><b>x'));
  expect(page).toContain('&#34;&#62;&#60;b&#62;x');
  expect(page).not.toContain('<b>x');
});

test.each([
  ['before the first pitch', '', 2],
  ['of nine innings', 'HR K*54', 2],
  ['of fifteen innings', 'K*87 HR', 4],
])('a game %s prints whole', (_, script, scorecardPages) => {
  const body = pageOf(reportOf(play(script))).split('<body>')[1];
  expect(body.match(/class="new-page"/g)).toHaveLength(scorecardPages);
  expect(body).not.toMatch(/NaN|undefined|null|false|Infinity/);
});
