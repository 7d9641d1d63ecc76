import { gain } from '../../baseball/format';
import { fullName } from '../../baseball/player-names';
import type { Credit } from '../../baseball/report/team-report';
import { ROLE_NAMES, ROLES } from '../../baseball/report/win-credit';
import type { PlayerId } from '../../baseball/vocabulary';
import { Box, Row } from '../../ui/Box';
import { useLayout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Figures } from '../../ui/Text';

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
  label: string;
  credits: Credit[];
  /** The credit that fills a bar, which both teams share. */
  largest: number;
  onOpenPlayer: (player: PlayerId) => void;
}

export function WinCredits({ label, credits, largest, onOpenPlayer }: WinCreditsProps) {
  const { fontScale } = useLayout();
  return (
    <Box role="group" aria-label={label}>
      {credits.map((credit) => (
        <ListRow
          key={credit.player}
          label={`${fullName(credit)}: ${gain(credit.total, 'wins')} points`}
          title={fullName(credit)}
          detail={breakdown(credit)}
          paddingVertical="xs"
          minHeight={50}
          onPress={() => onOpenPlayer(credit.player)}
          trailing={
            <Row width="42%">
              <SwingBar share={credit.total / largest} />
              <Figures variant="strong" width={FIGURE_WIDTH * fontScale} textAlign="right">
                {gain(credit.total, 'wins')}
              </Figures>
            </Row>
          }
        />
      ))}
    </Box>
  );
}
