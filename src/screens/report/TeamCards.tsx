import type { ReactNode } from 'react';
import type { TeamReport } from '../../baseball/report/team-report';
import { SIDES, type Side } from '../../baseball/vocabulary';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Column, Columns } from '../../ui/Columns';

interface TeamCardsProps {
  teams: Record<Side, TeamReport>;
  /** Follows the team's name in each title: "batting". */
  subject: string;
  note?: string;
  children: (team: TeamReport, title: string) => ReactNode;
}

/** A card for our team, and beside it the same for theirs. */
export function TeamCards({ teams, subject, note, children }: TeamCardsProps) {
  return (
    <Columns>
      {SIDES.map((side) => {
        const title = `${teams[side].name} ${subject}`;
        return (
          <Column key={side}>
            <Card isFlush flexGrow={1} title={title} note={note}>
              <Box>{children(teams[side], title)}</Box>
            </Card>
          </Column>
        );
      })}
    </Columns>
  );
}
