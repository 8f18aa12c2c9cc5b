import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './types';

const TOKEN_KEY = 'sessionToken';
/** Keeps the token out of backups, and readable when the app starts on a locked phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceTokenStorage(): TokenStorage {
  return {
    read: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
    write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
    remove: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  };
}
