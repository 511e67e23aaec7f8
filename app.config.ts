import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.watchworkout.counter';
const BUILD_NUMBER = 1;
const BLACK = '#000000';

const variant = process.env.APP_VARIANT ?? 'phone';
if (variant !== 'phone' && variant !== 'watch') {
  throw new Error(`APP_VARIANT must be "phone" or "watch", but is "${variant}".`);
}
const isWatch = variant === 'watch';

const config: ExpoConfig = {
  name: 'Rep Counter',
  slug: 'watch-workout-counter',
  version: '1.0.0',
  scheme: 'watchworkout',
  platforms: isWatch ? ['android'] : ['android', 'ios'],
  // A watch worn with the crown on the left rotates its display by 180 degrees, which a lock would override.
  orientation: isWatch ? 'default' : 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  primaryColor: '#C8F751',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Google Play requires distinct version codes for the phone and watch builds of one package.
    versionCode: BUILD_NUMBER * 10 + (isWatch ? 1 : 0),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // Android uses only the alpha channel of a monochrome icon.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLACK,
    },
    allowBackup: false,
    // Without this permission, expo-sensors samples at about 5 Hz on Android 12 and later.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  // Plugins edit a file in reverse order, so those that change a library plugin's output come first.
  plugins: [
    ...(isWatch ? ['./plugins/with-wear-os.ts'] : []),
    './plugins/with-debug-internet.ts',
    './plugins/with-latest-intent.ts',
    './plugins/with-left-to-right-layout.ts',
    './plugins/with-no-backup.ts',
    './plugins/with-no-push-entitlement.ts',
    // The complication library needs API level 26. Wear OS 3 is API level 30.
    ['expo-build-properties', { android: { minSdkVersion: isWatch ? 30 : 26 } }],
    ['expo-notifications', { sounds: ['./assets/rest_alert.wav', './assets/silence.wav'] }],
    'expo-router',
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        backgroundColor: BLACK,
        image: './assets/splash-icon.png',
        imageWidth: 140,
        android: isWatch ? { drawable: { icon: './assets/watch-splash.xml' } } : {},
      },
    ],
  ],
};

export default config;
