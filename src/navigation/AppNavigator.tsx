import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { guardScreen } from '../components/app/CrashGuard';
import { Overlays, useTheme } from '../components/ui';
import { useIsSignInLink } from '../hooks/useAuth';
import { useIsSignedIn } from '../hooks/useUser';
import { t } from '../i18n';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen';
import { EditSessionScreen } from '../screens/attendance/EditSessionScreen';
import { NewSessionScreen } from '../screens/attendance/NewSessionScreen';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { LinkWhileSignedInScreen } from '../screens/auth/LinkWhileSignedInScreen';
import { OpenLinkScreen } from '../screens/auth/OpenLinkScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignInLinkScreen } from '../screens/auth/SignInLinkScreen';
import { EventFeedScreen } from '../screens/feed/EventFeedScreen';
import { EditGameScreen } from '../screens/games/EditGameScreen';
import { NewGameScreen } from '../screens/games/NewGameScreen';
import { ImportGamesScreen } from '../screens/imports/ImportGamesScreen';
import { ImportRosterScreen } from '../screens/imports/ImportRosterScreen';
import { InviteScreen } from '../screens/members/InviteScreen';
import { JoinTeamScreen } from '../screens/members/JoinTeamScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { PlayerProfileScreen } from '../screens/profile/PlayerProfileScreen';
import { RecapScreen } from '../screens/recap/RecapScreen';
import { EditPlayerScreen } from '../screens/roster/EditPlayerScreen';
import { NewPlayerScreen } from '../screens/roster/NewPlayerScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { TeamStatsScreen } from '../screens/stats/TeamStatsScreen';
import { EditTeamScreen } from '../screens/teams/EditTeamScreen';
import { NewTeamScreen } from '../screens/teams/NewTeamScreen';
import { TrackerScreen } from '../screens/tracker/TrackerScreen';
import { SaveFailureBanner } from '../screens/shared/SaveFailureBanner';
import type { Routes } from '../types/navigation';
import { HomeTabs } from './HomeTabs';
import { linksFor } from './links';

const Stack = createNativeStackNavigator<Routes>();

const DOCUMENT_TITLE = { formatter: (): string => t('common.appName') };

// Rows and profiles have swipes of their own, so the swipe back starts only at the screen's edge.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const signedOut = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
    <Stack.Screen name="OpenLink" component={OpenLinkScreen} />
  </>
);

const signedIn = (
  <>
    <Stack.Screen name="Tabs" component={HomeTabs} />
    <Stack.Screen name="NewTeam" component={NewTeamScreen} />
    <Stack.Screen name="EditTeam" component={EditTeamScreen} />
    <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="OpenLink" component={LinkWhileSignedInScreen} />
    <Stack.Screen name="Roster" component={RosterScreen} />
    <Stack.Screen name="NewPlayer" component={NewPlayerScreen} />
    <Stack.Screen name="EditPlayer" component={EditPlayerScreen} />
    <Stack.Screen name="PlayerProfile" component={PlayerProfileScreen} />
    <Stack.Screen name="Attendance" component={AttendanceScreen} />
    <Stack.Screen name="NewSession" component={NewSessionScreen} />
    <Stack.Screen name="EditSession" component={EditSessionScreen} />
    <Stack.Screen name="ImportRoster" component={ImportRosterScreen} />
    <Stack.Screen name="ImportGames" component={ImportGamesScreen} />
    <Stack.Screen name="TeamStats" component={TeamStatsScreen} />
    <Stack.Screen name="NewGame" component={NewGameScreen} />
    <Stack.Screen name="EditGame" component={EditGameScreen} />
    <Stack.Screen name="Tracker" component={TrackerScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="Feed" component={EventFeedScreen} />
    <Stack.Screen name="Recap" component={RecapScreen} />
  </>
);

interface AppNavigatorProps {
  onReady: () => void;
}

export function AppNavigator({ onReady }: AppNavigatorProps): ReactElement {
  const isSignedIn = useIsSignedIn();
  const isSignInLink = useIsSignInLink();
  const { page, accent, text, border } = useTheme().colors;
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: page, card: page, primary: accent, text, border },
  };
  return (
    <Overlays>
      {isSignedIn && <SaveFailureBanner />}
      {/* A provider of their own tells the screens when the banner has taken the top inset. */}
      <SafeAreaProvider>
        <NavigationContainer
          theme={theme}
          linking={linksFor(isSignedIn, isSignInLink)}
          documentTitle={DOCUMENT_TITLE}
          onReady={onReady}
        >
          <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guardScreen}>
            {isSignedIn ? signedIn : signedOut}
          </Stack.Navigator>
        </NavigationContainer>
      </SafeAreaProvider>
    </Overlays>
  );
}
