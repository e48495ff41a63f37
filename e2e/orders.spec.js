import {
  APPLE,
  ASIA_OPEN,
  CHINA_MOBILE,
  DBS,
  NEW_YORK_OPEN,
  lotStock,
} from '../server/test/support/listings.js';
import { expect, test } from './support/fixtures.js';

const NEW_LISTING = lotStock('09999.HK', 'Harbour Robotics', 200, {
  market: 'HK_GREY',
  greyMarketDate: '2027-01-07',
  listingDate: '2027-01-08',
});
const MARKETS = [
  { name: 'the US', instrument: APPLE, currency: 'USD', at: NEW_YORK_OPEN },
  { name: 'Singapore', instrument: DBS, currency: 'SGD', at: ASIA_OPEN },
  { name: 'Hong Kong', instrument: CHINA_MOBILE, currency: 'HKD', at: ASIA_OPEN },
  {
    name: 'the grey market',
    instrument: NEW_LISTING,
    currency: 'HKD',
    at: '2027-01-07T17:00:00+08:00',
  },
];

async function send(phone) {
  await phone.tap('Review order');
  await phone.tap('Confirm');
}

async function restingOrder(harness) {
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  return { trader, order: await trader.buy('AAPL', '10', { limitPrice: '190' }) };
}

async function swipe(phone, text, distance) {
  const { mouse } = phone.page;
  await phone.text(text).hover();
  const { y } = await phone.text(text).boundingBox();
  await mouse.move(195, y);
  await mouse.down();
  await mouse.move(195 + distance, y, { steps: 10 });
  await mouse.up();
}

for (const { name, instrument, currency, at } of MARKETS) {
  test.describe(() => {
    test.use({ at });

    test(`an order is placed, amended and cancelled in ${name}`, async ({ phone, harness }) => {
      await harness.list(instrument, '50');
      const trader = await harness.trader({ convert: { HKD: '20000', SGD: '20000' } });
      const cashBefore = await trader.cash(currency);
      await phone.open(`ticket/${instrument.symbol}`, trader);
      await phone.type('Limit price', '48');
      await send(phone);
      await phone.seesHeading('Open');
      await phone.sees('The ask is 50.00; your limit is 48.00.');

      await phone.tap('Amend');
      await phone.sees('Change something to amend this order');
      await phone.type('Limit price', '49');
      await phone.tap('Raise quantity');
      await send(phone);
      await harness.quote(instrument.symbol, '51');
      await phone.sees('The ask is 51.00; your limit is 49.00.');
      await phone.sees('Amended');

      await phone.tap('Cancel');
      await phone.tap('Cancel order');
      await phone.seesHeading('Cancelled');
      const qty = String(instrument.lotSize * 2);
      expect(await trader.list('orders')).toMatchObject([{ status: 'cancelled', qty }]);
      expect(await trader.cash(currency)).toEqual(cashBefore);
    });
  });
}

test.describe(() => {
  test.use({ at: ASIA_OPEN });

  test('a shortfall in HKD is converted on the spot, with room for a rise', async ({
    phone,
    harness,
  }) => {
    await harness.list(CHINA_MOBILE, '80');
    await harness.publishRates();
    const trader = await harness.trader({ mode: 'lite' });
    await phone.open('ticket/00941.HK', trader);
    await phone.tap('Review order');
    await phone.sees('You are HKD 40,060.08 short');
    await phone.tap('Convert USD 5,187.19');
    await expect(phone.text('short, so')).toBeHidden();
    await harness.quote('00941.HK', '80.2');
    await phone.tap('Confirm');

    await phone.sees('You bought 500 shares of 00941.HK at 80.20.');
    expect((await trader.cash()).available).toBe('94812.81');
  });
});

test('the status follows partial fills, and times them on both clocks', async ({
  phone,
  harness,
}) => {
  const { trader, order } = await restingOrder(harness);
  await phone.open(`order/${order.id}`, trader);
  await phone.sees('Thu 7 Jan, 11:00 New York Fri 8 Jan, 00:00 your time');
  await harness.quote('AAPL', { bid: '189', ask: '190', askSize: '4' });
  await phone.seesHeading('Partly filled');
  await phone.sees('4 of 10 filled so far');

  await harness.quote('AAPL', '189');
  await phone.seesHeading('Filled');
  for (const text of ['4 at 190.00', '6 at 189.00', 'USD 1,895.00']) await phone.sees(text);
});

test('"Order again" asks for what a cancelled order left unfilled', async ({ phone, harness }) => {
  const { trader, order } = await restingOrder(harness);
  await harness.quote('AAPL', { bid: '189', ask: '190', askSize: '4' });
  await trader.delete(`/orders/${order.id}`);
  await phone.open(`order/${order.id}`, trader);
  await phone.tap('Order again');
  await expect(phone.field('Quantity')).toHaveValue('6');
  await expect(phone.field('Limit price')).toHaveValue('190.00');
});

test('a stop-limit sale waits for its stop, then for its limit', async ({ phone, harness }) => {
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  await trader.buy('AAPL', '10');
  await phone.open('ticket/AAPL?side=sell', trader);
  await phone.choose('Stop-limit');
  await phone.type('Stop price', '195');
  await phone.type('Limit price', '194');
  await phone.tap('Half');
  await phone.choose('Until cancelled');
  await send(phone);
  await phone.sees('your stop triggers at 195.00');

  await harness.quote('AAPL', '190');
  await phone.sees('The bid is 190.00; your limit is 194.00.');
  await harness.quote('AAPL', '194');
  await phone.sees('You sold 5 shares of AAPL at 194.00.');
});

test('a reconnect finds the order that filled while the socket was down', async ({
  phone,
  harness,
  page,
}) => {
  const { trader, order } = await restingOrder(harness);
  const link = { isUp: true, socket: null };
  await page.routeWebSocket('**/ws', (socket) => {
    link.socket = socket;
    if (link.isUp) socket.connectToServer();
    else socket.close();
  });
  await phone.open(`order/${order.id}`, trader);
  await phone.seesHeading('Open');
  await harness.quote('AAPL', '195');
  await phone.sees('The ask is 195.00');

  link.isUp = false;
  await link.socket.close();
  await phone.sees('You are offline');
  await harness.quote('AAPL', '190');
  await phone.seesHeading('Open');
  link.isUp = true;
  await phone.seesHeading('Filled');
});

test('an order that fills while it is being amended says so', async ({ phone, harness }) => {
  const { trader, order } = await restingOrder(harness);
  await phone.open(`ticket/AAPL?orderId=${order.id}`, trader);
  await phone.type('Limit price', '191');
  await harness.quote('AAPL', '190');
  await phone.sees('This order is now filled');
  await phone.tap('View order');
  await phone.seesHeading('Filled');
});

test('a card swipes right to amend and left to cancel', async ({ phone, harness }) => {
  const { trader, order } = await restingOrder(harness);
  await phone.open('trade?section=orders', trader);
  await swipe(phone, 'The ask is', 150);
  await expect(phone.field('Limit price')).toHaveValue('190.00');
  await phone.tap('Close');

  await phone.tap('Cancel');
  await phone.tap('Keep order');
  expect((await trader.order(order)).status).toBe('open');
  await swipe(phone, 'The ask is', -150);
  await phone.tap('Cancel order');
  await phone.sees('No open orders');
  await phone.choose('Cancelled');
  await phone.sees('Buy · Limit');
});

test('the trade feed marks side, partial fills, iceberg slices and demo', async ({
  phone,
  harness,
  page,
}) => {
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  await phone.open('trade?section=feed', trader);
  await phone.sees('No trades yet');
  await trader.buy('AAPL', '20', { orderType: 'iceberg', limitPrice: '200', displayQty: '5' });
  await trader.sell('AAPL', '5');

  await expect(page.getByRole('button', { name: /^AAPL/ })).toHaveText([
    /^AAPLSellDemo/,
    /^AAPLBuyPartial fillIceberg sliceDemo/,
  ]);
});

test('filled orders load page after page', async ({ phone, harness, page }) => {
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  await trader.place({ symbol: 'AAPL', notionalUsd: '7.77' });
  await Promise.all(Array.from({ length: 60 }, () => trader.buy('AAPL', '1')));
  await phone.open('trade?section=orders', trader);
  await phone.choose('Filled');
  await phone.text('Average price').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(phone.text('USD 7.77')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
});
