const inNode = {
  testEnvironment: 'node',
  // Looking a global up is slow in Jest's sandbox, and the simulation does it millions of times.
  sandboxInjectedGlobals: [
    'Array',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Set',
    'String',
    'Symbol',
    'WeakMap',
  ],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/restyle',
  'react-error-boundary',
  'uuid',
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')}))`],
});

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  testSequencer: '<rootDir>/test/emulators/sequencer.js',
  projects: [
    { ...inNode, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] },
    {
      ...inNode,
      displayName: 'emulated',
      testMatch: ['<rootDir>/test/emulated/**/*.test.ts'],
      globalSetup: '<rootDir>/test/emulators/globalSetup.ts',
      globalTeardown: '<rootDir>/test/emulators/globalTeardown.ts',
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
