const path = require('node:path');

const { version } = require('./package.json');
const englishTexts = require('./assets/native-texts/en.json');

const BRAND_COLOR = '#405DF0';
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
      ['expo-localization', { supportedLocales: NATIVE_LOCALES }],
      ['expo-screen-orientation', { initialOrientation: 'DEFAULT' }],
      ['expo-secure-store', { faceIDPermission: false }],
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
          motionUsagePermission: false,
        },
      ],
    ],
  };
};
