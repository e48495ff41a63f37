import { ZERO, dec, sum } from '@aliquot/core/decimal';
import {
  formatAmount,
  formatCount,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQty,
} from '@aliquot/core/format';
import { MARKET_NAMES, unitOf } from '@aliquot/core/instruments';
import { toUsd } from '@aliquot/core/portfolio';
import { accountSource, askedFirst, quoteCard, tableCard } from '../findings.js';
import { describeLatestOrder } from '../trading/orders.js';
import {
  gainOrLoss,
  largestFirst,
  listOf,
  nameOf,
  priceIn,
  shareOf,
  signedPercent,
} from '../wording.js';
import { accountExtras, cannotValue, gainFacts, usd } from './totals.js';

/** One of a position's figures in USD, or null without a price or a rate. */
export const usdOf = ({ cash }, position, field) =>
  toUsd(position[field], cash.find(({ currency }) => currency === position.currency).perUsd);

const sizeOf = (position) =>
  formatCount(
    dec(position.qty).abs(),
    `${ZERO.gt(position.qty) ? 'written ' : ''}${unitOf(position)}`,
  );

export function weightFact(summary, position, name = position.title) {
  const { valueUsd, positionsUsd } = summary.totals;
  if (valueUsd === null) return null;
  const value = usdOf(summary, position, 'marketValue');
  return `${name}, at ${usd(value)}, is ${formatPercent(shareOf(value, valueUsd))} of your account and ${formatPercent(shareOf(value, positionsUsd))} of your positions.`;
}

export function holdingFact(instrument, position) {
  const { qty, avgCost, marketValue, unrealised, unrealisedPct, currency } = position;
  const lots =
    instrument.lotSize > 1 ? ` (${formatCount(dec(qty).div(instrument.lotSize), 'lot')})` : '';
  const worth =
    marketValue &&
    `, now worth ${formatMoney(marketValue, currency)}: unrealised, ${gainOrLoss(unrealised, currency, unrealisedPct)}`;
  return `You hold ${sizeOf(position)}${lots} of ${nameOf(instrument)} at an average cost of ${priceIn(instrument, avgCost)}${worth ?? ''}.`;
}

function reservedFact({ qty, reserved: { byOrders, byCalls } }) {
  const claimed = sum([byOrders, byCalls]);
  return (
    claimed.gt(ZERO) &&
    `Orders and covered calls reserve ${formatQty(claimed)}, which leaves ${formatQty(dec(qty).abs().minus(claimed))} free to sell.`
  );
}

export async function positionIn(instrument, { text }, view) {
  const { symbol } = instrument;
  const summary = await view.account.summary();
  const position = summary.positions.find((each) => each.symbol === symbol);
  const options = summary.positions
    .filter(
      (each) => each.type === 'option' && view.instrumentOf(each.symbol).underlying === symbol,
    )
    .map((each) => holdingFact(view.instrumentOf(each.symbol), each));
  const { rows, isWhole } = await view.account.fills(undefined, symbol);
  const realised = sum(rows.map((fill) => fill.realised));
  const realisedFact =
    isWhole &&
    !ZERO.eq(realised) &&
    `Your sales of ${symbol} have realised ${gainOrLoss(realised, rows[0].currency)}.`;
  const extras = { sources: [accountSource(summary)], cards: [quoteCard(instrument)] };
  if (!position) {
    const latestOrder = await describeLatestOrder({ symbols: [symbol], text }, view);
    const none = `You do not hold any ${nameOf(instrument)}: your ${summary.kind} account has 0 ${unitOf(instrument)}s of it.`;
    return { ...extras, facts: [none, ...options, realisedFact, ...latestOrder] };
  }

  const { cost, price, dayGain, dayGainPct, currency, title } = position;
  return {
    ...extras,
    facts: askedFirst(text, [
      [null, holdingFact(instrument, position)],
      [
        /today|\bday\b/,
        dayGain && `Today your ${title} shows ${gainOrLoss(dayGain, currency, dayGainPct)}.`,
      ],
      [
        null,
        `It cost ${formatMoney(cost, currency)} before fees${price ? `, and the price is ${formatPrice(price)}` : ''}.`,
      ],
      [/\brealis|sold|sale/, realisedFact],
      [
        /weight|portfolio|account|exposure|concentrat|makes? up|percent\w* of/,
        weightFact(summary, position),
      ],
      [/can i sell|free|reserved/, reservedFact(position)],
      ...options.map((fact) => [/call|\bputs?\b(?! in)|option|contract|\d[cp]\b/, fact]),
    ]),
    followUps: [
      `What would I get if I sold all my ${symbol}?`,
      `What is going on with ${instrument.underlying ?? symbol}?`,
    ],
  };
}

export const noPositions = (summary, kind = '') => ({
  ...accountExtras(summary),
  facts: [`You have no ${kind}positions in your ${summary.kind} account.`],
  followUps: ['How do I buy a stock?'],
});

export async function holdings({ text, markets }, view) {
  const summary = await view.account.summary();
  const type =
    (/\betfs?\b/.test(text) && 'etf') ||
    (/\b(options?|contracts?|calls|puts)\b/.test(text) && 'option');
  const fits = (each) =>
    (!type || each.type === type) && (!markets || markets.includes(each.market));
  const positions = largestFirst(
    summary.positions.filter(fits),
    (each) => usdOf(summary, each, 'marketValue') ?? 0,
  );
  const kind = [
    ...(markets ?? []).map((market) => MARKET_NAMES[market]),
    type === 'etf' ? 'ETF' : type,
  ]
    .filter(Boolean)
    .map((word) => `${word} `)
    .join('');
  if (positions.length === 0) return noPositions(summary, kind);

  const told = positions
    .slice(0, 8)
    .map((each) => `${sizeOf(each)} of ${nameOf(view.instrumentOf(each.symbol))}`);
  const rest = positions.length - told.length;
  const { positionsUsd, valueUsd } = summary.totals;
  return {
    ...accountExtras(summary),
    facts: [
      `You have ${formatCount(positions.length, `${kind}position`)}${positions.length > 1 ? ', largest first' : ''}: ${listOf([...told, rest > 0 && `${rest} more`])}.`,
      valueUsd &&
        `All your positions are worth ${usd(positionsUsd)}, and the account with its cash ${usd(valueUsd)}.`,
    ],
    cards: [
      tableCard('Positions', ['Symbol', 'Value', 'Gain'], positions, (each) => [
        each.title,
        formatMoney(each.marketValue, each.currency),
        signedPercent(each.unrealisedPct),
      ]),
    ],
    followUps: ['Which of my holdings did best?', 'How concentrated is my portfolio?'],
  };
}

const ASKS_WORST = /worst|los|down|drag|hurt|\bred\b|weak|kill|drop|fall|fell|cost|lugi|bleed/;

function rankingFact(summary, field, text, view) {
  const pool = field === 'dayGain' ? [...summary.positions, ...summary.closed] : summary.positions;
  const byPercent = /percent|%|return|perform/.test(text);
  const measure = (each) => (byPercent ? each[`${field}Pct`] : usdOf(summary, each, field)) ?? 0;
  const ranked = largestFirst(
    pool.filter((each) => each[field] !== null),
    measure,
  );
  if (ranked.length === 0) return null;
  if (ASKS_WORST.test(text)) ranked.reverse();
  const tell = (each) =>
    `${nameOf(view.instrumentOf(each.symbol))} with ${gainOrLoss(each[field], each.currency, each[`${field}Pct`])}`;
  const [first, last] = ASKS_WORST.test(text) ? ['worst', 'best'] : ['best', 'worst'];
  const other = ranked.length > 1 ? `, and your ${last} is ${tell(ranked.at(-1))}` : '';
  return `${field === 'dayGain' ? 'Today' : 'Since you bought'}, your ${first} is ${tell(ranked[0])}${other}.`;
}

export async function drivers({ text }, view) {
  const summary = await view.account.summary();
  if (summary.positions.length + summary.closed.length === 0) return noPositions(summary);
  if (summary.totals.valueUsd === null) return cannotValue();
  const isToday = /today|\bday\b|morning|\bmove|^why (is|did) my/.test(text);
  const [field, other] = isToday ? ['dayGain', 'unrealised'] : ['unrealised', 'dayGain'];
  const bySize = largestFirst(summary.positions, (each) => usdOf(summary, each, field)?.abs() ?? 0);
  return {
    ...accountExtras(summary),
    facts: [
      rankingFact(summary, field, text, view),
      gainFacts(summary, isToday ? 'today' : '')[0],
      rankingFact(summary, other, text, view),
    ],
    cards: [
      tableCard(
        isToday ? "Today's gains and losses" : 'Unrealised gains and losses',
        ['Symbol', 'Amount', 'Change'],
        bySize,
        (each) => [
          each.title,
          `${each.currency} ${formatAmount(each[field], { signed: true })}`,
          signedPercent(each[`${field}Pct`]),
        ],
      ),
    ],
    followUps: bySize.slice(0, 1).map(({ symbol }) => `What is going on with ${symbol}?`),
  };
}
