import { gain } from '../../baseball/format';
import { fullName } from '../../baseball/player-names';
import type { Report } from '../../baseball/report/report';
import type { Credit } from '../../baseball/report/team-report';
import { ROLE_NAMES, ROLES } from '../../baseball/report/win-credit';
import { CREDIT_NOTE } from '../../baseball/report/words';
import type { PlayerId } from '../../baseball/vocabulary';
import { Box, Row } from '../../ui/Box';
import { useLayout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Figures } from '../../ui/Text';
import { TeamCards } from './TeamCards';

const BAR_HEIGHT = 14;
const AXIS_HEIGHT = 26;
const FIGURE_WIDTH = 54;

/** "Batting +14.0 · Running +7.1", or only "Pitching" where that is the whole of it. */
function breakdown(credit: Credit): string {
  const roles = ROLES.filter((role) => credit[role] !== null);
  const part = (added: number | null) => (roles.length > 1 ? ` ${gain(added ?? 0, 'wins')}` : '');
  return roles.map((role) => ROLE_NAMES[role] + part(credit[role])).join(' · ');
}

/** Runs right from the middle for a gain and left for a loss. `share` is from −1 to 1. */
function SwingBar({ share }: { share: number }) {
  return (
    <Box flex={1} alignItems="center" justifyContent="center">
      <Box
        position="absolute"
        left={`${50 + 50 * Math.min(0, share)}%`}
        width={`${50 * Math.abs(share)}%`}
        height={BAR_HEIGHT}
        backgroundColor={share < 0 ? 'danger' : 'primary'}
      />
      <Box width={1} height={AXIS_HEIGHT} backgroundColor="outline" />
    </Box>
  );
}

interface WinCreditsProps {
  report: Report;
  onOpenPlayer: (player: PlayerId) => void;
}

export function WinCredits({ report: { teams }, onOpenPlayer }: WinCreditsProps) {
  const { fontScale, isNarrow } = useLayout();
  const hasRoomForBar = !isNarrow || fontScale <= 1;
  const sizes = [...teams.us.credits, ...teams.them.credits].map(({ total }) => Math.abs(total));
  const largest = Math.max(0, ...sizes);
  if (largest === 0) return null;

  const row = (credit: Credit) => (
    <ListRow
      key={credit.player}
      label={`${fullName(credit)}: ${gain(credit.total, 'wins')} points`}
      title={fullName(credit)}
      detail={breakdown(credit)}
      paddingVertical="xs"
      minHeight={50}
      onPress={() => onOpenPlayer(credit.player)}
      trailing={
        <Row width={hasRoomForBar ? '42%' : undefined}>
          {hasRoomForBar && <SwingBar share={credit.total / largest} />}
          <Figures variant="strong" width={FIGURE_WIDTH * fontScale} textAlign="right">
            {gain(credit.total, 'wins')}
          </Figures>
        </Row>
      }
    />
  );

  return (
    <TeamCards teams={teams} subject="win probability added" note={CREDIT_NOTE}>
      {(team, label) => (
        <Box role="group" aria-label={label}>
          {team.credits.map(row)}
        </Box>
      )}
    </TeamCards>
  );
}
