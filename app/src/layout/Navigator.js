import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { TOAST_LOOKS } from '../components/kit/toast';
import { colors } from '../theme';
import { Banners } from './Banners';
import { ConfirmDialog } from './ConfirmDialog';
import { navigationRef } from './navigation';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };
const OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  // From iOS 26 a swipe anywhere goes back, which would take the charts' scrubbing.
  fullScreenGestureEnabled: false,
};
const DOCUMENT_TITLE = { formatter: () => 'Aliquot' };

const linksOf = (routes) =>
  Object.fromEntries(
    routes.map(({ name, path, tabs }) => [name, { path, screens: tabs && linksOf(tabs) }]),
  );

/** A stack of `routes` under the banners. The first is the one that Back always ends at. */
export function Navigator({ routes }) {
  const { top } = useSafeAreaInsets();
  const linking = useMemo(
    () => ({
      prefixes: ['aliquot://'],
      config: { path: 'app', initialRouteName: routes[0].name, screens: linksOf(routes) },
    }),
    [routes],
  );
  return (
    <>
      <Banners />
      <NavigationContainer
        ref={navigationRef}
        theme={THEME}
        linking={linking}
        documentTitle={DOCUMENT_TITLE}
      >
        <Stack.Navigator screenOptions={OPTIONS}>
          {routes.map(({ name, getComponent, options }) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <ConfirmDialog />
      <Toast config={TOAST_LOOKS} topOffset={top + 84} />
    </>
  );
}
