import { randomUUID } from 'node:crypto';

import NodeWebSocket from 'ws';

import type { Services } from '@/domain/ports/services';
import { firstProfile } from '@/domain/profile';
import { openLocalBilling } from '@/infrastructure/billing/localBilling';
import { createBackend } from '@/infrastructure/http/createBackend';
import { createHttpClient } from '@/infrastructure/http/httpClient';
import { streamSocketsOver } from '@/infrastructure/socket/streamSocket';
import { openStore } from '@/infrastructure/sqlite/openStore';
import { openKept } from '@/infrastructure/storage/kept';

import { memoryUserFiles } from './memoryUserFiles';
import { memoryImages } from './memoryImages';
import { memorySql } from './memorySql';
import { nodeCipher } from './nodeCipher';
import { testMicrophone } from './testMicrophone';

export function memoryKeyValues() {
  const values = new Map<string, string>();
  return {
    read: async (key: string) => JSON.parse(values.get(key) ?? 'null'),
    write: async (key: string, value: unknown) => void values.set(key, JSON.stringify(value)),
    remove: async (key: string) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

export function settable<Value>(value: Value) {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** One device, with real SQL and real HTTP. It loads no React Native, so plain Node runs it too. */
export async function testServices({
  serverAddress = '',
  ...overrides
}: Partial<Services> & { serverAddress?: string } = {}) {
  const sql = memorySql();
  const keyValues = memoryKeyValues();
  const secrets = memoryKeyValues();
  const deviceId = randomUUID();
  const clock = settable(Date.UTC(2027, 0, 15, 12));
  const profile = await openKept(keyValues, 'profile', {
    ...firstProfile('en', serverAddress),
    isOnboarded: true,
  });
  const services = {
    now: clock.get,
    newId: randomUUID,
    store: await openStore(sql),
    keyValues,
    secrets,
    cipher: nodeCipher,
    billing: await openLocalBilling(keyValues, 0),
    profile,
    isOnline: settable(true),
    userFiles: memoryUserFiles(),
    images: memoryImages(),
    deviceVoice: { say: async () => {}, stop: async () => {} },
    voicePlayer: { play: async () => {} },
    microphone: testMicrophone(),
    openStreamSocket: streamSocketsOver(NodeWebSocket as never),
    onLeftForeground: () => () => {},
    backend: (address = profile.get().serverAddress) =>
      createBackend(
        address,
        createHttpClient(address, secrets, async () => deviceId),
      ),
    ...overrides,
  };
  return { ...services, clock, sql } as Services &
    typeof services & { clock: typeof clock; sql: typeof sql };
}
