import * as SecureStore from 'expo-secure-store';

// Keeps the token out of any backup that could be restored to another iPhone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  read: () => SecureStore.getItemAsync('token'),
  write: (token) => SecureStore.setItemAsync('token', token, OPTIONS),
  erase: () => SecureStore.deleteItemAsync('token'),
};
