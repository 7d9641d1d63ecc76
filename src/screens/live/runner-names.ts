import { useCallback } from 'react';
import type { Player } from '../../baseball/player';
import { placeholderName } from '../../baseball/scoring/placeholders';
import type { NameOf } from '../../baseball/scoring/state';
import { useNameOf } from '../../state/players';

const wordsOf = (name: string) => name.split(/\s+/);

function initials(name: string): string {
  const words = wordsOf(name);
  const letters = words.length > 1 ? words.map((word) => Array.from(word)[0]) : Array.from(name);
  return letters.slice(0, 2).join('');
}

const mark = ({ name, number }: Player) => (number === null ? initials(name) : String(number));
const tag = ({ name, number }: Player) => (number === null ? initials(name) : `#${number}`);

/** As `useNameOf`, with "Batter 3" cut to "B3". */
function useBriefNameOf(style: (player: Player) => string): NameOf {
  const nameOf = useNameOf(style);
  return useCallback((id) => placeholderName(id)?.replace(/[a-z ]/g, '') ?? nameOf(id), [nameOf]);
}

/** What fits on a base: "24", or initials for a player with no number. */
export const useMarkOf = () => useBriefNameOf(mark);

/** The same mark as part of a phrase: "#24". */
export const useTagOf = () => useBriefNameOf(tag);
