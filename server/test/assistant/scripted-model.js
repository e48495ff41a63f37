import { once } from 'node:events';
import express from 'express';

export const completion = (content, finish = 'stop') => ({
  choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finish }],
});

/** A model server whose `reply(data, response)` the test writes. It keeps its `requests`. */
export async function scriptedModel(t) {
  const model = { requests: [] };
  const server = express()
    .post('/v1/chat/completions', express.json(), async ({ body }, response) => {
      model.requests.push(body);
      response.json(await model.reply(JSON.parse(body.messages.at(-1).content), response));
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  model.stop = () => server.close().closeAllConnections();
  t.after(model.stop);
  const AI_BASE_URL = `http://127.0.0.1:${server.address().port}/v1`;
  return Object.assign(model, { env: { AI_BASE_URL, AI_MODEL: 'scripted', LOG_LEVEL: 'error' } });
}
