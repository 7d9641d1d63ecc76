import { stealsFrom } from '../../src/baseball/expectancy/break-even';
import { getMissRate, type PlateModel } from '../../src/baseball/expectancy/plate-model';
import { basesOf, countOf, entry, STATES } from '../../src/baseball/expectancy/states';
import { oddsRatio } from '../../src/baseball/tactics/odds';
import { groupBy, meanOf } from './counting';
import { isStealOfSecond, isStolen } from './fit-steals';
import { fitTransitions } from './fit-transitions';
import { isSwingingAway, type ObservedPitch, type ObservedPlay } from './observed-plays';

/** The endings on which a head start changes where a runner gets to. */
const HEAD_START_ENDINGS = ['single', 'double', 'groundOut', 'airOut'] as const;

/** Thin states start from this many plays with the runners held. */
const HELD_PRIOR_PLAYS = 10;

/** At 3–2 with two outs every forced runner goes, sign or none. */
const isSent = (play: ObservedPlay, pitch: ObservedPitch) =>
  pitch.isRunnerGoing && !(play.situation.outs === 2 && pitch.count === countOf(3, 2));

/** By state: where a ball in play leaves runners who were off with the pitch. */
export function fitHeadStarts(model: PlateModel, plays: readonly ObservedPlay[]) {
  const inPlay = plays.filter(isSwingingAway).filter((play) => play.pitches.at(-1)?.isRunnerGoing);
  const seen = groupBy(inPlay, (play) => `${play.from} ${play.ending}`);
  return STATES.map((state) => {
    const canGo = stealsFrom(basesOf(state)).some((to) => to === 'second' || to === 'third');
    return Object.fromEntries(
      (canGo ? HEAD_START_ENDINGS : []).map((ending) => {
        const held = entry(model.states, state).transitions[ending];
        const prior = held.map((play) => ({ ...play, chance: play.chance * HELD_PRIOR_PLAYS }));
        return [ending, fitTransitions(seen.get(`${state} ${ending}`) ?? [], { prior })];
      }),
    );
  });
}

export function fitHitAndRun(model: PlateModel, plays: readonly ObservedPlay[]) {
  const swings = plays
    .filter(isSwingingAway)
    .flatMap((play) => play.pitches.filter((pitch) => isSent(play, pitch)))
    .filter(({ kind }) => kind !== 'ball' && kind !== 'calledStrike');
  const contact = swings.filter(({ kind }) => kind !== 'miss');
  const expectedMissRate = meanOf(swings, ({ count }) =>
    getMissRate(entry(model.counts, count).pitch),
  );
  // A runner sent at 3–2 is, like one on a hit-and-run, going on a set pitch and expecting contact.
  const steals = plays.filter(isStealOfSecond);
  const sent = steals.filter((play) => play.pitches.at(-1)?.count === countOf(3, 2));
  return {
    missOdds: oddsRatio(1 - contact.length / swings.length, expectedMissRate),
    fairOnContact: meanOf(contact, ({ kind }) => kind === 'ends'),
    jumpOdds: oddsRatio(meanOf(sent, isStolen), meanOf(steals, isStolen)),
  };
}
