import { describe, expect, test } from 'vitest';
import { readRoster, readRosterFile } from './read-roster';
import { describeSkipped } from './roster';
import { GAMECHANGER, PLAIN, SAME_AS_PLAIN } from './testing/samples';

const brief = (roster) =>
  roster.entries.map(({ name, number, bats, throws }) => [name, number, bats, throws]);
const fileOf = (bytes) => ({ name: 'roster.csv', size: bytes.length, bytes: async () => bytes });
const PLAYERS = [
  ['Ren Abe', 4, 'L', 'R'],
  ["Tomás D'Arcy", 0, 'S', 'L'],
];

test.each(Object.entries({ 'a plain file': PLAIN, ...SAME_AS_PLAIN }))(
  'reads %s',
  async (_, text) => {
    for (const roster of [readRoster(text), await readRosterFile(fileOf(Buffer.from(text)))]) {
      expect(roster.skipped).toEqual([]);
      expect(brief(roster)).toEqual(PLAYERS);
    }
  },
);

describe('a quick list', () => {
  test.each([
    ['Ren Abe', 'Ren Abe', null],
    ['Ren', 'Ren', null],
    ['4 Ren Abe', 'Ren Abe', 4],
    ['4. Ren Abe', 'Ren Abe', 4],
    ['4, Ren Abe', 'Ren Abe', 4],
    ['No. 4 Ren Abe', 'Ren Abe', 4],
    ['Ren Abe - 4', 'Ren Abe', 4],
    ['Ren Abe, 4', 'Ren Abe', 4],
    ['Abe, Ren', 'Ren Abe', null],
    ['"Abe, Ren"', 'Ren Abe', null],
    ['4 Abe, Ren', 'Ren Abe', 4],
    ['4, Abe, Ren', 'Ren Abe', 4],
    ['4-Ren Abe (shortstop)', 'Ren Abe', 4],
    ['Ren (Ace) Abe', 'Ren (Ace) Abe', null],
    ['Abe, Ren #4', 'Ren Abe', 4],
    ['De la Cruz, Juan Carlos', 'Juan Carlos De la Cruz', null],
    ['"Garcia Lopez, Juan Carlos"', 'Juan Carlos Garcia Lopez', null],
    ['Ken Reyes, Jr.', 'Ken Reyes, Jr.', null],
    ['Reyes, Ken, Jr.', 'Ken Reyes Jr.', null],
    ['4 Ren Abe SS/P', 'Ren Abe', 4],
    ['4 Ren Abe, C', 'Ren Abe', 4],
    ['4 Ren Abe 2nd base', 'Ren Abe', 4],
    ['4\tRen Abe\tJr.\tSS, P\t170 lbs', 'Ren Abe', 4],
    ['SS Ren Abe 4', 'Ren Abe', 4],
    ['4 C - Ren Abe', 'Ren Abe', 4],
    ['C Abe', 'C Abe', null],
    ['4 Sam C', 'Sam C', 4],
    ['9 Player 9', 'Player 9', 9],
    ['Player B', 'Player B', null],
    ['"Lefty" Abe', '"Lefty" Abe', null],
    ['１８　山田　太郎', '山田 太郎', 18],
    ['18山田太郎', '山田太郎', 18],
    ['5 =1+1', '=1+1', 5],
    ['<b>x', '<b>x', null],
  ])('%s', (line, name, number) => {
    expect(brief(readRoster(line))).toEqual([[name, number, null, null]]);
  });

  test.each([
    ['4 Ren, 12 Kai', ['Ren', 'Kai']],
    ['Ren Abe, Kai Lund, Bo Park', ['Ren Abe', 'Kai Lund', 'Bo Park']],
    ['Ren, Kai, Bo, Eli, Max', ['Ren', 'Kai', 'Bo', 'Eli', 'Max']],
    ['Ren Abe, Kai Lund and Bo Park.', ['Ren Abe', 'Kai Lund', 'Bo Park']],
    ['Roster: 4 Ren, 12 Kai', ['Ren', 'Kai']],
    ['Name\nRen Abe\nLund, Kai', ['Ren Abe', 'Kai Lund']],
    ['4 Sam Lee\n9 Sam Lee', ['Sam Lee', 'Sam Lee']],
  ])('finds each player in %j', (text, names) => {
    expect(readRoster(text).entries.map(({ name }) => name)).toEqual(names);
  });
});

describe('rows that cannot be read', () => {
  test('are named with their reason, and the rest are kept', () => {
    const roster = readRoster(
      `${PLAIN}ten,Kai Lund,R,R\n5,,R,R\n6,Bo Park,X,R\n7,"Eli Roth,R,R\n8,Max Ito,R,S\n4,ren abe,,\n9,Oh, Jin,R,R\nn/a,Gus Hale,,-`,
    );
    expect(brief(roster)).toEqual([...PLAYERS, ['Gus Hale', null, null, null]]);
    expect(roster.skipped.map(describeSkipped)).toEqual([
      'Row 4, “ten, Kai Lund, R, R”: “ten” is not a number from 0 to 999.',
      'Row 5, “5, R, R”: It has no name.',
      'Row 6, “6, Bo Park, X, R”: “X” is not a batting side. Use L, R or S.',
      'Row 7, “7,"Eli Roth,R,R”: It has a stray quotation mark.',
      'Row 8, “8, Max Ito, R, S”: “S” is not a throwing hand. Use L or R.',
      'Row 9, “4, ren abe”: That player is already in row 2.',
      'Row 10, “9, Oh, Jin, R, R”: It has more cells than the header. Quote a name that has a comma.',
    ]);
  });

  test.each([
    ['4 Ren Abe 12 Kai Lund', /one player on each line/],
    ['1000 Ren Abe', /0 to 999/],
    ['4 Ren Abe X/R', /batting side/],
    ['3,4,Ren Abe', /Add a header row/],
    ['4,Ren Abe,L', /both hands/],
    ['4 Ren Abe (bats L)', /both hands/],
    ['4 Ren Abe L', /both hands/],
    ['Tom\uFFFDs', /damaged characters/],
    ['JosÃ© PeÃ±a', /damaged characters/],
    ['Jos? Pe?a', /damaged characters/],
    ['Ren Abe, Kai Lund', /one player or two/],
    ['Ren Abe 4\tL/R\t200', /Add a header row/],
    ['See you on Saturday!', /like a message/],
    ['Head coach: Pat Lee', /coach or staff/],
    ['x'.repeat(81), /too long/],
    ['17', /no name/],
  ])('%s', (line, reason) => {
    const roster = readRoster(line);
    expect(roster.refusal).toBe('No players were found.');
    expect(roster.skipped[0].reason).toMatch(reason);
  });
});

describe('rows that are not players', () => {
  test.each([
    ['a Non-Player column', 'Name,Non-Player\nRen Abe,No\nPat Lee,Yes\nKai Lund,', 3, /staff/],
    ['a staff position', 'Name,Position\nRen Abe,SS\nKai Lund,Player/Coach\nPat,Coach', 4, /staff/],
    ['a staff section', 'Coaches\nPat Lee\nPlayers\nRen Abe\nKai Lund', 2, /staff/],
    ['a title before a blank line', 'Hawks\n\n4 Ren Abe\n15 Kai Lund', 1, /title/],
    ['a title with an age group', 'Hawks 14U\n4 Ren Abe\n15 Kai Lund', 1, /title/],
  ])('are reported for %s', (_, text, expectedRow, expectedReason) => {
    expect(readRoster(text)).toMatchObject({
      entries: [{ name: 'Ren Abe' }, { name: 'Kai Lund' }],
      skipped: [{ row: expectedRow, reason: expect.stringMatching(expectedReason) }],
    });
  });
});

describe('refusals', () => {
  test.each([
    ['Latin-1', Buffer.from(PLAIN, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${PLAIN}`, 'utf16le')],
    ['UTF-16 without its mark', Buffer.from('4 Ren Abe', 'utf16le')],
    ['Shift JIS', Buffer.from([0x8e, 0x52, 0x93, 0x63])],
  ])('%s', async (_, bytes) => {
    const roster = await readRosterFile(fileOf(bytes));
    expect(roster).toMatchObject({
      entries: [],
      refusal: expect.stringMatching(/Save it as UTF-8/),
    });
  });

  test('an oversized file is not even opened', async () => {
    const file = { name: 'film.mov', size: 1e9, bytes: () => Promise.reject(new Error('Opened')) };
    expect((await readRosterFile(file)).refusal).toMatch(/limit is 1 MB/);
  });

  test.each([
    ['nothing', '', /No players/],
    ['a header alone', 'Number,Name\n', /No players/],
    ['no names', 'Number,Bats\n4,L', /no column of names/],
    ['throws before bats in a spaced header', 'No Name Throws Bats\n4 Ren R L', /throws before/],
    ['a long line without a header', 'x'.repeat(1001), /over 1,000 characters/],
    ['a backup', '{"version":1}', /not a roster list/],
    ['501 players', Array.from({ length: 501 }, (_, n) => `${n} Ren`).join('\n'), /limit is 500/],
    ['an endless row', 'x'.repeat(20_001), /Row 1 is over/],
  ])('%s', (_, text, message) => expect(readRoster(text).refusal).toMatch(message));
});

describe("GameChanger's export", () => {
  const BATTING = { plateAppearances: 100, hits: 38, homeRuns: 0, strikeouts: 4, steals: 24 };
  const lines = GAMECHANGER.slice(1).split('\n');

  test.each([
    ['as it comes', GAMECHANGER],
    ['without its first row', lines.slice(1).join('\n')],
    ['with its columns reversed', lines.map((line) => line.split(',').reverse().join()).join('\n')],
  ])('gives the batting columns, not the pitching ones, %s', (_, text) => {
    const roster = readRoster(text);
    expect(brief(roster)).toEqual(PLAYERS.map(([name, number]) => [name, number, null, null]));
    expect(roster.skipped).toEqual([]);
    expect(roster.entries[0].batting).toMatchObject(BATTING);
  });

  test('keeps a player whose figures cannot be true, without them', () => {
    const [entry] = readRoster(GAMECHANGER.replace('"88"', '"8"')).entries;
    expect(entry).toMatchObject({ name: 'Ren Abe', batting: null });
  });
});
