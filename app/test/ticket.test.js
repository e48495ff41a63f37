import { act, fireEvent, screen } from '@testing-library/react-native';
import { api } from '../src/api/client';
import { navigationRef } from '../src/layout/navigation';
import { pressControl, renderSignedIn } from './support/app';
import { nativeFaults } from './support/native-faults';

test('a beginner is stopped at USD 0.50, and buys USD 1 of a stock', async () => {
  const { account } = await renderSignedIn();
  act(() => navigationRef.navigate('Ticket', { symbol: 'AAPL', side: 'buy' }));

  fireEvent.changeText(await screen.findByLabelText('Amount (USD)'), '0.50');
  expect(await screen.findAllByText('Minimum USD 1')).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Review order' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Amount (USD)'), '1');
  await pressControl('Review order');
  await pressControl('Confirm');

  expect(await screen.findByText('You bought 0.005 shares of AAPL at 200.00.')).toBeOnTheScreen();
  expect(nativeFaults()).toEqual([]);
  expect(await api.get('/positions', { accountId: account.id })).toMatchObject([
    { symbol: 'AAPL', qty: '0.005' },
  ]);
});

async function submitLimitOrder(limitPrice) {
  fireEvent.changeText(await screen.findByLabelText('Limit price'), limitPrice);
  fireEvent.changeText(screen.getByLabelText('Quantity'), '2');
  await pressControl('Review order');
  await pressControl('Confirm');
}

async function renderOpenOrder() {
  const { account } = await renderSignedIn();
  const terms = { symbol: 'AAPL', side: 'buy', orderType: 'limit', qty: '2', limitPrice: '190' };
  const order = await api.post('/orders', { accountId: account.id, ...terms });
  act(() => navigationRef.navigate('OrderStatus', { orderId: order.id }));
  return order;
}

test('a limit order below the ask shows its waiting reason', async () => {
  await renderSignedIn();
  act(() => navigationRef.navigate('Ticket', { symbol: 'AAPL', side: 'buy' }));
  await pressControl('More options');
  await pressControl('By shares', 'radio');
  await pressControl('Limit', 'radio');
  await submitLimitOrder('190');

  expect(await screen.findByText('The ask is 200.00; your limit is 190.00.')).toBeOnTheScreen();
  expect(nativeFaults()).toEqual([]);
});

test('amending an order updates its limit price', async () => {
  await renderOpenOrder();
  await pressControl('Amend');
  await submitLimitOrder('191');

  expect(await screen.findByText('The ask is 200.00; your limit is 191.00.')).toBeOnTheScreen();
  expect(nativeFaults()).toEqual([]);
});

test('cancelling an order sets its status to cancelled', async () => {
  const order = await renderOpenOrder();
  await pressControl('Cancel');
  await pressControl('Cancel order');

  await screen.findByRole('heading', { name: 'Cancelled' });
  expect(await api.get(`/orders/${order.id}`)).toMatchObject({ status: 'cancelled' });
});
