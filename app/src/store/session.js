import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { queryClient } from '../api/query-client';
import { tokenStorage } from '../services/token-storage';
import { useDialog } from './dialog';
import { usePreferences } from './preferences';
import { restoreQuotes, useQuotes } from './quotes';

/** `token` is undefined until storage has been read, and null when nobody is signed in. */
export const useSession = create(() => ({ token: undefined }));

export async function beginSession({ token }) {
  await tokenStorage.write(token);
  queryClient.clear();
  useSession.setState({ token });
}

/** Leaves nothing of the customer on the phone. */
export async function endSession() {
  // A store that fails must not keep the customer signed in.
  await Promise.allSettled([
    tokenStorage.erase(),
    AsyncStorage.getAllKeys().then((keys) => AsyncStorage.multiRemove(keys)),
  ]);
  useSession.setState({ token: null });
  usePreferences.setState(usePreferences.getInitialState(), true);
  useQuotes.setState({}, true);
  useDialog.getState().question?.answer(false);
  queryClient.clear();
}

export async function restoreSession() {
  // Android's keystore can lose its key, and then the customer signs in again.
  const [{ value: token }] = await Promise.allSettled([
    tokenStorage.read(),
    restoreQuotes(),
    usePreferences.persist.rehydrate(),
  ]);
  if (token) useSession.setState({ token });
  else await endSession();
}
