import { dayWithYear } from '../../../baseball/day';
import { resultText } from '../../../baseball/season/results';
import { MEETINGS_LISTED } from '../../../baseball/season/scouting';
import type { GameHeader } from '../../../state/game-headers';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { useGoToGame } from '../../navigation/use-go-to-game';
import { dotted } from '../words';

export function MeetingsCard({ games }: { games: readonly GameHeader[] }) {
  const goToGame = useGoToGame();
  return (
    <Card title="Recent games" isFlush>
      {games.slice(0, MEETINGS_LISTED).map((game) => (
        <ListRow
          key={game.id}
          title={resultText(game)}
          label={`${resultText(game)}, ${dayWithYear(game.date)}`}
          detail={dotted(dayWithYear(game.date), game.isHome ? 'Home' : 'Away')}
          onPress={() => goToGame(game)}
        />
      ))}
    </Card>
  );
}
