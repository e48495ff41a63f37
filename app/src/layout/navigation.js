import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef();

/** Closes every screen over the tabs, and shows a section of Trade. */
export const openTrade = (section) =>
  navigationRef.navigate('Tabs', { screen: 'Trade', params: { section } }, { pop: true });
