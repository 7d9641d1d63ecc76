import { memo } from 'react';
import { longDay, shortDay, weekdayName } from '../../baseball/day';
import { halfInningName } from '../../baseball/format';
import type { GameStatus } from '../../baseball/scoring/state';
import type { GameHeader } from '../../state/game-headers';
import { useTeam } from '../../state/teams';
import { Badge } from '../../ui/Badge';
import { Box, Row } from '../../ui/Box';
import { useLayout } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Figures, Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { useGoToGame } from '../navigation/use-go-to-game';
import { DeleteGameButton } from './DeleteGameButton';

const STATUSES: Record<GameStatus, { text: string; tone: Tone }> = {
  scheduled: { text: 'Scheduled', tone: 'good' },
  live: { text: 'Live', tone: 'live' },
  suspended: { text: 'Suspended', tone: 'warning' },
  final: { text: 'Final', tone: 'neutral' },
};

const RESULTS = {
  us: { letter: 'W ', color: 'primaryInk' },
  them: { letter: 'L ', color: 'dangerInk' },
  tie: { letter: 'T ', color: 'ink' },
  open: { letter: '', color: 'ink' },
} as const;

const DATE_WIDTH = 58;
const SCORE_WIDTH = 88;

export const GameRow = memo(function GameRow({ game }: { game: GameHeader }) {
  const goToGame = useGoToGame();
  const { isNarrow, fontScale } = useLayout();
  const ours = useTeam(game.ourTeamId)?.name ?? '';
  const title = `${game.isHome ? 'vs' : 'at'} ${useTeam(game.opponentTeamId)?.name ?? ''}`;
  const status = STATUSES[game.status];
  const result = RESULTS[game.ending ? (game.ending.winner ?? 'tie') : 'open'];
  const hasStarted = game.status !== 'scheduled';
  const score = hasStarted ? `${result.letter}${game.score.us}–${game.score.them}` : '';
  const teamNames = (
    <Box flex={1}>
      <Text variant="strong">{title}</Text>
      <Text variant="small">
        {hasStarted && !game.ending ? `${ours} · ${halfInningName(game)}` : ours}
      </Text>
    </Box>
  );

  return (
    <Row
      gap="none"
      marginBottom="xs"
      backgroundColor="surface"
      borderRadius="m"
      borderWidth={1}
      borderColor="line"
    >
      <Tappable
        label={`${title}, ${longDay(game.date)}, ${status.text} ${score}`.trim()}
        onPress={() => goToGame(game)}
        flex={1}
        padding="s"
        paddingLeft={isNarrow ? 'm' : 'l'}
      >
        {isNarrow ? (
          <>
            <Row flexWrap="wrap" rowGap="none">
              <Text variant="heading" flexGrow={1}>
                {weekdayName(game.date)} {shortDay(game.date)}
              </Text>
              <Badge {...status} />
              {hasStarted && (
                <Figures variant="heading" color={result.color}>
                  {score}
                </Figures>
              )}
            </Row>
            {teamNames}
          </>
        ) : (
          <Row gap="l">
            <Box minWidth={DATE_WIDTH * fontScale}>
              <Text variant="label">{weekdayName(game.date)}</Text>
              <Text variant="heading">{shortDay(game.date)}</Text>
            </Box>
            {teamNames}
            <Badge {...status} />
            <Figures
              variant="title"
              color={result.color}
              minWidth={SCORE_WIDTH * fontScale}
              textAlign="right"
            >
              {score}
            </Figures>
          </Row>
        )}
      </Tappable>
      <DeleteGameButton gameId={game.id} kind="quiet" text={null} />
    </Row>
  );
});
