import { BASE_MASKS } from '../../baseball/bases/bases';
import { shortBasesName } from '../../baseball/bases/names';
import { counted } from '../../baseball/format';
import type { BaseMask } from '../../baseball/vocabulary';
import { BasesGlyph } from '../../ui/Bases';
import type { Axis } from './HeatGrid';
import { BALLS, OUTS, STRIKES } from './situation';

export const basesAxis = (bases: BaseMask): Axis => ({
  title: shortBasesName(bases),
  part: { bases },
  picture: <BasesGlyph bases={bases} />,
});

export const BY_BASES = BASE_MASKS.map(basesAxis);
export const BY_OUTS = OUTS.map((outs) => ({ title: counted(outs, 'out'), part: { outs } }));
export const BY_BALLS = BALLS.map((balls) => ({ title: counted(balls, 'ball'), part: { balls } }));
export const BY_STRIKES = STRIKES.map((strikes) => ({
  title: counted(strikes, 'strike'),
  part: { strikes },
}));
