import { ordinal } from '../../baseball/format';
import { fullName } from '../../baseball/player-names';
import type {
  ScorecardColumn,
  ScorecardLine,
  ScorecardPitcher,
} from '../../baseball/report/scorecard';
import type { TeamReport } from '../../baseball/report/team-report';
import type { Trip } from '../../baseball/report/trips';
import { BATTING_HEADINGS } from '../../baseball/stats/headings';
import type { BattingLine } from '../../baseball/stats/record';
import { html, type Content, type Html } from '../html';
import { printDiamond } from './print-diamond';
import { paginateColumns } from './scorecard-pages';

const GRID_HEIGHT_MM = 168;
const MAX_BOX_HEIGHT_MM = 18;
const MIN_BOX_HEIGHT_MM = 12;

const PLAYER_TOTALS = ['atBats', 'runs', 'hits', 'rbi'] as const;

const LEGEND = html`<p class="note legend">
  A filled diamond is a run (U: unearned), a circled number an out, and each dot at the top a run
  batted in. The count is that before the last pitch. Beside a base path stands what moved the
  runner: the batter’s place in the order, SB stolen base, CS caught stealing, PO pickoff, WP wild
  pitch, PB passed ball, BK balk, DI indifference, E error, TH on the throw. A barred path shows a
  runner put out after leaving that base. GO, FO and LO are ground, fly and line outs, or G6, F8 and
  L4 where the fielder was noted. TB is a tiebreak runner, and ? a runner put on base by a
  correction. A ring on a base marks a pinch or courtesy runner, a heavy left edge a new batter, and
  a heavy top edge a new pitcher. AB, R, H and RBI are for the whole game.
</p>`;

/** Shrinks the boxes to fit one page. If that would make them illegible, the rows span pages. */
function getBoxHeight(slotCount: number): number {
  const fittedHeight = Math.min(MAX_BOX_HEIGHT_MM, GRID_HEIGHT_MM / slotCount);
  return fittedHeight < MIN_BOX_HEIGHT_MM ? MAX_BOX_HEIGHT_MM : fittedHeight;
}

function printPlayerCell(player: ScorecardLine): Html {
  const { positions, enteredInning } = player;
  const details = [positions.join('/'), enteredInning !== null && `in ${ordinal(enteredInning)}`];
  return html`<td class="players">
    <span class="${enteredInning === null && 'strong'}">${fullName(player)}</span>
    <span class="note">${details.filter(Boolean).join(', ')}</span>
  </td>`;
}

const printTotalCells = (line: BattingLine | null) =>
  PLAYER_TOTALS.map((count) => html`<td>${line?.[count]}</td>`);

const printTripCell = (trip: Trip | undefined, rowSpan: number) =>
  html`<td
    rowspan="${rowSpan}"
    class="${trip?.isNewBatter && 'new-batter'} ${trip?.isNewPitcher && 'new-pitcher'}"
  >
    ${printDiamond(trip)}
  </td>`;

/** One row for each player of `slot`. The slot number and the boxes span all of them. */
function printSlot(players: ScorecardLine[], slot: number, columns: ScorecardColumn[]): Html {
  const slotCell = html`<td class="display" rowspan="${players.length}">${slot + 1}</td>`;
  const tripCells = columns
    .map(({ trips }) => trips.find((trip) => trip.slot === slot))
    .map((trip) => printTripCell(trip, players.length));
  const rows = players.map(
    (player, index) =>
      html`<tr>
        ${index === 0 && slotCell}${printPlayerCell(player)}${index === 0 && tripCells}
        ${printTotalCells(player.line)}
      </tr>`,
  );
  return html`<tbody class="together">
    ${rows}
  </tbody>`;
}

function printInningCells(
  title: string,
  columns: ScorecardColumn[],
  getValue: (inning: number) => Content,
): Html {
  const innings = columns.map(({ inning }) => inning);
  const cells = [...new Set(innings)].map((inning) => {
    const columnSpan = innings.filter((other) => other === inning).length;
    return html`<td class="display" colspan="${columnSpan}">${getValue(inning)}</td>`;
  });
  return html`<td class="slot"></td>
    <td class="players label">${title}</td>
    ${cells}`;
}

function printFooterRows(team: TeamReport, columns: ScorecardColumn[]): Html[] {
  const getTotals = (inning: number) =>
    team.scorecard.inningTotals.find((totals) => totals.inning === inning);
  const teamTotalCells = PLAYER_TOTALS.map(
    (count) => html`<td class="display" rowspan="4">${team.battingTotals.line[count]}</td>`,
  );
  const rows = [
    [printInningCells('Runs', columns, (inning) => team.inningMarks[inning - 1]), teamTotalCells],
    printInningCells('Hits', columns, (inning) => getTotals(inning)?.hits),
    printInningCells('Fielders’ errors', columns, (inning) => getTotals(inning)?.errors),
    printInningCells('Left on base', columns, (inning) => getTotals(inning)?.leftOnBase),
  ];
  return rows.map(
    (cells) =>
      html`<tr class="totals">
        ${cells}
      </tr>`,
  );
}

function formatPitcher(pitcher: ScorecardPitcher, index: number): string {
  const firstBatter = `${ordinal(pitcher.inning)}, batter ${pitcher.slot + 1}`;
  return index === 0 ? fullName(pitcher) : `${fullName(pitcher)} (${firstBatter})`;
}

function printGrid(team: TeamReport, columns: ScorecardColumn[]): Html {
  const { slots, pitchers } = team.scorecard;
  const totalHeadings = PLAYER_TOTALS.map(
    (count) => html`<td class="label player-total">${BATTING_HEADINGS[count]}</td>`,
  );
  const pitcherList = pitchers.map(formatPitcher).join(', ');

  return html`<table
      class="scorecard"
      aria-label="${team.name} scorecard"
      style="--box-height: ${getBoxHeight(slots.length)}mm"
    >
      <thead>
        <tr class="totals">
          ${printInningCells('Inning', columns, String)}${totalHeadings}
        </tr>
      </thead>
      ${slots.map((players, slot) => printSlot(players, slot, columns))}
      <tbody class="together">
        ${printFooterRows(team, columns)}
      </tbody>
    </table>
    ${pitcherList && html`<p class="pitchers-faced"><b>Pitchers faced:</b> ${pitcherList}</p>`}
    ${LEGEND}`;
}

/** One grid for each page of the team's scorecard. */
export const printScorecard = (team: TeamReport): Html[] =>
  paginateColumns(team.scorecard.columns).map((columns) => printGrid(team, columns));
