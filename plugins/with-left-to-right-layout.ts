import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * Under a right-to-left system language, React Native would mirror the English screens but not their SVG
 * drawings, so a chart's labels would no longer match its line.
 */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    // Without this, the manifest merger fails if a library declares the opposite value.
    application.$['tools:replace'] = 'android:supportsRtl';
    return modConfig;
  });

export default withLeftToRightLayout;
