const path = require('node:path');

const { version } = require('./package.json');
const englishTexts = require('./assets/native-texts/en.json');
const withAndroidAccentColor = require('./plugins/withAndroidAccentColor');

const BRAND_COLOR = '#405DF0';
const BRAND_COLOR_ON_DARK = '#A3B2FF';
const APPLICATION_ID = 'app.mizuito';
const NATIVE_LOCALES = ['en', 'ja', 'zh-Hans', 'ko', 'es'];

/** dev/ and desktop/ call this with their own `projectRoot`, which asset paths are relative to. */
module.exports = function createAppConfig({ projectRoot }) {
  const resolveAsset = (name) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  return {
    name: 'Mizuito',
    slug: 'mizuito',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon.png'),
    primaryColor: BRAND_COLOR,
    locales: Object.fromEntries(
      NATIVE_LOCALES.map((locale) => [locale, resolveAsset(`native-texts/${locale}.json`)]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: resolveAsset('mark.png'),
        monochromeImage: resolveAsset('mark.png'),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    web: { output: 'single' },
    plugins: [
      'expo-font',
      'expo-sqlite',
      '@react-native-community/datetimepicker',
      [withAndroidAccentColor, { light: BRAND_COLOR, dark: BRAND_COLOR_ON_DARK }],
      ['expo-localization', { supportedLocales: NATIVE_LOCALES }],
      ['expo-screen-orientation', { initialOrientation: 'DEFAULT' }],
      // The plugin's backup rules would exclude the SQLite files, a guest's only copy.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        { image: resolveAsset('mark.png'), imageWidth: 240, backgroundColor: BRAND_COLOR },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never requested, but App Store Connect requires it: expo-location links CoreMotion.
          motionUsagePermission: englishTexts.ios.NSMotionUsageDescription,
        },
      ],
    ],
  };
};
