import type { ReactNode } from 'react';
import { isPlaceholder } from '../../../baseball/scoring/placeholders';
import { useGameSelector } from '../../../state/game';
import { useNameOf, usePlayer } from '../../../state/players';
import { Box, Row } from '../../../ui/Box';
import { Icon } from '../../../ui/Icon';
import { Tappable } from '../../../ui/Tappable';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';
import { useOpenSheet } from '../live-sheet';

const ROLES = {
  batter: { label: 'Batter', handField: 'bats' },
  pitcher: { label: 'Pitcher', handField: 'throws' },
} as const;
type Role = keyof typeof ROLES;

function PlayerNameText({ role }: { role: Role }) {
  const nameOf = useNameOf();
  const playerId = useGameSelector(({ state }) => state[role]);
  const hand = usePlayer(playerId)?.[ROLES[role].handField];
  if (!playerId) return 'Empty slot';
  return hand ? `${nameOf(playerId)} (${hand})` : nameOf(playerId);
}

interface PlayerPlateProps {
  role: Role;
  /** The text above the name. */
  caption: ReactNode;
  /** Beside the name. */
  figure?: ReactNode;
  /** The line under the name. */
  children: ReactNode;
}

/** The batter or the pitcher on the scoreboard. A tap on a placeholder opens the naming sheet. */
export function PlayerPlate({ role, caption, figure, children }: PlayerPlateProps) {
  const sizes = useSizes();
  const openSheet = useOpenSheet();
  const nameOf = useNameOf();
  const placeholder = useGameSelector(({ state }) => {
    const playerId = state[role];
    return playerId && isPlaceholder(playerId) ? playerId : null;
  });

  return (
    <Box role="group" aria-label={ROLES[role].label}>
      <FittedText variant="label" color="onBoardMuted">
        {caption}
      </FittedText>
      <Row gap="xs">
        <FittedText variant={sizes.name} color="onBoard" flexShrink={1}>
          <PlayerNameText role={role} />
        </FittedText>
        {placeholder && <Icon name="edit" color="accent" size={16} />}
        {figure}
      </Row>
      {children}
      {placeholder && (
        <Tappable
          label={`Name ${nameOf(placeholder)}`}
          onPress={() => openSheet({ name: 'naming', placeholder })}
          position="absolute"
          width="100%"
          height="100%"
        />
      )}
    </Box>
  );
}
