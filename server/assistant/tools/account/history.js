import { formatDate } from '@aliquot/core/dates';
import { ZERO, sum } from '@aliquot/core/decimal';
import {
  formatCount,
  formatMoney,
  formatNumber,
  formatPrice,
  formatQty,
} from '@aliquot/core/format';
import { CURRENCIES, unitOf } from '@aliquot/core/instruments';
import { SIDE_LABELS } from '@aliquot/core/orders/labels';
import { toUsd } from '@aliquot/core/portfolio';
import { dateIn } from '../../../market/calendar/market-time.js';
import { daysOf, isWithin } from '../../language/periods.js';
import { askedFirst, openScreen, openTrade, source, tableCard } from '../findings.js';
import { describeLatestOrder } from '../trading/orders.js';
import { MOST_ROWS } from '../view.js';
import { gainOrLoss, listOf, nameOf, quoted } from '../wording.js';

const CUT_SHORT = `I counted only the latest ${formatNumber(MOST_ROWS)} records.`;
const ASKS_LATEST =
  /\b(last|latest|recent|that) (\w+ )?(trade|order|buy|purchase|sale|charge)\b|^why/;

/** `[{currency, total}]` of a field, for the currencies in which it is not zero. */
export const totalsByCurrency = (rows, field) =>
  CURRENCIES.map((currency) => ({
    currency,
    total: sum(rows.filter((row) => row.currency === currency).map((row) => row[field])),
  })).filter(({ total }) => !ZERO.eq(total));

/** "USD 2.00 and HKD 62.32 (together USD 9.99)". */
function totalTold(rows, field, view) {
  const totals = totalsByCurrency(rows, field);
  const inUsd = totals.map(({ total, currency }) => toUsd(total, view.rateOf(currency)?.perUsd));
  const together =
    totals.length > 1 && inUsd.every(Boolean)
      ? ` (together ${formatMoney(sum(inUsd), 'USD')})`
      : '';
  return (
    (listOf(totals.map(({ total, currency }) => formatMoney(total, currency))) ??
      formatMoney(0, 'USD')) + together
  );
}

/** The rows of a list that fall in the question's days, and words for that scope. */
async function within(step, view, list, dateOf) {
  const days = daysOf(step, view.today(view.instrumentOf(step.symbols[0])?.market));
  const { rows, isWhole } = await list(days?.first);
  const fits = (row) =>
    (!days || isWithin(days, row.date)) &&
    (step.symbols.length === 0 || step.symbols.includes(row.symbol));
  return {
    rows: rows.map((row) => ({ ...row, date: dateOf(row) })).filter(fits),
    scope: [step.symbols.length > 0 && `on ${listOf(step.symbols)}`, days?.label ?? 'so far']
      .filter(Boolean)
      .join(' '),
    caveat: !isWhole && CUT_SHORT,
  };
}

export async function fillsOf(step, view) {
  const marketOf = ({ symbol }) => view.instrumentOf(symbol).market;
  const list = (first) =>
    view.account.fills(first, step.symbols.length === 1 ? step.symbols[0] : undefined);
  const found = await within(step, view, list, (fill) =>
    dateIn(marketOf(fill), Date.parse(fill.at)),
  );
  if (!step.markets) return found;
  const rows = found.rows.filter((fill) => step.markets.includes(marketOf(fill)));
  return { ...found, rows, scope: `in ${listOf(step.markets)} ${found.scope}` };
}

function fillTold({ symbol, side, qty, price, amount, fee, realised, currency, date }, view) {
  const instrument = view.instrumentOf(symbol);
  const result = ZERO.eq(realised) ? '' : `, realising ${gainOrLoss(realised, currency)}`;
  return `on ${formatDate(date)} you ${side === 'buy' ? 'bought' : 'sold'} ${formatCount(qty, unitOf(instrument))} of ${nameOf(instrument)} at ${formatPrice(price)}, for ${formatMoney(amount, currency)} with a fee of ${formatPrice(fee)}${result}`;
}

export async function trades(step, view) {
  const { text, count = 3 } = step;
  const [buys, sells] = [/\b(buy|bought|purchas|spend)/, /\b(sell|sold|sale)/].map((cue) =>
    cue.test(text),
  );
  const side = buys === sells ? null : buys ? 'buy' : 'sell';
  const { rows, scope, caveat } = await fillsOf(step, view);
  const fills = rows.filter((fill) => !side || fill.side === side);
  const isFirst = /\bfirst\b/.test(text);
  const [lead, ...rest] = (
    isFirst ? fills.slice(-1) : fills.slice(0, Math.min(count, 10) || 1)
  ).map((fill) => fillTold(fill, view));
  const noun = { buy: 'purchase', sell: 'sale' }[side] ?? 'trade';
  return {
    facts: [
      lead
        ? `You have made ${formatCount(fills.length, noun)} ${scope}. The ${isFirst ? 'first' : 'latest'}: ${lead}.`
        : `You have made no ${noun}s ${scope}.`,
      ...(lead ? [] : await describeLatestOrder(step, view)),
      ...rest.map((told) => `Before that, ${told}.`),
      fills.length > 1 && `They came to ${totalTold(fills, 'amount', view)}.`,
      caveat,
    ],
    sources: [source('Your trade feed', view.now)],
    cards: [
      tableCard('Trades', ['Symbol', 'Trade', 'Price'], fills, (fill) => [
        fill.title,
        `${SIDE_LABELS[fill.side]} ${formatQty(fill.qty)}`,
        formatPrice(fill.price),
      ]),
    ],
    actions: [openTrade('Open the trade feed', 'feed')],
    followUps: ['How much have I paid in fees?'],
  };
}

export const feeLinesTold = (lines) =>
  listOf(lines.map(({ name, amount }) => `${name} ${formatPrice(amount)}`));

export async function feesPaid(step, view) {
  const { rows, scope, caveat } = await fillsOf(step, view);
  const [latest] = rows;
  const orders = latest
    ? (await view.account.orders({ symbol: latest.symbol, limit: 50 })).rows
    : [];
  const order = orders.find(({ id, status }) => id === latest.orderId && status === 'filled');
  return {
    facts: askedFirst(step.text, [
      [
        null,
        `You have paid ${totalTold(rows, 'fee', view)} in fees ${scope}, over ${formatCount(rows.length, 'trade')}.`,
      ],
      [
        ASKS_LATEST,
        latest &&
          `Most recently, ${fillTold(latest, view)}.${order ? ` That order's fees were ${feeLinesTold(order.feeLines)}.` : ''}`,
      ],
      [null, caveat],
    ]),
    sources: [source('Your trade feed', view.now)],
    actions: [openScreen('See the fee schedule', 'FeeSchedule')],
    followUps: ['What are your fees?'],
  };
}

export async function income(step, view) {
  const { rows, scope, caveat } = await within(step, view, view.account.activity, ({ at }) =>
    at.slice(0, 10),
  );
  const paid = rows.filter(({ kind }) => kind === 'dividend');
  const told = paid.map(
    ({ amount, currency, symbol, date }) =>
      `${formatMoney(amount, currency)} from ${symbol} on ${formatDate(date)}`,
  );
  return {
    facts: [
      paid.length > 0
        ? `You have received ${totalTold(paid, 'amount', view)} in dividends ${scope}: ${listOf(told, 4)}.`
        : `You have received no dividends ${scope} (${formatMoney(0, 'USD')}).`,
      caveat,
    ],
    sources: [source('Your activity', view.now)],
    actions: [openTrade('See your activity', 'activity')],
    followUps: [
      step.symbols[0] ? `Does ${step.symbols[0]} pay a dividend?` : 'How are dividends paid to me?',
    ],
  };
}

const TRANSFER_KINDS = {
  deposit: { cue: /deposit|top up|put in|fund/, noun: 'deposit' },
  withdrawal: { cue: /withdr|take out|cash out/, noun: 'withdrawal' },
  fx: { cue: /conver|exchange|fx/, noun: 'conversion' },
};

function transferFact({
  kind,
  amount,
  currency,
  toAmount,
  toCurrency,
  rate,
  status,
  failReason,
  date,
}) {
  const yielded = kind === 'fx' ? ` to ${formatMoney(toAmount, toCurrency)} at ${rate}` : '';
  const state =
    status === 'failed' ? `failed${failReason ? `: ${quoted(failReason)}` : ''}` : `is ${status}`;
  return `Your ${TRANSFER_KINDS[kind].noun} of ${formatMoney(amount, currency)}${yielded} on ${formatDate(date)} ${state}.`;
}

export async function transfers(step, view) {
  const { rows, scope, caveat } = await within(
    { ...step, symbols: [] },
    view,
    view.account.transfers,
    ({ createdAt }) => createdAt.slice(0, 10),
  );
  const kind = Object.keys(TRANSFER_KINDS).find((name) => TRANSFER_KINDS[name].cue.test(step.text));
  const found = rows.filter((row) => !kind || row.kind === kind);
  const noun = TRANSFER_KINDS[kind]?.noun ?? 'transfer';
  const completed = found.filter(({ status }) => status === 'completed');
  return {
    facts: askedFirst(step.text, [
      [null, found.length === 0 && `You have made no ${noun}s ${scope}.`],
      ...found.slice(0, 3).map((row) => [null, transferFact(row)]),
      [
        /how m|total/,
        kind &&
          found.length > 1 &&
          `You have completed ${formatCount(completed.length, noun)} ${scope}, of ${totalTold(completed, 'amount', view)}.`,
      ],
      [null, caveat],
    ]),
    sources: [source('Your transfers', view.now)],
    actions: [openTrade('Open Funding', 'funding')],
  };
}
