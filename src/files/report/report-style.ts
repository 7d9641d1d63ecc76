import { css } from '../html';

export const REPORT_STYLE = css`
  h2 .note {
    margin-left: 4pt;
    font:
      8pt Text,
      sans-serif;
  }
  .line-score {
    margin: 8pt 0 6pt;
  }
  .line-score td {
    font:
      700 13pt Display,
      sans-serif;
  }
  .line-score .figure {
    text-align: center;
  }
  .line-score .words {
    width: 22%;
    min-width: 28mm;
  }
  .line-score td.strong {
    background: var(--accent-soft);
  }
  .key-plays td:first-child {
    width: 18pt;
  }
  .rank {
    display: block;
    width: 12pt;
    border: 0.7pt solid var(--ink);
    border-radius: 50%;
    background: var(--accent);
    font:
      700 8pt/10.6pt Text,
      sans-serif;
    text-align: center;
  }
  .teams {
    font-size: 8.5pt;
  }
  .teams .data td {
    padding-top: 1.3pt;
    padding-bottom: 1.3pt;
  }
  .teams p {
    margin: 3pt 3.5pt 7pt;
  }
  .teams .figure {
    width: 16pt;
  }
  .calls td {
    padding: 4pt 3.5pt;
    vertical-align: top;
  }
  .calls th {
    width: 29%;
  }
  .calls th:last-child {
    width: 42%;
  }
  .option {
    display: grid;
    grid-template-columns: 1fr 22pt 28pt 8pt;
  }
  .credit {
    margin-top: 8pt;
    font-size: 6.5pt;
    page-break-before: avoid;
  }
  .option.strong {
    color: var(--ink);
  }
`;
