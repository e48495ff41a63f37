import { render, screen, waitFor } from '@testing-library/react-native';
import { create } from 'axios';
import { Linking, Platform } from 'react-native';
import { NotificationService as localService } from '../../dev/app/local-notifications';
import { usStock } from '../../server/test/support/listings';
import { App } from '../src/App';
import { api } from '../src/api/client';
import { serverNow } from '../src/api/server-clock';
import { navigationRef } from '../src/layout/navigation';
import { recall } from '../src/services/notifications/memory';
import { NotificationService } from '../src/services/notifications/service';
import { dispatch } from '../src/ws/events';
import { pressControl, renderSignedIn } from './support/app';
import { centre } from './support/notification-centre';

const feed = create({
  baseURL: `${process.env.EXPO_PUBLIC_API_URL}/feed`,
  headers: { Authorization: `Bearer ${process.env.FEED_TOKEN}` },
});
const ENDING = usStock('OLDM', 'Old Mills', { lastTradingDate: '2027-01-12' });
const RESTING = { symbol: 'OLDM', orderType: 'limit', limitPrice: '5', tif: 'gtc' };

const shownTitles = () => centre.shown.map(({ content }) => content.title);
const untilShown = (titles) => waitFor(() => expect(shownTitles()).toEqual(titles));
const untilScheduled = (...orders) =>
  waitFor(() => expect([...centre.scheduled.keys()].sort()).toEqual(orders.map(({ id }) => id)));

async function openApp() {
  const { account } = await renderSignedIn();
  await NotificationService.register();
  const order = {
    accountId: account.id,
    symbol: 'AAPL',
    side: 'buy',
    orderType: 'market',
    qty: '1',
  };
  return (fields) => api.post('/orders', { ...order, ...fields });
}

/** The test server's clock stands still, so its reminder is put on the socket's behalf. */
function receiveReminder({ id }, title) {
  const data = {
    id: `${id}-reminder`,
    kind: 'final_day',
    title,
    body: '',
    target: { orderId: id },
  };
  dispatch({ type: 'notification', data });
}

beforeAll(() => feed.post('/instruments', [ENDING]));
beforeEach(centre.reset);

test("a fill alerts, on Android's channel, and a tap opens its order and reads it", async () => {
  const buy = await openApp();
  const order = await buy();
  await untilShown(['AAPL buy order filled']);
  const isAndroid = Platform.OS === 'android';
  expect(centre.shown[0].trigger).toEqual(isAndroid ? { channelId: 'alerts' } : null);
  expect(centre.channels.has('alerts')).toBe(isAndroid);

  centre.tap(centre.shown[0]);
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().params).toEqual({ orderId: order.id }),
  );
  await waitFor(async () => expect(await api.get('/notifications/unread')).toEqual({}));
});

test('a closed app keeps its reminders, opens at the tapped alert and shows only what it missed', async () => {
  const buy = await openApp();
  const [resting, filled] = [await buy(RESTING), await buy()];
  await untilShown(['AAPL buy order filled']);
  await untilScheduled(resting);
  screen.unmount();
  await buy({ side: 'sell' });
  expect(centre.scheduled.size).toBe(1);

  centre.tap(centre.shown[0]);
  render(<App />);
  await untilShown(['AAPL buy order filled', 'AAPL sell order filled']);
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().params).toEqual({ orderId: filled.id }),
  );
});

test('a reminder is set for 09:00 by the server, and called off with its order, topic or sign-in', async () => {
  const buy = await openApp();
  const [kept, cancelled] = [await buy(RESTING), await buy(RESTING)];
  await untilScheduled(kept, cancelled);
  const { content, trigger } = centre.scheduled.get(kept.id);
  expect(content.title).toBe('Last trading day for OLDM');
  const firesAt = trigger.date - Date.now() + serverNow();
  expect(Math.abs(firesAt - Date.parse('2027-01-12T09:00:00-05:00'))).toBeLessThan(60_000);

  await api.delete(`/orders/${cancelled.id}`);
  await untilScheduled(kept);
  await api.patch('/alert-settings', { finalDay: false });
  await untilScheduled();
  await api.patch('/alert-settings', { finalDay: true });
  await untilScheduled(kept);
  await api.post('/auth/logout');
  await untilScheduled();
});

test('a reminder is given once, whether the phone or the server is first', async () => {
  const buy = await openApp();
  const early = await buy(RESTING);
  await untilScheduled(early);
  centre.fireScheduled();
  const late = await buy(RESTING);
  await untilScheduled(late);

  receiveReminder(early, 'A repeat');
  receiveReminder(late, 'From the server');
  await untilShown(['Last trading day for OLDM', 'From the server']);
});

test('permission is asked on leaving an order, and without it the inbox remains', async () => {
  Object.assign(centre, { permission: 'undetermined', answer: 'denied' });
  const buy = await openApp();
  navigationRef.navigate('OrderStatus', { orderId: (await buy(RESTING)).id });
  await screen.findAllByText(/OLDM/);
  expect(screen.queryByText('Shall we keep you posted?')).toBeNull();
  navigationRef.goBack();
  await pressControl('Turn on alerts');
  await waitFor(() => expect(centre.permission).toBe('denied'));

  await buy();
  await pressControl('Inbox, 1 new');
  expect(await screen.findByText('AAPL buy order filled')).toBeOnTheScreen();
  await waitFor(() => expect(recall().handledIds).toHaveLength(1));
  expect([centre.shown, centre.scheduled.size]).toEqual([[], 0]);
  await pressControl('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('the local service delivers what reaches the inbox after it starts', async () => {
  const buy = await openApp();
  await buy();
  const received = [];
  await localService.register();
  const stop = localService.onReceive(({ title }) => received.push(title));
  await buy({ side: 'sell' });
  await waitFor(() => expect(received).toEqual(['AAPL sell order filled'])).finally(stop);
});
