import { advise } from '../../../baseball/tactics/advise';
import type { PlayerId, Situation, TeamId } from '../../../baseball/vocabulary';
import { useExpectancy } from '../../../state/expectancy';
import { useNameOf, usePlayerLookup } from '../../../state/players';
import { useSettings } from '../../../state/settings';
import { useTeamTotals } from '../../../state/summaries';
import { Row } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { WrapItem } from '../../../ui/WrapItem';
import { AdvicePanel } from '../../advice/AdvicePanel';
import { castMatchup, type Cast } from './cast';
import { CastCard } from './CastCard';

/** No team has this id, so its totals are empty. */
const NO_TEAM: TeamId = 'none';

interface WhatIfSectionProps {
  situation: Situation;
  cast: Cast;
  onChange: (cast: Cast) => void;
}

/** The live game's panel, for any situation and any players. */
export function WhatIfSection({ situation, cast, onChange }: WhatIfSectionProps) {
  const { expectancy, label } = useExpectancy();
  const players = usePlayerLookup();
  const rosterName = useNameOf();
  const batting = useTeamTotals({ teamId: cast.teams.batting ?? NO_TEAM });
  const fielding = useTeamTotals({ teamId: cast.teams.fielding ?? NO_TEAM });
  const { leagueLevel } = useSettings();
  const level = cast.level ?? leagueLevel;
  const matchup = castMatchup(situation, cast, {
    level,
    players,
    totals: { batting: batting.data, fielding: fielding.data },
  });

  return (
    <>
      {(batting.hasFailed || fielding.hasFailed) && (
        <Notice
          tone="bad"
          text="The games could not be read, so only ratings count here. Pick the team again to retry."
        />
      )}
      {/* With any other alignment, Yoga gives the panel the height of both wrapped lines. */}
      <Row flexWrap="wrap" alignItems="stretch" gap="m">
        <WrapItem flexGrow={3} basis={390}>
          <Card isFlush>
            <AdvicePanel
              matchup={matchup}
              expectancy={expectancy}
              advice={advise(matchup, expectancy)}
              scoringLevel={label}
              nameOf={(id: PlayerId) => (players.has(id) ? rosterName(id) : id)}
            />
          </Card>
        </WrapItem>
        <WrapItem flexGrow={2} basis={240}>
          <CastCard bases={situation.bases} level={level} cast={cast} onChange={onChange} />
        </WrapItem>
      </Row>
    </>
  );
}
