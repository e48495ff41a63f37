import { createCharts } from './charts.js';
import { createClosing } from './closing.js';
import { createComparison } from './comparison.js';
import { createDaily } from './daily.js';
import { researchFeedRoutes } from './feed-routes.js';
import { createFigures } from './figures.js';
import { createIntraday } from './intraday.js';
import { createNews } from './news.js';
import { createRankings } from './rankings.js';
import { createRecorder } from './recorder.js';
import { createReports } from './reports.js';
import { researchRoutes } from './routes.js';

export * as models from './models.js';

const SAVE_EVERY_MS = 30_000;

export function create(context) {
  const { bus, log, market } = context;
  const daily = createDaily(context);
  const intraday = createIntraday(context);
  const recorder = createRecorder(context, { daily, intraday });
  const closing = createClosing(context, { recorder, intraday });
  const figures = createFigures(context, { daily });
  const news = createNews(context);
  const { present, forget, ...rankings } = createRankings(context, { figures });
  let timer;

  const service = {
    ...createCharts(context, { daily, intraday, recorder }),
    ...rankings,
    ...createReports(context),
    compare: createComparison(context, { daily, present }),
    dailyCandles: daily.stored,
    performance: daily.performance,
    saveCandles: daily.save,
    saveIntraday: recorder.backfill,
    keyFigures: figures.keyFigures,
    saveKeyFigures: figures.save,
    news: async (query) => (await news.page(query)).rows,
    newsPage: news.page,
    article: news.article,
    saveNews: news.save,

    /** Like `dailyCandles`, but first writes the completed days that are buffered in memory. */
    async flushAndReadCandles(symbol, range) {
      await recorder.save();
      return daily.stored(symbol, range);
    },

    /** Restates a symbol's candles from before a split, and its figures a share. */
    async rescaleCandles(symbol, { exDate, from, to }, transaction) {
      const split = { exDate, from, to };
      for (const part of [daily, intraday, figures]) await part.rescale(symbol, split, transaction);
      transaction.afterCommit(() => bus.publish('candles.rescaled', { symbol, split }));
    },
  };

  return {
    service,
    routes: [...researchFeedRoutes(service), ...researchRoutes(service, market.instruments)],
    resync: () => Promise.all([daily.load(), figures.load()]).then(forget),
    settle: recorder.save,

    async start() {
      await Promise.all([daily.load(), figures.load(), recorder.load()]);
      await closing.start();
      const complain = (error) => log.error({ err: error }, 'Candles were not saved');
      timer = setInterval(() => recorder.save().catch(complain), SAVE_EVERY_MS);
    },

    stop() {
      clearInterval(timer);
      return recorder.save();
    },
  };
}
