import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Small choices that are kept on the phone until sign-out. Change one with `setState`. */
export const usePreferences = create(
  persist(() => ({ accountKind: 'demo', recentSearches: [] }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    // restoreSession awaits hydration, so that no write can replace the stored state with defaults.
    skipHydration: true,
  }),
);
