import { PITCH_LIMIT_PRESETS } from '../../src/baseball/pitching/pitch-limit';
import { FULL_LINEUP, STANDARD_RULES, type Rules } from '../../src/baseball/scoring/rules';
import type { Lineup, Setup } from '../../src/baseball/scoring/setup';
import { FIELD_POSITIONS, type Position } from '../../src/baseball/vocabulary';
import { clubOf, playerId, type Club, type RecordedGame } from './season';

const POSITIONS_BY_CODE: readonly Position[] = [...FIELD_POSITIONS, 'DH', 'PH', 'PR'];
export const positionOf = (code?: string) => POSITIONS_BY_CODE[Number(code) - 1] ?? null;

const otherClub = (club: Club): Club => (club === 'HOME' ? 'AWAY' : 'HOME');

function lineupOf(game: RecordedGame, club: Club): Lineup {
  const batters = Array.from({ length: FULL_LINEUP }, (_, slot) => ({
    player: playerId(game, club, game.row[`${club}_LINEUP${slot + 1}_BAT_ID`]),
    position: positionOf(game.row[`${club}_LINEUP${slot + 1}_FLD_CD`]),
  }));
  return { batters, pitcher: playerId(game, club, game.row[`${club}_START_PIT_ID`]) };
}

/** `TIEBREAK_CD` is not to be trusted, so the rule is read from how the halves start. */
function tiebreakOf({ plays }: RecordedGame): Rules['tiebreak'] {
  const first = plays.find(
    (row, index) => row.START_BASES_CD !== '0' && row.BAT_HOME_ID !== plays[index - 1]?.BAT_HOME_ID,
  );
  if (!first) return null;
  return {
    fromInning: Number(first.INN_CT),
    bases: Number(first.START_BASES_CD),
    outs: Number(first.OUTS_CT),
  };
}

/** The game's setup, as the coach of `ours` would enter it. */
export function setupOf(game: RecordedGame, ours: Club): Setup {
  const { row, plays } = game;
  const theirs = otherClub(ours);
  return {
    date: row.GAME_DT.replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3'),
    ourTeamId: row[`${ours}_TEAM_ID`],
    opponentTeamId: row[`${theirs}_TEAM_ID`],
    isHome: clubOf(plays[0]?.BAT_HOME_ID ?? '0') !== ours,
    lineups: { us: lineupOf(game, ours), them: lineupOf(game, theirs) },
    rules: {
      ...STANDARD_RULES,
      innings: Number(row.SCHED_INN_CT) || STANDARD_RULES.innings,
      tiebreak: tiebreakOf(game),
      pitchLimit: PITCH_LIMIT_PRESETS.none.limit,
    },
    showAdvice: true,
  };
}
