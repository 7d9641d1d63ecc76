import type { Player } from './player';

type Named = Pick<Player, 'name' | 'number'>;

const numbered = (number: number | null, name: string) =>
  number === null ? name : `#${number} ${name}`;

/** "#7 Haru Mori" */
export const fullName = ({ name, number }: Named) => numbered(number, name);

/** "#7 Mori", "#44 De La Cruz". Without a number to tell brothers apart, the whole name. */
export const shortName = ({ name, number }: Named) =>
  numbered(number, number === null ? name : name.replace(/^\S+\s+(?=\S{3}|\S+\s)/, ''));

/** By number, then those without one by name. */
export const byNumber = (a: Named, b: Named) =>
  (a.number ?? Number.MAX_SAFE_INTEGER) - (b.number ?? Number.MAX_SAFE_INTEGER) ||
  a.name.localeCompare(b.name);
