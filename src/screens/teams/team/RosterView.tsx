import { useState } from 'react';
import { counted } from '../../../baseball/format';
import type { Player } from '../../../baseball/player';
import type { Period } from '../../../baseball/season/period';
import type { TeamTable } from '../../../baseball/season/team-table';
import type { Team } from '../../../baseball/team';
import { usePlayers } from '../../../state/players';
import { Box, Row } from '../../../ui/Box';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { useLayout } from '../../../ui/layout';
import { LongList } from '../../../ui/LongList';
import { useStack } from '../../navigation/routes';
import { PlayerSheet } from '../player/PlayerSheet';
import { PlayerRow } from './PlayerRow';

interface RosterViewProps {
  team: Team;
  /** Undefined while the figures load. The roster does not wait for them. */
  table: TeamTable | undefined;
  period: Period;
}

export function RosterView({ team, table, period }: RosterViewProps) {
  const stack = useStack();
  const columnCount = useLayout().isWide ? 2 : 1;
  const [isAdding, setAdding] = useState(false);
  const players = usePlayers(team.id);
  const active = players.filter((player) => !player.archived);
  const archived = players.filter((player) => player.archived);

  const actions = (
    <Row flexWrap="wrap" flexShrink={1}>
      <Button
        label="Import roster"
        icon="import"
        onPress={() => stack.navigate('ImportRoster', { teamId: team.id })}
      />
      <Button label="Add player" icon="addPlayer" kind="primary" onPress={() => setAdding(true)} />
    </Row>
  );
  const renderPlayers = (listed: readonly Player[]) => (
    <LongList
      key={columnCount}
      data={listed}
      numColumns={columnCount}
      renderItem={({ item: player, index }) => (
        <>
          <Box
            width={`${100 / columnCount}%`}
            borderRightWidth={index % columnCount < columnCount - 1 ? 1 : 0}
            borderColor="line"
          >
            <PlayerRow
              player={player}
              record={table?.lines.find(({ playerId }) => playerId === player.id)?.record}
              onPress={() => stack.navigate('Player', { playerId: player.id, period })}
            />
          </Box>
          {index === listed.length - 1 && (
            <Box flexGrow={1} borderTopWidth={1} borderColor="line" />
          )}
        </>
      )}
    />
  );

  return (
    <>
      {active.length > 0 ? (
        <Card title={counted(active.length, 'player')} action={actions} isFlush>
          {renderPlayers(active)}
        </Card>
      ) : (
        <EmptyState
          icon="addPlayer"
          title="No players yet"
          message="Paste a list or pick a CSV file, or add them one by one."
        >
          {actions}
        </EmptyState>
      )}
      {archived.length > 0 && (
        <Card
          title="Archived"
          note="They keep their history. Open a player to restore them."
          isFlush
        >
          {renderPlayers(archived)}
        </Card>
      )}
      {isAdding && <PlayerSheet teamId={team.id} onClose={() => setAdding(false)} />}
    </>
  );
}
