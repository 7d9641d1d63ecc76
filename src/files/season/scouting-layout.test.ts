import { expect, test } from 'vitest';
import { fitSheetToPage } from './scouting-layout';

const createPlayers = (count, notes = '') => Array(count).fill({ player: { notes } });
const getLineCounts = (rows) => rows.map(({ noteLineCount }) => noteLineCount);

test('gives a long note the lines that short notes do not use', () => {
  const hitters = [...createPlayers(1, 'x'.repeat(500)), ...createPlayers(24, 'Fast.')];
  const { hitterRows } = fitSheetToPage({ hitters, pitchers: [] });
  expect(getLineCounts(hitterRows)).toEqual([10, ...Array(24).fill(1)]);
});

test('truncates notes before it omits a player', () => {
  const hitters = createPlayers(25, 'x'.repeat(4000));
  const { hitterRows } = fitSheetToPage({ hitters, pitchers: [] });
  expect(getLineCounts(hitterRows)).toEqual([...Array(19).fill(2), ...Array(6).fill(1)]);
});

test('reserves ten rows for pitchers', () => {
  const sheet = { hitters: createPlayers(50), pitchers: createPlayers(20) };
  const { hitterRows, pitcherRows } = fitSheetToPage(sheet);
  expect([hitterRows.length, pitcherRows.length]).toEqual([28, 10]);
});
