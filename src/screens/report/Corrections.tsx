import type { Report } from '../../baseball/report/report';
import { isPlaceholder } from '../../baseball/scoring/placeholders';
import { useGameId } from '../../state/game';
import { Row } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { DeleteGameButton } from '../games/DeleteGameButton';
import { useStack } from '../navigation/routes';

interface CorrectionsProps {
  report: Report;
  onOpenPlays: () => void;
  onNameOpponents: () => void;
}

export function Corrections({ report, onOpenPlays, onNameOpponents }: CorrectionsProps) {
  const stack = useStack();
  const gameId = useGameId();
  const { batters, pitchers } = report.teams.them;

  return (
    <Card isFlush title="Something wrong?" note="The report follows every correction.">
      <ListRow
        title="Correct a play"
        detail="Change, remove or insert any play, an RBI or an earned run"
        leading={<Icon name="list" />}
        onPress={onOpenPlays}
      />
      <ListRow
        title="Correct the setup"
        detail="Date, home or away, innings, rules and starters"
        leading={<Icon name="sliders" />}
        onPress={() => stack.navigate('GameSetup', { gameId })}
      />
      {[...batters, ...pitchers].some(({ player }) => isPlaceholder(player)) && (
        <ListRow
          title="Name opponents"
          detail="Named players keep their results for scouting"
          leading={<Icon name="addPlayer" />}
          onPress={onNameOpponents}
        />
      )}
      <Row padding="l" borderTopWidth={1} borderColor="line">
        <DeleteGameButton gameId={gameId} onDeleted={() => stack.popToTop()} />
      </Row>
    </Card>
  );
}
