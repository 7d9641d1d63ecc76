import { basesName } from '../bases/names';
import { counted, ordinal } from '../format';
import { PITCH_LIMIT_PRESETS, pitchLimitSchema, type PitchLimit } from '../pitching/pitch-limit';
import { RULE_PRESETS, rulesSchema, type Rules } from '../scoring/rules';

export const LINEUP_SIZE_NAMES: Record<Rules['lineupSize'], string> = {
  nine: 'Nine batters',
  short: 'Nine or fewer',
  everyone: 'Bat everyone',
};

export const DH_RULE_NAMES: Record<Rules['designatedHitter'], string> = {
  none: 'No DH',
  pitcher: 'DH for the pitcher',
  anyFielder: 'DH for any fielder',
};

export const REENTRY_NAMES: Record<Rules['reentry'], string> = {
  none: 'No re-entry',
  startersOnce: 'Starters re-enter once',
  free: 'Free substitution',
};

// Parsing puts the keys in the schema's order, so that equal values are equal text.
const rulesText = (rules: Rules) => JSON.stringify(rulesSchema.parse(rules));
const limitText = (limit: PitchLimit) => JSON.stringify(pitchLimitSchema.parse(limit));

export const rulePresetOf = (rules: Rules) =>
  Object.values(RULE_PRESETS).find((preset) => rulesText(preset.rules) === rulesText(rules));

export const pitchLimitPresetOf = (limit: PitchLimit) =>
  Object.values(PITCH_LIMIT_PRESETS).find((preset) => limitText(preset.limit) === limitText(limit));

function tiebreakText({ fromInning, bases, outs }: NonNullable<Rules['tiebreak']>) {
  const start = `${basesName(bases).toLowerCase()}, ${counted(outs, 'out')}`;
  return `From the ${ordinal(fromInning)}: ${start}`;
}

/** A phrase for each rule that is in force. */
export function describeRules(rules: Rules): string[] {
  const limit = pitchLimitPresetOf(rules.pitchLimit);
  return [
    LINEUP_SIZE_NAMES[rules.lineupSize],
    DH_RULE_NAMES[rules.designatedHitter],
    REENTRY_NAMES[rules.reentry],
    rules.courtesyRunners && 'Courtesy runners',
    rules.emptySlotIsOut && 'An empty slot is an out',
    ...rules.runRules.map(({ lead, afterInning }) => `Run rule: ${lead} after ${afterInning}`),
    rules.tiebreak && tiebreakText(rules.tiebreak),
    rules.ties && 'Ties stand',
    `Pitches: ${limit?.name ?? 'your own limits'}`,
  ].filter((phrase) => typeof phrase === 'string');
}
