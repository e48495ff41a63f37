import * as SecureStore from 'expo-secure-store';

export const tokenStorage = {
  read: () => SecureStore.getItemAsync('token'),
  write: (token) => SecureStore.setItemAsync('token', token),
  erase: () => SecureStore.deleteItemAsync('token'),
};
