import { readFile } from 'node:fs/promises';
import { formatCount } from '@aliquot/core/format';
import { symbolCandidates } from '@aliquot/core/symbols';
import { Presets, SingleBar } from 'cli-progress';
import { settings as marketSettings } from '../market/index.js';
import { OperatorError } from '../platform/operator-error.js';
import { PLATFORM_SETTINGS, readSettings } from '../platform/settings.js';
import { readInstrumentFile, readPriceSeries } from '../price-files/read.js';

const ROWS_A_REQUEST = 10_000;

function feedAt(url) {
  const { PORT, FEED_TOKEN } = readSettings(
    { PORT: PLATFORM_SETTINGS.PORT, ...marketSettings },
    process.env,
  );
  if (!FEED_TOKEN)
    throw new OperatorError("FEED_TOKEN must be set, to the same value as the server's");
  const server = url ?? `http://127.0.0.1:${PORT}`;
  const headers = { authorization: `Bearer ${FEED_TOKEN}`, 'content-type': 'application/json' };

  return async function post(path, rows) {
    const request = { method: 'POST', headers, body: JSON.stringify(rows) };
    const reply = await fetch(`${server}/feed/${path}`, request).then(
      (response) => response.json(),
      () => ({ error: { message: `No server answers at ${server}. Start it, or give --url` } }),
    );
    if (reply.error) throw new OperatorError(reply.error.message);
    return reply;
  };
}

/** Sends `[{path, rows}]` in slices, with a progress bar. Gives how many of each the server took. */
async function send(url, batches) {
  const post = feedAt(url);
  const bar = new SingleBar({ format: '{bar} {value} of {total} rows' }, Presets.shades_classic);
  bar.start(
    batches.reduce((count, { rows }) => count + rows.length, 0),
    0,
  );
  const taken = batches.map(() => 0);
  try {
    for (const [index, { path, rows }] of batches.entries()) {
      for (let start = 0; start < rows.length; start += ROWS_A_REQUEST) {
        const slice = rows.slice(start, start + ROWS_A_REQUEST);
        taken[index] += (await post(path, slice)).accepted;
        bar.increment(slice.length);
      }
    }
  } finally {
    bar.stop();
  }
  return taken;
}

export async function importInstruments(file, { url }) {
  const [taken] = await send(url, [
    { path: 'instruments', rows: readInstrumentFile(await readFile(file)) },
  ]);
  console.log(`Imported ${formatCount(taken, 'instrument')}.`);
}

export async function importPrices(file, { url, symbol: given }) {
  const series = readPriceSeries(await readFile(file));
  if (given && series.length > 1)
    throw new OperatorError('The file names several tickers, so leave --symbol out');
  if (!given && !series[0].ticker)
    throw new OperatorError('The file names no ticker, so give --symbol');

  const symbols = series.map(({ ticker }) => given ?? symbolCandidates(ticker)[0]);
  const taken = await send(
    url,
    series.map(({ candles }, index) => ({
      path: `candles?symbol=${encodeURIComponent(symbols[index])}`,
      rows: candles,
    })),
  );
  series.forEach(({ candles, skipped }, index) => {
    const isUnknown = taken[index] === 0 && candles.length > 0;
    if (isUnknown) process.exitCode = 1;
    const outcome = isUnknown
      ? 'not imported, because it is not listed'
      : `imported ${formatCount(taken[index], 'day')}, and skipped ${skipped} without prices`;
    console.log(`${symbols[index]}: ${outcome}.`);
  });
}
