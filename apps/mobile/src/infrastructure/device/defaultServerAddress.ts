import { Platform } from 'react-native';

import { parseServerAddress } from '@/domain/serverAddress';

/** The address set at build time; else, in a browser, the server that served the app. */
export function defaultServerAddress(): string {
  const builtIn = parseServerAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  if ('address' in builtIn) return builtIn.address;
  return Platform.OS === 'web' ? window.location.origin : '';
}
