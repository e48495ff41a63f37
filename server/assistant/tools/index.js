import { concentration, currencyExposure, scenario } from './account/exposure.js';
import { feesPaid, income, trades, transfers } from './account/history.js';
import { drivers, holdings, positionIn } from './account/positions.js';
import { accountStatus, plans, watchlist } from './account/settings.js';
import { accountValue, cash, profitAndLoss } from './account/totals.js';
import { explain } from './explain.js';
import { noData, perInstrument } from './findings.js';
import * as limits from './limits.js';
import { filingsOf, keyFiguresOf, listingOf } from './market/company.js';
import { dividendsOf } from './market/dividends.js';
import { earningsCalendar, earningsMovesOf, nextEarningsOf } from './market/earnings.js';
import { pastPriceOf, rangeOf } from './market/history.js';
import { indicatorsOf } from './market/indicators.js';
import { movers } from './market/movers.js';
import { news } from './market/news.js';
import { quoteOf, volumeOf } from './market/quote.js';
import { compare, performanceOf } from './market/returns.js';
import { screen } from './market/screen.js';
import { marketSummary, storyOf } from './market/stories.js';
import { tradingCalendar } from './rules/calendar.js';
import { feeSchedule } from './rules/fees.js';
import { exchangeRates } from './rules/rates.js';
import { describeTradingUnits } from './rules/units.js';
import { orContract } from './trading/contracts.js';
import { chainOf, optionPayoff } from './trading/options.js';
import { openOrders, orderStory } from './trading/orders.js';
import { replayOf } from './trading/replay.js';
import { affordableOf, costOf } from './trading/sizing.js';

const onAccount = (tool) => (step, view) =>
  view.account
    ? tool(step, view)
    : noData('Open or choose a demo or live account, and I can answer that.');

/** Whatever its wording, a question about a price is about the time that it names. */
const atAskedTime = (look) =>
  orContract((step, view) => {
    const { period, dates, text } = step;
    const today = view.today(view.instrumentOf(step.symbols[0]).market);
    if (period?.first > today || dates?.[0].past > today) return limits.forecast(step, view);
    const isSpan = dates?.length > 1 || /\b(since|from)\b/.test(text) || look === performanceOf;
    if (dates) return perInstrument(isSpan ? performanceOf : pastPriceOf)(step, view);
    return perInstrument(period && look === quoteOf ? performanceOf : look)(step, view);
  });

/** Each intent's tool: `(step, view)` gives a finding. A view can only read. */
export const TOOLS = {
  quote: atAskedTime(quoteOf),
  volume: atAskedTime(volumeOf),
  performance: atAskedTime(performanceOf),
  past_price: atAskedTime(pastPriceOf),
  range: perInstrument(rangeOf),
  compare,
  why_move: perInstrument(storyOf),
  news,
  movers,
  market_summary: marketSummary,
  screen,

  key_figures: perInstrument(keyFiguresOf),
  technicals: perInstrument(indicatorsOf),
  earnings_next: perInstrument(nextEarningsOf),
  earnings_moves: perInstrument(earningsMovesOf),
  earnings_calendar: earningsCalendar,
  filings: perInstrument(filingsOf),
  dividends: perInstrument(dividendsOf),
  listing: perInstrument(listingOf),

  account_value: onAccount(accountValue),
  cash: onAccount(cash),
  pnl: onAccount(profitAndLoss),
  pnl_drivers: onAccount(drivers),
  holdings: onAccount(holdings),
  position: onAccount(perInstrument(positionIn)),
  concentration: onAccount(concentration),
  currency_exposure: onAccount(currencyExposure),
  fees_paid: onAccount(feesPaid),
  trades: onAccount(trades),
  plans: onAccount(plans),
  income: onAccount(income),
  transfers: onAccount(transfers),
  account_status: onAccount(accountStatus),
  watchlist: onAccount(watchlist),

  open_orders: onAccount(openOrders),
  order_story: onAccount(orderStory),
  trade_cost: onAccount(orContract(perInstrument(costOf))),
  affordable: onAccount(orContract(perInstrument(affordableOf))),
  scenario: onAccount(scenario),
  option_payoff: optionPayoff,
  option_chain: perInstrument(chainOf),
  replay: perInstrument(replayOf),

  hours: tradingCalendar,
  holidays: tradingCalendar,
  lot_size: describeTradingUnits,
  tick_size: describeTradingUnits,
  fx: exchangeRates,
  fee_schedule: feeSchedule,
  explain: (step, view) => explain(step, view, TOOLS),

  advice: limits.advice,
  forecast: limits.forecast,
  tax: limits.tax,
  legal: limits.legal,
  trade_request: limits.tradeRequest,
  unsupported: limits.unsupported,
  off_topic: limits.offTopic,
  greeting: limits.greeting,
  abilities: limits.abilities,
  unsure: limits.unsure,
};
