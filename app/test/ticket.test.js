import { act, fireEvent, screen } from '@testing-library/react-native';
import { api } from '../src/api/client';
import { navigationRef } from '../src/layout/navigation';
import { press, renderSignedIn } from './support/app';
import { nativeFaults } from './support/native-faults';

test('a beginner is stopped at USD 0.50, and buys USD 1 of a stock', async () => {
  const { account } = await renderSignedIn();
  act(() => navigationRef.navigate('Ticket', { symbol: 'AAPL', side: 'buy' }));

  fireEvent.changeText(await screen.findByLabelText('Amount (USD)'), '0.50');
  expect(await screen.findAllByText('Minimum USD 1')).not.toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Review order' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Amount (USD)'), '1');
  await press('Review order');
  await press('Confirm');

  expect(await screen.findByText('You bought 0.005 shares of AAPL at 200.00.')).toBeOnTheScreen();
  expect(nativeFaults()).toEqual([]);
  expect(await api.get('/positions', { accountId: account.id })).toMatchObject([
    { symbol: 'AAPL', qty: '0.005' },
  ]);
});

test('a limit order is placed, amended and cancelled, with nothing that a phone minds', async () => {
  const { account } = await renderSignedIn();
  act(() => navigationRef.navigate('Ticket', { symbol: 'AAPL', side: 'buy' }));
  async function take(name, role) {
    await screen.findByRole(role ?? 'button', { name, disabled: false });
    expect(nativeFaults()).toEqual([]);
    await press(name, role);
  }
  async function orderAt(price) {
    fireEvent.changeText(await screen.findByLabelText('Limit price'), price);
    fireEvent.changeText(screen.getByLabelText('Quantity'), '2');
    await take('Review order');
    await take('Confirm');
    await screen.findByText(`The ask is 200.00; your limit is ${price}.`);
  }

  await take('More options');
  await take('By shares', 'radio');
  await take('Limit', 'radio');
  await orderAt('190.00');
  await take('Amend');
  await orderAt('191.00');
  await take('Cancel');
  await take('Cancel order');

  await screen.findByRole('heading', { name: 'Cancelled' });
  expect(await api.get('/orders', { accountId: account.id })).toMatchObject([
    { status: 'cancelled', qty: '2' },
  ]);
});
