const { withGradleProperties } = require('expo/config-plugins');

const APP_ID = 'app.brickmark.tracker';
const BUILD_NUMBER = 1;
const TEAL = '#00766C';

// Firebase sends sign-in links through the project's Hosting domain, under this path.
const linkHost = process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN;
const LINK_PATH = '/__/auth/links';

/** Android caps AsyncStorage at 6 MB, which a club with several teams would outgrow. */
const withLargerStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: '100' },
    ];
    return gradle;
  });

module.exports = {
  name: 'Brickmark',
  slug: 'brickmark',
  description: 'A stats tracker and roster manager for Ultimate',
  version: require('./package.json').version,
  scheme: 'brickmark',
  orientation: 'portrait',
  icon: './assets/icon.png',
  primaryColor: TEAL,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // A restored backup would give two phones one device id, and their plays could not be told apart.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: TEAL,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: LINK_PATH }],
          },
        ]
      : [],
  },
  web: { favicon: './assets/favicon.png', themeColor: TEAL },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: TEAL }],
    withLargerStorage,
  ],
};
