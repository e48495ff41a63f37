import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { api } from '../src/api/client';
import { navigationRef } from '../src/layout/navigation';
import { pressControl, renderSignedIn } from './support/app';

test('a purchase shows as a position, and its activity goes to the share sheet', async () => {
  const { account } = await renderSignedIn();
  await pressControl('Trade', 'tab');
  await api.post('/orders', {
    accountId: account.id,
    symbol: 'AAPL',
    side: 'buy',
    orderType: 'market',
    qty: '2',
  });
  expect(await screen.findByText('2 shares')).toBeOnTheScreen();

  await pressControl('Activity', 'radio');
  await pressControl('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual(['file:///cache/aliquot-demo-activity.csv', 'text/csv']);
  expect(await new File(uri).text()).toMatch(/^\uFEFFTime[^]*Bought 2 shares of AAPL/);
});

test('the editor starts a plan at the next open', async () => {
  const { account } = await renderSignedIn();
  navigationRef.navigate('PlanEditor', { symbol: 'AAPL' });
  fireEvent.changeText(await screen.findByLabelText('Amount (USD)'), '12,50');
  await pressControl('Start plan');

  expect(await screen.findByText('Every Friday')).toBeOnTheScreen();
  const plans = await api.get('/autoinvest', { accountId: account.id });
  expect(plans).toMatchObject([{ amountUsd: '12.50', startDate: '2027-01-08' }]);
});
