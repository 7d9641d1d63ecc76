import { HOME, OUTS_PER_HALF, PLATE } from '../../baseball/bases/bases';
import type { Trip } from '../../baseball/report/trips';
import { css, html, type Content, type Html } from '../html';

/** A box is 60 by 76. The corners run from the plate round the bases and back to it. */
const CORNERS = [
  [30, 56],
  [49, 37],
  [30, 18],
  [11, 37],
  [30, 56],
] as const;

/** Where the mark for the way to each base is written, outside the diamond. */
const MARK_PLACES = [
  { base: 1, x: 58, y: 56, anchor: 'end' },
  { base: 2, x: 57, y: 26, anchor: 'end' },
  { base: 3, x: 3, y: 26, anchor: 'start' },
  { base: 4, x: 2, y: 56, anchor: 'start' },
];

/** How far along the base path a runner who was put out is drawn to have got. */
const PUT_OUT_AT = 0.55;

export const DIAMOND_STYLE = css`
  .diamond {
    display: block;
    width: 100%;
    height: var(--box-height);
    fill: var(--ink);
    font-size: 10px;
    text-anchor: middle;
  }
  .diamond .line {
    fill: none;
    stroke: var(--ink);
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .diamond .field {
    stroke: var(--line);
  }
  .diamond .way {
    stroke-width: 2.4;
  }
  .diamond .run {
    fill: var(--accent);
  }
  .diamond .result {
    font-size: 17px;
    fill: currentColor;
  }
  .diamond .count {
    font-size: 9px;
    fill: var(--muted);
  }
  .diamond .out {
    fill: var(--bad);
    font-weight: 700;
  }
  .diamond .out .line {
    stroke: var(--bad);
  }
`;

const corner = (base: number) => CORNERS[base] ?? CORNERS[PLATE];
const way = (from: number, to: number) => CORNERS.slice(from, to + 1).join(' ');

/** Half a base path, ending in a bar across it. */
function cutShort(base: number): Html {
  const [[x, y], [nextX, nextY]] = [corner(base), corner(base + 1)];
  const [alongX, alongY] = [(nextX - x) * PUT_OUT_AT, (nextY - y) * PUT_OUT_AT];
  const [barX, barY] = [-alongY / 4, alongX / 4];
  const path = `M${x} ${y}l${alongX} ${alongY}m${-barX} ${-barY}l${2 * barX} ${2 * barY}`;
  return html`<path class="line way" d="${path}" />`;
}

const outMark = ({ out, reached }: Trip) =>
  html`<g class="out">
    ${reached !== PLATE && cutShort(reached)}
    <circle class="line" cx="30" cy="37" r="7" />
    <text x="30" y="40.5">${out}</text>
    ${out === OUTS_PER_HALF && html`<path class="line way" d="M48 74L58 64" />`}
  </g>`;

const box = (drawing: Content) =>
  html`<svg class="diamond" viewBox="0 0 60 76">
    <polyline class="line field" points="${way(PLATE, HOME)}" />
    ${drawing}
  </svg>`;

export function printDiamond(trip: Trip | undefined): Html {
  if (!trip) return box(null);
  const { start, reached, count, rbi, run, result, isHit, marks, out, relievedAt } = trip;
  const [reliefX, reliefY] = corner(relievedAt ?? PLATE);

  return box([
    run !== null && html`<polygon class="run" points="${way(PLATE, HOME)}" />`,
    reached > start && html`<polyline class="line way" points="${way(start, reached)}" />`,
    start !== PLATE && html`<circle cx="${corner(start)[0]}" cy="${corner(start)[1]}" r="3.2" />`,
    relievedAt !== null &&
      html`<circle class="line" style="fill: white" cx="${reliefX}" cy="${reliefY}" r="3.5" />`,
    run?.earned === false && html`<text class="strong" x="30" y="40.5">U</text>`,
    out !== null && outMark(trip),
    MARK_PLACES.filter(({ base }) => marks[base]).map(
      ({ base, x, y, anchor }) =>
        html`<text x="${x}" y="${y}" text-anchor="${anchor}">${marks[base]}</text>`,
    ),
    count && html`<text class="count" x="10" y="10">${count.balls}-${count.strikes}</text>`,
    Array.from({ length: rbi }, (_, run) => html`<circle cx="${54 - 7 * run}" cy="7" r="2.6" />`),
    html`<text class="result display ${isHit && 'good'}" x="30" y="72">${result}</text>`,
  ]);
}
