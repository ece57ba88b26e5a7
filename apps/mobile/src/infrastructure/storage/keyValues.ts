import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValues } from '@/domain/ports/storage';

/** A part of the app's storage that sees only its own keys. */
export function keyValuesUnder(prefix: string): KeyValues {
  return {
    read: async (key) => JSON.parse((await AsyncStorage.getItem(prefix + key)) ?? 'null'),
    write: (key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
    remove: (key) => AsyncStorage.removeItem(prefix + key),
    async keys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

export const keyValues = keyValuesUnder('value:');
