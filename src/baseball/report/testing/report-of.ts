import { createExpectancy } from '../../expectancy/expectancy';
import type { Game } from '../../scoring/game';
import type { Names } from '../names';
import { buildReport } from '../report';

const NAMES: Names = {
  teams: { us: 'Hawks', them: 'Millers' },
  player: (id) => ({ name: id, number: null }),
};

/** Each player is named by his id, unless `names` says otherwise. */
export const reportOf = (game: Game, names?: Partial<Names>) =>
  buildReport(game.state, createExpectancy(null), { ...NAMES, ...names });
