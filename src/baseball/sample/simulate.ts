import { maskOf } from '../bases/bases';
import type { Expectancy } from '../expectancy/types';
import { AVERAGE_RATING, AVERAGE_RATINGS, type Ratings } from '../player';
import { activeCall, callToAsk } from '../scoring/calls';
import { appendEntry, loadGame, type Game } from '../scoring/game';
import type { Gesture } from '../scoring/gestures';
import { newJournal } from '../scoring/journal';
import type { Pad } from '../scoring/pads';
import { propose } from '../scoring/propose/propose';
import type { Setup } from '../scoring/setup';
import type { GameState } from '../scoring/state';
import { advise } from '../tactics/advise';
import { callGesture } from '../tactics/call-gesture';
import { matchupOf, type Background } from '../tactics/game-matchup';
import { otherSide, type PlayerId, type Side, type Tactic } from '../vocabulary';
import type { Dice } from './dice';

interface Simulation {
  dice: Dice;
  background: Background;
  expectancy: Expectancy;
  relievers: Record<Side, PlayerId>;
}

const TIRED_AT = 80;
const SIGN_CHANCE = 0.4;

/** The signs that the made-up coach likes, and how much. He does not always take the advice. */
const SIGNS: Partial<Record<Tactic, number>> = {
  swingAway: 2,
  steal: 6,
  sacrificeBunt: 2,
  hitAndRun: 2,
  sacrificeFly: 1,
};

const pad = (name: Pad): Gesture => ({ type: 'pad', pad: name });

const ratingsOf = ({ background }: Simulation, player: PlayerId | null | undefined): Ratings =>
  background.players.get(player ?? '')?.ratings ?? AVERAGE_RATINGS;

const edge = (rating: number) => 1 + (rating - AVERAGE_RATING) / 5;

function pitch(state: GameState, simulation: Simulation): Pad {
  const { contact, power } = ratingsOf(simulation, state.batter);
  const { stuff, control } = ratingsOf(simulation, state.pitcher);
  const { bases, outs } = state.situation;
  const force = Number(bases === maskOf([1]) && outs < 2);
  const theirSign = force * Number(state.battingSide === 'them');
  return simulation.dice.pick<Pad>([
    ['ball', 37 / Math.sqrt(edge(control))],
    ['strike', 27 * Math.sqrt(edge(stuff))],
    ['foul', 13],
    ['single', 4.6 * edge(contact)],
    ['double', 1.2 * edge(power)],
    ['triple', 0.2],
    ['homeRun', 0.25 * edge(power) ** 3],
    ['hitByPitch', 0.5],
    ['error', 0.7],
    ['groundOut', 6 - 3.5 * force],
    ['doublePlay', 1.5 * force],
    ['fieldersChoice', 2 * force],
    ['flyOut', 5],
    ['lineOut', 1.5],
    ['wildPitch', Number(state.runners.length > 0)],
    ['steal', 4 * theirSign],
    ['caughtStealing', 1.5 * theirSign],
    ['sacrificeBunt', 3 * theirSign],
  ]);
}

function sign(state: GameState, { dice, background, expectancy }: Simulation): Gesture | null {
  const isDue = state.turn.pitches === 0 && state.runners.length > 0 && dice.happens(SIGN_CHANCE);
  const matchup = isDue && matchupOf(state, background);
  if (!matchup) return null;
  const advice = advise(matchup, expectancy);
  const available = Object.values(advice.tactics).filter((tactic) => tactic.isAvailable);
  const liked = available.map((own) => [own, SIGNS[own.tactic] ?? 0] as const);
  return callGesture(advice, dice.pick(liked));
}

/** What the players do about the sign that is on, if it shows on the pads. */
function answerToSign(state: GameState, simulation: Simulation): Pad | null {
  const call = activeCall(state);
  if (!call || state.turn.pitches === 0) return null;
  const { dice } = simulation;
  if (call.tactic === 'sacrificeBunt') return dice.happens(0.8) ? 'sacrificeBunt' : 'flyOut';
  if (call.tactic !== 'steal') return null;
  const chance = 0.55 + 0.07 * ratingsOf(simulation, call.player).speed;
  return dice.happens(chance) ? 'steal' : 'caughtStealing';
}

function nextGesture(state: GameState, simulation: Simulation): Gesture {
  if (state.status === 'scheduled') return { type: 'start' };
  const asked = callToAsk(state);
  if (asked?.likely) return { type: 'answer', call: asked.id, outcome: asked.likely };
  if (state.offer === 'runRule') return { type: 'end', reason: 'runRule' };

  const side = otherSide(state.battingSide);
  const [starter, reliever] = state.teams[side].outings;
  const isTired = !reliever && (starter?.line.pitches ?? 0) >= TIRED_AT;
  const player = simulation.relievers[side];
  if (isTired && state.turn.pitches === 0 && state.pitcher !== player) {
    return { type: 'changePitcher', side, player };
  }
  const called = activeCall(state) ? null : sign(state, simulation);
  return called ?? pad(answerToSign(state, simulation) ?? pitch(state, simulation));
}

/** Scores a made-up game by the gestures that a coach would make, until it ends or `stop` says so. */
export function simulate(
  setup: Setup,
  simulation: Simulation,
  stop: (state: GameState) => boolean,
): Game {
  let game = loadGame(newJournal(setup));
  while (game.state.status !== 'final' && !stop(game.state)) {
    const proposal = propose(game, nextGesture(game.state, simulation));
    if (!proposal.ok) throw new Error(proposal.reason);
    game = appendEntry(game, proposal.entry);
  }
  return game;
}
