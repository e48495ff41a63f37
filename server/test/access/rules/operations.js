import { Operator } from '../../identity/people.js';
import { anyone, monitor, on, operator } from './kinds.js';

const APPROVAL = { body: { decision: 'approved' } };
const REJECTION = { body: { decision: 'rejected', reason: 'The photo is blurred' } };

export const OPERATIONS_RULES = {
  'GET /': anyone(),
  'GET /fees': anyone(),
  'GET /health': anyone(),
  'GET /ready': anyone(),
  'GET /capabilities': anyone(),
  'GET /openapi.json': anyone(),
  'GET /metrics': monitor(),

  'GET /office/sign-in': anyone(),
  'POST /office/sign-in': anyone(async ({ harness }) => {
    const as = await Operator.add(harness);
    await as.open('/office/sign-in');
    return { as, body: as.login };
  }),
  'POST /office/sign-out': operator(async ({ harness }) => ({
    as: await Operator.signedIn(harness),
  })),
  'GET /office': operator(),
  'GET /office/identity': operator(),
  'GET /office/identity/:id': operator(on('application')),
  'POST /office/identity/:id': operator(on('application', REJECTION)),
  'GET /office/options': operator(),
  'POST /office/options/:id': operator(on('optionsRequest', APPROVAL)),
  'GET /office/transfers': operator(),
  'POST /office/transfers/:id': operator(on('deposit', APPROVAL)),
  'GET /office/posts': operator(),
  'POST /office/posts/:id': operator(on('reportedPost', { body: { decision: 'hide' } })),
  'GET /office/pictures/:key': operator(async (scene) => ({
    params: { key: (await scene.post()).imageKeys[0] },
  })),
  'GET /office/confirmations': operator(),
  'POST /office/confirmations/:id': operator(on('confirmation', APPROVAL)),
  'GET /office/orders': operator({}, { query: { q: 'ZZZ' } }, (scene) => ({
    query: { q: scene.owner.login.email },
  })),
  'GET /office/audit': operator(),
};
