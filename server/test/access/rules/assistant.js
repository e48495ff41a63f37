import { customers, ofAccount, ofApple, on, owner } from './kinds.js';

const question = 'How is my portfolio doing?';

export const ASSISTANT_RULES = {
  'POST /ai/questions': owner(
    (scene) => ({ body: { question, ...scene.account } }),
    async (scene) => ({ body: { question, parentId: (await scene.question()).id } }),
  ),
  'GET /ai/questions': customers({}, ofAccount()),
  'GET /ai/questions/:id': owner(on('question')),
  'POST /ai/questions/:id/retry': owner(on('failedQuestion')),
  'GET /ai/suggestions': owner(ofAccount()),
  'GET /instruments/:symbol/brief': customers(ofApple()),
  'GET /markets/:market/brief': customers({ params: { market: 'US' } }),
};
