import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { guardScreen } from '../components/app/CrashGuard';
import { Icon, useAfterPaint, useTheme } from '../components/ui';
import { t } from '../i18n';
import { GameListScreen } from '../screens/games/GameListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamListScreen } from '../screens/teams/TeamListScreen';
import type { TabRoutes } from '../types/navigation';

// A phone does this by default. Without it, a browser paints the other tabs underneath and a keyboard reaches them.
enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

function tabOptions(title: string, icon: 'people' | 'disc' | 'settings'): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'accent' : 'textSoft'} />
    ),
  };
}

export function HomeTabs(): ReactElement {
  const { colors, strokes, textVariants } = useTheme();
  const insets = useSafeAreaInsets();
  // The games list is built out of sight as soon as the first tab is painted.
  const isLaunching = useAfterPaint(false, true);
  const { fontFamily, fontSize, lineHeight } = textVariants.label;
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSoft,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily, fontSize, lineHeight, fontWeight: 'normal' },
    tabBarStyle: { height: 58 + insets.bottom, borderTopWidth: strokes.line, elevation: 0 },
  };
  return (
    <Tab.Navigator screenOptions={options} screenLayout={guardScreen}>
      <Tab.Screen name="Teams" component={TeamListScreen} options={tabOptions(t('teams.title'), 'people')} />
      <Tab.Screen
        name="Games"
        component={GameListScreen}
        options={{ ...tabOptions(t('games.title'), 'disc'), lazy: isLaunching }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={tabOptions(t('settings.title'), 'settings')}
      />
    </Tab.Navigator>
  );
}
