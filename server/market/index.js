import { z } from 'zod';
import { tokenGuard } from '../platform/http/bearer.js';
import { createCalendar } from './calendar/calendar.js';
import { exchangeSchedule } from './calendar/exchange-schedule.js';
import { createInstruments } from './instruments.js';
import { ExchangeRate, Instrument, SavedQuote } from './models.js';
import { createQuoteColumns } from './quote-columns.js';
import { createQuotes } from './quotes.js';
import { getUsdRates } from './ranking.js';
import { createRates } from './rates.js';
import { marketRoutes } from './routes.js';
import { loadRulebook } from './rulebook.js';
import { createSearch } from './search/search.js';

export const models = { ExchangeRate, Instrument, SavedQuote };

export const settings = {
  FEED_TOKEN: z.string().min(16).optional().describe('a random secret of at least 16 characters'),
};

export function create(context) {
  const rulebook = loadRulebook(context.settings);
  const calendar =
    context.adapters.calendar ??
    createCalendar(exchangeSchedule(rulebook.holidays, rulebook.hours));
  const quoteColumns = createQuoteColumns((symbol) => quotes.held(symbol));
  const search = createSearch({
    getInstrument: (symbol) => instruments.get(symbol),
    quoteColumns,
    getUsdRates: () => getUsdRates(rates),
  });
  const instruments = createInstruments(context, search);
  const quotes = createQuotes(context, { instruments, calendar, quoteColumns });
  const rates = createRates(context);
  const service = { rulebook, calendar, instruments, quotes, quoteColumns, rates };

  return {
    service,
    guards: { feed: tokenGuard(context.settings.FEED_TOKEN) },
    routes: marketRoutes(service, context.clock),
    start: () => Promise.all([instruments.load(), rates.load(), quotes.start()]),
    resync: () => Promise.all([instruments.load(), rates.load(), quotes.saveAndPublish()]),
    settle: quotes.save,
    stop: quotes.stop,
  };
}
