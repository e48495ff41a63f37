import { formatDate } from '@aliquot/core/dates';
import {
  formatAmount,
  formatCompact,
  formatCount,
  formatNumber,
  formatPercent,
  formatPrice,
} from '@aliquot/core/format';
import { currencyOf, isFractionable, unitOf } from '@aliquot/core/instruments';
import { checkPlanInstrument } from '@aliquot/core/plans';
import { askedFirst, marketName, noData, openPage, quoteCard, source } from '../findings.js';
import { fullDate, nameOf, priceIn, quoted } from '../wording.js';
import { priceFact, pricedQuote } from './quote.js';

export const describeMarketCap = ({ marketValue, ...instrument }) =>
  `The market cap of ${instrument.symbol} is ${currencyOf(instrument)} ${formatCompact(marketValue)} (${formatNumber(marketValue)}).`;

const KINDS = { stock: 'a stock', etf: 'an ETF', option: 'an option', index: 'an index' };
const FILINGS_TOLD = 3;

export async function keyFiguresOf(instrument, { text, symbols }, view) {
  const { symbol } = instrument;
  const figures = await view.keyFigures(symbol);
  const { peRatio, eps, marketValue, sharesOutstanding, dividendYieldPct, yearLow, yearHigh } =
    figures;
  const hasNoProfit = eps !== null && Number(eps) <= 0;
  const cued = [
    [
      /\bpe\b|multiple|times earnings|on earnings/,
      peRatio
        ? `${nameOf(instrument)} has a P/E ratio of ${formatAmount(peRatio)}.`
        : hasNoProfit && `${symbol} has no P/E ratio, because it made no profit.`,
    ],
    [
      /\bcap\b|capitalisation|market value|\b(big|large|small)(ger|r|er)?\b|worth|size|trillion/,
      marketValue && describeMarketCap({ ...instrument, marketValue }),
    ],
    [
      /\beps\b|per share|profitable|makes? (money|a profit)|earn a share/,
      eps && `${symbol} has earnings per share (EPS) of ${priceIn(instrument, eps)}.`,
    ],
    [
      /outstanding|share count|in issue/,
      sharesOutstanding &&
        `${symbol} has ${formatCompact(sharesOutstanding)} shares outstanding (${formatNumber(sharesOutstanding)}).`,
    ],
    [
      /yield/,
      dividendYieldPct && `The dividend yield of ${symbol} is ${formatPercent(dividendYieldPct)}.`,
    ],
  ];
  const asked = cued.filter(([cue]) => cue.test(text));
  const isCompared = symbols.length > 1 && asked.length > 0;
  if ((asked.length > 0 ? asked : cued).every(([, fact]) => !fact)) {
    return noData(`I do not have that figure for ${nameOf(instrument)}.`, {
      actions: [openPage(instrument)],
    });
  }
  return {
    facts: [
      ...askedFirst(text, isCompared ? asked : cued),
      !isCompared &&
        yearHigh &&
        `Its 52-week range is ${formatPrice(yearLow)} to ${formatPrice(yearHigh)}.`,
    ],
    sources: [
      source(figures.isSample ? 'Sample key figures' : 'Key figures', view.quoteOf(symbol)?.asOf),
    ],
    cards: [quoteCard(instrument)],
    followUps: ['What is a P/E ratio?', `When are the next earnings of ${symbol}?`],
  };
}

function tradingFacts(instrument) {
  const { symbol, halted, delisted, lastTradingDate, greyMarketDate, listingDate, lotSize } =
    instrument;
  const lots =
    lotSize > 1 ? `lots of ${formatCount(lotSize, 'share')}` : `whole ${unitOf(instrument)}s`;
  const state = (delisted && 'has been delisted') || (halted && 'is halted, so orders in it wait');
  return [
    [
      /halt|suspend|stopped|delist/,
      `${symbol} ${state || 'is not halted, and can be traded here'}.`,
    ],
    [
      /fraction|half|part of/,
      isFractionable(instrument)
        ? `You can buy fractions of ${symbol}.`
        : `You cannot buy fractions of ${symbol}: it trades only in ${lots}.`,
    ],
    [
      /autoinvest|recurring|plan/,
      `${symbol} is ${checkPlanInstrument(instrument) ? 'not ' : ''}eligible for auto-invest.`,
    ],
    [
      /last|final|stop trading/,
      lastTradingDate && `The last trading day of ${symbol} is ${fullDate(lastTradingDate)}.`,
    ],
    [/grey/, greyMarketDate && `The grey-market day of ${symbol} is ${fullDate(greyMarketDate)}.`],
    [
      /\blist(ing)?\b|ipo/,
      listingDate && `The listing date of ${symbol} is ${fullDate(listingDate)}.`,
    ],
  ];
}

export async function listingOf(instrument, { text }, view) {
  const { symbol, type, market, lastTradingDate, listingDate } = instrument;
  const { about, sector } = await view.keyFigures(symbol);
  const quote = pricedQuote(view, instrument);
  const lacksStory =
    /\b(do|make|sell|business|sector|industry)$|\b(business|sector|industry)\b/.test(text) &&
    !about &&
    !sector;
  const lacksDate = /\b(when|date)\b/.test(text) && !lastTradingDate && !listingDate;
  return {
    outcome: lacksStory || lacksDate ? 'unsure' : undefined,
    facts: [
      lacksStory && `I have no description of what ${symbol} does.`,
      lacksDate && `I have no such date for ${symbol}.`,
      ...askedFirst(text, [
        [
          null,
          `${nameOf(instrument)} is ${KINDS[type]} on the ${marketName(market)}, priced in ${currencyOf(instrument)}${sector ? `, in the ${sector} sector` : ''}.`,
        ],
        [/\bdo$|business/, about && `Its profile says: ${quoted(about)}`],
        [null, quote && priceFact(instrument, quote, view)],
        ...(type === 'index' ? [] : tradingFacts(instrument)),
      ]),
    ],
    sources: [source('Listing details', quote?.asOf)],
    cards: [quoteCard(instrument)],
    followUps: [`What are the key figures of ${symbol}?`, `How has ${symbol} done this year?`],
  };
}

export const filingFact = ({ symbol, form, title, filedOn }) =>
  `${symbol} filed ${quoted(`${form}: ${title}`)} on ${formatDate(filedOn)}.`;

export async function filingsOf(instrument, { form, text }, view) {
  const all = await view.filings(instrument.symbol);
  const wanted = form ?? (/annual/.test(text) ? '10k|annual' : '');
  const fits = (filing) =>
    new RegExp(wanted).test(`${filing.form} ${filing.title}`.toLowerCase().replaceAll('-', ''));
  const [latest, ...earlier] = all.filter(fits).slice(0, FILINGS_TOLD);
  if (!latest)
    return noData(
      `I have no ${all.length > 0 ? 'such filing' : 'filings'} from ${nameOf(instrument)}.`,
    );
  return {
    facts: [
      filingFact(latest),
      latest.summary && `Its summary: ${quoted(latest.summary)}`,
      ...earlier.map(filingFact),
    ],
    sources: [source(latest.isSample ? 'Sample filings' : 'Filings', latest.filedOn)],
    actions: [openPage(instrument)],
    followUps: [`Any news on ${instrument.symbol}?`],
  };
}
