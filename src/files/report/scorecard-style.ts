import { css } from '../html';

export const SCORECARD_STYLE = css`
  .scorecard {
    width: calc(100% - 1pt);
    margin: 8pt 0 5pt;
    table-layout: fixed;
    font-size: 8.5pt;
    line-height: 1.15;
  }
  .scorecard th,
  .scorecard td {
    padding: 0;
    border: 0.5pt solid var(--outline);
    text-align: center;
  }
  .scorecard .totals > * {
    padding: 1.5pt 0;
    background: var(--ground);
  }
  .scorecard .slot {
    width: 5mm;
  }
  .scorecard tr .players {
    width: 40mm;
    padding: 1pt 3pt;
    text-align: left;
  }
  .scorecard .players .note {
    display: inline-block;
  }
  .scorecard .player-total {
    width: 5.5mm;
    letter-spacing: 0;
  }
  .scorecard .display {
    font-size: 11pt;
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
  .pitchers-faced {
    margin-bottom: 4pt;
    font-size: 8.5pt;
  }
  .legend {
    font-size: 7pt;
  }
`;
