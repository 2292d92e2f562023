import { getStateFromPath, type LinkingOptions, type PathConfigMap } from '@react-navigation/native';
import { addEventListener, clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import type { Routes } from '../types/navigation';

// The two sets share no path, since a browser still shows the last one when the account changes.

const SIGNED_OUT_PATHS = {
  SignIn: 'sign-in',
  CreateAccount: 'create-account',
  ResetPassword: 'reset-password',
  SignInLink: 'sign-in-link',
  OpenLink: 'open-link',
} satisfies PathConfigMap<Routes>;

export const SIGNED_IN_PATHS = {
  Tabs: { screens: { Teams: 'teams', Games: 'games', Settings: 'settings' } },
  NewTeam: 'new-team',
  JoinTeam: 'join',
  DeleteAccount: 'delete-account',
  OpenLink: 'signed-in',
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
} satisfies PathConfigMap<Routes>;

// A phone remembers the last link that opened the app. Unless it is cleared, the next account's navigator opens it again.

function takeLaunchURL(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

function watchURLs(listener: (url: string) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => {
    clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}

/** Only the screens that can be shown have a path, so a link to any other opens the first screen. */
export function linksFor(
  isSignedIn: boolean,
  isSignInLink: (link: string) => boolean,
): LinkingOptions<Routes> {
  const screens = isSignedIn ? SIGNED_IN_PATHS : SIGNED_OUT_PATHS;
  const redirect = (path: string): string =>
    isSignInLink(path) ? `/${screens.OpenLink}?url=${encodeURIComponent(path)}` : path;
  return {
    // A phone hands the app web links only from the sign-in domain named in app.config.js.
    prefixes: [createURL('/'), 'https://'],
    getInitialURL: takeLaunchURL,
    subscribe: watchURLs,
    getStateFromPath: (path, config) => getStateFromPath(redirect(path), config),
    config: {
      // A screen opened by a link has this one beneath it, so there is always a way back.
      initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
      screens,
    },
  };
}
