import { FIELD_POSITIONS } from '../../vocabulary';
import type { AdviceShown } from '../events';
import { appendEntry, loadGame, type Game } from '../game';
import type { Gesture } from '../gestures';
import { newJournal } from '../journal';
import { entryOf, sceneOf } from '../log';
import { PAD_NAMES, type Pad } from '../pads';
import { playOf } from '../plays/outcome';
import { propose } from '../propose/propose';
import { STANDARD_RULES, type Rules } from '../rules';
import type { Lineup, Setup } from '../setup';

const SHORTHAND: Record<string, Pad> = {
  b: 'ball',
  s: 'strike',
  f: 'foul',
  '1B': 'single',
  '2B': 'double',
  '3B': 'triple',
  HR: 'homeRun',
  BB: 'walk',
  IBB: 'intentionalWalk',
  HBP: 'hitByPitch',
  K: 'strikeout',
  GO: 'groundOut',
  FO: 'flyOut',
  LO: 'lineOut',
  DP: 'doublePlay',
  TP: 'triplePlay',
  FC: 'fieldersChoice',
  SH: 'sacrificeBunt',
  SF: 'sacrificeFly',
  E: 'error',
  CI: 'interference',
  SB: 'steal',
  CS: 'caughtStealing',
  PO: 'pickoff',
  WP: 'wildPitch',
  PB: 'passedBall',
  BK: 'balk',
};

/** Batters `us1` to `us9`, the first of them the DH, and the pitcher `usP`. */
export const testLineup = (prefix: string, size = 9): Lineup => ({
  batters: Array.from({ length: size }, (_, slot) => ({
    player: `${prefix}${slot + 1}`,
    position: slot === 0 ? 'DH' : (FIELD_POSITIONS[slot] ?? 'EH'),
  })),
  pitcher: `${prefix}P`,
});

export type SetupOverrides = Partial<Omit<Setup, 'rules'>> & { rules?: Partial<Rules> };

/** We are away, so we bat first. */
export const testSetup = ({ rules, ...overrides }: SetupOverrides = {}): Setup => ({
  date: '2027-04-17',
  ourTeamId: 'our-team',
  opponentTeamId: 'their-team',
  isHome: false,
  lineups: { us: testLineup('us'), them: testLineup('them') },
  rules: { ...STANDARD_RULES, ...rules },
  showAdvice: true,
  ...overrides,
});

export const TEST_ADVICE: AdviceShown = {
  basis: 'runs',
  tactics: { swingAway: { share: 60, gain: 0 }, steal: { share: 40, gain: -0.02 } },
  successChance: 0.7,
  re: 0.9,
  we: 0.5,
};

/** Applies a gesture, and throws if it is refused. */
export function perform(game: Game, gesture: Gesture): Game {
  const proposal = propose(game, gesture);
  if (!proposal.ok) throw new Error(proposal.reason);
  return appendEntry(game, proposal.entry);
}

const isPad = (name: string): name is Pad => name in PAD_NAMES;

function tap(game: Game, name: string, outcome: string | undefined): Game {
  const pad = SHORTHAND[name] ?? name;
  if (!isPad(pad)) throw new Error(`"${name}" is not a pad.`);
  const tapped = perform(game, { type: 'pad', pad });
  const entry = entryOf(tapped.state, tapped.state.lastPlay);
  if (outcome === undefined || entry?.event.type !== 'play') return tapped;
  const { id, frame, type, result } = entry.event;
  const event = { id, frame, type, ...playOf(sceneOf(entry), result, outcome) };
  return perform(tapped, { type: 'change', event });
}

/** Carries a game on with scripts, as `play` reads them, and gestures. */
export function carryOn(game: Game, ...steps: (string | Gesture)[]): Game {
  for (const step of steps) {
    if (typeof step !== 'string') {
      game = perform(game, step);
      continue;
    }
    for (const [, name = '', outcome, times = 1] of step.matchAll(
      /(\w+)(?:\((.*?)\))?(?:\*(\d+))?/g,
    )) {
      for (let done = 0; done < Number(times); done++) game = tap(game, name, outcome);
    }
  }
  return game;
}

/**
 * A game in a line: `play('b s 1B SB 1B(2-H B-1) K*3')`. A word is a pad, by its name or its
 * shorthand above. Brackets give every move of the play as an `Outcome`, and `*` repeats.
 */
export const play = (script = '', overrides?: SetupOverrides): Game =>
  carryOn(loadGame(newJournal(testSetup(overrides))), { type: 'start' }, script);
