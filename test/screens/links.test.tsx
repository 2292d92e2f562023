import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { linksFor } from '../../src/navigation/links';

// Like the native module, it remembers the last link until that is cleared.
const mockPhone = { url: null, listener: null };
jest.mock('expo-linking', () => ({
  createURL: () => 'brickmark:///',
  getLinkingURL: () => mockPhone.url,
  clearInitialURL: () => (mockPhone.url = null),
  addEventListener: (_, listener) => {
    mockPhone.listener = listener;
    return { remove: () => undefined };
  },
}));

const ACTION = 'https://example.firebaseapp.com/__/auth/action?apiKey=key&mode=signIn&oobCode=code';
const LINK = `example.firebaseapp.com/__/auth/links?link=${encodeURIComponent(ACTION)}`;

const Stack = createNativeStackNavigator();

function Shown({ route }) {
  return <Text>{route.params?.url ?? route.name}</Text>;
}

function openNavigator() {
  return render(
    <NavigationContainer linking={linksFor(false, (link) => link.includes('?link='))}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={Shown} />
        <Stack.Screen name="OpenLink" component={Shown} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test.each(['launches', 'resumes'])(
  'a sign-in link that %s the app arrives whole, and only once',
  async (how) => {
    const url = `https://${LINK}`;
    mockPhone.url = how === 'launches' ? url : null;
    const first = openNavigator();
    if (how === 'resumes') {
      await screen.findByText('SignIn');
      mockPhone.url = url;
      act(() => mockPhone.listener({ url }));
    }
    expect(await screen.findByText(LINK)).toBeOnTheScreen();

    first.unmount();
    openNavigator();
    expect(await screen.findByText('SignIn')).toBeOnTheScreen();
    expect(screen.queryByText(LINK)).toBeNull();
  },
);
