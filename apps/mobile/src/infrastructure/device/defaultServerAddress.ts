import { Platform } from 'react-native';

/** The address set at build time; else, in a browser, the server that served the app. */
export function defaultServerAddress(): string {
  const builtIn = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '');
  return builtIn || (Platform.OS === 'web' ? window.location.origin : '');
}
