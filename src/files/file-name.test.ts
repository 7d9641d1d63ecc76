import { expect, test } from 'vitest';
import { fileName } from './file-name';

test.each([
  [['2027-04-17', 'Hawks vs St. Mary’s'], '2027-04-17-Hawks-vs-St-Marys.csv'],
  [['大阪桐蔭', 'Águilas', 'टीम'], '大阪桐蔭-Águilas-टीम.csv'],
  [['../../a\\b:c*?"<>|%#\u0000\u202E'], 'a-b-c.csv'],
  [['=1+1'], '1-1.csv'],
  [['...', '⚾'], 'Scorebook.csv'],
])('%j is named %s', (parts, name) => {
  expect(fileName(parts, 'csv')).toBe(name);
});

test('a long name is cut between characters, to fit a file system', () => {
  const name = fileName(['𠮷'.repeat(200)], 'json');
  expect(name).toBe(`${'𠮷'.repeat(60)}.json`);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
