import { EMPTY } from '../../baseball/bases/bases';
import type { Expectancy } from '../../baseball/expectancy/types';
import { halfInningName } from '../../baseball/format';
import { STANDARD_RULES } from '../../baseball/scoring/rules';
import type { Situation } from '../../baseball/vocabulary';
import { leadName } from '../advice/situation-names';

export const OUTS = [0, 1, 2];
export const BALLS = [0, 1, 2, 3];
export const STRIKES = [0, 1, 2];

export const FIRST_PITCH: Situation = {
  innings: STANDARD_RULES.innings,
  inning: 1,
  half: 'top',
  outs: 0,
  bases: EMPTY,
  balls: 0,
  strikes: 0,
  lead: 0,
};

export interface SituationProps {
  situation: Situation;
  onChange: (change: Partial<Situation>) => void;
}

export interface SectionProps extends SituationProps {
  expectancy: Expectancy;
}

/** The home team does not bat with a lead in the last inning: it has won. */
export const isDecided = ({ half, inning, innings, lead }: Situation) =>
  half === 'bottom' && inning >= innings && lead > 0;

/** "Bottom 8th of 9, down 1" */
export const gameSpotName = (situation: Situation) =>
  `${halfInningName(situation)} of ${situation.innings}, ${leadName(situation.lead).toLowerCase()}`;
