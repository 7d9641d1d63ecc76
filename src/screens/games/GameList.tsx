import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { monthName } from '../../baseball/day';
import type { GameHeader } from '../../state/game-headers';
import { useTeamLookup } from '../../state/teams';
import { Box } from '../../ui/Box';
import { pageStyle } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { GameRow } from './GameRow';
import { ResumeBoard } from './ResumeBoard';
import { SampleNotice } from './SampleNotice';

/** More games than this no longer fit a few swipes, and get a search field. */
const SEARCH_FROM = 20;
/** The rows that fit under the list's header on a tablet. The rest follow in the next batch. */
const INITIAL_ROW_COUNT = 6;

const monthOf = (game: GameHeader | undefined) => game && monthName(game.date);

export function GameList({ games }: { games: readonly GameHeader[] }) {
  const teams = useTeamLookup();
  const [search, setSearch] = useState('');
  const canSearch = games.length > SEARCH_FROM;
  const sought = canSearch ? search.trim().toLowerCase() : '';
  const live = games.find(({ status }) => status === 'live');

  const shown = useMemo(() => {
    const matches = ({ opponentTeamId, date }: GameHeader) =>
      `${teams.get(opponentTeamId)?.name ?? ''} ${date}`.toLowerCase().includes(sought);
    return sought ? games.filter(matches) : games;
  }, [games, teams, sought]);

  return (
    <FlatList
      data={shown}
      keyExtractor={({ id }) => id}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyle}
      ListHeaderComponent={
        <Box gap="m">
          {live && <ResumeBoard game={live} />}
          <SampleNotice />
          {canSearch && (
            <TextField label="Find by opponent or year" value={search} onChangeText={setSearch} />
          )}
        </Box>
      }
      ListEmptyComponent={
        <Text color="muted" marginTop="l">
          No game matches. Try part of an opponent’s name, or a year.
        </Text>
      }
      renderItem={({ item, index }) => (
        <>
          {monthOf(item) !== monthOf(shown[index - 1]) && (
            <Text role="heading" variant="heading" marginTop="m" marginBottom="s">
              {monthOf(item)}
            </Text>
          )}
          <GameRow game={item} />
        </>
      )}
    />
  );
}
