const { version } = require('./package.json');

// False stops playback on leaving the app, and removes iOS's audio background mode. iOS's Picture in Picture needs
// the same mode, so it goes too. See docs/releasing.md.
const BACKGROUND_AUDIO = process.env.BACKGROUND_AUDIO !== 'off';

const APP_ID = 'app.channelfeedreader';
const faceIDPermission = 'Face ID passes the parent check that protects settings and profiles.';

module.exports = {
  name: 'Channel Feed Reader',
  slug: 'channel-feed-reader',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Not through expo-video's plugin, which would add an Android service that carries no WebView sound.
    infoPlist: BACKGROUND_AUDIO ? { UIBackgroundModes: ['audio'] } : {},
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#85634A' },
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  extra: { appId: APP_ID, backgroundAudio: BACKGROUND_AUDIO },
  plugins: [
    ['expo-pip', {}],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    './plugins/withBackupRules',
    'expo-localization',
    [
      'expo-font',
      {
        fonts: ['node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'],
      },
    ],
    'expo-iap',
    ['react-native-cloud-storage', {}],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F0F0F0',
        dark: { backgroundColor: '#000000' },
      },
    ],
    ['./plugins/withStorageSize', { megabytes: 1024 }],
  ],
};
