import { dayWithYear, type Day } from '../../baseball/day';
import { counted } from '../../baseball/format';
import { resultText, type GameResult } from '../../baseball/season/results';
import {
  MEETINGS_LISTED,
  type ScoutedPlayer,
  type ScoutingSheet,
} from '../../baseball/season/scouting';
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

/** Heights in points. The room is that of both tables' rows on Letter, the shorter paper. */
const HEIGHT = { room: 448, row: 14, noteLine: 10 };
const MOST_ROWS = Math.floor(HEIGHT.room / HEIGHT.row);
/** When not everyone fits, pitchers are sure of this many rows. */
const PITCHER_ROWS = 10;

/** Keeps the sheet to one page: first by shortening notes, then by dropping the least seen players. */
function fitToPage({ hitters, pitchers }: ScoutingSheet) {
  const pitcherRows = Math.min(pitchers.length, Math.max(PITCHER_ROWS, MOST_ROWS - hitters.length));
  const hitterRows = Math.min(hitters.length, MOST_ROWS - pitcherRows);
  const rows = [...hitters.slice(0, hitterRows), ...pitchers.slice(0, pitcherRows)];
  const notes = rows.filter(({ player }) => player.notes.trim() !== '').length;
  const spareLines = (HEIGHT.room - rows.length * HEIGHT.row) / HEIGHT.noteLine;
  return { hitterRows, pitcherRows, noteLines: 1 + Math.floor(spareLines / Math.max(1, notes)) };
}

const styleFor = (noteLines: number) => css`
  h1 {
    overflow: hidden;
    max-height: 1.1em;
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
    padding: 1.5pt 3.5pt;
    font-size: 8.5pt;
    line-height: ${HEIGHT.noteLine}pt;
    vertical-align: top;
  }
  .data td:first-child {
    width: 22%;
    max-width: 0;
    overflow: hidden;
    font-weight: 700;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  .data :is(td, th):last-child {
    width: 35%;
    padding-left: 9pt;
  }
  .remarks {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: ${noteLines};
  }
`;

const NOTES = {
  title: 'Notes',
  isWords: true,
  text: ({ player }: ScoutedPlayer) => html`<div class="remarks">${player.notes}</div>`,
};

interface Section {
  title: string;
  key: string;
  columns: ScoutingColumn[];
  players: ScoutedPlayer[];
  rows: number;
}

function section({ title, key, columns, players, rows }: Section) {
  const more = players.length > rows && `${players.length - rows} more in the app.`;
  return html`<h2>
      ${title} <span class="note">${rows > 0 ? key : 'None known yet.'} ${more}</span>
    </h2>
    ${rows > 0 && printTable([...columns, NOTES], players.slice(0, rows))}`;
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
  const { hitterRows, pitcherRows, noteLines } = fitToPage(sheet);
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
    style: styleFor(noteLines),
    body: [
      html`<div class="columns figures">${figures}</div>`,
      html`<div class="columns meetings">${meetings}</div>`,
      section({
        title: 'Hitters',
        key: HITTER_KEY,
        columns: hitterColumns(),
        players: sheet.hitters,
        rows: hitterRows,
      }),
      section({
        title: 'Pitchers',
        key: PITCHER_KEY,
        columns: pitcherColumns(eraInnings),
        players: sheet.pitchers,
        rows: pitcherRows,
      }),
    ],
  });
}
