import { expect, test } from 'vitest';
import { carryOn, play } from '../scoring/testing/play';
import { pitchingColumns } from './columns';
import { reportOf } from './testing/report-of';

const twoInnings = (...steps) => reportOf(carryOn(play('', { rules: { innings: 2 } }), ...steps));
const end = (reason, winner) => ({ type: 'end', reason, winner });

test.each([
  [[''], 'Hawks and Millers are tied 0–0', 'Live · Top 1st', '0 /  '],
  [['K*3 HR'], 'Millers lead Hawks 1–0', 'Live · Bottom 1st', '0 /1 '],
  [['HR', { type: 'suspend' }], 'Hawks lead Millers 1–0', 'Suspended · Top 1st', '1 /  '],
  [['HR K*12'], 'Hawks beat Millers 1–0', 'Final', '10/00'],
  [['K*3 HR K*6'], 'Millers beat Hawks 1–0', 'Final', '00/1X'],
  [['K*15 HR'], 'Millers beat Hawks 1–0 on a walk-off in 3 innings', 'Final/3', '000/001'],
  [['K*12', end('tie')], 'Hawks and Millers tied 0–0', 'Final', '00/00'],
  [['HR K*6', end('called')], 'Hawks beat Millers 1–0 in a called game', 'Final/1', '1 /0 '],
  [['HR', end('forfeit', 'them')], 'Millers beat Hawks by forfeit', 'Final/1', '1 /  '],
])('%j is "%s"', (steps, headline, standing, innings) => {
  const report = twoInnings(...steps);
  const board = report.lineScore.map((team) =>
    team.inningMarks.map((mark) => mark || ' ').join(''),
  );
  expect([report.headline, report.standing, board.join('/')]).toEqual([
    headline,
    standing,
    innings,
  ]);
});

test('only the last point of a finished game tells the score as final', () => {
  const scores = twoInnings('HR K*12').flow.map(({ score }) => score);
  expect([scores[0], ...scores.slice(-2)]).toEqual(['Tied 0–0', 'We lead 1–0', 'We win 1–0']);
});

test('seven outs and two earned runs are 2.1 innings, at the league’s own ERA', () => {
  const [pitcher] = reportOf(play('HR HR K*13')).teams.them.pitchers;
  const row = (innings) =>
    Object.fromEntries(pitchingColumns(innings).map(({ title, text }) => [title, text(pitcher)]));
  expect(row(9)).toMatchObject({ IP: '2.1', ERA: '7.71' });
  expect(row(7)).toMatchObject({ 'ERA/7': '6.00' });
});

test('the notes under a box score name what its columns leave out', () => {
  expect(reportOf(play('1B SB SB HR')).teams.us.battingNotes).toEqual([
    { label: 'HR', text: 'us2' },
    { label: 'SB', text: 'us1 (2)' },
  ]);
});

test('the scorer’s decisions replace the proposed ones', () => {
  const steps = ['HR K*6', { type: 'changePitcher', side: 'us', player: 'closer' }, 'K*6'];
  const decided = (report) =>
    report.decisions.map(({ title, pitcher }) => `${title} ${pitcher.name}`);
  expect(decided(twoInnings(...steps))).toEqual(['Win usP', 'Loss themP', 'Save closer']);
  expect(decided(twoInnings(...steps, { type: 'decide', decisions: { win: 'closer' } }))).toEqual([
    'Win closer',
    'Loss themP',
  ]);
});
