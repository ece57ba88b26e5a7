import { getAndroidId } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Secrets } from '@/domain/ports/storage';

const KEY = 'deviceId';

async function deviceSeed(secrets: Secrets): Promise<string> {
  // Android erases an app's keystore with the app; iOS keeps its keychain.
  if (Platform.OS === 'android') return getAndroidId();
  const known = await secrets.read(KEY);
  if (known) return known;
  const seed = randomUUID();
  await secrets.write(KEY, seed);
  return seed;
}

/** Survives a reinstall. Each server gets its own, so that none can pose as this device to another. */
export async function deviceIdFor(address: string, secrets: Secrets): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${await deviceSeed(secrets)} ${address}`);
}
