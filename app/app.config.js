const { version } = require('../package.json');

const withoutDatabaseBackup = require('./plugins/withoutDatabaseBackup');

const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.cliniccrm.mobile';

/** Libraries and the project template ask for these; the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.ACCESS_WIFI_STATE',
  'com.google.android.c2dm.permission.RECEIVE',
];

module.exports = withoutDatabaseBackup({
  name: 'Clinic CRM',
  slug: 'clinic-crm',
  scheme: 'cliniccrm',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: {
      // Local networking is for Metro and a development server; the app refuses http in a release.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-foreground.png',
      backgroundImage: './assets/android-background.png',
    },
    // Without it, Android may deliver a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#03744C' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F1F0FB',
        dark: { backgroundColor: '#1C1650' },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
  ],
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { serverUrl: process.env.SERVER_URL },
});
