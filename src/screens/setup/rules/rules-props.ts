import type { Rules } from '../../../baseball/scoring/rules';

export interface RulesProps {
  rules: Rules;
  onChange: (changes: Partial<Rules>) => void;
}
