const SIGNIFICANT_DIGITS = 5;
const MOST_DECIMALS = 12;

/** Keeps five digits of a chance's distance from 0 or 1, so that a blowout still has a slope. */
function rounded(value: number): number {
  if (!Number.isFinite(value)) throw new Error('Too few plays: a rate has nothing to go on.');
  const size = value > 0 && value < 1 ? Math.min(value, 1 - value) : 1;
  const decimals = SIGNIFICANT_DIGITS - 1 - Math.floor(Math.log10(size));
  return Number(value.toFixed(Math.min(decimals, MOST_DECIMALS)));
}

const isNested = (value: unknown) => typeof value === 'object' && value !== null;

function lines(value: unknown): string {
  if (!isNested(value) || !Object.values(value).some(isNested)) {
    return JSON.stringify(value, (_, part: unknown) =>
      typeof part === 'number' ? rounded(part) : part,
    );
  }
  if (Array.isArray(value)) return `[\n${value.map(lines).join(',\n')}]`;
  const fields = Object.entries(value).map(([key, part]) => `"${key}":${lines(part)}`);
  return `{\n${fields.join(',\n')}}`;
}

/** Compact JSON with a record to a line, which keeps a rebuilt table's diff readable. */
export const tableText = (table: unknown) => `${lines(table)}\n`;
