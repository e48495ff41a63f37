import { useMemo } from 'react';
import { Loaded } from '../components/kit';
import { useApi } from '../hooks/useApi';
import { CustomerContext } from '../hooks/useCustomer';
import { MarketStatusProvider } from '../hooks/useMarketStatus';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { usePreferences } from '../store/preferences';
import { useCacheUpdates } from '../ws/useCacheUpdates';
import { useServerLink } from '../ws/useServerLink';
import { Navigator } from './Navigator';
import { Tabs } from './Tabs';
import { LISTENERS, ROUTES, TABS } from './features';

const MAIN_ROUTES = [{ name: 'Tabs', path: '', getComponent: () => Tabs, tabs: TABS }, ...ROUTES];
const ONBOARDING_ROUTES = [
  { name: 'Onboarding', path: 'start', getComponent: () => OnboardingScreen },
  ...ROUTES.filter(({ needsNoAccount }) => needsNoAccount),
];

function Shell({ user, accounts }) {
  const kind = usePreferences((preferences) => preferences.accountKind);
  const account = accounts.find((each) => each.kind === kind) ?? accounts[0];
  const customer = useMemo(() => ({ user, accounts, account }), [user, accounts, account]);
  const routes = account ? MAIN_ROUTES : ONBOARDING_ROUTES;
  return (
    <CustomerContext value={customer}>
      <MarketStatusProvider>
        <Navigator key={routes[0].name} routes={routes} />
      </MarketStatusProvider>
      {LISTENERS.map((Listener, index) => (
        <Listener key={index} />
      ))}
    </CustomerContext>
  );
}

export function SignedIn() {
  useServerLink();
  useCacheUpdates();
  const me = useApi('/me');
  const accountList = useApi('/accounts');
  return (
    <Loaded query={me}>
      {(user) => (
        <Loaded query={accountList}>
          {(accounts) => <Shell user={user} accounts={accounts} />}
        </Loaded>
      )}
    </Loaded>
  );
}
