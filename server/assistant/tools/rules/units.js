import { dec } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPrice } from '@aliquot/core/format';
import { currencyOf, isFractionable, unitOf, valueOf } from '@aliquot/core/instruments';
import { isOnTick, tickAbove, tickAt, tickBelow, ticksFor } from '@aliquot/core/ticks';
import { joined, marketName, marketsOf, perInstrument, source, tableCard } from '../findings.js';
import { pricedQuote } from '../market/quote.js';
import { listOf, nameOf, priceIn } from '../wording.js';

function lotSizeOf(instrument, { lots }, view) {
  const { symbol, lotSize } = instrument;
  const units = (count) => formatCount(count, unitOf(instrument));
  const last = pricedQuote(view, instrument)?.last;
  return {
    facts: [
      `The lot size of ${nameOf(instrument)} is ${units(lotSize)}, ${isFractionable(instrument) ? 'and you can also buy fractions of a share' : 'so orders are in multiples of that'}.`,
      lots > 1 && `${formatCount(lots, 'lot')} make ${units(dec(lots).times(lotSize))}.`,
      last &&
        `At ${formatPrice(last)}, one lot is worth ${formatMoney(valueOf(instrument, lotSize, last), currencyOf(instrument))} before fees.`,
    ],
    sources: [source('Listing details')],
    followUps: [`What would it cost to buy a lot of ${symbol} with fees?`, 'What is an odd lot?'],
  };
}

function ticksOf(instrument, name, step, view) {
  const ticks = ticksFor(instrument, view.rulebook.tickTables, view.today(instrument.market));
  const given = step.price ?? step.money?.amount ?? step.number;
  const price = given ?? pricedQuote(view, instrument)?.last;
  const bands = ticks.bands.map(([top, tick]) => [
    top ? `up to ${formatPrice(top)}` : 'at any higher price',
    formatPrice(tick),
  ]);
  const extras = {
    sources: [source('Tick table', view.today(instrument.market))],
    cards: [tableCard('Tick sizes', ['Price', 'Tick'], bands)],
  };
  if (!price)
    return {
      ...extras,
      facts: [
        `The tick size of ${name} is ${listOf(bands.map(([band, tick]) => `${tick} ${band}`))}.`,
      ],
    };

  const nearest = [tickBelow(ticks, price), tickAbove(ticks, price)].map(
    (each) => each && formatPrice(each),
  );
  return {
    ...extras,
    facts: [
      `The tick size of ${name} is ${priceIn(instrument, tickAt(ticks, price))} at a price of ${formatPrice(price)}.`,
      given && `That is ${isOnTick(ticks, price) ? '' : 'not '}a valid price for an order.`,
      `The valid prices next to it are ${listOf(nearest)}.`,
    ],
  };
}

function tickSizes(step, view) {
  const instruments = step.symbols.map(view.instrumentOf);
  if (instruments.length > 0)
    return joined(instruments.map((each) => ticksOf(each, nameOf(each), step, view)));
  const [type, noun] = /\betfs?\b/.test(step.text) ? ['etf', 'an ETF'] : ['stock', 'a stock'];
  const inMarket = (market) =>
    ticksOf({ market, type }, `${noun} in the ${marketName(market)}`, step, view);
  return joined(marketsOf(step, view).map(inMarket));
}

/** Answers with the lot size, the tick size, or both if the question names both. */
export async function describeTradingUnits(step, view) {
  const { intent, symbols, text } = step;
  const asksLot = intent === 'lot_size' || (symbols.length > 0 && /\blots?\b/.test(text));
  const asksTick = intent === 'tick_size' || /\bticks?\b/.test(text);
  const findings = [
    asksLot && (await perInstrument(lotSizeOf)(step, view)),
    asksTick && tickSizes(step, view),
  ];
  return joined(findings.filter(Boolean));
}
