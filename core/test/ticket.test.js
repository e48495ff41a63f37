import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FEE_SCHEDULE } from '../src/data/fee-schedule.js';
import { TICK_TABLES } from '../src/data/tick-tables.js';
import { dec } from '../src/decimal.js';
import { feeRulesFor } from '../src/fees.js';
import { checkOrder } from '../src/orders/check.js';
import {
  amendmentOf,
  changesFor,
  choicesFor,
  draftOf,
  newDraft,
  remainderOf,
  ticketOf,
} from '../src/ticket/draft.js';
import { estimateOf, problemsOf } from '../src/ticket/estimate.js';
import { hoursOf } from '../src/ticket/hours.js';
import { isPriced, portionOf } from '../src/ticket/portions.js';
import { conversionFor } from '../src/ticket/shortfall.js';
import { startingPrice, stepField } from '../src/ticket/steps.js';
import { latestOf, timelineOf } from '../src/ticket/timeline.js';
import { describeCover, describeOrder, describePrice } from '../src/ticket/wording.js';
import { ticksFor } from '../src/ticks.js';

const TODAY = '2027-01-07';
const SEEDED = { seed: 7, numRuns: 150 };

const US = { symbol: 'AAPL', market: 'US', type: 'stock', lotSize: 1, fractionable: true };
const HK = { symbol: '00941.HK', market: 'HK', type: 'stock', lotSize: 500 };
const SG = { symbol: 'D05.SI', market: 'SG', type: 'stock', lotSize: 100 };
const GREY = { ...HK, market: 'HK_GREY', greyMarketDate: TODAY };
const CALL = {
  ...US,
  type: 'option',
  underlying: 'AAPL',
  expiry: '2027-01-15',
  strike: '200',
  right: 'call',
};
const PUT = { ...CALL, right: 'put' };

const contextOf = (instrument, price, more) => ({
  instrument,
  quote: { last: price, bid: price, ask: price },
  ticks: ticksFor(instrument, TICK_TABLES, TODAY),
  feeRules: feeRulesFor(instrument, FEE_SCHEDULE, TODAY),
  today: TODAY,
  mode: 'pro',
  optionsEnabled: true,
  holding: { qty: '0', free: '0', freeUnderlying: '0' },
  workingOrders: [],
  availableCash: '100000',
  ...more,
});
const holding = (qty, free = qty) => ({ holding: { qty, free, freeUnderlying: '0' } });
const ticketFor = (wanted, context) => ticketOf(newDraft({ side: 'buy', ...wanted }, context));

function portion(part, wanted, context) {
  const draft = newDraft({ side: 'buy', ...wanted }, context);
  return portionOf(ticketOf(draft), draft.sizeField, part, context);
}

test('Lite starts by amount at the market, and Pro with one lot at a limit', () => {
  const start = (...context) => {
    const { orderType, sizeField, qty, limitPrice } = newDraft(
      { side: 'buy' },
      contextOf(...context),
    );
    return [orderType, sizeField, qty, limitPrice];
  };
  assert.deepEqual(start(US, '200', { mode: 'lite' }), ['market', 'notionalUsd', null, null]);
  assert.deepEqual(start(HK, '80', { mode: 'lite' }), ['market', 'qty', '500', null]);
  assert.deepEqual(start(US, '200'), ['limit', 'qty', '1', '200']);
  assert.deepEqual(start(GREY, '8', { mode: 'lite' }), ['limit', 'qty', '500', '8']);
});

test('a link cannot bring an iceberg into Lite, or an amount to a share without fractions', () => {
  const lite = contextOf(US, '200', { mode: 'lite' });
  assert.equal(ticketFor({ orderType: 'iceberg' }, lite).orderType, 'market');
  assert.equal(ticketFor({ notionalUsd: '5' }, contextOf(HK, '80')).notionalUsd, null);
});

test('no run of offered choices ends in a combination that is refused', () => {
  const taps = fc.array(
    fc.tuple(fc.constantFrom('orderType', 'sizeField', 'session', 'tif'), fc.nat()),
  );
  const instruments = fc.constantFrom(US, HK, SG, GREY, CALL);
  const holds = (instrument, run) => {
    const context = contextOf(instrument, '8');
    let draft = {
      ...newDraft({ side: 'buy' }, context),
      notionalUsd: '5',
      stopPrice: '9',
      qty: '1000',
      displayQty: '500',
    };
    for (const [name, index] of run) {
      const offered = choicesFor(draft, context)[name];
      const value = offered[index % offered.length];
      draft = { ...draft, ...changesFor(draft, { [name]: value }, context) };
      assert.equal(draft[name], value);
      assert.equal(checkOrder(ticketOf(draft), context), null);
    }
  };
  fc.assert(fc.property(instruments, taps, holds), SEEDED);
});

test('steppers move by lot and by tick, across the edge of a tick band', () => {
  const step = (name, value) =>
    [-1, 1].map((direction) =>
      stepField({ side: 'buy', [name]: value }, name, direction, contextOf(SG, '50')),
    );
  assert.deepEqual(step('qty', '250'), ['200', '300']);
  assert.deepEqual(step('qty', '100'), ['100', '200']);
  assert.deepEqual(step('qty', null), ['100', '100']);
  assert.deepEqual(step('limitPrice', '1'), ['0.995', '1.01']);
  assert.deepEqual(step('stopPrice', null), ['49.99', '50.01']);
});

test('a quote between ticks starts the limit on the tick that would trade', () => {
  const prices = ['buy', 'sell'].map((side) => startingPrice(side, contextOf(US, '200.005')));
  assert.deepEqual(prices, ['200.01', '200']);
});

test('the maximum is affordable with its fees, and one step more is not', () => {
  const markets = fc.constantFrom(
    [US, 'lite'],
    [US, 'pro'],
    [HK, 'pro'],
    [SG, 'lite'],
    [CALL, 'pro'],
  );
  const holds = ([instrument, mode], price, cents) => {
    const context = contextOf(instrument, String(price), {
      mode,
      availableCash: dec(cents).div(100),
    });
    const draft = newDraft({ side: 'buy' }, context);
    const { sizeField } = draft;
    const left = (size) =>
      dec(estimateOf(ticketOf({ ...draft, [sizeField]: size }), context).buyingPowerAfter);
    const most = portion('1', {}, context)?.[sizeField];
    if (most) assert.ok(left(most).gte(0));
    assert.ok(left(dec(most ?? 0).plus(sizeField === 'qty' ? instrument.lotSize : '0.01')).lt(0));
  };
  const cash = fc.integer({ min: 200, max: 100_000_000 });
  fc.assert(fc.property(markets, fc.integer({ min: 1, max: 400 }), cash, holds), SEEDED);
});

test('portions of cash leave room for fees, a venue’s margin and the limit on lots', () => {
  const context = contextOf(US, '200');
  assert.deepEqual(
    ['0.25', '0.5', '1'].map((part) => portion(part, {}, context).qty),
    ['124', '249', '499'],
  );
  assert.equal(
    portion('1', { orderType: 'market' }, { ...context, priceMargin: '0.05' }).qty,
    '476',
  );
  assert.equal(portion('1', {}, contextOf(HK, '0.02')).qty, '1500000');
  assert.equal(portion('1', {}, contextOf(HK, '80', { availableCash: '40000' })), null);
  assert.equal(portion('1', {}, contextOf(HK, '80', { availableCash: '-5' })), null);
});

test('a size is not worked out from a missing or zero price', () => {
  const context = contextOf(US, '200');
  const ticket = ticketFor({}, context);
  assert.ok(isPriced(ticket, context));
  assert.ok(!isPriced({ ...ticket, limitPrice: '0' }, context));
  assert.ok(!isPriced({ ...ticket, orderType: 'stop_limit' }, context));
  assert.ok(
    !isPriced(ticketFor({ orderType: 'market' }, context), { ...context, quote: undefined }),
  );
});

test('selling everything goes by quantity, so it leaves no dust or odd lot', () => {
  const sell = { side: 'sell' };
  const lite = contextOf(US, '200', { mode: 'lite', ...holding('0.123457') });
  assert.deepEqual(portion('1', sell, lite), { sizeField: 'qty', qty: '0.123457' });
  assert.deepEqual(portion('0.5', sell, lite), { sizeField: 'notionalUsd', notionalUsd: '12.34' });
  const lots = contextOf(HK, '80', holding('1250'));
  assert.deepEqual(
    ['0.25', '0.5', '1'].map((part) => portion(part, sell, lots)?.qty),
    [undefined, '500', '1250'],
  );
  assert.equal(portion('1', sell, contextOf(US, '200', holding('10', '4'))).qty, '4');
});

test('a holding is portioned before any price is typed', () => {
  const context = contextOf(US, '200', holding('10'));
  const unpriced = { ...ticketFor({ side: 'sell' }, context), limitPrice: null };
  assert.equal(portionOf(unpriced, 'qty', '0.5', context).qty, '5');
});

test('the most that can be written is what shares or cash cover', () => {
  const shares = { holding: { qty: '0', free: '0', freeUnderlying: '250' } };
  assert.equal(portion('1', { side: 'sell' }, contextOf(CALL, '3', shares)).qty, '2');
  assert.equal(portion('1', { side: 'sell' }, contextOf(PUT, '3')).qty, '5');
  assert.equal(portion('1', {}, contextOf(PUT, '3', holding('-3', '3'))).qty, '3');
});

test('a bad price is reported while the size is still missing', () => {
  const context = contextOf(HK, '80');
  const ticket = { ...ticketFor({ limitPrice: '80.01' }, context), qty: null };
  assert.deepEqual(
    problemsOf(ticket, context).map(({ code }) => code),
    ['required', 'tick_size'],
  );
});

test('an amendment holds only what changed', () => {
  const order = ticketFor({ qty: '5', limitPrice: '190.00' }, contextOf(US, '200'));
  const amend = (changes) => amendmentOf(ticketOf({ ...draftOf(order), ...changes }, order), order);
  assert.deepEqual(amend({ limitPrice: '190' }), {});
  assert.deepEqual(amend({ qty: '6', tif: 'gtc' }), { qty: '6', tif: 'gtc' });
});

test('a shortfall is converted exactly under a limit, and with headroom at the market', () => {
  const rates = [
    { currency: 'USD', perUsd: '1' },
    { currency: 'HKD', perUsd: '7.8' },
  ];
  const preview = { shortfall: '780.01', estimatedCost: '7800', currency: 'HKD' };
  const amount = (limitPrice, available) =>
    conversionFor({ side: 'buy', limitPrice }, preview, {
      rates,
      balances: [{ currency: 'USD', available }],
    })?.amount;
  assert.equal(amount('80', '500'), '100.01');
  assert.equal(amount(null, '500'), '110.01');
  assert.equal(amount(null, '105'), '105.00');
  assert.equal(amount('80', '100'), undefined);
});

test('a late sighting of an order never replaces a newer one', () => {
  const [open, filled] = [
    { revision: 2, status: 'open' },
    { revision: 3, status: 'filled' },
  ];
  assert.deepEqual(
    [latestOf(filled, open), latestOf(open, filled), latestOf(undefined, filled)],
    [filled, filled, filled],
  );
});

test('a timeline runs in the order of events, then looks ahead', () => {
  const at = (hour) => `${TODAY}T${hour}:00:00Z`;
  const order = {
    status: 'open',
    stopPrice: '210',
    createdAt: at(15),
    openedAt: at(15),
    amendedAt: at(16),
    triggeredAt: at(17),
    expiresAt: at(21),
  };
  assert.deepEqual(
    timelineOf(order).map(({ title }) => title),
    [
      'Placed',
      'Reached the market',
      'Amended',
      'Stop of 210.00 triggered',
      'Expires if still waiting',
    ],
  );
  assert.deepEqual(timelineOf({ ...order, status: 'cancelled', updatedAt: at(18) }).at(-1), {
    title: 'Cancelled',
    at: at(18),
  });
});

test('an order is spelt out with what it opens and sets aside', () => {
  const write = { side: 'sell', effect: 'open', qty: '2', limitPrice: '3', stopPrice: '3.1' };
  assert.equal(describeOrder(write, PUT), 'Sell to open 2 contracts of AAPL 15 Jan 200 Put');
  assert.equal(describePrice(write), 'At 3.00 or higher, once the last price falls to 3.10');
  assert.match(describeCover(write, PUT), /sets aside USD 40,000.00 of your cash/);
  assert.match(describeCover(write, CALL), /sets aside 200 of your AAPL shares/);
  assert.equal(describeCover({ ...write, effect: 'close' }, CALL), null);
});

test('ordering again keeps the terms, and asks only for what was left unfilled', () => {
  const context = contextOf(US, '200');
  const terms = {
    orderType: 'iceberg',
    qty: '100',
    displayQty: '10',
    session: 'overnight',
    tif: 'gtc',
  };
  const iceberg = ticketFor(terms, context);
  const again = (order) => ticketFor(remainderOf(order), context);
  assert.deepEqual(again({ ...iceberg, filledQty: '30' }), { ...iceberg, ...terms, qty: '70' });

  const byAmount = ticketFor({ notionalUsd: '50' }, context);
  assert.deepEqual(again({ ...byAmount, filledValue: '19.995' }), {
    ...byAmount,
    notionalUsd: '30',
  });
});

test('a link cannot ask for hours or a duration that the order lacks', () => {
  const { session, tif } = ticketFor({ session: 'overnight', tif: 'never' }, contextOf(HK, '80'));
  assert.deepEqual([session, tif], ['regular', 'day']);
});

test('Lite buys by amount again after "Sell all"', () => {
  const context = contextOf(US, '200', { mode: 'lite', ...holding('0.5') });
  const selling = newDraft({ side: 'sell', qty: '0.5' }, context);
  assert.equal(changesFor(selling, { side: 'buy' }, context).sizeField, 'notionalUsd');
});

test('a closed session points to an open one only if the order could use it', () => {
  const expiresAt = { day: '2027-01-08T16:00:00-05:00' };
  const closed = { opensAt: '2027-01-08T09:30:00-05:00', expiresAt };
  const hours = { regular: closed, extended: closed, overnight: { opensAt: null, expiresAt } };
  const context = contextOf(US, '200', { hours });
  const openSession = (wanted, order) =>
    hoursOf(newDraft({ side: 'buy', ...wanted }, context), context, order).openSession;

  assert.equal(openSession({ orderType: 'limit' }), 'overnight');
  assert.equal(openSession({ orderType: 'market' }), null);
  assert.equal(openSession({ orderType: 'limit', notionalUsd: '5' }), null);
  assert.equal(openSession({ orderType: 'limit' }, { tif: 'day' }), null);
});
