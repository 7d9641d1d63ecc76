import type { ReactNode } from 'react';
import { isPlaceholder } from '../../../baseball/scoring/placeholders';
import type { PlayerId } from '../../../baseball/vocabulary';
import { useNameOf, usePlayer } from '../../../state/players';
import { Box, Row } from '../../../ui/Box';
import { Icon } from '../../../ui/Icon';
import { Tappable } from '../../../ui/Tappable';
import { FittedText } from '../FittedText';
import { useSizes } from '../live-layout';
import { useOpenSheet } from '../live-sheet';

interface PlayerPlateProps {
  role: 'Batter' | 'Pitcher';
  /** Null for an empty slot in the order. */
  playerId: PlayerId | null;
  caption: string;
  /** Beside the name. */
  figure?: ReactNode;
  /** The line under the name. */
  children: ReactNode;
}

/** The batter or the pitcher on the scoreboard. A tap on one who is still unknown names him. */
export function PlayerPlate({ role, playerId, caption, figure, children }: PlayerPlateProps) {
  const sizes = useSizes();
  const openSheet = useOpenSheet();
  const nameOf = useNameOf();
  const hand = usePlayer(playerId)?.[role === 'Batter' ? 'bats' : 'throws'];
  const name = playerId ? nameOf(playerId) : 'Empty slot';
  const placeholder = playerId && isPlaceholder(playerId) ? playerId : null;

  return (
    <Box role="group" aria-label={role}>
      <FittedText variant="label" color="onBoardMuted">
        {caption}
      </FittedText>
      <Row gap="xs">
        <FittedText variant={sizes.name} color="onBoard" flexShrink={1}>
          {hand ? `${name} (${hand})` : name}
        </FittedText>
        {placeholder && <Icon name="edit" color="accent" size={16} />}
        {figure}
      </Row>
      {children}
      {placeholder && (
        <Tappable
          label={`Name ${name}`}
          onPress={() => openSheet({ name: 'naming', placeholder })}
          position="absolute"
          width="100%"
          height="100%"
        />
      )}
    </Box>
  );
}
