import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { JSON_TYPE, MB } from '../../platform/http/body.js';
import { rightfulCaller, routesOf } from '../access/rules/index.js';
import { multipartOf, send, urlOf } from '../access/send.js';
import { trialFor } from './trial.js';

const MULTIPART = 'multipart/form-data';
const FORM = 'application/x-www-form-urlencoded';
const GZIP = { 'content-encoding': 'gzip' };

const UNREADABLE = [
  ...['{"a":', '{"a":1}x', "{'a':1}", 'null', '"text"', '[1]', '\0', ']]],,,'].map((json) => [
    JSON_TYPE,
    json,
  ]),
  [JSON_TYPE, '['.repeat(30_000) + ']'.repeat(30_000)],
  [JSON_TYPE, `${'{"a":'.repeat(9000)}1${'}'.repeat(9000)}`],
  [JSON_TYPE, Buffer.from([0xff, 0xfe, 0x7b, 0x00])],
  [JSON_TYPE, gzipSync(Buffer.alloc(33 * MB, ' ')), GZIP],
  [JSON_TYPE, '{}', GZIP],
  [JSON_TYPE, '{}', { 'content-encoding': 'rot13' }],
  [`${JSON_TYPE}; charset=ebcdic`, '{}'],
  ['text/plain', '{}'],
  [';;', '{}'],
  [FORM, 'a=1&'.repeat(3000)],
  [FORM, `a${'[b]'.repeat(3000)}=%E0%A4%A`],
  [MULTIPART, 'no boundary'],
  [`${MULTIPART}; boundary=b`, '--b\r\nContent-Disposition: form-data; name="body"\r\n\r\ncut sh'],
  [`${MULTIPART}; boundary=b`, '--b\r\nContent-Disposition: form-data\r\n\r\nx\r\n--b--'],
  [`${MULTIPART}; boundary=b`, '--b\r\n bad header\r\n\r\nx\r\n--b--'],
];

test('every route refuses a body or a path that cannot be read', async (t) => {
  const { scene, attempt } = await trialFor(t);
  for (const route of routesOf(scene).filter(({ body, path }) => body || path.includes(':'))) {
    const example = await route.examples[0](scene);
    const caller = rightfulCaller(scene, route, example);
    const request = (...rest) => attempt(() => caller.request(route.method.toUpperCase(), ...rest));
    for (const [type, payload, more] of route.body ? UNREADABLE : []) {
      const { status } = await request(urlOf(route, example), payload, {
        'content-type': type,
        ...more,
      });
      assert.ok(status >= 400, `${route.name} took ${type} ${payload.slice(0, 40)}`);
    }
    if (example.params)
      assert.equal((await request(route.path.replace(/:\w+/g, '%E0%A4%A'))).status, 400);
  }
});

test('an upload that is cut short or has a byte changed is served or cleanly refused', async (t) => {
  const { scene, attempt } = await trialFor(t);
  for (const route of routesOf(scene).filter(({ accepts }) => accepts?.[0] === MULTIPART)) {
    let example = await route.examples[0](scene);
    const upload = new Response(multipartOf(example.body));
    const bytes = new Uint8Array(await upload.arrayBuffer());
    const place = fc.nat(bytes.length - 1);
    const damaged = fc.oneof(
      place.map((at) => bytes.subarray(0, at)),
      fc.tuple(place, fc.nat(255)).map(([at, byte]) => bytes.with(at, byte)),
    );
    const property = fc.asyncProperty(damaged, async (payload) => {
      const caller = rightfulCaller(scene, route, example);
      const { error } = await attempt(() =>
        caller.request('POST', route.path, payload, upload.headers),
      );
      if (!error) example = await route.examples[0](scene);
    });
    await fc.assert(property, { seed: 9, numRuns: 100, unbiased: true, endOnFailure: true });
  }
});

test('an odd idempotency key is kept as it is, on whichever route it is used again', async (t) => {
  const { scene, attempt } = await trialFor(t);
  const routes = routesOf(scene).filter(({ summary }) => summary.includes('Idempotency-Key'));
  for (const route of routes) {
    const example = await route.examples[0](scene);
    const sendWith = (key) =>
      attempt(() => send(scene.owner, route, { ...example, headers: { 'idempotency-key': key } }));
    const key = `${route.path} $1 :a ? ' " \\u0000 ÿ`;
    const [first, second] = [await sendWith(key), await sendWith(key)];
    assert.ok(first.body.id, route.name);
    assert.equal(second.body.id, first.body.id);
    assert.equal((await sendWith('k'.repeat(256))).status, 400);
    assert.equal((await sendWith('shared')).status === 409, route !== routes[0]);
  }
});
