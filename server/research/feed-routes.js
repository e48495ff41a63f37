import express from 'express';
import { z } from 'zod';
import { MOST_BYTES, feedRoute } from '../market/feed-route.js';
import { symbol } from '../platform/http/shapes.js';
import {
  ArticleRow,
  CandleRow,
  EarningsRow,
  FilingRow,
  IntradayRow,
  KeyFiguresRow,
} from './shapes.js';

const CSV = 'text/csv';
const parseBytes = express.raw({ type: CSV, limit: MOST_BYTES });

/** A feed route whose rows all belong to the symbol in its query. */
const symbolFeedRoute = (name, summary, rowShape, save) => ({
  ...feedRoute(name, summary, rowShape, (rows, query) => save(query.symbol, rows)),
  query: z.object({ symbol }),
});

function candlesRoute({ saveCandles }) {
  const summary = "Add or replace a symbol's daily candles, as JSON or as a price file";
  const json = symbolFeedRoute('candles', summary, CandleRow, saveCandles);

  // A file has its own reader, which names lines, so it is kept apart from the JSON body.
  function setFileAside(request, _response, next) {
    if (request.is(CSV)) [request.priceFile, request.body] = [request.body, []];
    next();
  }

  return {
    ...json,
    accepts: ['application/json', CSV],
    parser: express.Router().use(json.parser, parseBytes, setFileAside),
    async handle(input) {
      const { request, query } = input;
      if (!request.priceFile) return json.handle(input);
      const { readPriceFile } = await import('../price-files/read.js');
      const { candles, skipped } = await readPriceFile(request.priceFile);
      const accepted = await saveCandles(query.symbol, candles);
      return { accepted, skipped: skipped + candles.length - accepted };
    },
  };
}

export const researchFeedRoutes = (research) => [
  candlesRoute(research),
  symbolFeedRoute(
    'intraday',
    "Backfill a symbol's five-minute candles",
    IntradayRow,
    research.saveIntraday,
  ),
  feedRoute('news', 'Add or replace news', ArticleRow, research.saveNews),
  feedRoute('earnings', 'Add or replace earnings dates', EarningsRow, research.saveEarnings),
  feedRoute('filings', 'Add or replace filings', FilingRow, research.saveFilings),
  feedRoute('key-figures', 'Add or replace key figures', KeyFiguresRow, research.saveKeyFigures),
];
