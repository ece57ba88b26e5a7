import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { Backend } from '@/domain/ports/backend';
import type { Services } from '@/domain/ports/services';
import { firstProfile } from '@/domain/profile';

import { openLocalBilling } from './billing/localBilling';
import { cipher } from './crypto/cipher';
import { watchConnectivity } from './device/connectivity';
import { defaultServerAddress } from './device/defaultServerAddress';
import { deviceIdFor } from './device/deviceId';
import { onLeftForeground } from './device/foreground';
import { images } from './files/images';
import { userFiles } from './files/userFiles';
import { createBackend } from './http/createBackend';
import { createHttpClient } from './http/httpClient';
import { audioInput } from './microphone/audioInput';
import { createMicrophone } from './microphone/createMicrophone';
import { voicePlayer } from './playback/voicePlayer';
import { streamSocketsOver } from './socket/streamSocket';
import { deviceVoice } from './speech/deviceVoice';
import { openDatabase } from './sqlite/openDatabase';
import { openStore } from './sqlite/openStore';
import { openKept } from './storage/kept';
import { keyValues, keyValuesUnder } from './storage/keyValues';
import { secrets } from './storage/secrets';

/** Apart from the rest, so that a failure to open the database can be told in the user's language. */
export function openProfile(): Promise<Services['profile']> {
  const first = firstProfile(getLocales()[0].languageCode, defaultServerAddress());
  return openKept(keyValues, 'profile', first);
}

export async function openServices(profile: Services['profile']): Promise<Services> {
  const store = await openStore(await openDatabase('study.db'));
  const backends = new Map<string, Backend>();

  function backend(address = profile.get().serverAddress): Backend {
    if (!backends.has(address)) {
      const http = createHttpClient(address, secrets, () => deviceIdFor(address, secrets));
      backends.set(address, createBackend(address, http));
    }
    return backends.get(address)!;
  }

  return {
    now: () => Date.now(),
    newId: randomUUID,
    store,
    keyValues,
    secrets,
    cipher,
    // Like a store's own records, these outlast deleting the app's data.
    billing: await openLocalBilling(keyValuesUnder('store:')),
    profile,
    isOnline: await watchConnectivity(),
    images,
    userFiles,
    deviceVoice,
    voicePlayer,
    microphone: createMicrophone(audioInput),
    openStreamSocket: streamSocketsOver(WebSocket),
    onLeftForeground,
    backend,
  };
}
