import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Linking, Platform, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { navigationRef } from '../src/layout/navigation';
import { pressControl, renderSignedIn } from './support/app';
import {
  nativeViews,
  openLink,
  pickDate,
  pressHardwareBack,
  setKeyboardHeight,
} from './support/phone';

const { insets } = initialWindowMetrics;

const untilOn = (name) => waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name));

/** The room that a view's ancestors keep beneath it. */
function roomBeneath({ parent }) {
  if (!parent) return 0;
  const style = (typeof parent.type === 'string' && StyleSheet.flatten(parent.props.style)) || {};
  return (style.marginBottom ?? 0) + (style.paddingBottom ?? 0) + roomBeneath(parent);
}

test('a link that starts the app opens its screen over the tabs', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('aliquot://app/trade?section=orders');
  await renderSignedIn();
  expect(await screen.findByRole('radio', { name: 'Orders', checked: true })).toBeOnTheScreen();
});

test('search results end above the home bar, and above the keyboard while it is open', async () => {
  await renderSignedIn();
  openLink('search');
  await screen.findByLabelText('Symbol or name');
  const results = () => nativeViews().findLast(({ type }) => type === 'RCTScrollView');

  setKeyboardHeight(300);
  expect(roomBeneath(results())).toBe(300);
  setKeyboardHeight(0);
  expect(roomBeneath(results())).toBe(insets.bottom);
});

test("the date picker puts the keyboard away, and gives the day on the phone's own calendar", async () => {
  await renderSignedIn();
  openLink('plan?symbol=AAPL');
  await screen.findByLabelText('Amount (USD)');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await pressControl('Start date');
  pickDate(new Date(2027, 1, 3, 23, 59));

  expect(await screen.findByText('3 Feb 2027')).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the back button steps from review to form, asks before discarding, and closes a dialog', async () => {
    await renderSignedIn();
    openLink('ticket/AAPL');
    fireEvent.changeText(await screen.findByLabelText('Amount (USD)'), '5');
    await pressControl('Review order');
    await screen.findByRole('button', { name: 'Confirm', disabled: false });

    pressHardwareBack();
    expect(await screen.findByLabelText('Amount (USD)')).toHaveDisplayValue('5');
    pressHardwareBack();
    await screen.findByText('Discard this ticket?');
    pressHardwareBack();
    expect(screen.queryByText('Discard this ticket?')).toBeNull();
    await untilOn('Ticket');

    pressHardwareBack();
    await pressControl('Discard');
    await untilOn('Markets');
  });
}
