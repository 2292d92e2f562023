import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Routes } from '../types/navigation';

export function linksFor(isSignedIn: boolean): LinkingOptions<Routes> {
  return {
    prefixes: [createURL('/')],
    config: {
      // A screen opened by a link has this one beneath it, so there is always a way back.
      initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
      screens: {
        SignIn: 'sign-in',
        CreateAccount: 'create-account',
        ResetPassword: 'reset-password',
        SignInLink: 'sign-in-link',
        Tabs: { screens: { Teams: 'teams', Games: 'games', Settings: 'settings' } },
        NewTeam: 'new-team',
        JoinTeam: 'join',
        DeleteAccount: 'delete-account',
        Roster: 'teams/:teamId',
        EditTeam: 'teams/:teamId/edit',
        Invite: 'teams/:teamId/invite',
        Members: 'teams/:teamId/members',
        NewPlayer: 'teams/:teamId/new-player',
        PlayerProfile: 'teams/:teamId/players/:playerId',
        EditPlayer: 'teams/:teamId/players/:playerId/edit',
        Attendance: 'teams/:teamId/attendance',
        NewSession: 'teams/:teamId/new-session',
        EditSession: 'teams/:teamId/attendance/:sessionId',
        ImportRoster: 'teams/:teamId/import-roster',
        ImportGames: 'teams/:teamId/import-games',
        TeamStats: 'teams/:teamId/stats',
        NewGame: 'new-game',
        Recap: 'games/:gameId',
        EditGame: 'games/:gameId/edit',
        Tracker: 'games/:gameId/track',
        Feed: 'games/:gameId/plays',
      },
    },
  };
}
