import { NO_VALUE } from '../format';
import type { Ratings } from '../player';
import { fullName } from '../player-names';
import type { ScoutedPlayer } from './scouting';
import { BATTING, pitchingStatistics, type Statistic } from './statistics';

/** The screen and the printed sheet show the same columns. */
export interface ScoutingColumn {
  title: string;
  text: (scouted: ScoutedPlayer) => string;
}

const estimate = (title: string, ratings: (keyof Ratings)[]): ScoutingColumn => ({
  title,
  text: ({ player }) => ratings.map((rating) => player.ratings[rating]).join('·'),
});

const result = ({ title, text }: Statistic): ScoutingColumn => ({
  title,
  text: ({ record }) => text(record),
});

export const HITTER_KEY = 'C·P·S is the estimate of contact, power and speed, from 1 to 5.';
export const PITCHER_KEY = 'S·C is the estimate of stuff and control, from 1 to 5.';

export function hitterColumns(): ScoutingColumn[] {
  const { plateAppearances, average, ops, homeRuns, walks, strikeouts, steals } = BATTING;
  return [
    { title: 'Hitter', text: ({ player }) => fullName(player) },
    { title: 'Bats', text: ({ player }) => player.bats ?? NO_VALUE },
    estimate('C·P·S', ['contact', 'power', 'speed']),
    ...[plateAppearances, average, ops, homeRuns, walks, strikeouts, steals].map(result),
    { title: 'Bunts', text: ({ record }) => String(record.batting.bunts) },
  ];
}

export function pitcherColumns(eraInnings: number): ScoutingColumn[] {
  const { games, innings, era, hits, walks, strikeouts, strikeRate } =
    pitchingStatistics(eraInnings);
  return [
    { title: 'Pitcher', text: ({ player }) => fullName(player) },
    { title: 'Throws', text: ({ player }) => player.throws ?? NO_VALUE },
    estimate('S·C', ['stuff', 'control']),
    ...[games, innings, era, hits, walks, strikeouts, strikeRate].map(result),
  ];
}
