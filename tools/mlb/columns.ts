import { FULL_LINEUP } from '../../src/baseball/scoring/rules';
import { BASES } from '../../src/baseball/vocabulary';

export const CLUBS = ['AWAY', 'HOME'] as const;

const LINEUP_NUMBERS = Array.from({ length: FULL_LINEUP }, (_, index) => index + 1);

export const GAME_COLUMNS = [
  'GAME_ID',
  'GAME_DT',
  'SCHED_INN_CT',
  ...CLUBS.flatMap((club) => [
    `${club}_TEAM_ID` as const,
    `${club}_START_PIT_ID` as const,
    ...LINEUP_NUMBERS.map((number) => `${club}_LINEUP${number}_BAT_ID` as const),
    ...LINEUP_NUMBERS.map((number) => `${club}_LINEUP${number}_FLD_CD` as const),
  ]),
] as const;

/** Read only to compare results, never to score a game. */
export const GAME_RESULT_COLUMNS = CLUBS.flatMap(
  (club) => [`${club}_LINE_TX`, `${club}_HITS_CT`, `${club}_ERR_CT`, `${club}_LOB_CT`] as const,
);

export const PLAY_COLUMNS = [
  'GAME_ID',
  'EVENT_ID',
  'INN_CT',
  'BAT_HOME_ID',
  'OUTS_CT',
  'START_BASES_CD',
  'BAT_LINEUP_ID',
  'PITCH_SEQ_TX',
  'EVENT_TX',
  'EVENT_CD',
  'BATTEDBALL_CD',
  'ERR_CT',
  'EVENT_OUTS_CT',
  'BAT_DEST_ID',
  'BAT_EVENT_FL',
  'SH_FL',
  'SF_FL',
  'WP_FL',
  'PB_FL',
  ...BASES.flatMap(
    (base) =>
      [
        `BASE${base}_RUN_ID`,
        `RUN${base}_DEST_ID`,
        `RUN${base}_SB_FL`,
        `RUN${base}_CS_FL`,
        `RUN${base}_PK_FL`,
      ] as const,
  ),
] as const;

export const SUB_COLUMNS = [
  'GAME_ID',
  'EVENT_ID',
  'SUB_ID',
  'SUB_HOME_ID',
  'SUB_LINEUP_ID',
  'SUB_FLD_CD',
  'PITCH_SEQ_TX',
] as const;

export const RULING_COLUMNS = ['GAME_ID', 'EVENT_ID', 'RBI_CT', 'UNEARNED_TX'] as const;
