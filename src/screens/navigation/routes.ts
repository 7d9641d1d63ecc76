import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Period } from '../../baseball/season/period';
import type { GameId, PlayerId, TeamId } from '../../baseball/vocabulary';

export const INITIAL_TAB_NAME = 'GamesTab';

/** Every tab has its own stack of these screens, so Back always retraces the coach's steps. */
export type TabRoutes = {
  Games: undefined;
  Teams: undefined;
  Reference: undefined;
  Settings: undefined;
  Report: { gameId: GameId };
  Team: { teamId: TeamId };
  Player: { playerId: PlayerId; period?: Period };
};

/** The tabs, and the data-entry screens that cover them. */
export type RootRoutes = Pick<TabRoutes, 'Report' | 'Player'> & {
  Tabs: undefined;
  /** A new game without an id; otherwise a scheduled game, or a started one to correct. */
  GameSetup: { gameId?: GameId };
  Live: { gameId: GameId };
  Plays: { gameId: GameId };
  /** With `opensTeam`, saving opens the new team instead of returning. */
  NewTeam: { isOwn: boolean; opensTeam?: boolean };
  ImportRoster: { teamId: TeamId };
};

/** A tab's screen can navigate to any of these. A root screen opens `Team` by `useReturnToTab`. */
export type Routes = TabRoutes & RootRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();
