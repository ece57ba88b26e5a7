import * as SecureStore from 'expo-secure-store';

import type { Secrets } from '@/domain/ports/storage';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain allows only letters, digits and `._-` in a key, and ours hold server addresses. */
function keychainKey(key: string): string {
  return key.replace(/[^a-zA-Z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export const secrets: Secrets = {
  read: (key) => SecureStore.getItemAsync(keychainKey(key), OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(keychainKey(key), value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(keychainKey(key), OPTIONS),
};
