import { formatDate } from '@aliquot/core/dates';
import { ZERO, dec, max } from '@aliquot/core/decimal';
import {
  formatCount,
  formatMoney,
  formatNumber,
  formatPercent,
  formatPrice,
} from '@aliquot/core/format';
import { titleOf, valueOf } from '@aliquot/core/instruments';
import { analyseContract, midPrice, yearsUntil } from '@aliquot/core/options/analysis';
import {
  intrinsicValue,
  isInTheMoney,
  payoffAt,
  payoffSummary,
} from '@aliquot/core/options/payoff';
import { marketPrice } from '@aliquot/core/quotes';
import { daysOf, isWithin } from '../../language/periods.js';
import { askedFirst, openPage, source } from '../findings.js';
import { pricedQuote } from '../market/quote.js';
import { daysAway, fullDate, gainOrLoss, listOf, nameOf } from '../wording.js';
import { contractOf, noSuchContract, openChain, rightOf } from './contracts.js';

const WRITES = /\b(sell|selling|sold|writ(e|ing|ten)|wrote|short|covered|secured)\b/;

const usd = (amount) => formatMoney(amount, 'USD');

/** Of the prices in a question, a small one is the premium and one near the strike the stock's. */
function pricesIn({ premium, price, money, number }, strike) {
  const given = [price, money?.amount, number].filter(Boolean);
  const isSmall = (value) => dec(value).times(3).lt(strike);
  return { premium: premium ?? given.find(isSmall), spot: given.find((value) => !isSmall(value)) };
}

/** The contracts in question, as `{qty, premium, basis}`. A written one has a negative quantity. */
async function holdingOf(contract, step, view) {
  const side = WRITES.test(step.text) ? 'sell' : 'buy';
  const qty = dec(Number(step.qty) > 0 ? step.qty : 1).times(side === 'sell' ? -1 : 1);
  const { premium } = pricesIn(step, contract.strike);
  if (premium) return { qty, premium, basis: 'a premium of' };

  const position = (await view.account?.summary())?.positions.find(
    ({ symbol }) => symbol === contract.symbol,
  );
  const isSupposed =
    /\bif i (buy|bought|sell|write)\b/.test(step.text) ||
    (step.strike && !/\b(my|i)\b/.test(step.text));
  const price = marketPrice(view.quoteOf(contract.symbol), side);
  const atMarket = price && {
    qty,
    premium: price,
    basis: `the ${side === 'buy' ? 'ask' : 'bid'} of`,
  };
  if (!position) return atMarket;
  const held = {
    qty: dec(position.qty),
    premium: position.avgCost,
    basis: 'your average price of',
  };
  return isSupposed && atMarket ? { ...atMarket, other: held } : { ...held, other: atMarket };
}

async function greeksFact(contract, spot, view) {
  const { closesAt, rate, dividendYield } = await view.contractOf(contract.symbol);
  const years = yearsUntil(Date.parse(closesAt), view.nowMs);
  const greeks = analyseContract(contract, {
    price: midPrice(view.quoteOf(contract.symbol)),
    spot,
    years,
    rate,
    dividendYield,
  });
  if (!greeks) return 'Its price implies no volatility, so I have no Greeks for it.';
  const told = ['delta', 'gamma', 'theta', 'vega'].map(
    (name) => `${name} ${formatNumber(greeks[name], { fewest: 3 })}`,
  );
  return `${titleOf(contract)} has an implied volatility of ${formatPercent(greeks.volatility)}, with ${listOf(told)}.`;
}

function standingFact(contract, spot, view) {
  const intrinsic = intrinsicValue(contract, spot);
  const price = midPrice(view.quoteOf(contract.symbol));
  const timeValue = price
    ? ` and a time value of ${formatPrice(max(ZERO, dec(price).minus(intrinsic)))}`
    : '';
  return `With ${contract.underlying} at ${formatPrice(spot)}, ${titleOf(contract)} is ${isInTheMoney(contract, spot) ? 'in' : 'out of'} the money, with an intrinsic value of ${formatPrice(intrinsic)}${timeValue}.`;
}

function payoffFacts(contract, holding, step) {
  const { qty, premium, basis, other } = holding;
  const { breakEven, greatestGain, greatestLoss } = payoffSummary(contract, holding);
  const title = contract.symbol
    ? titleOf(contract)
    : `a ${formatPrice(contract.strike)} ${contract.right}`;
  const action = `${qty.lt(ZERO) ? 'Writing' : 'Holding'} ${formatCount(qty.abs(), 'contract')} of ${title} at ${basis} ${formatPrice(premium)}`;
  const loss =
    greatestLoss === null
      ? 'any rise above that is given up on the shares that cover it'
      : `the most it can lose is ${usd(greatestLoss)}`;
  const { spot } = pricesIn(step, contract.strike);
  return [
    [
      /./,
      spot &&
        `If the stock ends at ${formatPrice(spot)}, ${title} is worth ${usd(valueOf(contract, qty.abs(), intrinsicValue(contract, spot)))} at expiry, which makes ${gainOrLoss(payoffAt(contract, holding, spot), 'USD')} before fees.`,
    ],
    [
      null,
      `${action} (${usd(valueOf(contract, qty.abs(), premium))} in all) ${breakEven ? `breaks even with the stock at ${formatPrice(breakEven)} at expiry` : 'has no break-even'}.`,
    ],
    [
      null,
      `Before fees, ${loss}, and the most it can gain is ${greatestGain === null ? 'unlimited' : usd(greatestGain)}.`,
    ],
    [
      null,
      other &&
        !dec(other.premium).eq(premium) &&
        `At ${other.basis} ${formatPrice(other.premium)}, the break-even is ${formatPrice(payoffSummary(contract, other).breakEven)}.`,
    ],
  ];
}

export async function optionPayoff(step, view) {
  const right = rightOf(step);
  const isWorkedExample = right && step.strike && pricesIn(step, step.strike).premium;
  const listed = step.symbols.length === 0 && isWorkedExample ? null : await contractOf(step, view);
  const contract = listed ?? (isWorkedExample && { type: 'option', right, strike: step.strike });
  if (!contract) return noSuchContract(step, view);
  const holding = await holdingOf(contract, step, view);
  if (!holding)
    return { outcome: 'unsure', facts: [`There is no price for ${titleOf(contract)} yet.`] };
  const payoff = payoffFacts(contract, holding, step);
  if (!listed) return { facts: askedFirst(step.text, payoff) };

  const spot = pricedQuote(view, { symbol: contract.underlying })?.last;
  const asksGreeks = /delta|gamma|theta|vega|greek|implied|\biv\b/;
  return {
    facts: askedFirst(step.text, [
      ...payoff,
      [/the money|itm|otm|intrinsic|time value/, spot && standingFact(contract, spot, view)],
      [
        /when|days/,
        `${titleOf(contract)} expires on ${fullDate(contract.expiry)}, ${daysAway(view.today('US'), contract.expiry)}.`,
      ],
      [asksGreeks, asksGreeks.test(step.text) && (await greeksFact(contract, spot, view))],
    ]),
    sources: [source('Option quote', view.quoteOf(contract.symbol)?.asOf)],
    actions: [openPage(contract)],
    followUps: ['What happens when an option expires?'],
  };
}

export async function chainOf(instrument, step, view) {
  const symbol = instrument.underlying ?? instrument.symbol;
  const { expiries } = await view.chainOf(symbol);
  if (expiries.length === 0)
    return { facts: [`No options are listed on ${nameOf(instrument)} here.`] };
  const asked = daysOf(step, view.today('US'), 'coming');
  const chosen = asked && expiries.find(({ date }) => isWithin(asked.coming ?? asked, date));
  const { expiry, strikes } = await view.chainOf(symbol, chosen?.date);
  return {
    facts: [
      `Options on ${symbol} expire on ${listOf(
        expiries.map(({ date }) => formatDate(date)),
        8,
      )}.`,
      `${formatDate(expiry)} has ${formatCount(strikes.length, 'strike')}, from ${formatPrice(strikes[0].strike)} to ${formatPrice(strikes.at(-1).strike)}.`,
    ],
    sources: [source('Options chain', view.now)],
    actions: [openChain(symbol)],
    followUps: ['How do I start trading options?'],
  };
}
