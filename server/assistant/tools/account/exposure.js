import { ZERO, dec, percentChange, sum } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPercent } from '@aliquot/core/format';
import { MARKET_NAMES, currencyOf } from '@aliquot/core/instruments';
import { toUsd } from '@aliquot/core/portfolio';
import { valuePosition } from '@aliquot/core/positions';
import { askedFirst, joined, noData, tableCard } from '../findings.js';
import {
  gainOrLoss,
  largestFirst,
  listOf,
  movement,
  nameOf,
  priceIn,
  shareOf,
} from '../wording.js';
import { noPositions, usdOf, weightFact } from './positions.js';
import { accountExtras, cannotValue, usd } from './totals.js';

const MOST_SECTORS_READ = 40;
const NOT_A_FORECAST = 'This is arithmetic before fees, not a forecast.';

const valued = (summary) =>
  largestFirst(
    summary.positions.map((position) => ({
      position,
      value: usdOf(summary, position, 'marketValue'),
    })),
    ({ value }) => value,
  );
const totalOf = (rows) => sum(rows.map(({ value }) => value));

async function sectorFact(rows, view) {
  const largest = rows.slice(0, MOST_SECTORS_READ);
  const figures = await Promise.all(
    largest.map(({ position }) => view.keyFigures(position.symbol)),
  );
  const sectorOf = (index) => figures[index]?.sector ?? 'other';
  const sectors = [...new Set(rows.map((_, index) => sectorOf(index)))].map((name) => ({
    name,
    value: totalOf(rows.filter((_, index) => sectorOf(index) === name)),
  }));
  const shares = largestFirst(sectors, ({ value }) => value).map(
    ({ name, value }) => `${name} ${formatPercent(shareOf(value, totalOf(rows)))}`,
  );
  return `By sector, your positions are ${listOf(shares)}.`;
}

export async function concentration({ text }, view) {
  const summary = await view.account.summary();
  const { valueUsd, cashUsd, positionsUsd } = summary.totals;
  if (summary.positions.length === 0) return noPositions(summary);
  if (valueUsd === null) return cannotValue();
  const rows = valued(summary);
  const share = (value) => formatPercent(shareOf(value, valueUsd));
  const ranked = (rank, { position }) =>
    weightFact(
      summary,
      position,
      `Your ${rank} position, ${nameOf(view.instrumentOf(position.symbol))}`,
    );
  const next = rows
    .slice(1, 5)
    .map(({ position, value }) => `${position.title} at ${share(value)}`);
  return {
    ...accountExtras(summary),
    facts: askedFirst(text, [
      [/sector|tech|industr/, /sector|tech|industr/.test(text) && (await sectorFact(rows, view))],
      [/smallest|least/, /smallest|least/.test(text) && ranked('smallest', rows.at(-1))],
      [null, ranked('largest', rows[0])],
      [null, next.length > 0 && `Next in your account: ${listOf(next)}.`],
      [
        /cash|invested/,
        `Cash is ${share(cashUsd)} of your account, and your ${formatCount(rows.length, 'position')} ${share(positionsUsd)}.`,
      ],
    ]),
    cards: [
      tableCard(
        'Share of your account',
        ['Symbol', 'Value', 'Share'],
        rows,
        ({ position, value }) => [position.title, usd(value), share(value)],
      ),
    ],
    followUps: ['What is my currency exposure?', 'What is diversification?'],
  };
}

export async function currencyExposure({ currencies = [], markets = [] }, view) {
  const summary = await view.account.summary();
  const { valueUsd, positionsUsd } = summary.totals;
  if (valueUsd === null) return cannotValue();
  const asked = [...currencies, ...markets.map((market) => currencyOf({ market }))];
  const all = summary.cash.map(({ currency, total: cash, perUsd }) => {
    const held = sum(
      summary.positions
        .filter((each) => each.currency === currency)
        .map((each) => each.marketValue),
    );
    return {
      currency,
      cash,
      held,
      heldUsd: toUsd(held, perUsd),
      value: toUsd(held.plus(cash), perUsd),
    };
  });
  const rows = largestFirst(all, ({ value }) => value).filter(
    ({ currency, value }) => !ZERO.eq(value) || asked.includes(currency),
  );
  if (rows.length === 0) return noPositions(summary);

  const share = (value, total = valueUsd) => formatPercent(shareOf(value, total));
  const inMarket = (market) => {
    const { currency, held, heldUsd } = all.find(
      (each) => each.currency === currencyOf({ market }),
    );
    const converted = currency === 'USD' ? '' : ` (${usd(heldUsd)})`;
    return `Your ${MARKET_NAMES[market]} positions are worth ${formatMoney(held, currency)}${converted}: ${share(heldUsd)} of your account and ${share(heldUsd, positionsUsd)} of your positions.`;
  };
  const detail = ({ currency, cash, held }) =>
    `In ${currency} you have ${formatMoney(held.plus(cash), currency)}: ${formatMoney(cash, currency)} of cash and ${formatMoney(held, currency)} of positions.`;
  return {
    ...accountExtras(summary),
    facts: [
      ...markets.map(inMarket),
      `By currency, your account is ${listOf(rows.map(({ currency, value }) => `${share(value)} in ${currency} (${usd(value)})`))}.`,
      ...rows
        .filter(({ currency }) =>
          asked.length > 0 ? asked.includes(currency) : currency !== 'USD',
        )
        .map(detail),
    ],
    cards: [
      tableCard('By currency', ['Currency', 'Value', 'Share'], rows, ({ currency, value }) => [
        currency,
        usd(value),
        share(value),
      ]),
    ],
    followUps: ['What is currency risk?', "What are today's exchange rates?"],
  };
}

const FALLS =
  /drop|fall|fell|down|crash|tank|slid|dip|declin|correction|sink|sank|plung|lower|(STOCK|holdings|portfolio|it) los/;

/** The price that a question supposes, from the present one. Null if it gives no size of move. */
function supposedPrice({ text, percent, price, money, number }, present) {
  const sign = FALLS.test(text) ? -1 : 1;
  const factor = Object.entries({ doubl: 2, tripl: 3, halve: 0.5 }).find(([word]) =>
    text.includes(word),
  )?.[1];
  if (percent) return dec(percent).times(sign).plus(100).times(present).div(100);
  if (price ?? number) return dec(price ?? number);
  if (money) return dec(money.amount).times(sign).plus(present);
  return factor ? dec(present).times(factor) : null;
}

function scenarioFor(instrument, step, summary) {
  const position = summary.positions.find(({ symbol }) => symbol === instrument.symbol);
  if (!position)
    return {
      facts: [
        `You do not hold any ${nameOf(instrument)}, so its price does not change your shares' value.`,
      ],
    };
  if (!position.price) return cannotValue();
  const price = supposedPrice(step, position.price);
  const { marketValue, unrealised } = valuePosition(instrument, position, price);
  const { currency } = position;
  return {
    facts: [
      `With ${nameOf(instrument)} ${movement(percentChange(position.price, price))} at ${priceIn(instrument, price)}, your position would be worth ${formatMoney(marketValue, currency)}: ${gainOrLoss(marketValue.minus(position.marketValue), currency)} from now, and ${gainOrLoss(unrealised, currency)} on what you paid.`,
      NOT_A_FORECAST,
    ],
  };
}

export async function scenario(step, view) {
  const summary = await view.account.summary();
  const supposed = step.symbols.length > 0 ? step : { text: step.text, percent: step.percent };
  if (!supposedPrice(supposed, 1) || (step.percent > 100 && FALLS.test(step.text))) {
    return noData('How large a move should I suppose? Give a percentage or a price.', {
      followUps: ['What if my holdings fell 10%?'],
    });
  }
  if (step.symbols.length > 0) {
    const findings = step.symbols.map((symbol) =>
      scenarioFor(view.instrumentOf(symbol), step, summary),
    );
    return { ...joined(findings), ...accountExtras(summary) };
  }
  if (summary.positions.length === 0) return noPositions(summary);
  if (summary.totals.valueUsd === null) return cannotValue();
  const now = totalOf(valued(summary).filter(({ position }) => position.type !== 'option'));
  const then = supposedPrice(supposed, now);
  return {
    ...accountExtras(summary),
    facts: [
      `With all your stocks and funds ${movement(percentChange(1, supposedPrice(supposed, 1)))}, they would go from ${usd(now)} to ${usd(then)}: ${gainOrLoss(then.minus(now), 'USD')}, which would leave your account at ${usd(then.minus(now).plus(summary.totals.valueUsd))}.`,
      NOT_A_FORECAST,
    ],
  };
}
