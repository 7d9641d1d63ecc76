import type { Player } from '../player';
import { foldAppearances, type Appearance } from '../stats/appearances';
import { sumRecords, type PlayerRecord } from '../stats/record';
import type { GameSummary } from '../stats/summary';
import { otherSide, SIDES, type PlayerId, type ThrowingHand } from '../vocabulary';

type Lookup = ReadonlyMap<PlayerId, Player>;

export interface Split {
  name: string;
  /** Only its batting line counts. For a pitcher, that is what the batters did against him. */
  record: PlayerRecord;
}

interface Meeting {
  appearance: Appearance;
  /** The other player's, where it is known. */
  hand: ThrowingHand | null;
}

function splitsOf(meetings: readonly Meeting[]): Split[] {
  const split = (name: string, isIn: (meeting: Meeting) => boolean) => {
    const batting = foldAppearances(meetings.filter(isIn).map(({ appearance }) => appearance));
    return { name, record: sumRecords([{ batting }]) };
  };
  const isUnknown = ({ hand }: Meeting) => hand === null;
  return [
    split('Against lefties', ({ hand }) => hand === 'L'),
    split('Against righties', ({ hand }) => hand === 'R'),
    ...(meetings.some(isUnknown) ? [split('Hand not known', isUnknown)] : []),
    split('Runners in scoring position', ({ appearance: [, , isIn] }) => isIn === 1),
  ];
}

export function battingSplits(games: readonly GameSummary[], batter: Player, players: Lookup) {
  return splitsOf(
    games
      .flatMap((game) => SIDES.flatMap((side) => game.players[side][batter.id]?.appearances ?? []))
      .map((appearance) => ({ appearance, hand: players.get(appearance[0])?.throws ?? null })),
  );
}

/** A switch hitter stands on the side opposite the pitcher's arm. */
function battingSide(batter: Player | undefined, { throws }: Player): ThrowingHand | null {
  if (batter?.bats !== 'S') return batter?.bats ?? null;
  return throws && (throws === 'L' ? 'R' : 'L');
}

export function pitchingSplits(games: readonly GameSummary[], pitcher: Player, players: Lookup) {
  const batters = games.flatMap((game) =>
    SIDES.filter((side) => game.players[side][pitcher.id]?.pitching).flatMap((side) =>
      Object.entries(game.players[otherSide(side)]),
    ),
  );
  return splitsOf(
    batters.flatMap(([batter, { appearances = [] }]) =>
      appearances
        .filter(([faced]) => faced === pitcher.id)
        .map((appearance) => ({ appearance, hand: battingSide(players.get(batter), pitcher) })),
    ),
  );
}
