import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Caller, waitUntil } from '../support/caller.js';
import { harnessFor } from '../support/harness.js';
import { unusedPort } from '../support/services.js';
import { ask, setScene } from './scene.js';

const { TEST_LLAMA_SERVER: program, TEST_LLAMA_MODEL: file } = process.env;
const skip = !(program && file) && 'needs TEST_LLAMA_SERVER and TEST_LLAMA_MODEL';

async function startLlama(t) {
  const [port, key] = [await unusedPort(), randomUUID()];
  const address = ['--host', '127.0.0.1', '--port', port, '--api-key', key];
  const child = spawn(
    program,
    ['--jinja', '--metrics', '-m', file, '-c', 16_384, '-np', 1, '-t', 1, ...address],
    { stdio: 'ignore' },
  );
  t.after(() => child.kill('SIGKILL'));
  const url = `http://127.0.0.1:${port}`;
  const llama = new Caller({ url }, key);
  await waitUntil(() => llama.get('/health').catch(() => false), 120_000);
  return {
    env: {
      AI_BASE_URL: `${url}/v1`,
      AI_MODEL: 'local',
      AI_API_KEY: key,
      AI_TIMEOUT_SECONDS: '150',
    },
    tokensWritten: async () =>
      Number((await llama.get('/metrics')).match(/^llamacpp:tokens_predicted_total (.+)/m)[1]),
  };
}

test('whatever a real llama-server writes, the customer gets true figures', { skip }, async (t) => {
  const { env, tokensWritten } = await startLlama(t);
  const mei = await setScene(await harnessFor(t, { env }));
  const cases = [
    ['apple price', /\b200\b/],
    ['why is nvidia down', /\b141\b/],
    ['how do i poach an egg', /^(That is outside what I know|I )/],
  ];
  for (const [question, says] of cases) {
    const before = await tokensWritten();
    assert.match((await ask(mei, question)).answer, says);
    assert.ok((await tokensWritten()) > before, `The server refused the request for "${question}"`);
  }
});
