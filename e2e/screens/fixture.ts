import { BLANK_PLAYER } from '../../src/baseball/player';
import { newJournal } from '../../src/baseball/scoring/journal';
import { unknownLineup } from '../../src/baseball/scoring/placeholders';
import { RULE_PRESETS } from '../../src/baseball/scoring/rules';
import {
  carryOn,
  play,
  TEST_ADVICE,
  testLineup,
  testSetup,
} from '../../src/baseball/scoring/testing/play';
import { withItsTeams } from '../support/scored-game';

export const OUR_TEAM_NAME = 'Westmoreland Preparatory Thunderhawks';
export const OPPONENT_NAME = 'Saint Bartholomew Valley Timberwolves';

const GIVEN_NAMES = ['Maximiliano', 'Christopher', 'Bartholomew', 'Oluwaseun', 'Alessandro'];
const SURNAMES = [
  'Vanderbilt-Higginbotham',
  'Saltalamacchia',
  'Encarnación-Strand',
  'Papadopoulos',
  'Featherstonehaugh',
];
export const PLAYER_NAMES = GIVEN_NAMES.flatMap((givenName) =>
  SURNAMES.map((surname) => `${givenName} ${surname}`),
);

const WHAT_IF_PLAYER_NAME = 'Bench bat';

/** Text that contains one of these names a team or player. */
export const NAME_WORDS = [OUR_TEAM_NAME, OPPONENT_NAME, ...GIVEN_NAMES, ...SURNAMES]
  .flatMap((name) => name.split(/[ -]/))
  .concat(WHAT_IF_PLAYER_NAME);

const createRoster = (side, teamId) =>
  PLAYER_NAMES.map((name, index) => ({
    ...BLANK_PLAYER,
    id: index === 0 ? `${side}P` : `${side}${index}`,
    teamId,
    name,
    number: 20 + index,
    bats: 'R',
    throws: 'R',
  }));

const createCall = (tactic, player) => ({ type: 'call', tactic, player, shown: TEST_ADVICE });

/** In the 15th, with the bases loaded and a call to confirm. */
const createLongGame = () => carryOn(play('K*84 BB*3'), createCall('hitAndRun', 'us9'), '1B');

/** At the start of a 10th inning with tiebreak runners, against an unknown lineup. */
export const createTiebreakGame = () =>
  play('K*54', {
    rules: RULE_PRESETS.japaneseHighSchool.rules,
    lineups: { us: testLineup('us'), them: unknownLineup() },
  });

/**
 * Returns a data set with long names and 25-player rosters, and three games: a 15-inning final, a
 * scheduled game, and `liveGame`.
 */
export function createDataSet(liveGame = createLongGame()) {
  const finalGame = carryOn(
    play('b s 1B', { date: '2027-04-10' }),
    createCall('steal', 'us1'),
    'SB 2B HR*8 K*3 BB E HR*8 K*3 FO*78 3B 1B K*3 GO*3',
  );
  const [ourTeam, opponent] = withItsTeams(liveGame).teams;
  return {
    teams: [
      { ...ourTeam, name: OUR_TEAM_NAME },
      { ...opponent, name: OPPONENT_NAME },
    ],
    players: [...createRoster('us', ourTeam.id), ...createRoster('them', opponent.id)],
    games: [
      { id: 'final', journal: finalGame.journal },
      { id: 'live', journal: liveGame.journal },
      { id: 'scheduled', journal: newJournal(testSetup({ date: '2027-04-24' })) },
    ],
  };
}
