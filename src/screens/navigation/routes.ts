import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Period } from '../../baseball/season/period';
import type { GameId, PlayerId, TeamId } from '../../baseball/vocabulary';

/** Every tab has its own stack of the same screens, so Back always retraces the coach's steps. */
export type Routes = {
  Games: undefined;
  Teams: undefined;
  Reference: undefined;
  Settings: undefined;

  /** A new game without an id; otherwise a scheduled game, or a started one to correct. */
  GameSetup: { gameId?: GameId };
  Live: { gameId: GameId };
  Plays: { gameId: GameId };
  Report: { gameId: GameId };

  NewTeam: { isOwn: boolean };
  Team: { teamId: TeamId };
  ImportRoster: { teamId: TeamId };
  Player: { playerId: PlayerId; period?: Period };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();
