import { css } from './html';
import fonts from './print-fonts.json';

/**
 * A printed page cannot reach the app's font files, so it carries their Latin letters with it.
 * Each entry of print-fonts.json is the Base64 of a file in assets/fonts after
 * `pyftsubset FILE --unicodes=20-17F,2010-2026,2212 --layout-features=kern,tnum --no-hinting --flavor=woff2`.
 */
const fontFace = (family: string, weight: number, base64: string) => css`
  @font-face {
    font-family: ${family};
    font-weight: ${weight};
    font-display: swap;
    src: url('data:font/woff2;base64,${base64}') format('woff2');
  }
`;

/**
 * The light theme, on paper. iOS prints through WebKit, which needs the prefixed colour rule and the
 * `page-break` names, and has neither margin boxes nor pages turned on their side.
 */
export const PRINT_STYLE = css`
  ${fontFace('Text', 400, fonts['Barlow-Medium'])}
  ${fontFace('Text', 700, fonts['Barlow-Bold'])}
  ${fontFace('Display', 700, fonts['BarlowCondensed-Bold'])}

  @page {
    margin: 10mm;
  }
  :root {
    --ink: #111f19;
    --muted: #48554e;
    --line: #d5d3c5;
    --outline: #7c857e;
    --ground: #f2f0e6;
    --board: #12352a;
    --on-board-muted: #c0d6cb;
    --accent: #ffc53d;
    --accent-soft: #fff2cc;
    --good: #145c3c;
    --good-soft: #ddefe2;
    --bad: #a62f1c;
    --bad-soft: #fae4dd;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    font:
      9.5pt/1.3 Text,
      sans-serif;
    color: var(--ink);
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1,
  h2,
  .display {
    font-family: Display, sans-serif;
    font-weight: 700;
    line-height: 1.1;
  }
  h1 {
    font-size: 22pt;
  }
  h2 {
    margin: 11pt 0 4pt;
    font-size: 14pt;
    page-break-after: avoid;
  }
  .masthead {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    gap: 12pt;
    padding: 8pt 12pt;
    color: white;
    background: var(--board);
    border-bottom: 3pt solid var(--accent);
  }
  .masthead .label {
    color: var(--accent);
  }
  .masthead p {
    flex: none;
    max-width: 45%;
    color: var(--on-board-muted);
    text-align: right;
  }
  .label,
  .data th {
    font-size: 7pt;
    font-weight: 700;
    letter-spacing: 0.05em;
    text-transform: uppercase;
    color: var(--muted);
  }
  .note {
    font-size: 8pt;
    color: var(--muted);
  }
  .strong,
  .totals {
    font-weight: 700;
  }
  .good {
    color: var(--good);
  }
  .bad {
    color: var(--bad);
  }
  .columns {
    display: flex;
    gap: 14pt;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .together,
  tr {
    page-break-inside: avoid;
  }
  .new-page {
    page-break-before: always;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  .data th,
  .data td {
    padding: 2pt 3.5pt;
    border-bottom: 0.5pt solid var(--line);
  }
  .data th,
  .totals {
    background: var(--ground);
  }
  .data .indented {
    padding-left: 12pt;
  }
  .words {
    text-align: left;
  }
  .figure {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
`;
