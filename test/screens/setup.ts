import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 20_000 });

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: async () => undefined,
}));
jest.mock('expo-linking', () => ({
  createURL: () => 'brickmark:///',
  getLinkingURL: jest.fn(),
  clearInitialURL: () => undefined,
  addEventListener: () => ({ remove: () => undefined }),
}));
