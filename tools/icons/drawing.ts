const BOARD = '#12352A';
const GRASS = '#1B4A3A';
const YELLOW = '#FFC53D';
const CHALK = '#F2F0E6';

/** The drawing's side. Its origin is the middle of the infield. */
export const SIDE = 1024;

const base = (x: number, y: number) => `<path d="M${x} ${y - 78}l78 78-78 78-78-78z"/>`;
const BASES = base(290, 0) + base(0, -290) + base(-290, 0);
const HOME_PLATE = '<path d="M-58 252h116v58L0 368l-58-58z"/>';
const basePath = (turn: number) => `<path d="M86-204 204-86" transform="rotate(${turn})"/>`;
const BASE_PATHS = [0, 90, 180, 270].map(basePath).join('');

const bar = (x: number, height: number) =>
  `<rect x="${x - 27}" y="${82 - height}" width="54" height="${height}" rx="9"/>`;
const SHARES = bar(-76, 78) + bar(0, 132) + bar(76, 186);

/** An infield with the bases loaded, and the tactics' bars where the mound would be. */
const mark = (bases: string, chalk: string, scale: number) => `
  <g transform="scale(${scale})" stroke-linejoin="round">
    <g stroke="${bases}" stroke-width="38" stroke-linecap="round">${BASE_PATHS}</g>
    <g fill="${bases}" stroke="${bases}" stroke-width="22">${BASES}</g>
    <g fill="${chalk}" stroke="${chalk}" stroke-width="22">${HOME_PLATE}</g>
    <g fill="${chalk}">${SHARES}</g>
  </g>`;

const FIELD = `
  <circle r="${SIDE}" fill="${BOARD}"/>
  <path d="M0 0-${SIDE}-${SIDE}H${SIDE}z" fill="${GRASS}" transform="translate(0 304)"/>`;

const svg = (content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}">${content}</svg>`;

/** Android crops an adaptive icon to a shape of its own, and promises only the middle 61%. */
const ADAPTIVE_SCALE = 0.72;

export const DRAWINGS = {
  icon: svg(FIELD + mark(YELLOW, CHALK, 1.05)),
  adaptive: svg(mark(YELLOW, CHALK, ADAPTIVE_SCALE)),
  monochrome: svg(mark('white', 'white', ADAPTIVE_SCALE)),
  launch: svg(mark(YELLOW, CHALK, 1.3)),
};
