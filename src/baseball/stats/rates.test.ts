import { expect, test } from 'vitest';
import { average, decimal, slashLine } from '../format';
import { foldAppearances } from './appearances';
import { earnedRunAverage, onBasePlusSlugging } from './rates';
import { emptyPitching } from './record';

const createLine = (results) => foldAppearances(results.map((result) => ['pitcher', result, 0, 0]));

test.each([
  [['single', 'strikeout', 'walk', 'homeRun'], '.667/.750/1.667'],
  [['single', 'sacrificeFly'], '1.000/.500/1.000'],
  [['single', 'sacrificeBunt'], '1.000/1.000/1.000'],
  [['error', 'fieldersChoice'], '.000/.000/.000'],
  [['hitByPitch'], '—/1.000/—'],
])('slash line of %j', (results, expected) => {
  expect(slashLine(createLine(results))).toBe(expected);
});

test('OPS is the sum of the unrounded rates', () => {
  const line = createLine(['single', 'strikeout', 'strikeout']);
  expect(average(onBasePlusSlugging(line))).toBe('.667');
});

test.each([
  [7, 9, '7.71'],
  [7, 7, '6.00'],
  [0, 9, '—'],
])('ERA of two earned runs in %i outs, per %i innings', (outs, innings, expected) => {
  const line = { ...emptyPitching(), outs, earnedRuns: 2 };
  expect(decimal(earnedRunAverage(line, innings), 2)).toBe(expected);
});
