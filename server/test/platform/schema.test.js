import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';

const nullability = (columns) =>
  Object.fromEntries(Object.entries(columns).map(([name, { allowNull }]) => [name, allowNull]));

test('the migrations build the tables that the models describe', async (t) => {
  const { db } = (await harnessFor(t)).context;
  for (const model of Object.values(db.models)) {
    assert.deepEqual(
      nullability(await model.describe()),
      nullability(model.getAttributes()),
      model.name,
    );
  }
});
