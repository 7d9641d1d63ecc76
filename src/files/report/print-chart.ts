import { percent } from '../../baseball/format';
import type { Report } from '../../baseball/report/report';
import { EVEN_CHANCE, inningSpans } from '../../baseball/report/win-flow';
import { css, html, type Html } from '../html';

const WIDTH = 540;
const HEIGHT = 178;
const PLOT = { left: 26, right: WIDTH - 8, top: 8, bottom: HEIGHT - 18 };
const GRID = [0, 0.25, 0.5, 0.75, 1];

const yOf = (chance: number) => PLOT.bottom - chance * (PLOT.bottom - PLOT.top);

export const CHART_STYLE = css`
  .chart {
    display: block;
    width: 100%;
    margin-bottom: 6pt;
    font-size: 8px;
    text-anchor: middle;
    fill: var(--muted);
  }
  .chart .band {
    fill: var(--ground);
  }
  .chart .grid {
    stroke: var(--line);
    stroke-width: 0.5;
  }
  .chart .grid.even {
    stroke: var(--outline);
  }
  .chart polygon {
    fill: currentColor;
    fill-opacity: 0.2;
  }
  .chart polyline {
    fill: none;
    stroke: currentColor;
    stroke-width: 1.6;
    stroke-linejoin: round;
  }
  .chart circle {
    fill: var(--accent);
    stroke: var(--ink);
    stroke-width: 0.7;
  }
  .chart .strong {
    fill: var(--ink);
  }
`;

/** Green above an even chance and red below it, with the key plays numbered. */
export function printChart({ flow, keyPlays }: Report): Html {
  const step = (PLOT.right - PLOT.left) / Math.max(1, flow.length - 1);
  const xOf = (index: number) => PLOT.left + index * step;
  const even = yOf(EVEN_CHANCE);
  const line = flow.map(({ index, chance }) => `${xOf(index)},${yOf(chance)}`).join(' ');
  const area = `${PLOT.left},${even} ${line} ${xOf(flow.length - 1)},${even}`;

  const innings = inningSpans(flow).map(({ inning, from, to }) => {
    const band = `M${xOf(from)} ${PLOT.top}H${xOf(to)}V${PLOT.bottom}H${xOf(from)}z`;
    return html`${inning % 2 === 0 && html`<path class="band" d="${band}" />`}
      <text class="strong" x="${xOf((from + to) / 2)}" y="${HEIGHT - 3}">${inning}</text>`;
  });
  const grid = GRID.map(
    (chance) =>
      html`<path
          class="grid ${chance === EVEN_CHANCE && 'even'}"
          d="M${PLOT.left} ${yOf(chance)}H${PLOT.right}"
        />
        <text x="${PLOT.left - 4}" y="${yOf(chance) + 3}" text-anchor="end"
          >${percent(chance)}</text
        >`,
  );
  const curve = (tone: 'good' | 'bad', top: number, height: number) =>
    html`<clipPath id="${tone}"><rect y="${top}" width="${WIDTH}" height="${height}" /></clipPath>
      <g class="${tone}" clip-path="url(#${tone})">
        <polygon points="${area}" />
        <polyline points="${line}" />
      </g>`;
  const marks = keyPlays.map(
    ({ index, chance }, rank) =>
      html`<circle cx="${xOf(index)}" cy="${yOf(chance)}" r="5.5" />
        <text class="strong" x="${xOf(index)}" y="${yOf(chance) + 2.8}">${rank + 1}</text>`,
  );

  return html`<svg
    class="chart"
    viewBox="0 0 ${WIDTH} ${HEIGHT}"
    role="img"
    aria-label="Win expectancy"
  >
    ${innings}${grid}${curve('good', 0, even)}${curve('bad', even, HEIGHT)}${marks.reverse()}
  </svg>`;
}
