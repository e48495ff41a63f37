import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Buffer } from 'node:buffer';
import { App } from '../src/App';
import { http } from '../src/api/client';
import { queryClient } from '../src/api/query-client';
import { keyOf } from '../src/hooks/useApi';
import { useQuotes } from '../src/store/quotes';
import { useSession } from '../src/store/session';
import { pressControl, renderSignedIn } from './support/app';
import { joinNetwork, moveAppTo, openLink } from './support/phone';

const ANDROID_ENTRY_BYTES = 2_000_000;
const { adapter } = http.defaults;

const everythingStored = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
const untilStored = (text) => waitFor(async () => expect(await everythingStored()).toContain(text));
const findWelcome = () => screen.findByRole('button', { name: 'Create account' });

/** Forgets what a closed app forgets. */
function closeApp() {
  screen.unmount();
  queryClient.clear();
  useQuotes.setState({}, true);
  useSession.setState({ token: undefined });
}

afterEach(() => {
  http.defaults.adapter = adapter;
  moveAppTo('active');
});

test('a start with no answer from the server shows the saved account and prices', async () => {
  await renderSignedIn();
  openLink('stock/AAPL');
  await screen.findAllByText('200.00');
  moveAppTo('background');
  await untilStored('"/instruments/AAPL"');
  closeApp();

  http.defaults.adapter = () => new Promise(() => {});
  render(<App />);
  await screen.findByRole('tab', { name: 'Trade' });
  joinNetwork('none');
  openLink('stock/AAPL');
  expect(await screen.findAllByText('200.00')).not.toHaveLength(0);
});

test('signing out leaves nothing of the customer in storage', async () => {
  const { user, account } = await renderSignedIn();
  await untilStored(user.email);
  await pressControl('Me', 'tab');
  await pressControl('Sign out');
  await findWelcome();

  const traces = new RegExp(`${user.email}|${account.id}`);
  await waitFor(async () => expect(await everythingStored()).not.toMatch(traces));
  expect(await SecureStore.getItemAsync('token')).toBeNull();
});

test('the saved cache stays readable on Android, and keeps the account and the newest answers', async () => {
  const { user } = await renderSignedIn();
  for (let page = 1; page <= 30; page += 1) {
    const updatedAt = Date.now() + page * 1000;
    queryClient.setQueryData(keyOf(`/page-${page}`), '股'.repeat(50_000), { updatedAt });
  }
  await untilStored('/page-30');

  const stored = await everythingStored();
  expect(Buffer.byteLength(stored)).toBeLessThan(ANDROID_ENTRY_BYTES);
  expect(stored.includes(user.email)).toBe(true);
});

test('a secure store that cannot be read leads to Welcome', async () => {
  await renderSignedIn();
  closeApp();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  render(<App />);
  expect(await findWelcome()).toBeOnTheScreen();
});

test('cached data that breaks a screen is dropped, and the app starts again', async () => {
  await renderSignedIn();
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  http.defaults.adapter = () => new Promise(() => {});
  await queryClient.cancelQueries();
  queryClient.setQueryData(keyOf('/accounts'), [null]);
  await screen.findByText('That screen could not be shown');

  http.defaults.adapter = adapter;
  await pressControl('Start again');
  expect(await screen.findByRole('tab', { name: 'Trade' })).toBeOnTheScreen();
  report.mockRestore();
});
