import fc from 'fast-check';
import { BASES, SIDES } from '../../vocabulary';
import { appendEntry, type Game } from '../game';
import type { FieldGesture, Gesture } from '../gestures';
import { PAD_NAMES, type Pad } from '../pads';
import { alternatives } from '../propose/alternatives';
import { propose } from '../propose/propose';
import { RULE_PRESETS } from '../rules';
import { changePitcher, correctState } from './gestures';
import { play } from './play';

/** A gesture is built from the current game, because it names players and event ids. */
type GestureFactory<Result = Gesture> = (game: Game) => Result | undefined;

const padGesture = fc
  .constantFrom(...(Object.keys(PAD_NAMES) as Pad[]), 'groundOut', 'flyOut', 'strikeout')
  .map((pad): GestureFactory<FieldGesture> => () => ({ type: 'pad', pad }));

const otherFieldGesture = fc
  .record({
    index: fc.nat(),
    value: fc.nat(8),
    side: fc.constantFrom(...SIDES),
    base: fc.constantFrom(...BASES),
  })
  .map(({ index, value, side, base }): GestureFactory<FieldGesture> => ({ state }) => {
    const player = `${state.battingSide}Sub${value}`;
    const gestures: FieldGesture[] = [
      changePitcher(`${side}Relief${value}`),
      changePitcher(`${side}${value + 1}`),
      { type: 'pinchHit', player },
      { type: 'pinchRun', base, player },
      { type: 'courtesyRun', base, player },
      { type: 'substitute', side, changes: [{ slot: value, player: null, position: null }] },
      { type: 'emptySlotOut' },
      state.status === 'live' ? { type: 'end', reason: 'called' } : { type: 'playOn' },
    ];
    return gestures[index % gestures.length];
  });

const correctionGesture = fc
  .record({ index: fc.nat(), value: fc.nat(2), base: fc.constantFrom(...BASES) })
  .map(({ index, value, base }): GestureFactory<FieldGesture> => ({ state }) => {
    const gestures = [
      { outs: value },
      { balls: value, strikes: value },
      { slot: value },
      { pitches: value },
      { score: { [state.battingSide]: value } },
      { runners: [{ base, player: `${state.battingSide}${value + 1}` }] },
      { endHalf: true } as const,
    ].map(correctState);
    return gestures[index % gestures.length];
  });

const alternativeGesture = fc.nat(2).map(
  (index): GestureFactory =>
    (game) =>
      alternatives(game, String)[index]?.gesture,
);

const editGesture = fc
  .record({
    index: fc.nat(),
    eventIndex: fc.nat(),
    createGesture: fc.oneof(padGesture, otherFieldGesture),
  })
  .map(({ index, eventIndex, createGesture }): GestureFactory => (game) => {
    const { setup } = game.state;
    const id = game.events[eventIndex % game.events.length]?.id;
    const gesture = createGesture(game);
    if (id === undefined || !gesture) return undefined;
    const gestures: Gesture[] = [
      { type: 'remove', events: [id] },
      { type: 'insert', before: id, gesture },
      { type: 'replace', event: id, gesture },
      { type: 'editSetup', setup: { ...setup, isHome: !setup.isHome } },
    ];
    return gestures[index % gestures.length];
  });

const setupOverrides = fc.record({
  isHome: fc.boolean(),
  rules: fc
    .record({
      preset: fc.constantFrom(...Object.values(RULE_PRESETS)),
      innings: fc.integer({ min: 2, max: 4 }),
      tiebreak: fc.constantFrom(null, { fromInning: 2, bases: 3, outs: 0 }),
    })
    .map(({ preset, ...overrides }) => ({ ...preset.rules, ...overrides })),
});

/** Returns `game` unchanged if the gesture is rejected. */
function applyIfAccepted(game: Game, createGesture: GestureFactory): Game {
  const gesture = createGesture(game);
  const proposal = gesture && propose(game, gesture);
  return proposal?.ok ? appendEntry(game, proposal.entry) : game;
}

function createGameArbitrary(...extraGestures: fc.Arbitrary<GestureFactory>[]) {
  const gesture = fc.oneof(
    { arbitrary: padGesture, weight: 10 },
    { arbitrary: alternativeGesture, weight: 3 },
    otherFieldGesture,
    ...extraGestures,
  );
  return fc
    .tuple(setupOverrides, fc.array(gesture, { maxLength: 120, size: 'max' }))
    .map(([overrides, factories]) => factories.reduce(applyIfAccepted, play('', overrides)));
}

/** A game of random pads, one-tap corrections and substitutions. */
export const scoredGameArbitrary = createGameArbitrary();

/** The same, with state corrections and edits of earlier events. It can have conflicts. */
export const editedGameArbitrary = createGameArbitrary(correctionGesture, editGesture);
