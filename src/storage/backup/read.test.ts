import { expect, it } from 'vitest';
import { league, shortWin } from '../testing/data';
import { readBackup } from './read';
import { writeBackup } from './write';

const SOUND = writeBackup(league(shortWin('one'), shortWin('two')));
const changed = (from: string | RegExp, to: string) => SOUND.replace(from, to);

async function causeOfRefusal(file: string | Uint8Array) {
  const backup = readBackup(typeof file === 'string' ? new TextEncoder().encode(file) : file);
  return backup.then(({ games }) => games.forEach((read) => read())).catch(({ detail }) => detail);
}

it.each([
  ['is empty', '', 'The file is empty.'],
  ['is a roster', 'Name,Number\nMori,7', 'not a backup from this app'],
  ['is other JSON', '{"version":1}', 'not a backup from this app'],
  ['is UTF-16', Buffer.from(`\uFEFF${SOUND}`, 'utf16le'), 'not UTF-8'],
  ['is cut in its players', SOUND.slice(0, 900), 'cut short'],
  ['is cut in a game', SOUND.slice(0, -200), 'cut short'],
  ['is cut between games', SOUND.slice(0, SOUND.indexOf('{"id":"two"')), 'cut short'],
  ['is newer', changed('"version":1', '"version":2'), 'from a newer release'],
  ['is deeply nested', '['.repeat(1_000_000), 'nested too deeply'],
  ['has a bad setting', changed('"hs"', '"pro"'), 'damaged at settings.leagueLevel'],
  ['has a wrong type', changed('"Millers"', '7'), 'Team 2 of the backup is damaged at name'],
  ['repeats a player', changed('"id":"us2"', '"id":"us1"'), 'Player 2 of the backup repeats'],
  ['repeats a game', changed('"id":"two"', '"id":"one"'), 'Game 2 of the backup repeats'],
  ['has SQL for an id', changed('"id":"two"', `"id":"x' OR 1"`), 'only letters, digits'],
  [
    'lacks a team',
    changed('"id":"their-team"', '"id":"x"'),
    'a team that the backup does not hold',
  ],
  ['lacks a player', changed('"id":"us2"', '"id":"x"'), 'names a player who does not exist'],
  ['has a bad play', changed('"homeRun"', '"homer"'), 'Game 1 of the backup is damaged at [4]'],
  ['has a game without a setup', changed(/"journal":.*\]/, '"journal":[]'), 'begin with its setup'],
  ['has a journal of numbers', changed(/"journal":.*\]/, '"journal":[0,9]'), 'damaged at [0]'],
])('names the cause when a file %s', async (_, file, cause) => {
  expect(await causeOfRefusal(file)).toContain(cause);
});

it('finds no fault in the file that those were made from', async () => {
  expect(await causeOfRefusal(SOUND)).toBeUndefined();
});
