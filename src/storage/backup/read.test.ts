import { expect, it, vi } from 'vitest';
import { league, manyGames, player, shortWin } from '../testing/data';
import { createPickedFile } from '../testing/files';
import { CHUNK_BYTES } from './buffered-reader';
import { findJournalSpans } from './journal-spans';
import { readBackup } from './read';
import { writeBackup } from './write';

const VALID_TEXT = writeBackup(league(shortWin('one'), shortWin('two')));
const replaceText = (from: string | RegExp, to: string) => VALID_TEXT.replace(from, to);

async function readGames(content: string | Uint8Array) {
  const { gameReaders } = await readBackup(createPickedFile(content));
  const games = [];
  for (const readGame of gameReaders) games.push(await readGame());
  return games;
}

it.each([
  ['is empty', '', 'The file is empty.'],
  ['is a roster', 'Name,Number\nMori,7', 'not a backup from this app'],
  ['is other JSON', '{"version":1}', 'not a backup from this app'],
  ['is UTF-16', Buffer.from(`\uFEFF${VALID_TEXT}`, 'utf16le'), '.json file in UTF-8'],
  ['is Latin-1', Buffer.from(replaceText('Millers', 'Müllers'), 'latin1'), 'not UTF-8'],
  ['is a photo', Buffer.from(`\xFF\xD8\xFF${'[{'.repeat(99)}`, 'latin1'), 'not a backup'],
  ['is cut in its players', VALID_TEXT.slice(0, 900), 'cut short'],
  ['is cut in a game', VALID_TEXT.slice(0, -200), 'cut short'],
  ['is cut between games', VALID_TEXT.slice(0, VALID_TEXT.indexOf('{"id":"two"')), 'cut short'],
  ['is newer', replaceText('"version":1', '"version":2'), 'from a newer release'],
  ['has an unknown play', replaceText('"homeRun"', '"homer"'), 'does not know that value.'],
  ['has text for a version', replaceText('"version":1', '"version":"1"'), 'damaged at version'],
  ['is deeply nested', `{"a":${'['.repeat(1_000_000)}`, 'nested too deeply'],
  ['has a 6 MB game', replaceText('"journal":[', `$&${' '.repeat(6e6)}`), '5 MB at most'],
  ['has 10,001 games', `{"games":[${'{"journal":[]},'.repeat(10_001)}`, '10000 games at most'],
  ['has a bad setting', replaceText('"hs"', '"pro"'), 'damaged at settings.leagueLevel'],
  ['has a wrong type', replaceText('"Millers"', '7'), 'Team 2 of the backup is damaged at name'],
  ['repeats a player', replaceText('"id":"us2"', '"id":"us1"'), 'Player 2 of the backup repeats'],
  ['repeats a game', replaceText('"id":"two"', '"id":"one"'), 'Game 2 of the backup repeats'],
  ['has SQL for an id', replaceText('"id":"two"', `"id":"x' OR 1"`), 'only letters, digits'],
  [
    'lacks a team',
    replaceText('"id":"their-team"', '"id":"x"'),
    'a team that the backup does not hold',
  ],
  ['lacks a player', replaceText('"id":"us2"', '"id":"x"'), 'names a player who does not exist'],
  ['has a bad play', replaceText('"homeRun"', '"homer"'), 'Game 1 of the backup is damaged at [4]'],
  [
    'has a game without a setup',
    replaceText(/"journal":.*\]/, '"journal":[]'),
    'begin with its setup',
  ],
  ['has a journal of numbers', replaceText(/"journal":.*\]/, '"journal":[0,9]'), 'damaged at [0]'],
])('names the cause when a file %s', async (_, file, cause) => {
  await expect(readGames(file)).rejects.toMatchObject({ detail: expect.stringContaining(cause) });
});

it('accepts timestamps with a UTC offset', async () => {
  const text = VALID_TEXT.replaceAll('T00:00:00.000Z', 'T05:30:00+05:30');
  const { exportedAt } = await readBackup(createPickedFile(text));
  expect(new Date(exportedAt)).toEqual(new Date(0));
});

it('reads every game of a file that spans several chunks', async () => {
  const games = manyGames(110);
  const text = writeBackup(league(...games));
  expect(text.length).toBeGreaterThan(2 * CHUNK_BYTES);
  expect(JSON.stringify(await readGames(text))).toBe(JSON.stringify(games));
});

it('never asks the device for more than one chunk', async () => {
  const file = createPickedFile(writeBackup(league(...manyGames(110))));
  const readRange = vi.fn(file.readRange);
  await readBackup({ readRange });
  const lengths = readRange.mock.calls.map(([start, end]) => end - start);
  expect(Math.max(...lengths)).toBe(CHUNK_BYTES);
});

it('finds the same journals wherever a chunk ends', async () => {
  const players = [player('p', 'our-team', '森 \\"[[{\\')];
  const file = createPickedFile(writeBackup({ ...league(shortWin('one')), players }));
  const expected = await findJournalSpans(file);
  expect(expected.spans).toHaveLength(1);
  expect(await findJournalSpans(file, 1)).toEqual(expected);
});
