import { dayWithYear, type Day } from '../../baseball/day';
import { counted } from '../../baseball/format';
import { resultText, type GameResult } from '../../baseball/season/results';
import { MEETINGS_LISTED, type ScoutingSheet } from '../../baseball/season/scouting';
import {
  HITTER_KEY,
  hitterColumns,
  PITCHER_KEY,
  pitcherColumns,
  type ScoutingColumn,
} from '../../baseball/season/scouting-columns';
import { css, html } from '../html';
import { printPage } from '../print-page';
import { printTable } from '../print-table';
import {
  estimateTextWidth,
  fitSheetToPage,
  NOTE_LINE_HEIGHT,
  type PrintedRow,
} from './scouting-layout';

/** A longer team name is set in a smaller font, so that two lines fit the same height. */
const MAX_FULL_SIZE_TITLE_WIDTH = 36;
const SMALL_TITLE_STYLE = css`
  h1 {
    font-size: 13pt;
  }
`;

const STYLE = css`
  h1 {
    overflow: hidden;
    max-height: 29pt;
  }
  .figures {
    padding: 6pt 12pt;
    background: var(--ground);
  }
  .figures .display {
    font-size: 20pt;
  }
  .meetings {
    padding: 5pt 12pt 0;
  }
  .meetings > * {
    flex: 0 1 20%;
  }
  h2 .note {
    font-family: Text, sans-serif;
    font-weight: 400;
  }
  .data td {
    padding: 1.5pt 3pt;
    font-size: 8pt;
    line-height: ${NOTE_LINE_HEIGHT}pt;
    vertical-align: top;
  }
  .data th {
    padding: 2pt 3pt;
  }
  .data td:first-child {
    width: 18%;
    max-width: 0;
    overflow: hidden;
    font-weight: 700;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  .data :is(td, th):last-child {
    width: 44%;
    padding-left: 9pt;
  }
  .remarks {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    font-size: 7.5pt;
  }
`;

const NOTES_COLUMN = {
  title: 'Notes',
  isWords: true,
  text: ({ player, noteLineCount }: PrintedRow) =>
    html`<div class="remarks" style="-webkit-line-clamp: ${noteLineCount}">${player.notes}</div>`,
};

interface Section {
  title: string;
  legend: string;
  columns: ScoutingColumn[];
  rows: PrintedRow[];
  /** Includes the players who do not fit on the page. */
  playerCount: number;
}

function renderSection({ title, legend, columns, rows, playerCount }: Section) {
  if (rows.length === 0) return html`<h2>${title} <span class="note">None known yet.</span></h2>`;
  const omitted = playerCount > rows.length && `(${playerCount - rows.length} more in the app)`;
  return html`<h2>${title} <span class="note">${omitted} ${legend}</span></h2>
    ${printTable([...columns, NOTES_COLUMN], rows)}`;
}

interface ScoutingPage {
  teamName: string;
  periodName: string;
  sheet: ScoutingSheet;
  /** Latest first. */
  games: readonly (GameResult & { date: Day })[];
  eraInnings: number;
}

export function scoutingPage({ teamName, periodName, sheet, games, eraInnings }: ScoutingPage) {
  const { hitterRows, pitcherRows } = fitSheetToPage(sheet);
  const figures = sheet.figures.map(
    ({ label, value, note }) =>
      html`<div>
        <div class="label">${label}</div>
        <div class="display">${value}</div>
        <div class="note">${note}</div>
      </div>`,
  );
  const meetings = games.slice(0, MEETINGS_LISTED).map(
    (game) =>
      html`<div>
        <div class="strong">${resultText(game)}</div>
        <div class="note">${dayWithYear(game.date)}</div>
      </div>`,
  );

  return printPage({
    kicker: 'Scouting sheet',
    title: teamName,
    subtitle: `${periodName} · ${counted(games.length, 'game')} against us`,
    style: [STYLE, estimateTextWidth(teamName) > MAX_FULL_SIZE_TITLE_WIDTH && SMALL_TITLE_STYLE],
    body: [
      html`<div class="columns figures">${figures}</div>`,
      html`<div class="columns meetings">${meetings}</div>`,
      renderSection({
        title: 'Hitters',
        legend: HITTER_KEY,
        columns: hitterColumns(),
        playerCount: sheet.hitters.length,
        rows: hitterRows,
      }),
      renderSection({
        title: 'Pitchers',
        legend: PITCHER_KEY,
        columns: pitcherColumns(eraInnings),
        playerCount: sheet.pitchers.length,
        rows: pitcherRows,
      }),
    ],
  });
}
