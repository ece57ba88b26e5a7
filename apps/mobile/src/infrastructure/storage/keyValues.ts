import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValues } from '@/domain/ports/storage';

export const keyValues: KeyValues = {
  read: async (key) => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: async () => [...(await AsyncStorage.getAllKeys())],
};
