import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { queryClient } from '../api/query-client';
import { tokenStorage } from '../services/token-storage';
import { usePreferences } from './preferences';

/** `token` is undefined until storage has been read, and null when nobody is signed in. */
export const useSession = create(() => ({ token: undefined }));

export async function beginSession({ token }) {
  await tokenStorage.write(token);
  queryClient.clear();
  useSession.setState({ token });
}

/** Leaves nothing of the customer on the phone. */
export async function endSession() {
  await tokenStorage.erase();
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  useSession.setState({ token: null });
  usePreferences.setState(usePreferences.getInitialState(), true);
  queryClient.clear();
}

export async function restoreSession() {
  const token = await tokenStorage.read();
  if (token) useSession.setState({ token });
  else await endSession();
}
