import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { rounded, toCsv } from './csv';

const readBack = (cell) =>
  Papa.parse(toCsv([[cell, 1]]), { delimiter: ',', newline: '\r\n' }).data[0][0];

test('starts with a byte order mark and ends each row as Excel does', () => {
  expect(toCsv([['森 陽', 3], [], ['Peña, Jr.', null, -0.5]])).toBe(
    '\uFEFF森 陽,3\r\n\r\n"Peña, Jr.",,-0.5\r\n',
  );
});

test.each([
  ...['=1+1', '+1', '-x', '@SUM(A1)', ' =1+1', '\t1', '=1\n+1', '＝1+1'],
  ...['1/1', '3-2', '007', '1e5', '7:30', '50%', '(3)', 'May 5', '5-Mar', 'SEPT2', 'TRUE'],
])('%j stays text', (text) => {
  expect(readBack(text)).toBe(`'${text}`);
});

test.each(['Mori', '2B', '49ers', 'May', 'Marlins 2', '<b>x', 'Say "Hey"', '2027-04-17', '3–2'])(
  '%j is left as it is',
  (text) => {
    expect(readBack(text)).toBe(text);
  },
);

test('any text comes back in one cell, and never as a formula', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'=+-@ a1,"\n\r\t森') }), (text) => {
      expect([text, `'${text}`]).toContain(readBack(text));
      expect(readBack(text)).not.toMatch(/^\s*[=+\-@]/);
    }),
    { seed: 1 },
  );
});

test('a rate is a rounded number, or nothing', () => {
  expect([rounded(2 / 3, 3), rounded(1.005, 2), rounded(null, 2)]).toEqual([0.667, 1.01, null]);
});
