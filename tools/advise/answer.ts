import type { Expectancy } from '../../src/baseball/expectancy/types';
import { advise } from '../../src/baseball/tactics/advise';
import { averageMatchup, averageProfile } from '../../src/baseball/tactics/matchup';
import type { Matchup } from '../../src/baseball/tactics/types';
import type { Question } from './question';

function matchupOf(question: Question): Matchup {
  const { innings, inning, half, outs, bases, balls, strikes, lead } = question;
  const situation = { innings, inning, half, outs, bases, balls, strikes, lead };
  const matchup: Matchup = {
    ...averageMatchup(situation, question.level, { speed: question.runnerSpeed }),
    batter: averageProfile('batter', question.batter),
    onDeck: averageProfile('on-deck', question.onDeck),
    bench: question.bench.map((ratings, index) => averageProfile(`bench-${index}`, ratings)),
  };
  // The record is that of whichever player a call names.
  for (const player of [matchup.batter, ...Object.values(matchup.runners)]) {
    player.record.tactics = question.record;
  }
  return matchup;
}

export function answer(question: Question, expectancy: Expectancy) {
  const advice = advise(matchupOf(question), expectancy);
  return {
    re: advice.runExpectancy,
    we: advice.winExpectancy,
    breakEven: advice.breakEven?.chance ?? null,
    basis: advice.basis,
    best: advice.best,
    tooClose: advice.tooClose,
    tactics: Object.fromEntries(
      Object.values(advice.tactics).map(({ tactic, ...rest }) => [
        tactic,
        { score: null, ...rest },
      ]),
    ),
  };
}
