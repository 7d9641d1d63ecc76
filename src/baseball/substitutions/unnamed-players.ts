import { counted, ordinal } from '../format';
import type { Game } from '../scoring/game';
import { playersIn } from '../scoring/mentions';
import { isPlaceholder } from '../scoring/placeholders';
import { propose } from '../scoring/propose/propose';
import type { TeamState } from '../scoring/state';
import type { PlayerId } from '../vocabulary';

export const listPlaceholders = ({ events }: Game) => playersIn(events).filter(isPlaceholder);

/** The players of `roster` that `placeholder` can be identified as. */
export const listMatches = (game: Game, placeholder: PlayerId, roster: readonly PlayerId[]) =>
  roster.filter((player) => propose(game, { type: 'identify', placeholder, player }).ok);

/** For example "Batting 3rd · 1 for 2 · 14 pitches". Empty if `player` has not played. */
export function describeParticipation(team: TeamState, player: PlayerId): string {
  const slot = team.stints.findLast(
    (stint) => stint.player === player && stint.slot !== null,
  )?.slot;
  const batting = team.batting[player];
  const pitching = team.outings.find(({ pitcher }) => pitcher === player)?.line;
  const details: string[] = [];
  if (typeof slot === 'number') details.push(`Batting ${ordinal(slot + 1)}`);
  if (batting?.plateAppearances) details.push(`${batting.hits} for ${batting.atBats}`);
  if (pitching) details.push(counted(pitching.pitches, 'pitch', 'pitches'));
  return details.join(' · ');
}
