import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * The app is in English, and its time runs left to right. On an Arabic or Hebrew phone, Android would mirror
 * the views but not the drawings or gestures. iOS mirrors only apps translated into such a language.
 */
const withLeftToRight: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });

export default withLeftToRight;
