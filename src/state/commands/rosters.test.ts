import { expect, it } from 'vitest';
import { testLineup, testSetup } from '../../baseball/scoring/testing/play';
import { unknownLineup } from '../../baseball/scoring/placeholders';
import { league, player, recorded, shortWin, team } from '../../storage/testing/data';
import { appWith, openApp, succeed } from '../testing/app';

it.each(["Robert'); DROP TABLE records;--", '\uFFFDMori', '森 晴 ⚾', '$tableName', 'a\u0000b'])(
  'keeps the name %j over a restart',
  async (name) => {
    const app = await openApp();
    await succeed(app.saveTeam(team('t', name, { isOwn: true }), [player('p', 't', name)]));
    const { catalog } = await openApp(app.database);
    expect(catalog.teams.get().get('t')).toEqual(team('t', name, { isOwn: true }));
    expect(catalog.players.get().get('p')).toEqual(player('p', 't', name));
  },
);

it('saves no part of a roster that has one bad player, and says why', async () => {
  const app = await openApp();
  await app.saveTeam(team('t', 'Herons'), [player('p', 't'), player('q', 't', ' ')]);
  expect(app.toasts).toEqual(['Not saved. Give the player a name.']);
  expect((await openApp(app.database)).catalog.teams.get().size).toBe(0);
});

it('keeps the identity of the players that a save leaves alone', async () => {
  const app = await appWith(league());
  const before = app.catalog.players.get();
  await app.savePlayers([player('us1', 'our-team', 'Renamed')]);
  expect(app.catalog.players.get().get('us1').name).toBe('Renamed');
  expect(app.catalog.players.get().get('us2')).toBe(before.get('us2'));
});

it('archives a player whom a game names, deletes one whom none does, and restores', async () => {
  const app = await appWith(league(recorded('g')));
  expect(await succeed(app.deletePlayer('us9'))).toBe('archived');
  expect(await succeed(app.deletePlayer('usBench'))).toBe('deleted');
  expect(app.catalog.players.get().get('us9').archived).toBe(true);
  expect(app.catalog.players.get().has('usBench')).toBe(false);
  await app.restorePlayer('us9');
  expect(app.catalog.players.get().get('us9').archived).toBe(false);
});

it('deletes a team with its players only once no game uses it', async () => {
  const app = await appWith(league(recorded('g')));
  await app.deleteTeam('their-team');
  expect(app.toasts).toEqual(['This team is used in 1 game, so it cannot be deleted.']);
  await app.deleteGame('g');
  await succeed(app.deleteTeam('their-team'));
  expect(JSON.stringify(app.database.rows())).not.toContain('their-team');
});

it('keeps a team that Undo could bring back into a game', async () => {
  const app = await appWith(league(recorded('g')));
  await app.saveTeam(team('third', 'Foxes'));
  const lineups = { us: testLineup('us'), them: unknownLineup() };
  const setup = testSetup({ opponentTeamId: 'third', lineups });
  await succeed(app.applyGesture('g', { type: 'editSetup', setup }));
  expect((await app.deleteTeam('their-team')).ok).toBe(false);
});

it('removes the sample season and leaves every real row as it was', async () => {
  const app = await appWith(league(shortWin('real')));
  const before = app.database.rows();
  const lineups = { us: unknownLineup(), them: unknownLineup() };
  const setup = { ourTeamId: 's1', opponentTeamId: 's2', lineups, rules: { innings: 1 } };
  await succeed(
    app.addDataSet({
      teams: ['s1', 's2'].map((id) => team(id, id, { isSample: true })),
      players: [player('made-up', 's1')],
      games: [recorded('sample', 'HR K*6', setup)],
    }),
  );
  await app.createGame(testSetup({ ...setup, opponentTeamId: 'their-team' }), 'live');
  expect(app.toasts).toEqual(['Not saved: the game has a sample team playing a real one.']);

  await succeed(app.removeSample());
  expect(app.database.rows()).toEqual(before);
  expect([...app.catalog.headers.get().keys()]).toEqual(['real']);
});
