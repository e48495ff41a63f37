import { formatWallTime } from '@aliquot/core/dates';
import { ZERO, dec, percentChange } from '@aliquot/core/decimal';
import {
  formatCount,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQty,
} from '@aliquot/core/format';
import { MARKET_CITIES } from '@aliquot/core/instruments';
import { ORDER_TYPE_LABELS, SIDE_LABELS, STATUS_LABELS } from '@aliquot/core/orders/labels';
import { isWorking } from '@aliquot/core/orders/states';
import { marketPrice } from '@aliquot/core/quotes';
import { describeOrder } from '@aliquot/core/ticket/wording';
import { instantIn } from '../../../market/calendar/market-time.js';
import { askedFirst, joined, openScreen, openTrade, source, tableCard } from '../findings.js';
import { listOf, sentence } from '../wording.js';

const MOST_READ = 200;
const STORIES_TOLD = 3;

// What a question may say of the order that it means, most telling first.
const DESCRIPTIONS = [
  [/reject|refus|fail|declin|denied|insufficient|bounce/, ({ status }) => status === 'rejected'],
  [/cancelled|did i cancel/, ({ status }) => status === 'cancelled'],
  [/expired|did .*expire/, ({ status }) => status === 'expired'],
  [/disappear|vanish|gone$|where did/, ({ stage }) => stage === 'ended'],
  [/\bpart/, ({ filledQty, status }) => ZERO.lt(filledQty) && status !== 'filled'],
  [/\bstop\b/, ({ stopPrice }) => stopPrice !== null],
  [/iceberg/, ({ orderType }) => orderType === 'iceberg'],
  [/\blimit\b/, ({ limitPrice }) => limitPrice !== null],
  [/\b(sell|sale)\b/, ({ side }) => side === 'sell'],
  [/\b(buy|purchase)\b/, ({ side }) => side === 'buy'],
  [/fill price|(fill|filled|executed?) at|what price did/, ({ filledQty }) => ZERO.lt(filledQty)],
  [
    /^(?!.*\b(last|latest|recent|fill price|(fill|filled|executed?) at)\b)|\b(not|never|still)\b/,
    isWorking,
  ],
];

const EXPIRIES = {
  day: 'It was a day order, and had not filled by the close',
  gtc: 'It reached its last day before it could fill',
};

const ordersSource = (view) => source('Your orders', view.now);

function termsOf(order, view) {
  const { orderType, limitPrice, stopPrice } = order;
  const action = describeOrder(order, view.instrumentOf(order.symbol)).replace(/^\w/, (letter) =>
    letter.toLowerCase(),
  );
  const prices = [
    limitPrice && ` at ${formatPrice(limitPrice)}`,
    stopPrice && ` with a stop at ${formatPrice(stopPrice)}`,
  ];
  return `${ORDER_TYPE_LABELS[orderType].toLowerCase()} order to ${action}${prices.filter(Boolean).join('')}`;
}

async function ordersOf({ symbols, markets }, view, stage) {
  const { rows, cursor } = await view.account.orders({ stage, limit: MOST_READ });
  const fits = ({ symbol }) => {
    const { underlying, market } = view.instrumentOf(symbol);
    if (symbols.length > 0) return symbols.includes(symbol) || symbols.includes(underlying);
    return !markets || markets.includes(market.slice(0, 2));
  };
  const older = cursor && symbols.length === 1 && !rows.some(fits);
  return older
    ? (await view.account.orders({ stage, symbol: symbols[0], limit: MOST_READ })).rows
    : rows.filter(fits);
}

function gapFact({ symbol, side, limitPrice }, view) {
  const price = limitPrice && marketPrice(view.quoteOf(symbol), side);
  if (!price || dec(price).eq(limitPrice)) return null;
  const gap = formatPrice(dec(price).minus(limitPrice).abs());
  return `Your limit is ${gap} (${formatPercent(percentChange(price, limitPrice).abs())}) away from the market price of ${formatPrice(price)}.`;
}

function storyOf(order, text, view) {
  const {
    status,
    filledQty,
    qty,
    avgPrice,
    feePaid,
    heldCash,
    currency,
    rejectReason,
    waitingReason,
  } = order;
  const { market } = view.instrumentOf(order.symbol);
  const when = (instant) =>
    `${formatWallTime(instantIn(market, Date.parse(instant)))} ${MARKET_CITIES[market]} time`;
  const lead = `Your ${termsOf(order, view)}`;
  const result = `at an average price of ${formatPrice(avgPrice)}, with ${formatMoney(feePaid, currency)} in fees`;
  const part =
    ZERO.lt(filledQty) &&
    `${formatQty(filledQty)} of ${formatQty(qty)} filled ${result}, and ${formatQty(dec(qty).minus(filledQty))} did not.`;
  if (status === 'filled') return [`${lead} filled on ${when(order.updatedAt)}, ${result}.`];
  if (!isWorking(order)) {
    const ending = status === 'expired' ? 'expired' : `was ${status}`;
    const reason = rejectReason ?? (status === 'expired' && EXPIRIES[order.tif]);
    return [
      `${lead} ${ending} on ${when(order.updatedAt)}${reason ? `: ${sentence(reason)}` : '.'}`,
      part,
    ];
  }
  return [
    `${lead} is ${STATUS_LABELS[status].toLowerCase()}${part ? '' : ' and has not filled yet'}. ${waitingReason}`,
    ...askedFirst(text, [
      [/part|how m/, part],
      [/far|close/, gapFact(order, view)],
      [
        /expire|long|until|gtc|\bday\b/,
        `It is a ${order.tif === 'gtc' ? 'GTC' : 'day'} order, and expires on ${when(order.expiresAt)}.`,
      ],
      [null, ZERO.lt(heldCash) && `It holds ${formatMoney(heldCash, currency)} of your cash.`],
    ]),
  ];
}

/** Returns facts about the latest order in `step.symbols`, which explain an empty result list. */
export async function describeLatestOrder(step, view) {
  if (step.symbols.length === 0) return [];
  const [latestOrder] = await ordersOf(step, view);
  return latestOrder ? storyOf(latestOrder, step.text, view) : [];
}

export async function orderStory(step, view) {
  const { text, symbols } = step;
  if (symbols.length > 1) {
    const tellStory = (symbol) => orderStory({ ...step, symbols: [symbol] }, view);
    return joined(await Promise.all(symbols.map(tellStory)));
  }
  const [recent, working] = await Promise.all([
    ordersOf(step, view),
    ordersOf(step, view, 'working'),
  ]);
  const all = [...new Map([...recent, ...working].map((order) => [order.id, order])).values()];
  const scope = symbols.length > 0 ? ` for ${listOf(symbols)}` : '';
  const extras = {
    sources: [ordersSource(view)],
    actions: [openTrade('See your orders', 'orders')],
  };
  if (all.length === 0)
    return { ...extras, facts: [`You have no orders${scope} in this account.`] };

  const described = DESCRIPTIONS.filter(([cue]) => cue.test(text));
  const isInView = ({ symbol }) =>
    !/\b(last|latest|recent)\b/.test(text) && step.inView?.includes(symbol);
  const meant = [...described.map(([, fits]) => fits), isInView].reduce(
    (left, fits) => (left.some(fits) ? left.filter(fits) : left),
    all,
  );
  const told = meant.slice(
    0,
    meant.every(isWorking) && !/\b(last|latest)\b/.test(text) ? STORIES_TOLD : 1,
  );
  const isOther = described.some(([, fits]) => fits !== isWorking && !fits(told[0]));
  const { facts } = joined(told.map((order) => ({ facts: storyOf(order, text, view) })));
  return {
    ...extras,
    facts: [
      isOther && `You have no order${scope} quite like that, so here is the nearest.`,
      ...facts,
      told.length > 1 &&
        meant.length > told.length &&
        `You have ${meant.length - told.length} more working.`,
    ],
    ...(told.length === 1 && {
      actions: [openScreen('Open the order', 'OrderStatus', { orderId: told[0].id })],
    }),
    followUps: [isWorking(told[0]) ? 'How do I change an order?' : 'What is my buying power?'],
  };
}

export async function openOrders(step, view) {
  if (/\b(rejected|cancelled|expired)\b/.test(step.text)) return orderStory(step, view);
  const orders = await ordersOf(step, view, 'working');
  const scope = step.symbols.length > 0 ? ` for ${listOf(step.symbols)}` : '';
  const extras = {
    sources: [ordersSource(view)],
    actions: [openTrade('See your orders', 'orders')],
  };
  if (orders.length === 0) {
    const facts = [`You have no open orders${scope}.`, ...(await describeLatestOrder(step, view))];
    return { ...extras, facts };
  }
  if (orders.length === 1 && step.symbols.length > 0) {
    return {
      ...extras,
      facts: [`You have 1 open order${scope}.`, ...storyOf(orders[0], step.text, view)],
    };
  }
  const count = `${orders.length === MOST_READ ? 'at least ' : ''}${formatCount(orders.length, 'open order')}`;
  return {
    ...extras,
    facts: [
      `You have ${count}${scope}: ${listOf(
        orders.map((order) => `your ${termsOf(order, view)}`),
        5,
      )}.`,
      ...orders
        .slice(0, STORIES_TOLD)
        .map(({ title, waitingReason }) => `${title}: ${waitingReason}`),
    ],
    cards: [
      tableCard('Open orders', ['Symbol', 'Order', 'Price'], orders, (order) => [
        order.title,
        `${SIDE_LABELS[order.side]} ${formatQty(order.qty)}`,
        formatPrice(order.limitPrice ?? order.stopPrice),
      ]),
    ],
    followUps: ['How do I cancel an order?', 'What is my buying power?'],
  };
}
