// Opens every screen by its link, with the sandbox's sample people, and looks for what only a phone minds.
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { App } from '../src/App';
import { http } from '../src/api/client';
import { queryClient } from '../src/api/query-client';
import { ROUTES, TABS } from '../src/layout/features';
import { navigationRef } from '../src/layout/navigation';
import { routes as AUTH_ROUTES } from '../src/screens/auth/routes';
import { usePreferences } from '../src/store/preferences';
import { beginSession } from '../src/store/session';
import { pressControl } from './support/app';
import { nativeFaults } from './support/native-faults';
import { layOut, nativeViews, openLink } from './support/phone';

const TRADE_SECTIONS = ['orders', 'feed', 'activity', 'plans', 'funding'];
const FAILURES = /That did not load|You are offline|could not be shown/;

let mockSandbox = {};
let child;
let complaints;

jest.mock('../src/api/server-address', () => ({
  get SERVER_URL() {
    return mockSandbox?.url;
  },
}));

beforeAll(async () => {
  child = fork(require.resolve('./support/sample-sandbox.mjs'));
  [mockSandbox] = await once(child, 'message');
  http.defaults.baseURL = mockSandbox.url;
});
afterAll(() => {
  child.disconnect();
  return once(child, 'exit');
});

beforeEach(() => void (complaints = jest.spyOn(console, 'error')));
afterEach(() => complaints.mockRestore());

async function openAs(person) {
  if (person) await beginSession({ token: mockSandbox.tokens[person] });
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

function expectLoaded() {
  expect(queryClient.isFetching()).toBe(0);
  expect(screen.queryAllByLabelText('Loading').length).toBe(0);
}

async function expectSound(path) {
  do await waitFor(expectLoaded);
  while (layOut());
  const failures = screen.queryAllByText(FAILURES).map(({ props }) => props.children);
  const faults = [...nativeFaults(), ...failures, ...complaints.mock.calls];
  expect({ path, faults }).toEqual({ path, faults: [] });
}

async function visit(path, name) {
  if (navigationRef.getRootState().index > 0) act(() => navigationRef.goBack());
  openLink(path);
  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));
  await expectSound(path);
}

function visitRoute({ name, path }) {
  const params = { ...mockSandbox.params };
  if (name === 'OptionContract') params.symbol = mockSandbox.contract;
  return visit(
    path.replace(/:(\w+)/g, (_, param) => params[param]),
    name,
  );
}

test("a visitor's screens", async () => {
  await openAs();
  for (const route of AUTH_ROUTES) await visitRoute(route);
});

test.each(['trader', 'beginner'])("the %s's tabs", async (person) => {
  await openAs(person);
  for (const tab of TABS) await visitRoute(tab);
  for (const section of TRADE_SECTIONS) await visit(`trade?section=${section}`, 'Trade');
});

test.each(ROUTES)('$name', async (route) => {
  await openAs(route.name === 'EnableOptions' ? 'beginner' : 'trader');
  await visitRoute(route);
});

test("Lite's stock page, ticket and application", async () => {
  await openAs('beginner');
  await visit('stock/00700.HK', 'Stock');
  await visit('ticket/AAPL', 'Ticket');
  await visit('live-account', 'AccountOpening');
});

test("Pro's charts and tickets", async () => {
  usePreferences.setState({ chartTools: ['Candles', 'MA', 'Volume', 'RSI', 'MACD'] });
  await openAs('trader');
  await visit('stock/AAPL', 'Stock');
  await pressControl('1Y', 'radio');
  await expectSound('a year with every study');
  await screen.findByLabelText(/^AAPL price chart, 1Y/);
  expect(screen.getByText(/MACD 12, 26/)).toBeOnTheScreen();

  await visit('compare?symbols=AAPL,00700.HK', 'Compare');
  await screen.findByLabelText(/^Chart of returns/);
  await visit(`ticket/${mockSandbox.contract}?qty=1`, 'Ticket');
});

test('the fee schedule opens from our own server in the in-app browser', async () => {
  await openAs('beginner');
  await visit('fees', 'FeeSchedule');
  const { uri } = nativeViews().find(({ type }) => type === 'WebView').props.source;
  expect(uri.startsWith(mockSandbox.url)).toBe(true);
  expect((await http.get(uri)).data).toContain('name="viewport"');
});
