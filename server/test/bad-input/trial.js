import assert from 'node:assert/strict';
import { RefusalShape } from '../../platform/http/shapes.js';
import { sceneFor } from '../access/scene.js';
import { watchWrites } from '../access/writes.js';

/**
 * A scene, and `attempt(call)`, which gives a reply once it has checked that the server did not
 * fail, then or in the background, and that a refusal says why and wrote nothing.
 */
export async function trialFor(t) {
  const scene = await sceneFor(t);
  const changes = await watchWrites(scene.harness);
  const failures = [];
  t.mock.method(scene.harness.context.log, 'error', ({ err }, message) =>
    failures.push(`${message}: ${err?.message} ${err?.stack}`),
  );

  async function attempt(call) {
    await changes();
    const reply = await call();
    const written = await changes();
    assert.deepEqual(failures.splice(0), []);
    assert.ok(reply.status < 500, `${reply.status}`);
    if (reply.error) RefusalShape.parse(reply.body);
    // An order that lacks only cash is kept as rejected.
    const isKept = reply.status < 400 || reply.error?.code === 'insufficient_funds';
    if (!isKept) assert.deepEqual(written, []);
    return reply;
  }
  return { scene, attempt };
}
