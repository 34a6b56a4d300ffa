import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

/** @type {import('../ports/index.js').TokenStore} */
export const secureTokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (value) =>
    SecureStore.setItemAsync(KEY, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
