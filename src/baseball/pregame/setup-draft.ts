import type { Day } from '../day';
import { STANDARD_RULES, type Rules } from '../scoring/rules';
import { validateSetup, type Setup } from '../scoring/setup';
import type { PlayerId, Side, TeamId } from '../vocabulary';
import {
  blankCard,
  cardOf,
  lineupOf,
  resize,
  sizeRange,
  slotOf,
  withoutBlanks,
  type LineupCard,
} from './lineup-card';

/** A game's setup while the coach is still filling it in. */
export interface SetupDraft extends Omit<Setup, 'opponentTeamId' | 'lineups'> {
  opponentTeamId: TeamId | null;
  cards: Record<Side, LineupCard>;
}

export function draftOf({ lineups, ...setup }: Setup): SetupDraft {
  return { ...setup, cards: { us: cardOf(lineups.us), them: cardOf(lineups.them) } };
}

/** A new game starts from the team's last lineup and rules, less the players who have left. */
export function nextDraft(
  ourTeamId: TeamId,
  date: Day,
  last: Setup | undefined,
  isAvailable: (player: PlayerId) => boolean,
): SetupDraft {
  return {
    date,
    ourTeamId,
    opponentTeamId: null,
    isHome: true,
    rules: last?.rules ?? STANDARD_RULES,
    showAdvice: last?.showAdvice ?? true,
    cards: { us: last ? cardOf(last.lineups.us, isAvailable) : blankCard(), them: blankCard() },
  };
}

function fitted(card: LineupCard, rules: Rules): LineupCard {
  const { min, max } = sizeRange(rules);
  const packed = card.slots.length > max ? withoutBlanks(card) : card;
  return resize(packed, Math.min(max, Math.max(min, card.slots.length)));
}

export const withCard = (draft: SetupDraft, side: Side, card: LineupCard): SetupDraft => ({
  ...draft,
  cards: { ...draft.cards, [side]: fitted(card, draft.rules) },
});

export const withRules = (draft: SetupDraft, rules: Rules): SetupDraft => ({
  ...draft,
  rules,
  cards: { us: fitted(draft.cards.us, rules), them: fitted(draft.cards.them, rules) },
});

export const withOpponent = (draft: SetupDraft, opponentTeamId: TeamId): SetupDraft =>
  opponentTeamId === draft.opponentTeamId
    ? draft
    : withCard({ ...draft, opponentTeamId }, 'them', blankCard());

/** What is wrong, by the part of the draft where it is put right. */
type DraftProblems = Partial<Record<'opponent' | Side, string>>;

type DraftResult = { ok: true; setup: Setup } | { ok: false; problems: DraftProblems };

function ourLineupProblem(card: LineupCard, rules: Rules): string | undefined {
  const { min } = sizeRange(rules);
  if (card.slots.length < min) {
    return min === 1
      ? 'Our lineup has no batters yet.'
      : `Our lineup needs ${min} different batters. It has ${card.slots.length}.`;
  }
  if (card.pitcher === null) return 'Choose our starting pitcher.';
  const mustBat = rules.designatedHitter === 'none' && slotOf(card, card.pitcher) < 0;
  return mustBat ? 'These rules have no DH, so our pitcher must bat.' : undefined;
}

/**
 * The setup to store. A game that is only being scheduled needs no lineup yet, and the opponent
 * never does.
 */
export function finishDraft(draft: SetupDraft, purpose: 'schedule' | 'play'): DraftResult {
  const { cards, opponentTeamId, ...rest } = draft;
  const ours = purpose === 'play' ? withoutBlanks(cards.us) : cards.us;
  const us = purpose === 'play' ? ourLineupProblem(ours, draft.rules) : undefined;
  if (opponentTeamId === null)
    return { ok: false, problems: { opponent: 'Choose an opponent.', us } };
  if (us) return { ok: false, problems: { us } };

  const lineups = { us: lineupOf(ours), them: lineupOf(cards.them) };
  const setup = { ...rest, opponentTeamId, lineups };
  const [error] = validateSetup(setup);
  return error
    ? { ok: false, problems: { [error.side ?? 'opponent']: error.message } }
    : { ok: true, setup };
}
