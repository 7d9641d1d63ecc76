import { format } from 'date-fns/format';
import { counted } from '../../baseball/format';
import type { Contents } from '../../state/commands/backup';

/** "12 games, 3 teams and 41 players" */
export const listContents = ({ games, teams, players }: Contents) =>
  `${counted(games, 'game')}, ${counted(teams, 'team')} and ${counted(players, 'player')}`;

/** "Apr 17, 2027 at 4:05 PM" */
export const dayAndTime = (moment: string) =>
  format(new Date(moment), "MMM d, yyyy 'at' h:mm\u00a0a");
