import { act, fireEvent, screen } from '@testing-library/react-native';
import { api } from '../src/api/client';
import { navigationRef } from '../src/layout/navigation';
import { renderSignedIn } from './support/app';

const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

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
  expect(await api.get('/positions', { accountId: account.id })).toMatchObject([
    { symbol: 'AAPL', qty: '0.005' },
  ]);
});
