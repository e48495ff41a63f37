import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Caller } from '../support/caller.js';
import { rightfulCaller, routesOf } from './rules/index.js';
import { sceneFor } from './scene.js';
import { send } from './send.js';
import { watchWrites } from './writes.js';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

/** Every caller that a route's guard must turn away, each secret also in the other's place. */
function outsidersOf({ harness, visitor, owner, operator, feed, monitor }, audience) {
  if (audience === 'anyone') return {};
  const callers = {
    visitor,
    owner,
    operator,
    feed,
    monitor,
    'a made-up token': new Caller(harness, randomUUID()),
    "the operator's cookie as a token": new Caller(harness, operator.cookie.split('=')[1]),
    "the owner's token as a cookie": Object.assign(new operator.constructor(harness), {
      cookie: `aliquot_office=${owner.token}`,
    }),
  };
  delete callers[audience === 'customers' ? 'owner' : audience];
  return callers;
}

function withUnknownId({ params, query, body }) {
  const json = JSON.stringify({ params, body, query });
  const id = Object.values(params ?? {}).at(-1) ?? json.match(UUID)[0];
  return JSON.parse(json.replace(id, randomUUID()));
}

test('every route answers those whom its rule names, and nobody else', async (t) => {
  const scene = await sceneFor(t);
  const { owner, other, visitor } = scene;
  const changes = await watchWrites(scene.harness);
  const secrets = [owner.login.email, owner.accountId, owner.demoId, owner.bank.id];

  const AS_ANOTHER = {
    async owner(route, example) {
      const { status, body } = await send(other, route, example);
      assert.equal(status, 404, 'to another customer');
      const unknown = await send(other, route, withUnknownId(example));
      assert.deepEqual(body, unknown.body, "somebody else's reads as one that does not exist");
      assert.deepEqual(await changes(), []);
    },

    async customers(route, example) {
      const reply = JSON.stringify((await send(other, route, example)).body);
      const changed = (await changes()).filter((row) => !/^(posts|notifications) /.test(row));
      const ownerId = rightfulCaller(scene, route, example).user.id;
      assert.deepEqual(
        secrets.filter((secret) => reply.includes(secret)),
        [],
      );
      assert.deepEqual(
        changed.filter((row) => [ownerId, ...secrets].some((id) => row.includes(id))),
        [],
      );
      if (route.path === '/auth/logout')
        other.token = (await visitor.post('/auth/login', other.login)).token;
    },

    async operator(route, example) {
      if (route.method === 'get') return;
      const caller = rightfulCaller(scene, route, example);
      const [, strangersToken] = (await visitor.get('/office/sign-in')).match(
        /"csrf" value="(.+?)"/,
      );
      for (const csrf of [undefined, '', strangersToken]) {
        const { status } = await send(caller, route, {
          ...example,
          body: { ...example.body, csrf },
        });
        assert.equal(status, 403, "to another site's form");
      }
      assert.deepEqual(await changes(), []);
    },
  };

  async function check(route, example) {
    await changes();
    for (const [name, caller] of Object.entries(outsidersOf(scene, route.audience))) {
      assert.equal((await send(caller, route, example)).status, 401, `to ${name}`);
    }
    assert.deepEqual(await changes(), []);
    await AS_ANOTHER[route.audience]?.(route, example);

    const { status, error, headers } = await send(
      rightfulCaller(scene, route, example),
      route,
      example,
    );
    assert.ok(status < 400, `${status} ${error?.message}`);
    if (route.audience === 'anyone') assert.equal(route.access, 'public');
    else if (status < 300 && route.audience !== 'monitor')
      assert.equal(headers.get('cache-control'), 'no-store');
    if (status === 200 && route.produces === 'text/html') {
      assert.match(
        headers.get('content-security-policy'),
        /^default-src 'none'(?!.*script-src).*frame-ancestors 'self'/,
      );
    }
  }

  for (const route of routesOf(scene)) {
    await t.test(route.name, async () => {
      assert.ok(route.audience, 'Say in server/test/access/rules who may call this route');
      for (const exampleIn of route.examples) await check(route, await exampleIn(scene));
    });
  }
});

test("one's own account is no way to another's order, comment or preview", async (t) => {
  const scene = await sceneFor(t);
  const { owner, other } = scene;
  other.accountId = other.demoId;
  const [{ orderId }] = await owner.list('fills');
  assert.deepEqual(await other.list('fills', { orderId }), []);

  const query = { accountId: other.accountId, symbol: 'AAPL', orderId: (await scene.order()).id };
  const context = await other.request('GET', `/orders/context?${new URLSearchParams(query)}`);
  assert.ok(!JSON.stringify(context.body).includes(owner.accountId));

  const [post, ownPost] = [await scene.post(), await scene.post(other)];
  const { id } = await owner.post(`/posts/${post.id}/comments`, { body: 'Mine' });
  assert.equal((await other.request('DELETE', `/posts/${ownPost.id}/comments/${id}`)).status, 404);

  const [ticket, key] = [{ symbol: 'AAPL', qty: '1' }, { 'idempotency-key': 'shared' }];
  await owner.tryPlacing(ticket, key);
  assert.equal((await other.tryPlacing(ticket, key)).body.accountId, other.accountId);
  const { previewId } = await owner.preview(ticket);
  assert.ok((await other.tryPlacing({ ...ticket, previewId })).error);

  const unread = await owner.get('/notifications/unread');
  await other.post('/notifications/read', {
    ids: (await owner.get('/notifications')).map((row) => row.id),
  });
  assert.deepEqual(await owner.get('/notifications/unread'), unread);
});
