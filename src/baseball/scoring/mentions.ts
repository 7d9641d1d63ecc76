import type { PlayerId } from '../vocabulary';
import type { GameEvent } from './events';
import type { Lineup } from './setup';

type Rename = (player: PlayerId) => PlayerId;

/** A copy of the event with every player that it names passed through `rename`. */
export function renamePlayers(event: GameEvent, rename: Rename): GameEvent {
  const renamed = <Part extends { player: PlayerId | null }>(part: Part): Part => ({
    ...part,
    player: part.player && rename(part.player),
  });
  const lineup = ({ batters, pitcher, nonBattingFielder }: Lineup) => ({
    batters: batters.map(renamed),
    pitcher: rename(pitcher),
    ...(nonBattingFielder && { nonBattingFielder: rename(nonBattingFielder) }),
  });

  switch (event.type) {
    case 'setup': {
      const { us, them } = event.setup.lineups;
      const lineups = { us: lineup(us), them: lineup(them) };
      return { ...event, setup: { ...event.setup, lineups } };
    }
    case 'play': {
      const moves = event.moves.map((move) =>
        move.chargedTo ? { ...move, chargedTo: rename(move.chargedTo) } : move,
      );
      return { ...event, moves };
    }
    case 'substitution':
      return { ...event, changes: event.changes.map(renamed) };
    case 'correction':
      return event.runners ? { ...event, runners: event.runners.map(renamed) } : event;
    case 'standIn':
    case 'call':
      return renamed(event);
    case 'decisions':
      return {
        ...event,
        ...(event.win && { win: rename(event.win) }),
        ...(event.loss && { loss: rename(event.loss) }),
        ...(event.save && { save: rename(event.save) }),
      };
    default:
      return event;
  }
}

/** Every player whom the events name, once each, placeholders included. */
export function playersIn(events: readonly GameEvent[]): PlayerId[] {
  const players = new Set<PlayerId>();
  const note: Rename = (player) => {
    players.add(player);
    return player;
  };
  for (const event of events) renamePlayers(event, note);
  return [...players];
}
