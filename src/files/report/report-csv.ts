import { shortBasesName } from '../../baseball/bases/names';
import { eraLabel, inningsPitched } from '../../baseball/format';
import { OUTCOME_NAMES, UNIT_NAMES, verdictOf } from '../../baseball/report/calls';
import type { Moment } from '../../baseball/report/moments';
import type { Report, ReportedCall } from '../../baseball/report/report';
import type { Batter, Credit, Pitcher, TeamReport } from '../../baseball/report/team-report';
import { ROLE_NAMES, ROLES } from '../../baseball/report/win-credit';
import { BATTING_HEADINGS, PITCHING_HEADINGS } from '../../baseball/stats/headings';
import { earnedRunAverage } from '../../baseball/stats/rates';
import { BATTING_COUNTS, PITCHING_COUNTS } from '../../baseball/stats/record';
import { TACTIC_NAMES } from '../../baseball/tactics/names';
import type { Basis } from '../../baseball/vocabulary';
import { rounded, toCsv, type CsvCell, type CsvRow } from '../csv';

type Column<Row> = [heading: string | number, cell: (row: Row) => CsvCell];
type OfTeam<Row> = Row & { team: string };

const points = (chance: number | null) => (chance === null ? null : rounded(chance * 100, 1));
const onBasis = (value: number, basis: Basis) =>
  basis === 'runs' ? rounded(value, 2) : points(value);

const counts = <Count extends string>(all: readonly Count[], headings: Record<Count, string>) =>
  all.map((count): Column<{ line: Record<Count, number> }> => [
    headings[count],
    ({ line }) => line[count],
  ]);

const GAME: Column<Report>[] = [
  ['Date', ({ date }) => date],
  ['Team', ({ teams }) => teams.us.name],
  ['Opponent', ({ teams }) => teams.them.name],
  ['Status', ({ standing }) => standing],
  ['Result', ({ headline }) => headline],
];

const lineScoreColumns = ({ innings }: TeamReport): Column<TeamReport>[] => [
  ['Team', ({ name }) => name],
  ...innings.map((_, at): Column<TeamReport> => [at + 1, (team) => team.innings[at] ?? null]),
  ['R', ({ runs }) => runs],
  ['H', ({ hits }) => hits],
  ['E', ({ errors }) => errors],
  ['LOB', ({ leftOnBase }) => leftOnBase],
];

const WHO: Column<OfTeam<Batter | Pitcher | Credit>>[] = [
  ['Team', ({ team }) => team],
  ['Number', ({ number }) => number],
  ['Player', ({ name }) => name],
];

const BATTING: Column<OfTeam<Batter>>[] = [
  ...WHO,
  ['Order', ({ slot }) => (slot === null ? null : slot + 1)],
  ['Positions', ({ positions }) => positions.join(' ')],
  ...counts(BATTING_COUNTS, BATTING_HEADINGS),
];

const pitchingColumns = (eraInnings: number): Column<OfTeam<Pitcher>>[] => [
  ...WHO,
  ['IP', ({ line }) => Number(inningsPitched(line.outs))],
  [eraLabel(eraInnings), ({ line }) => rounded(earnedRunAverage(line, eraInnings), 2)],
  ...counts(PITCHING_COUNTS, PITCHING_HEADINGS),
];

const CALLS: Column<ReportedCall>[] = [
  ['Inning', ({ situation }) => situation.inning],
  ['Half', ({ situation }) => situation.half],
  ['Outs', ({ situation }) => situation.outs],
  ['Bases', ({ situation }) => shortBasesName(situation.bases)],
  ['Balls', ({ situation }) => situation.balls],
  ['Strikes', ({ situation }) => situation.strikes],
  ['Lead', ({ situation }) => situation.lead],
  ['Player', ({ who }) => who.name],
  ['Call', ({ tactic }) => TACTIC_NAMES[tactic]],
  ['Share %', ({ shown, tactic }) => shown.tactics[tactic]?.share ?? null],
  ['Success chance %', ({ shown }) => points(shown.successChance)],
  ['Best option', ({ options: [best] }) => (best ? TACTIC_NAMES[best.tactic] : null)],
  ['Best share %', ({ options: [best] }) => best?.share ?? null],
  ['Gain over best other option', ({ edge, shown }) => onBasis(edge, shown.basis)],
  ['Measured in', ({ shown }) => UNIT_NAMES[shown.basis]],
  ['Outcome', ({ outcome }) => OUTCOME_NAMES[outcome]],
  ['Verdict', verdictOf],
  ['Play', ({ play }) => play],
];

const CREDITS: Column<OfTeam<Credit>>[] = [
  ...WHO,
  ...ROLES.map((role): Column<Credit> => [ROLE_NAMES[role], (credit) => points(credit[role])]),
  ['Total', ({ total }) => points(total)],
];

const FLOW: Column<Moment>[] = [
  ['Situation', ({ situation }) => situation],
  ['Play', ({ play }) => play],
  ['Score', ({ score }) => score],
  ['Win expectancy %', ({ chance }) => points(chance)],
  ['Change', ({ change }) => points(change)],
];

const section = <Row>(title: string, columns: Column<Row>[], rows: readonly Row[]): CsvRow[] => [
  [title],
  columns.map(([heading]) => heading),
  ...rows.map((row) => columns.map(([, cell]) => cell(row))),
  [],
];

/** One table under another, each with its title and its headings. */
export function reportCsv(report: Report, eraInnings: number): string {
  const ofBoth = <Row>(rowsOf: (team: TeamReport) => Row[]) =>
    report.lineScore.flatMap((team) => rowsOf(team).map((row) => ({ ...row, team: team.name })));
  const batters = ofBoth((team) => team.batters);
  const pitchers = ofBoth((team) => team.pitchers);
  const credits = ofBoth((team) => team.credits);

  return toCsv([
    ...section('Game', GAME, [report]),
    ...section('Line score', lineScoreColumns(report.teams.us), report.lineScore),
    ...section('Batting', BATTING, batters),
    ...section('Pitching', pitchingColumns(eraInnings), pitchers),
    ...section('Calls', CALLS, report.calls),
    ...section('Win probability added', CREDITS, credits),
    ...section('Win expectancy', FLOW, report.flow),
  ]);
}
