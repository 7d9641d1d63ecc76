import { isPlaceholder, placeholderId } from '../scoring/placeholders';
import { FULL_LINEUP, LONGEST_LINEUP, type Rules } from '../scoring/rules';
import type { Lineup } from '../scoring/setup';
import type { Slot } from '../scoring/state';
import type { PlayerId, Position } from '../vocabulary';

/** A lineup being written: any place on it can still be blank. */
export interface LineupCard {
  slots: Slot[];
  pitcher: PlayerId | null;
  /** Read it with `getNonBattingFielder`, because later edits can invalidate it. */
  nonBattingFielder?: PlayerId | null;
}

const BLANK: Slot = { player: null, position: null };

export const resize = (card: LineupCard, size: number): LineupCard => ({
  ...card,
  slots: Array.from({ length: size }, (_, index) => card.slots[index] ?? BLANK),
});

export const blankCard = () => resize({ slots: [], pitcher: null }, FULL_LINEUP);

/** The fewest and most batters that the rules allow. */
export const sizeRange = ({ lineupSize }: Rules) => ({
  min: lineupSize === 'nine' ? FULL_LINEUP : 1,
  max: lineupSize === 'everyone' ? LONGEST_LINEUP : FULL_LINEUP,
});

/** Placeholders become blanks, and so do players who are no longer available. */
export function cardOf(
  { batters, pitcher, nonBattingFielder }: Lineup,
  isAvailable: (player: PlayerId) => boolean = () => true,
): LineupCard {
  const known = (id: PlayerId) => (!isPlaceholder(id) && isAvailable(id) ? id : null);
  return {
    slots: batters.map(({ player, position }) => ({ player: known(player), position })),
    pitcher: known(pitcher),
    ...(nonBattingFielder && { nonBattingFielder: known(nonBattingFielder) }),
  };
}

/** Whether the DH bats for a fielder, because the pitcher has a slot of his own. */
export const hasDhForFielder = ({ slots }: LineupCard) =>
  slots.some(({ position }) => position === 'DH') && slots.some(({ position }) => position === 'P');

export function getNonBattingFielder(card: LineupCard): PlayerId | null {
  const player = card.nonBattingFielder;
  return player && hasDhForFielder(card) && slotOf(card, player) < 0 ? player : null;
}

/** Blanks become placeholders. */
export function lineupOf(card: LineupCard): Lineup {
  const pitcher = card.pitcher ?? placeholderId('pitcher', 1);
  const batters = card.slots.map(({ player, position }, index) => ({
    player: player ?? (position === 'P' ? pitcher : placeholderId('batter', index + 1)),
    position,
  }));
  const nonBattingFielder = getNonBattingFielder(card);
  return { batters, pitcher, ...(nonBattingFielder && { nonBattingFielder }) };
}

export const slotOf = (card: LineupCard, player: PlayerId) =>
  card.slots.findIndex((slot) => slot.player === player);

export const withoutBlanks = (card: LineupCard): LineupCard => ({
  ...card,
  slots: card.slots.filter(({ player }) => player !== null),
});

/** Gives one slot a value. A slot that already has that value takes the first one's in trade. */
function trade<Key extends keyof Slot>(slots: Slot[], index: number, key: Key, value: Slot[Key]) {
  const old = slots[index]?.[key] ?? null;
  const isUnique = value !== null && value !== 'EH';
  return slots.map((slot, other) => {
    if (other === index) return { ...slot, [key]: value };
    return isUnique && slot[key] === value ? { ...slot, [key]: old } : slot;
  });
}

/** Whoever is at P is the pitcher. One who has left P is the pitcher no longer, unless as the DH. */
function withSlots(card: LineupCard, slots: Slot[]): LineupCard {
  const onMound = slots.find(({ position }) => position === 'P');
  if (onMound) return { ...card, slots, pitcher: onMound.player };
  const position = slots.find(({ player }) => player === card.pitcher)?.position ?? 'DH';
  return { ...card, slots, pitcher: position === 'DH' ? card.pitcher : null };
}

/** A slot that changes from P to DH clears the pitcher. `setPitcher` makes one player both. */
export function setPosition(
  card: LineupCard,
  index: number,
  position: Position | null,
): LineupCard {
  const pitcher = card.slots[index]?.position === 'P' ? null : card.pitcher;
  return withSlots({ ...card, pitcher }, trade(card.slots, index, 'position', position));
}

/** A player who is already in the order trades places, and both keep their positions. */
export function setBatter(card: LineupCard, index: number, player: PlayerId | null): LineupCard {
  const from = player === null ? -1 : slotOf(card, player);
  const [moved, displaced = BLANK] = [card.slots[from], card.slots[index]];
  const slots = [...card.slots];
  if (moved) slots[from] = displaced;
  const isPitcher = player !== null && player === card.pitcher && displaced.position !== 'DH';
  slots[index] = moved ?? { player, position: isPitcher ? 'P' : displaced.position };
  return withSlots(card, slots);
}

/** Into the first blank, or last if there is none and the rules leave room. */
export function addBatter(card: LineupCard, player: PlayerId, rules: Rules): LineupCard {
  const blank = card.slots.findIndex((slot) => slot.player === null);
  const index = blank < 0 ? card.slots.length : blank;
  const canJoin = index < sizeRange(rules).max && slotOf(card, player) < 0;
  return canJoin ? setBatter(card, index, player) : card;
}

/** From the field he trades positions with the old pitcher. From the bench he takes his slot. */
export function setPitcher(card: LineupCard, pitcher: PlayerId | null): LineupCard {
  const index = pitcher === null ? -1 : slotOf(card, pitcher);
  const mound = card.slots.findIndex(({ position }) => position === 'P');
  const isAlsoDh = card.slots[index]?.position === 'DH' && mound < 0;
  if (index >= 0 && !isAlsoDh) return setPosition(card, index, 'P');
  return mound < 0 ? { ...card, pitcher } : setBatter(card, mound, pitcher);
}
