import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dec } from '@aliquot/core/decimal';
import { Book } from '../../books/book.js';
import { RestingIndex } from '../../trading/simulated-venue/resting-index.js';
import { NEEDS_DISK } from '../trading/scenes.js';
import { simulate } from './simulation.js';

const SHORT_RUN = { seed: 1, commands: 300 };

test('random commands, failed commits and crashes break nothing', NEEDS_DISK, async () => {
  const { faults, counts, entries } = await simulate({ seed: 2, commands: 2000 });
  assert.deepEqual(faults, []);
  for (const name of ['amend', 'plan', 'reset', 'split', 'crash', 'lost commit replies']) {
    assert.ok(counts[name] > 0, `The run met no ${name}`);
  }
  for (const kind of ['trade', 'fx', 'withdrawal', 'dividend', 'assignment', 'lapse']) {
    assert.ok(entries[kind] > 0, `The run booked no ${kind}`);
  }
});

test('a seed repeats its run', NEEDS_DISK, async () => {
  assert.deepEqual(await simulate(SHORT_RUN), await simulate(SHORT_RUN));
});

/** Runs with `faulty(real, ...args)` in a method's place, and gives what the simulation found. */
async function faultsWith(t, { prototype }, method, faulty) {
  const real = prototype[method];
  t.mock.method(prototype, method, function (...args) {
    return faulty(real.bind(this), ...args);
  });
  return (await simulate(SHORT_RUN)).faults.join('\n');
}

test('it catches a cent lost on each sale', NEEDS_DISK, async (t) => {
  const faults = await faultsWith(t, Book, 'post', (post, entry) => {
    const isSale = entry.kind === 'trade' && dec(entry.amount).gt(0);
    return post(isSale ? { ...entry, amount: dec(entry.amount).minus('0.01') } : entry);
  });
  assert.match(faults, /\[ledger\] The sum of trade entries/);
});

test('it catches a forgotten idempotency key', NEEDS_DISK, async (t) => {
  const faults = await faultsWith(t, Book, 'save', (save, model, row) =>
    model === 'IdempotencyKey' ? row : save(model, row),
  );
  assert.match(faults, /Order rows, \d+ acknowledged/);
});

test('it catches stops that are left out of the index', NEEDS_DISK, async (t) => {
  const faults = await faultsWith(
    t,
    RestingIndex,
    'set',
    (set, order) => order.stopPrice ?? set(order),
  );
  assert.match(faults, /passed over by a quote/);
});
