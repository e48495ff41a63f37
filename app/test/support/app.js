import { randomUUID } from 'node:crypto';
import { cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { api } from '../../src/api/client';
import { queryClient } from '../../src/api/query-client';
import { beginSession, endSession } from '../../src/store/session';

configure({ asyncUtilTimeout: 30_000 });
// The cache's day-long timers would keep Jest running.
queryClient.setQueryDefaults([], { gcTime: Infinity });
queryClient.getDefaultOptions().mutations.gcTime = Infinity;

// A real server's replies and events arrive when they will, outside any `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(() => {
  cleanup();
  return endSession();
});

/** Does not await the press handler, whose promise may depend on a later press. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const newLogin = () => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });

/** Renders the whole app for a new customer who has a demo account. */
export async function renderSignedIn({ mode = 'lite' } = {}) {
  await beginSession(await api.post('/auth/register', { ...newLogin(), displayName: 'Mei Tan' }));
  const user = await api.patch('/me', { mode });
  const account = await api.post('/accounts', { kind: 'demo' });
  render(<App />);
  await screen.findByRole('tab', { name: 'Trade' });
  return { user, account };
}

// Lets the cache's last throttled save finish.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 3000)));
