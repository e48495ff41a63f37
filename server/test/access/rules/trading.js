import { PLAN, RESTING } from '../scene.js';
import { customers, ofAccount, on, owner } from './kinds.js';

const AMENDMENT = { body: { limitPrice: '151' } };

const onDemo = (more) => (scene) => ({ params: { id: scene.owner.demoId }, ...more });

const TICKETS = [
  RESTING,
  { symbol: 'AAPL', notionalUsd: '5' },
  { ...RESTING, stopPrice: '210', limitPrice: '211' },
  { ...RESTING, qty: '4', displayQty: '2', orderType: 'iceberg' },
].map((fields) => (scene) => ({ body: scene.owner.ticket(fields) }));

const aboutOrder = (query) => async (scene) =>
  ofAccount({ ...query, orderId: (await scene.order()).id })(scene);

export const TRADING_RULES = {
  'GET /accounts': customers(),
  'POST /accounts': customers({ body: { kind: 'demo' } }),
  'POST /accounts/:id/reset': owner(onDemo()),
  'POST /accounts/:id/options': owner(onDemo({ body: { acknowledged: true } })),
  'GET /accounts/:id/options': owner(onDemo()),

  'POST /orders': owner(...TICKETS),
  'POST /orders/preview': owner(...TICKETS),
  'GET /orders/context': owner(aboutOrder({ symbol: 'AAPL' })),
  'GET /orders': owner(ofAccount(), ofAccount({ stage: 'working' }), ofAccount({ symbol: 'AAPL' })),
  'GET /orders/:id': owner(on('order')),
  'POST /orders/:id/preview': owner(on('order', AMENDMENT)),
  'PATCH /orders/:id': owner(on('order', AMENDMENT)),
  'DELETE /orders/:id': owner(on('order')),
  'GET /fills': owner(ofAccount(), ofAccount({ symbol: 'AAPL' }), aboutOrder()),

  'GET /positions': owner(ofAccount()),
  'GET /portfolio': owner(ofAccount()),
  'GET /portfolio/history': owner(ofAccount()),
  'GET /activity': owner(ofAccount()),
  'GET /activity.csv': owner(ofAccount()),

  'GET /autoinvest': owner(ofAccount()),
  'POST /autoinvest': owner(async (scene) => {
    await scene.clear('autoinvest');
    return { body: { ...scene.account, ...PLAN } };
  }),
  'GET /autoinvest/schedule': owner(async (scene) => ({
    query: { frequency: 'monthly', planId: (await scene.plan()).id },
  })),
  'GET /autoinvest/:id': owner(on('plan')),
  'PATCH /autoinvest/:id': owner(on('plan', { body: { status: 'paused' } })),
  'DELETE /autoinvest/:id': owner(on('plan')),
  'GET /autoinvest/:id/runs': owner(on('plan')),

  'GET /notifications': customers(),
  'GET /notifications/unread': customers(),
  'POST /notifications/read': customers(async (scene) => ({
    body: { ids: (await scene.owner.get('/notifications?limit=2')).map(({ id }) => id) },
  })),
  'POST /devices': customers({ body: { installationId: 'phone-1', platform: 'ios' } }),
  'GET /alert-settings': customers(),
  'PATCH /alert-settings': customers({ body: { orders: false } }),
  'GET /reminders': customers(),
};
