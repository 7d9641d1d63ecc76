import { EMPTY } from '../../bases/bases';
import { FIELD_POSITIONS } from '../../vocabulary';
import { FULL_LINEUP, type Rules } from '../rules';
import type { Lineup, Setup } from '../setup';
import type { GameState, Slot, Stint, TeamState } from '../state';
import { openHalf } from './innings';
import { newTurn } from './order';

/** The field position that no slot has. Null unless there is exactly one. */
function findOpenPosition(slots: readonly Slot[]) {
  const [first = null, second] = FIELD_POSITIONS.filter((position) =>
    slots.every((slot) => slot.position !== position),
  );
  return second ? null : first;
}

function openingTeam(
  { batters, pitcher, nonBattingFielder: fielder }: Lineup,
  rules: Rules,
): TeamState {
  const starters = batters.map(({ player, position }) => ({
    player,
    position: position ?? (player === pitcher ? 'P' : null),
  }));
  const stints = starters.map(({ player, position }, slot): Stint => {
    return { player, slot, positions: position ? [position] : [], enteredAt: null };
  });
  const pitching = stints.find(({ player }) => player === pitcher);
  if (!pitching) stints.push({ player: pitcher, slot: null, positions: ['P'], enteredAt: null });
  else if (!pitching.positions.includes('P')) pitching.positions.push('P');

  let nonBattingFielder: Slot | null = null;
  if (fielder) {
    const position = findOpenPosition(starters);
    nonBattingFielder = { player: fielder, position };
    stints.push({
      player: fielder,
      slot: null,
      positions: position ? [position] : [],
      enteredAt: null,
    });
  }

  const lineup: Slot[] = starters;
  const paysForMissing = rules.lineupSize === 'short' && rules.emptySlotIsOut;
  while (paysForMissing && lineup.length < FULL_LINEUP)
    lineup.push({ player: null, position: null });
  const totals = { hits: 0, errors: 0, leftOnBase: 0 };
  return {
    lineup,
    dueUp: 0,
    pitcher,
    nonBattingFielder,
    ...totals,
    batting: {},
    outings: [],
    stints,
  };
}

/** A scheduled game. */
export function openingState(setup: Setup): GameState {
  const { lineups, rules } = setup;
  const count = { outs: 0, balls: 0, strikes: 0 };
  const state: GameState = {
    setup,
    status: 'scheduled',
    ending: null,
    offer: null,
    day: setup.date,
    situation: { innings: rules.innings, inning: 1, half: 'top', bases: EMPTY, lead: 0, ...count },
    score: { us: 0, them: 0 },
    battingSide: 'us',
    batter: null,
    onDeck: null,
    pitcher: lineups.them.pitcher,
    runners: [],
    turn: newTurn(),
    teams: { us: openingTeam(lineups.us, rules), them: openingTeam(lineups.them, rules) },
    halves: [],
    lastPlay: null,
    calls: [],
    conflicts: [],
    decisions: {},
  };
  openHalf(state);
  return state;
}
