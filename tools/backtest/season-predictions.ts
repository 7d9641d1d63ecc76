import type { Ending } from '../../src/baseball/expectancy/endings';
import { entry } from '../../src/baseball/expectancy/states';
import { addRecord, type BattingLine } from '../../src/baseball/stats/record';
import { averageProfile } from '../../src/baseball/tactics/matchup';
import type { Profile } from '../../src/baseball/tactics/types';
import { groupBy } from '../tables/counting';
import { isStolen } from '../tables/fit-steals';
import { isSwingingAway, type ObservedPlay } from '../tables/observed-plays';

/** By the number of games that the batting team has completed. */
const BUCKETS = [
  { name: '0–10', maxGameCount: 10 },
  { name: '11–40', maxGameCount: 40 },
  { name: '41–100', maxGameCount: 100 },
  { name: '101+', maxGameCount: Infinity },
];

const BATTING_LINES: Record<Ending, Partial<BattingLine>> = {
  walk: { walks: 1 },
  single: { atBats: 1, hits: 1 },
  double: { atBats: 1, hits: 1, doubles: 1 },
  triple: { atBats: 1, hits: 1, triples: 1 },
  homeRun: { atBats: 1, hits: 1, homeRuns: 1 },
  error: { atBats: 1 },
  strikeout: { atBats: 1, strikeouts: 1 },
  groundOut: { atBats: 1 },
  airOut: { atBats: 1 },
};

type GetProfile = (playerId: string) => Profile;

function recordPlay(play: ObservedPlay, getProfile: GetProfile): void {
  if (isSwingingAway(play)) {
    const batting = BATTING_LINES[play.ending];
    const { hits, homeRuns, walks, strikeouts } = batting;
    addRecord(getProfile(play.batter).record, { batting });
    addRecord(getProfile(play.pitcher).record, {
      pitching: { battersFaced: 1, hits, homeRuns, walks, strikeouts },
    });
  }
  for (const base of play.stealing) {
    const successes = Number(isStolen(play));
    addRecord(getProfile(entry(play.runners, base)).record, {
      tactics: { steal: { successes, attempts: 1 } },
    });
  }
}

/**
 * Adds `plays` in date order to player records that start empty. `predict` is called before each
 * play is recorded. Returns its non-null results by bucket.
 */
export function predictSeason<Result>(
  plays: readonly ObservedPlay[],
  predict: (play: ObservedPlay, getProfile: GetProfile) => Result | null,
): { name: string; results: Result[] }[] {
  const profiles = new Map<string, Profile>();
  function getProfile(playerId: string) {
    const profile = profiles.get(playerId) ?? averageProfile(playerId);
    profiles.set(playerId, profile);
    return profile;
  }
  const gameCounts = new Map<string, number>();
  const getGameCount = (team: string) => gameCounts.get(team) ?? 0;
  const buckets = BUCKETS.map(({ name }) => ({ name, results: new Array<Result>() }));
  const sortedPlays = [...plays].sort((a, b) => Number(a.date) - Number(b.date));

  for (const gamePlays of groupBy(sortedPlays, (play) => play.game).values()) {
    for (const play of gamePlays) {
      const gameCount = getGameCount(play.battingTeam);
      const bucketIndex = BUCKETS.findIndex(({ maxGameCount }) => gameCount <= maxGameCount);
      const result = predict(play, getProfile);
      if (result !== null) entry(buckets, bucketIndex).results.push(result);
      recordPlay(play, getProfile);
    }
    const { battingTeam, fieldingTeam } = entry(gamePlays, 0);
    for (const team of [battingTeam, fieldingTeam]) gameCounts.set(team, getGameCount(team) + 1);
  }
  return buckets;
}
