import type { Player } from '../../../baseball/player';
import { slotOf, type LineupCard } from '../../../baseball/pregame/lineup-card';
import { withCard } from '../../../baseball/pregame/setup-draft';
import type { Rules } from '../../../baseball/scoring/rules';
import type { Side, TeamId } from '../../../baseball/vocabulary';
import { usePlayers } from '../../../state/players';
import type { DraftProps } from '../draft-props';

export interface CardEditor {
  card: LineupCard;
  rules: Rules;
  /** An archived player is here only while this card still names him. */
  roster: readonly Player[];
  edit: (update: (card: LineupCard) => LineupCard) => void;
}

export function useCardEditor(form: DraftProps, side: Side, teamId: TeamId): CardEditor {
  const card = form.draft.cards[side];
  return {
    card,
    rules: form.draft.rules,
    roster: usePlayers(teamId).filter(
      ({ id, archived }) => !archived || id === card.pitcher || slotOf(card, id) >= 0,
    ),
    edit: (update) => form.onChange((draft) => withCard(draft, side, update(draft.cards[side]))),
  };
}
