/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_CHARACTERS = 60;
const FALLBACK = 'Scorebook';

/** All but letters, marks and digits of any script: some file system or mail app minds each of them. */
const UNSAFE = /[^\p{L}\p{M}\p{N}]+/gu;

/** `fileName(['2027-04-17', 'Hawks vs St. Mary’s'], 'pdf')` is "2027-04-17-Hawks-vs-St-Marys.pdf". */
export function fileName(parts: readonly string[], extension: string): string {
  const words = parts.join(' ').replace(/['’]/g, '').replace(UNSAFE, ' ').trim();
  const stem = Array.from(words).slice(0, MAX_CHARACTERS).join('').trim().replace(/ /g, '-');
  return `${stem || FALLBACK}.${extension}`;
}
