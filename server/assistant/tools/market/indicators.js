import { percentChange } from '@aliquot/core/decimal';
import { formatAmount, formatPercent } from '@aliquot/core/format';
import { ema, macd, rsi, sma } from '@aliquot/core/indicators';
import { askedFirst, noData, openPage } from '../findings.js';
import { distance, nameOf } from '../wording.js';
import { historySource } from './history.js';

const [OVERSOLD, OVERBOUGHT] = [30, 70];
const BAND_DAYS = 20;
const SWING_DAYS = 30;
const TRADING_DAYS_A_YEAR = 252;

function deviationOf(values, divisor = values.length) {
  const mean = sma(values, values.length).at(-1);
  return Math.sqrt(values.reduce((total, value) => total + (value - mean) ** 2, 0) / divisor);
}

/** The standard deviation of the latest daily moves, in percent. Null with too few closes. */
export function dailySwingOf(closes) {
  if (closes.length <= SWING_DAYS) return null;
  const latest = closes.slice(-SWING_DAYS - 1);
  const moves = latest.slice(1).map((close, index) => (close / latest[index] - 1) * 100);
  return deviationOf(moves, moves.length - 1);
}

const withPrevious = (values) =>
  formatAmount(values.at(-1)) +
  (values.at(-2) == null ? '' : ` (${formatAmount(values.at(-2))} at the previous close)`);

function rsiFact(symbol, closes, days) {
  const values = rsi(closes, days);
  const value = values.at(-1);
  if (value == null) return null;
  const zone =
    (value > OVERBOUGHT && `above ${OVERBOUGHT}, which traders call overbought`) ||
    (value < OVERSOLD && `below ${OVERSOLD}, which traders call oversold`) ||
    `neutral: neither overbought (above ${OVERBOUGHT}) nor oversold (below ${OVERSOLD})`;
  return `The ${days}-day RSI of ${symbol} is ${withPrevious(values)}, ${zone}.`;
}

function averageFact(symbol, closes, days, isExponential) {
  const values = (isExponential ? ema : sma)(closes, days);
  if (values.at(-1) == null) return null;
  const gap = distance(percentChange(values.at(-1), closes.at(-1)));
  return `The ${days}-day ${isExponential ? 'exponential ' : ''}moving average of ${symbol} is ${withPrevious(values)}, and the price of ${formatAmount(closes.at(-1))} is ${gap} it.`;
}

function macdFact(symbol, closes) {
  const { line, signal, histogram } = macd(closes);
  if (signal.at(-1) == null) return null;
  const [side, reading] =
    histogram.at(-1) >= 0 ? ['above', 'strengthening'] : ['below', 'weakening'];
  return `The MACD of ${symbol} is ${withPrevious(line)}, ${side} its signal line of ${formatAmount(signal.at(-1))} (histogram ${formatAmount(histogram.at(-1))}), which is read as ${reading} momentum.`;
}

function bandsFact(symbol, closes) {
  const middle = sma(closes, BAND_DAYS).at(-1);
  if (middle == null) return null;
  const width = 2 * deviationOf(closes.slice(-BAND_DAYS));
  return `The ${BAND_DAYS}-day Bollinger bands of ${symbol} run from ${formatAmount(middle - width)} to ${formatAmount(middle + width)}, around ${formatAmount(middle)}.`;
}

function volatilityFact(symbol, closes) {
  const swing = dailySwingOf(closes);
  if (swing === null) return null;
  const yearly = swing * Math.sqrt(TRADING_DAYS_A_YEAR);
  return `Over ${SWING_DAYS} trading days, the volatility of ${symbol} was ${formatPercent(swing)} a day, or ${formatPercent(yearly)} a year.`;
}

export async function indicatorsOf(instrument, { text, windows = [] }, view) {
  const { symbol } = instrument;
  const { candles, earlierCloses } = await view.chart(symbol, '1Y');
  const closes = [...earlierCloses, ...candles.map(({ close }) => close)].map(Number);
  const asksAverage = /average|\b[sed]?ma\d*\b|\dd?ma|cross\b|trend|\b(20|50|100|200) day/;
  const chosen = windows.filter((days) => days > 1);
  const [rsiDays = 14] = asksAverage.test(text) ? [] : chosen;
  const averageDays = chosen.length > 0 && asksAverage.test(text) ? chosen : [50, 200, 20];
  const cued = [
    [/rsi|relative strength|overbought|oversold|overextended/, rsiFact(symbol, closes, rsiDays)],
    [/macd/, macdFact(symbol, closes)],
    ...averageDays.map((days) => [
      asksAverage,
      averageFact(symbol, closes, days, /ema|exponential/.test(text)),
    ]),
    [/bollinger|band/, bandsFact(symbol, closes)],
    [/volatil|swing|jumpy|risky/, volatilityFact(symbol, closes)],
  ];
  const asked = cued.filter(([cue]) => cue.test(text));
  if ((asked.length > 0 ? asked : cued).every(([, fact]) => !fact)) {
    return noData(`I have too little price history for ${nameOf(instrument)} to work that out.`);
  }
  return {
    facts: [
      ...askedFirst(text, cued).slice(0, Math.max(asked.length, 3)),
      'Indicators describe past prices, and do not say what comes next.',
    ],
    sources: [historySource(candles.at(-1)?.at)],
    actions: [openPage(instrument)],
    followUps: ['How do I read the RSI?', `What is the 52-week range of ${symbol}?`],
  };
}
