import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAndroidStyles,
} from 'expo/config-plugins';

const COMPLICATION_PREFIX = 'android.support.wearable.complications';

const complicationService = {
  $: {
    'android:name': 'expo.modules.complication.OpenAppComplicationService',
    'android:exported': 'true' as const,
    'android:icon': '@drawable/complication_icon',
    'android:label': '@string/complication_label',
    'android:permission': 'com.google.android.wearable.permission.BIND_COMPLICATION_PROVIDER',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': `${COMPLICATION_PREFIX}.ACTION_COMPLICATION_UPDATE_REQUEST` } }] },
  ],
  'meta-data': [
    { $: { 'android:name': `${COMPLICATION_PREFIX}.SUPPORTED_TYPES`, 'android:value': 'SHORT_TEXT,ICON' } },
    { $: { 'android:name': `${COMPLICATION_PREFIX}.UPDATE_PERIOD_SECONDS`, 'android:value': '0' } },
  ],
};

const withWatchManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch', 'android:required': 'true' } },
    ];

    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'com.google.android.wearable.standalone',
      'true',
    );
    // wear-sdk holds the gesture API that modules/double-tap calls.
    for (const name of ['com.google.android.wearable', 'wear-sdk']) {
      AndroidConfig.Manifest.addUsesLibraryItemToMainApplication(application, { name, required: false });
    }

    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== complicationService.$['android:name'],
    );
    application.service = [...otherServices, complicationService];
    return modConfig;
  });

/** The system's swipe would close the whole activity. The screens handle it and go back one route instead. */
const withoutSystemSwipe: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    for (const themeName of ['AppTheme', 'Theme.App.SplashScreen']) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: { name: themeName },
        name: 'android:windowSwipeToDismiss',
        value: 'false',
      });
    }
    return modConfig;
  });

/** Makes the Android project a standalone Wear OS app. */
const withWearOs: ConfigPlugin = (config) => withoutSystemSwipe(withWatchManifest(config));

export default withWearOs;
