import { ordinal } from '../../baseball/format';
import { fullName } from '../../baseball/player-names';
import type { ScorecardColumn, ScorecardLine } from '../../baseball/report/scorecard';
import type { TeamReport } from '../../baseball/report/team-report';
import type { Trip } from '../../baseball/report/trips';
import { css, html, type Html } from '../html';
import { printDiamond } from './print-diamond';

/** More than this, and the boxes are too small to read on an upright page. */
const MOST_COLUMNS_ON_A_PAGE = 11;

/** In millimetres. A long lineup gets shorter boxes, and past the shortest runs on to another page. */
const BOX_HEIGHT = { tallest: 20, shortest: 12, allTogether: 180 };

export const SCORECARD_STYLE = css`
  .scorecard {
    width: calc(100% - 1pt);
    margin: 8pt 0 6pt;
    table-layout: fixed;
  }
  .scorecard th,
  .scorecard td {
    padding: 0;
    border: 0.5pt solid var(--outline);
    text-align: center;
  }
  .scorecard thead th,
  .scorecard .totals > * {
    padding: 2.5pt 0;
    background: var(--ground);
  }
  .scorecard .slot {
    width: 6mm;
  }
  .scorecard tr .players {
    width: 44mm;
    padding: 1pt 4pt;
    font-size: 8.5pt;
    line-height: 1.2;
    text-align: left;
  }
  .scorecard .players div + div {
    margin-top: 1.5pt;
  }
  .scorecard .display {
    font-size: 12pt;
  }
  .scorecard .diamond .display {
    font-size: 17px;
  }
  .scorecard .new-batter {
    border-left: 2.5pt solid var(--ink);
  }
  .scorecard .new-pitcher {
    border-top: 2.5pt solid var(--ink);
  }
`;

const LEGEND = html`<p class="note">
  A filled diamond is a run, a circled number an out, and each dot at the top a run batted in. The
  count is that before the last pitch. Beside a base path stands what moved the runner: the batter’s
  place in the order, SB stolen base, CS caught stealing, PO pickoff, WP wild pitch, PB passed ball,
  BK balk, DI indifference, E error, TH on the throw. GO, FO and LO are ground, fly and line outs,
  or G6, F8 and L4 where the fielder was noted. TB is a tiebreak runner, and ? a runner put on base
  by a correction. A ring on a base marks a pinch or courtesy runner, a heavy left edge a new
  batter, and a heavy top edge a new pitcher.
</p>`;

function playerLine(line: ScorecardLine): Html {
  const { positions, enteredInning } = line;
  const since = enteredInning === null ? [] : [`in ${ordinal(enteredInning)}`];
  return html`<div>
    <span class="${enteredInning === null && 'strong'}">${fullName(line)}</span>
    <span class="note">${[positions.join('/'), ...since].filter(Boolean).join(', ')}</span>
  </div>`;
}

const tripBox = (trip: Trip | undefined) =>
  html`<td class="${trip?.isNewBatter && 'new-batter'} ${trip?.isNewPitcher && 'new-pitcher'}">
    ${printDiamond(trip)}
  </td>`;

function grid(team: TeamReport, columns: readonly ScorecardColumn[]): Html {
  const { slots } = team.scorecard;
  const { tallest, shortest, allTogether } = BOX_HEIGHT;
  const boxHeight = Math.max(shortest, Math.min(tallest, allTogether / slots.length));
  const columnsOf = (inning: number, among = columns) => among.filter((c) => c.inning === inning);
  const hitsIn = (inning: number) =>
    columnsOf(inning, team.scorecard.columns).flatMap(({ trips }) => trips.filter((t) => t.isHit));

  const byInning = (title: string, figureOf: (inning: number) => string | number | undefined) =>
    html`<tr class="totals">
      <td class="slot"></td>
      <td class="players label">${title}</td>
      ${[...new Set(columns.map(({ inning }) => inning))].map(
        (inning) =>
          html`<td class="display" colspan="${columnsOf(inning).length}">${figureOf(inning)}</td>`,
      )}
    </tr>`;
  const rows = slots.map(
    (players, slot) =>
      html`<tr>
        <td class="display">${slot + 1}</td>
        <td class="players">${players.map(playerLine)}</td>
        ${columns.map(({ trips }) => tripBox(trips.find((trip) => trip.slot === slot)))}
      </tr>`,
  );

  return html`<table
      class="scorecard"
      aria-label="${team.name} scorecard"
      style="--box-height: ${boxHeight}mm"
    >
      <thead>
        ${byInning('Inning', (inning) => inning)}
      </thead>
      <tbody>
        ${rows}${byInning('Runs', (inning) => team.inningMarks[inning - 1])}
        ${byInning('Hits', (inning) => (team.innings[inning - 1] === null ? '' : hitsIn(inning).length))}
      </tbody>
    </table>
    ${LEGEND}`;
}

/** A team's scorecard, a grid for each page that its innings need. */
export function printScorecard(team: TeamReport): Html[] {
  const { columns } = team.scorecard;
  const pages = Math.ceil(columns.length / MOST_COLUMNS_ON_A_PAGE);
  const perPage = Math.ceil(columns.length / pages);
  return Array.from({ length: pages }, (_, page) =>
    grid(team, columns.slice(page * perPage, (page + 1) * perPage)),
  );
}
