import { fullName } from '../../../baseball/player-names';
import {
  getNonBattingFielder,
  hasDhForFielder,
  slotOf,
} from '../../../baseball/pregame/lineup-card';
import { Select } from '../../../ui/Select';
import type { CardEditor } from './use-card-editor';

export function NonBattingFielderSelect({ editor }: { editor: CardEditor }) {
  const { card, rules, roster, edit } = editor;
  const bench = roster.filter(({ id }) => slotOf(card, id) < 0);
  if (rules.designatedHitter !== 'anyFielder' || !hasDhForFielder(card) || bench.length === 0) {
    return null;
  }
  return (
    <Select
      label="The DH bats for"
      choices={bench.map((player) => ({ value: player.id, label: fullName(player) }))}
      value={getNonBattingFielder(card)}
      onChange={(nonBattingFielder) => edit((current) => ({ ...current, nonBattingFielder }))}
    />
  );
}
