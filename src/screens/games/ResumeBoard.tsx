import { halfInningName } from '../../baseball/format';
import type { Side } from '../../baseball/vocabulary';
import type { GameHeader } from '../../state/game-headers';
import { useTeam } from '../../state/teams';
import { Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Figures, Text } from '../../ui/Text';
import { WrapItem } from '../../ui/WrapItem';
import { useGoToGame } from '../navigation/use-go-to-game';

/** The game in progress, one tap from its next pitch. */
export function ResumeBoard({ game }: { game: GameHeader }) {
  const goToGame = useGoToGame();
  const battingOrder: Side[] = game.isHome ? ['them', 'us'] : ['us', 'them'];

  return (
    <Row
      flexWrap="wrap"
      columnGap="xxl"
      rowGap="m"
      padding="l"
      borderRadius="m"
      backgroundColor="board"
    >
      <WrapItem flexGrow={4} basis={280} gap="xs">
        <Text variant="label" color="onBoardMuted">
          In progress · {halfInningName(game)}
        </Text>
        {battingOrder.map((side) => (
          <TeamScore key={side} game={game} side={side} />
        ))}
      </WrapItem>
      <Button
        label="Resume scoring"
        icon="play"
        kind="accent"
        flexGrow={1}
        minHeight={60}
        onPress={() => goToGame(game)}
      />
    </Row>
  );
}

function TeamScore({ game, side }: { game: GameHeader; side: Side }) {
  const team = useTeam(side === 'us' ? game.ourTeamId : game.opponentTeamId);
  const color = side === 'us' ? 'accent' : 'onBoard';
  return (
    <Row paddingHorizontal="m" paddingVertical="xxs" borderRadius="s" backgroundColor="boardRaised">
      <Text
        variant="title"
        color={color}
        flex={1}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
      >
        {team?.name}
      </Text>
      <Figures variant="title" color={color}>
        {game.score[side]}
      </Figures>
    </Row>
  );
}
