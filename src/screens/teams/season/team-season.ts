import type { TeamTable } from '../../../baseball/season/team-table';
import type { Team } from '../../../baseball/team';
import type { PeriodChoice } from './use-period';

/** A team's figures over the chosen period. */
export interface TeamSeason extends PeriodChoice {
  team: Team;
  table: TeamTable;
}
