import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRateLimits } from '../../platform/rate-limits.js';
import { harnessFor } from '../support/harness.js';
import { APPLE } from '../support/listings.js';

test('every kind of refusal has the one shape, and names its field', async (t) => {
  const trader = await (await harnessFor(t)).trader();
  const asJson = { 'content-type': 'application/json' };
  const refusals = await Promise.all([
    trader.request('GET', '/nowhere'),
    trader.request('POST', '/orders', '{"accountId":', asJson),
    trader.request('POST', '/orders', `"${'x'.repeat(100_000)}"`, asJson),
    trader.tryPlacing({ symbol: 'AAPL', qty: 1 }),
    trader.tryPlacing({ symbol: 'AAPL', qty: '1e3' }),
    trader.tryPlacing({ qty: '1' }),
  ]);
  const notDecimal = 'qty must be a decimal in a string, such as "12.5"';
  assert.deepEqual(
    refusals.map(({ status, error }) => [status, error]),
    [
      [404, { code: 'not_found', message: 'Page not found' }],
      [400, { code: 'malformed', message: 'The request could not be read' }],
      [413, { code: 'too_large', message: 'The request is too large' }],
      [400, { code: 'malformed', message: notDecimal, field: 'qty' }],
      [400, { code: 'malformed', message: notDecimal, field: 'qty' }],
      [400, { code: 'malformed', message: 'symbol is required', field: 'symbol' }],
    ],
  );
});

test('following the next links gives every row once, newest first, as rows are added', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  for (const qty of ['1', '2', '3', '4', '5']) await trader.buy('AAPL', qty);

  const pages = [];
  for (let path = `/orders?accountId=${trader.accountId}&limit=2`; path;) {
    const { body, headers } = await trader.request('GET', path);
    pages.push(body.map(({ qty }) => qty));
    path = headers.get('link')?.match(/^<(.+)>; rel="next"$/)[1];
    await trader.buy('AAPL', '9');
  }
  assert.deepEqual(pages, [['5', '4'], ['3', '2'], ['1']]);
});

test('a caller past a rate is told when to try again', async (t) => {
  const route = {
    method: 'get',
    path: '/rare',
    access: 'public',
    rate: { name: 'rare', most: 2, perSeconds: 600 },
    handle() {},
  };
  const moreFeatures = { rare: { create: () => ({ routes: [route] }) } };
  const { visitor } = await harnessFor(t, { rateLimits: createRateLimits(), moreFeatures });
  await visitor.get('/rare');
  await visitor.get('/rare');
  const { status, headers } = await visitor.request('GET', '/rare');
  assert.equal(status, 429);
  assert.match(headers.get('retry-after'), /^[1-9]\d{0,2}$/);
});

test('metrics are for the holder of their token, and count requests by route', async (t) => {
  const METRICS_TOKEN = crypto.randomUUID();
  const { visitor } = await harnessFor(t, { env: { METRICS_TOKEN } });
  await visitor.get('/ready');
  assert.equal((await visitor.request('GET', '/metrics')).status, 401);
  const text = await visitor.get('/metrics', undefined, {
    authorization: `Bearer ${METRICS_TOKEN}`,
  });
  assert.match(
    text,
    /aliquot_http_request_seconds_count\{method="GET",route="\/ready",status="204"\} 1/,
  );
});
