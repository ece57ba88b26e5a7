import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins.js';

/**
 * A release build on Android refuses all `http://`, and cannot be told to allow private addresses
 * alone. The app itself takes `http://` only for those.
 */
const withHomeNetwork: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });

export default withHomeNetwork;
