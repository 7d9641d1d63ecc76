import type { GameId, PlayerId, TeamId } from '../baseball/vocabulary';

const PAGE_DIGITS = 4;

/** Where everything in a book is kept. Every key ends in a slash, so each is also a prefix. */
export const keys = {
  settings: 'settings/',
  teams: 'team/',
  team: (id: TeamId) => `team/${id}/`,
  players: 'player/',
  roster: (teamId: TeamId) => `player/${teamId}/`,
  player: (teamId: TeamId, id: PlayerId) => `player/${teamId}/${id}/`,
  logs: 'log/',
  log: (id: GameId) => `log/${id}/`,
  logPage: (id: GameId, page: number) => `log/${id}/${String(page).padStart(PAGE_DIGITS, '0')}/`,

  cacheVersion: 'cache/version/',
  headers: 'cache/header/',
  header: (id: GameId) => `cache/header/${id}/`,
  summaries: 'cache/summary/',
  summary: (id: GameId) => `cache/summary/${id}/`,
  totals: 'cache/totals/',
  monthTotals: (teamId: TeamId, month: string) => `cache/totals/${teamId}/${month}/`,
};

/** The ids in a key, after the prefix of its kind. */
export const idsIn = (key: string, prefix: string) => key.slice(prefix.length, -1).split('/');
