import { currencyOf } from '@aliquot/core/instruments';
import { findPage } from '../platform/http/paging.js';
import { createApply } from './apply.js';
import { createConfirmations } from './confirmations.js';
import { createEffects } from './effects.js';
import { Confirmation, CorporateAction, CorporateEffect } from './models.js';
import { ACTION_JOB, createRegister } from './register.js';
import { corporateRoutes } from './routes.js';

export const models = { CorporateAction, CorporateEffect, Confirmation };

const BEFORE_ANY_TRADING = -10;
const LATEST = { limit: 200 };

export function create(context) {
  const { db, jobs, market, trading } = context;
  const confirmations = createConfirmations(context);
  const register = createRegister(context);
  const handlers = [];
  const apply = createApply(context, { register, handlers, effects: createEffects(confirmations) });

  async function applyNext({ symbol }) {
    const action = await register.begin(symbol);
    if (!action) return;
    await apply(action);
    await register.finish(action);
  }

  async function pageOf(symbol, page) {
    const currency = currencyOf(market.instruments.require(symbol));
    const rows = await findPage(db, db.models.CorporateAction, { symbol }, page);
    return rows.map(({ state, memory, effectiveAt, dueAt, announcedAt, ...action }) => ({
      ...action,
      currency,
    }));
  }

  jobs.define(ACTION_JOB, applyNext, { rank: BEFORE_ANY_TRADING });
  trading.pauseWhile(register.isPaused);

  return {
    service: {
      confirmations,
      announce: register.announce,
      actionsOf: async (symbol) => (await pageOf(symbol, LATEST)).rows,

      /**
       * Adds `handler(action)`, called as a split, delisting or cancelled listing takes effect and
       * again after a crash. `action.remember(name, find)` gives what `find` gave the first time.
       * The handler may give `{symbols, adjust(book), finish()}`: more symbols whose orders are
       * cancelled, a change made once to each account that is touched, and a last step.
       */
      onAction: (handler) => void handlers.push(handler),
    },
    routes: corporateRoutes({ announce: register.announce, pageOf }),
    start: register.load,
    resync: register.load,
  };
}
