import { longDay } from '../../baseball/day';
import { RETROSHEET_CREDIT } from '../../baseball/expectancy/credit';
import { gain } from '../../baseball/format';
import { fullName } from '../../baseball/player-names';
import { BATTING_COLUMNS, lineScoreColumns, pitchingColumns } from '../../baseball/report/columns';
import type { Moment } from '../../baseball/report/moments';
import type { Decision, Report } from '../../baseball/report/report';
import type { BoxNote, Credit, TeamReport } from '../../baseball/report/team-report';
import { ROLE_NAMES, ROLES } from '../../baseball/report/win-credit';
import { CREDIT_NOTE, pitchingDay, swingName } from '../../baseball/report/words';
import { html, type Content } from '../html';
import { masthead, printPage } from '../print-page';
import { printTable, type PrintColumn } from '../print-table';
import { printCalls } from './print-calls';
import { CHART_STYLE, printChart } from './print-chart';
import { DIAMOND_STYLE } from './print-diamond';
import { printScorecard } from './print-scorecard';
import { REPORT_STYLE } from './report-style';
import { SCORECARD_STYLE } from './scorecard-style';

interface PageOptions {
  eraInnings: number;
  /** Which expectancy tables are in use. */
  tables: string;
}

const decision = ({ title, pitcher }: Decision) =>
  html`<div>
    <span class="label">${title}</span> <span class="strong">${fullName(pitcher)}</span>
    <div class="note">${pitchingDay(pitcher.line)}</div>
  </div>`;

const result = ({ teams, lineScore, decisions }: Report) =>
  html`<div class="line-score">${printTable(lineScoreColumns(teams.us), lineScore)}</div>
    <div class="columns">${decisions.map(decision)}</div>`;

const keyPlayColumns = (plays: Moment[]): PrintColumn<Moment>[] => [
  { title: '', text: (play) => html`<span class="rank">${plays.indexOf(play) + 1}</span>` },
  {
    title: 'Key plays',
    text: ({ play, situation, score }) =>
      html`${play}
        <div class="note">${situation} · ${score}</div>`,
    isWords: true,
  },
  { title: 'Our chance', text: swingName },
  {
    title: 'Points',
    text: ({ change }) =>
      html`<span class="${change > 0 ? 'good' : 'bad'}">${gain(change, 'wins')}</span>`,
    isStrong: true,
  },
];

const story = (report: Report, tables: string) =>
  html`<h2>Win expectancy <span class="note">Our chance after each play · ${tables}</span></h2>
    ${printChart(report)}
    <div class="key-plays">${printTable(keyPlayColumns(report.keyPlays), report.keyPlays)}</div>`;

const points = (added: number | null) => added !== null && gain(added, 'wins');

const CREDIT_COLUMNS: PrintColumn<Credit>[] = [
  { title: 'Player', text: fullName },
  ...ROLES.map((role) => ({
    title: ROLE_NAMES[role],
    text: (credit: Credit) => points(credit[role]),
  })),
  { title: 'Total', text: ({ total }) => points(total), isStrong: true },
];

const notes = (all: BoxNote[]) =>
  html`<p class="note">${all.map(({ label, text }) => html`<b>${label}:</b> ${text}. `)}</p>`;

/** Two teams' tables stand side by side, so each one's first heading is its team. */
const headed = <Row>(title: string, columns: PrintColumn<Row>[]) =>
  columns.map((column, index) => (index === 0 ? { ...column, title } : column));

function teamTables({ teams: { us, them } }: Report, eraInnings: number) {
  const both = (title: Content, tableOf: (team: TeamReport) => Content) =>
    html`<section class="together">
      <h2>${title}</h2>
      <div class="columns teams">
        ${[us, them].map((team) => html`<div>${tableOf(team)}</div>`)}
      </div>
    </section>`;

  return [
    both('Batting', (team) => [
      printTable(headed(team.name, BATTING_COLUMNS), team.batters, team.battingTotals),
      notes(team.battingNotes),
    ]),
    both('Pitching', (team) => [
      printTable(
        headed(team.name, pitchingColumns(eraInnings)),
        team.pitchers,
        team.pitchingTotals,
      ),
      notes(team.pitchingNotes),
    ]),
    both(html`Win probability added <span class="note">${CREDIT_NOTE}</span>`, (team) =>
      printTable(headed(team.name, CREDIT_COLUMNS), team.credits),
    ),
  ];
}

const scorecards = ({ teams: { us, them }, title, date }: Report) =>
  [us, them].flatMap((team) => {
    const heading = {
      kicker: `Scorecard · ${title}`,
      title: team.name,
      subtitle: longDay(date),
    };
    return printScorecard(team).map(
      (grid) => html`<section class="new-page">${masthead(heading)}${grid}</section>`,
    );
  });

/** The whole report as a document to print. */
export const reportPage = (report: Report, { eraInnings, tables }: PageOptions): string =>
  printPage({
    kicker: `Game report · ${report.standing}`,
    title: report.headline,
    subtitle: longDay(report.date),
    style: [REPORT_STYLE, CHART_STYLE, SCORECARD_STYLE, DIAMOND_STYLE],
    body: [
      result(report),
      story(report, tables),
      report.calls.length > 0 && printCalls(report.calls),
      teamTables(report, eraInnings),
      html`<p class="note credit">
        Win expectancy is built from MLB play-by-play. ${RETROSHEET_CREDIT}
      </p>`,
      scorecards(report),
    ],
  });
