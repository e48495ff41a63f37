// A child process that runs the simulated sandbox, and tells its parent what there is to look at.
import { LOGINS } from '../../../dev/samples/logins.js';
import { simulatedFor } from '../../../server/test/simulator/support.js';
import { Caller } from '../../../server/test/support/caller.js';
import { NEW_YORK_OPEN } from '../../../server/test/support/listings.js';

const lifetime = { after: (stop) => process.once('disconnect', stop) };
const harness = await simulatedFor(lifetime, 'real', NEW_YORK_OPEN);
await harness.settle();
await harness.context.simulator.whenFilled();

async function signIn({ email, password }) {
  return (await harness.visitor.post('/auth/login', { email, password })).token;
}

const tokens = { trader: await signIn(LOGINS.trader), beginner: await signIn(LOGINS.beginner) };
const trader = new Caller(harness, tokens.trader);
const [{ id: accountId }] = await trader.get('/accounts');
const firstOf = async (path) => (await trader.get(path))[0];
const ownId = async (path) => (await firstOf(`${path}?accountId=${accountId}`)).id;
const post = await firstOf('/posts');
const { strikes } = await trader.get('/options/chains/AAPL');

process.send({
  url: harness.url,
  tokens,
  contract: strikes[Math.floor(strikes.length / 2)].call.symbol,
  params: {
    symbol: 'AAPL',
    id: (await firstOf('/news')).id,
    postId: post.id,
    userId: post.authorId,
    orderId: await ownId('/orders'),
    planId: await ownId('/autoinvest'),
    transferId: await ownId('/transfers'),
  },
});
