import { occupiedBases } from '../../../baseball/bases/bases';
import { baseName } from '../../../baseball/bases/names';
import { counted, slashLine } from '../../../baseball/format';
import type { NameOf } from '../../../baseball/scoring/state';
import type { Attempts } from '../../../baseball/stats/record';
import type { Matchup, Profile } from '../../../baseball/tactics/types';
import { LEAGUE_LEVEL_NAMES } from '../../../state/scoring-level';

interface MatchupFact {
  title: string;
  name?: string;
  detail: string;
}

const LEVEL_NAMES = { ...LEAGUE_LEVEL_NAMES, mlb: 'MLB' };
const NO_RECORD = 'No record yet';

const appendHand = (name: string, hand: string | null) => (hand ? `${name} (${hand})` : name);

const describeSteals = ({ successes, attempts }: Attempts) =>
  `${counted(successes, 'steal')} in ${counted(attempts, 'try', 'tries')}`;

function describeHitter({ ratings, record: { batting } }: Profile): string {
  const record =
    batting.plateAppearances > 0
      ? `Career ${slashLine(batting)} in ${counted(batting.plateAppearances, 'appearance')}`
      : NO_RECORD;
  return `Contact ${ratings.contact}, power ${ratings.power}, speed ${ratings.speed}. ${record}.`;
}

function describeRunner({ ratings, record: { batting } }: Profile): string {
  const attempts = batting.steals + batting.caughtStealing;
  const record =
    attempts > 0 ? describeSteals({ successes: batting.steals, attempts }) : 'No steal tried yet';
  return `Speed ${ratings.speed}. ${record}.`;
}

function describePitcher({ ratings, record: { pitching } }: Profile): string {
  const { battersFaced, hits, walks, strikeouts } = pitching;
  const record =
    battersFaced > 0
      ? `${hits} H, ${walks} BB, ${strikeouts} K against ${counted(battersFaced, 'batter')}`
      : NO_RECORD;
  return `Stuff ${ratings.stuff}, control ${ratings.control}. ${record}.`;
}

export function listMatchupFacts(
  { situation, batter, runners, onDeck, pitcher, stealsAllowed, level }: Matchup,
  scoringLevel: string,
  nameOf: NameOf,
): MatchupFact[] {
  const createHitterFact = (title: string, hitter: Profile) => ({
    title,
    name: appendHand(nameOf(hitter.id), hitter.bats),
    detail: describeHitter(hitter),
  });
  const runnerFacts = occupiedBases(situation.bases).flatMap((base) => {
    const runner = runners[base];
    if (!runner) return [];
    return {
      title: `On ${baseName(base)}`,
      name: nameOf(runner.id),
      detail: describeRunner(runner),
    };
  });

  return [
    createHitterFact('Batter', batter),
    ...runnerFacts,
    createHitterFact('On deck', onDeck),
    {
      title: 'Pitcher',
      name: appendHand(nameOf(pitcher.id), pitcher.throws),
      detail: describePitcher(pitcher),
    },
    {
      title: 'Defense',
      detail:
        stealsAllowed.attempts > 0
          ? `Has allowed ${describeSteals(stealsAllowed)}.`
          : 'No steal tried against it yet.',
    },
    { title: 'League', name: LEVEL_NAMES[level], detail: `Scoring level: ${scoringLevel}.` },
  ];
}
