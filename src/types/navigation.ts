import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Teams: undefined;
  Games: undefined;
  Settings: undefined;
};

/** What was typed on the screen before. */
type WithEmail = { email?: string } | undefined;
type OfTeam = { teamId: string };
type OfGame = { gameId: string };

export type Routes = {
  SignIn: undefined;
  CreateAccount: WithEmail;
  ResetPassword: WithEmail;
  SignInLink: WithEmail;
  /** Where a sign-in link leads, whether or not someone is signed in. */
  OpenLink: { url?: string } | undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewTeam: undefined;
  JoinTeam: undefined;
  DeleteAccount: undefined;

  Roster: OfTeam;
  EditTeam: OfTeam;
  Invite: OfTeam;
  Members: OfTeam;
  NewPlayer: OfTeam;
  EditPlayer: OfTeam & { playerId: string };
  PlayerProfile: OfTeam & { playerId: string };
  Attendance: OfTeam;
  NewSession: OfTeam;
  EditSession: OfTeam & { sessionId: string };
  ImportRoster: OfTeam;
  ImportGames: OfTeam;
  TeamStats: OfTeam;

  NewGame: Partial<OfTeam> | undefined;
  EditGame: OfGame;
  Tracker: OfGame;
  /** With `pointId` it opens at that point. */
  Feed: OfGame & { pointId?: string };
  Recap: OfGame;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}
