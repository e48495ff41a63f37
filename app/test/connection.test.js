import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { api, http } from '../src/api/client';
import { useQuotes } from '../src/store/quotes';
import { pressControl, renderSignedIn } from './support/app';
import { joinNetwork, moveAppTo, openLink } from './support/phone';

const OFFLINE = /You are offline/;
const { adapter } = http.defaults;

const sockets = [];
global.WebSocket = class extends global.WebSocket {
  symbols = [];

  constructor(url) {
    super(url);
    sockets.push(this);
  }

  send(text) {
    this.symbols = JSON.parse(text).symbols ?? this.symbols;
    super.send(text);
  }
};

const untilWatching = (symbol) => waitFor(() => expect(sockets.at(-1).symbols).toContain(symbol));

async function openStock() {
  const customer = await renderSignedIn();
  openLink('stock/AAPL');
  await screen.findAllByText('200.00');
  return customer;
}

afterEach(() => {
  http.defaults.adapter = adapter;
  moveAppTo('active');
});

test('a dropped socket comes back, subscribes again and fetches the orders that it missed', async () => {
  const { account } = await openStock();
  openLink('trade?section=orders');
  await screen.findByText(/^No open orders/);

  const dropped = sockets.at(-1);
  dropped.onmessage = null;
  const order = { symbol: 'AAPL', side: 'buy', orderType: 'limit', limitPrice: '123.45', qty: '1' };
  await api.post('/orders', { accountId: account.id, ...order });
  dropped.terminate();

  await waitFor(() => expect(sockets.at(-1) === dropped).toBe(false));
  expect(await screen.findAllByText(/123\.45/)).not.toHaveLength(0);
  await untilWatching('AAPL');
});

test('without a network the last price stays, and a new network gets a new socket', async () => {
  await openStock();
  joinNetwork('none');
  expect(await screen.findByText(OFFLINE)).toBeOnTheScreen();
  expect(screen.getAllByText('200.00')).not.toHaveLength(0);

  joinNetwork('wifi');
  await untilWatching('AAPL');
  const overWifi = sockets.at(-1);
  joinNetwork('cellular');
  expect(sockets.at(-1)).not.toBe(overWifi);
  await untilWatching('AAPL');
  await waitFor(() => expect(screen.queryByText(OFFLINE)).toBeNull());
});

test('quotes stop in the background, and resume even if the network came back unannounced', async () => {
  await openStock();
  moveAppTo('background');
  await waitFor(() => expect(sockets.at(-1).symbols).toEqual([]));
  joinNetwork('none');

  moveAppTo('inactive');
  moveAppTo('active');
  await untilWatching('AAPL');
});

test('a quote over 15 seconds old says "Delayed"', async () => {
  await openStock();
  const { AAPL } = useQuotes.getState();
  const asOf = new Date(Date.parse(AAPL.asOf) - 15_001).toISOString();
  useQuotes.setState({ AAPL: { ...AAPL, asOf } });
  expect(await screen.findAllByText(/Delayed/)).not.toHaveLength(0);
});

test('a call gives up after 15 seconds and offers a retry, though Android calls it a network error', async () => {
  await renderSignedIn();
  const allowed = new Set();
  http.defaults.adapter = async (request) => {
    allowed.add(request.timeout);
    const overdue = { ...request, deadline: request.deadline - request.timeout };
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, overdue);
  };
  openLink('blocked');
  expect(await screen.findByText('The server is taking too long. Try again')).toBeOnTheScreen();
  expect([...allowed]).toEqual([15_000]);
  expect(screen.queryByText(OFFLINE)).toBeNull();

  http.defaults.adapter = adapter;
  await pressControl('Retry');
  await waitFor(() => expect(screen.queryByText(/taking too long/)).toBeNull());
});
