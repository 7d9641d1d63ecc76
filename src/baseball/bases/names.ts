import type { BaseMask } from '../vocabulary';
import { EMPTY, LOADED, occupiedBases, runnerCount } from './bases';

/** "1st", "2nd", "3rd", "home" */
export const baseName = (place: number) => ['1st', '2nd', '3rd'][place - 1] ?? 'home';

/** "Empty", "1st & 3rd", "Loaded" */
export function shortBasesName(bases: BaseMask): string {
  if (bases === EMPTY) return 'Empty';
  return bases === LOADED ? 'Loaded' : occupiedBases(bases).reverse().map(baseName).join(' & ');
}

/** "Bases empty", "Runner on 2nd", "Runners on 1st and 3rd", "Bases loaded" */
export function basesName(bases: BaseMask): string {
  const name = shortBasesName(bases);
  if (bases === EMPTY || bases === LOADED) return `Bases ${name.toLowerCase()}`;
  return `${runnerCount(bases) === 1 ? 'Runner' : 'Runners'} on ${name.replace('&', 'and')}`;
}
