import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStorage } from '../src/services/token-storage';
import { usePreferences } from '../src/store/preferences';
import { restoreSession } from '../src/store/session';

test('restoreSession loads the stored preferences before it resolves', async () => {
  await tokenStorage.write('stored-token');
  const storedPreferences = { state: { accountKind: 'live' }, version: 0 };
  await AsyncStorage.setItem('preferences', JSON.stringify(storedPreferences));

  await restoreSession();

  expect(usePreferences.getState().accountKind).toBe('live');
});
