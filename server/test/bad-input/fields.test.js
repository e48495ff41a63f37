// SEED picks other cases, and TRIES sets how many each field gets.
import { test } from 'node:test';
import fc from 'fast-check';
import { schemaOf } from '../../platform/http/openapi.js';
import { rightfulCaller, routesOf } from '../access/rules/index.js';
import { send } from '../access/send.js';
import { trialFor } from './trial.js';
import { badValueFor } from './values.js';

const { SEED = 9, TRIES = 4 } = process.env;

const propertiesOf = ({ properties = {}, items, oneOf, anyOf }) => [
  ...Object.entries(properties),
  ...[items ?? [], oneOf ?? anyOf ?? []].flat().flatMap(propertiesOf),
];

/** Every `{part, name, schema}` that a route declares. */
const fieldsOf = (route) => [
  ...[...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({ part: 'params', name, schema: {} })),
  ...['query', 'body']
    .filter((part) => route[part])
    .flatMap((part) =>
      propertiesOf(schemaOf(route[part], 'input')).map(([name, schema]) => ({
        part,
        name,
        schema,
      })),
    ),
];

function spoil(example, { part, name, value }) {
  const good = example[part];
  const change = (fields) => ({ ...fields, [name]: value });
  return { ...example, [part]: Array.isArray(good) ? [...good, change(good[0])] : change(good) };
}

async function spoilEachField({ scene, attempt }, route, afterAccepted) {
  const spoils = fieldsOf(route).map(({ schema, ...field }) =>
    badValueFor(schema).map((value) => ({ ...field, value })),
  );
  const examples = new Map();
  const property = fc.asyncProperty(
    fc.nat(route.examples.length - 1),
    fc.oneof(...spoils),
    async (which, fault) => {
      if (!examples.has(which)) examples.set(which, await route.examples[which](scene));
      const example = examples.get(which);
      const caller = rightfulCaller(scene, route, example);
      const { status } = await attempt(() => send(caller, route, spoil(example, fault)));
      if (status >= 400 || route.method === 'get') return;
      examples.delete(which);
      await afterAccepted?.();
    },
  );
  const numRuns = spoils.length * TRIES;
  await fc.assert(property, { seed: Number(SEED), numRuns, unbiased: true, endOnFailure: true });
}

test('a good request with one field spoiled is served or cleanly refused', async (t) => {
  const trial = await trialFor(t);
  for (const route of routesOf(trial.scene)) {
    if (route.audience === 'feed' || fieldsOf(route).length === 0) continue;
    await t.test(route.name, () => spoilEachField(trial, route));
  }
});

test('whatever the feed accepts can be read, traded on and carried through a week', async (t) => {
  const trial = await trialFor(t);
  const { scene, attempt } = trial;
  const routes = routesOf(scene);
  const uses = [];
  for (const route of routes) {
    if (route.access !== 'customer' || (route.method !== 'get' && route.path !== '/orders'))
      continue;
    for (const exampleIn of route.examples) uses.push([route, await exampleIn(scene)]);
  }

  let used = 0;
  async function use(count) {
    for (const last = used + count; used < last; used += 1) {
      await attempt(() => send(scene.owner, ...uses[used % uses.length]));
    }
  }
  for (const route of routes.filter(({ audience }) => audience === 'feed')) {
    await t.test(route.name, () => spoilEachField(trial, route, () => use(Math.min(TRIES, 20))));
  }
  await attempt(() => scene.visitor.request('POST', '/dev/clock', { now: '2027-01-16T00:00:00Z' }));
  await use(uses.length);
});
