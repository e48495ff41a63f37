import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions, queryClient } from './api/query-client';
import { CrashGuard } from './layout/CrashGuard';
import { Navigator } from './layout/Navigator';
import { SignedIn } from './layout/SignedIn';
import { routes as authRoutes } from './screens/auth/routes';
import { restoreSession, useSession } from './store/session';
import { colors, phoneColumn } from './theme';

const FONTS = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

export function App() {
  const [hasFonts, fontError] = useFonts(FONTS);
  const token = useSession((session) => session.token);
  useEffect(() => void restoreSession(), []);
  if (token === undefined || !(hasFonts || fontError)) return null;

  return (
    <GestureHandlerRootView style={styles.window} onLayout={SplashScreen.hide}>
      <SafeAreaProvider style={styles.phone}>
        <KeyboardProvider>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <StatusBar style="dark" />
            <CrashGuard>{token ? <SignedIn /> : <Navigator routes={authRoutes} />}</CrashGuard>
          </PersistQueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.stone },
  phone: { ...phoneColumn, overflow: 'hidden', backgroundColor: colors.white },
});
