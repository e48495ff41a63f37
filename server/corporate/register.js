import { isOption } from '@aliquot/core/instruments';
import { Op } from 'sequelize';
import { timeIn } from '../market/calendar/market-time.js';
import { toInstant } from '../platform/clock.js';
import { datedId } from './confirmations.js';

export const ACTION_JOB = 'corporate.action';

const NO_TERMS = { payDate: null, amount: null, from: null, to: null };
const UNDONE = { state: { [Op.ne]: 'done' } };
// A split comes before a delisting of the same day, whose amount is for the new shares.
const IN_TURN = ['dueAt', ['kind', 'DESC'], 'id'];

/**
 * The announced actions and how far each has come. A symbol has one job, for its next action, so
 * its actions take effect in order. The bus topic `corporate` carries `[symbol, pausesAt]` pairs.
 */
export function createRegister({ db, bus, jobs, clock, market }) {
  const { Account, CorporateAction } = db.models;
  const pausesAt = new Map();

  bus.subscribe('corporate', (pairs) => {
    for (const [symbol, at] of pairs) {
      if (at) pausesAt.set(symbol, Date.parse(at));
      else pausesAt.delete(symbol);
    }
  });

  function concernsInstrument({ symbol, kind }) {
    const instrument = market.instruments.get(symbol);
    if (!instrument || isOption(instrument)) return false;
    return kind !== 'listing_cancelled' || Boolean(instrument.greyMarketDate);
  }

  function actionOf({ id: feedId, ...row }) {
    const { symbol, kind, exDate, payDate } = row;
    const { market: name } = market.instruments.get(symbol);
    const effectiveAt = toInstant(market.calendar.startOf(name, exDate));
    return {
      id: datedId(exDate, symbol, kind, feedId ?? null),
      ...NO_TERMS,
      ...row,
      state: 'announced',
      memory: {},
      effectiveAt,
      dueAt: payDate ? toInstant(timeIn(name, payDate, '00:00')) : effectiveAt,
      announcedAt: toInstant(clock.now()),
    };
  }

  const undone = (where, transaction) =>
    db.find(CorporateAction, { where: { ...where, ...UNDONE }, order: IN_TURN, transaction });

  const firstBySymbol = (actions) =>
    new Map(actions.toReversed().map(({ symbol, dueAt }) => [symbol, dueAt]));
  const firstPauses = (actions) => firstBySymbol(actions.filter(({ kind }) => kind !== 'dividend'));

  async function planNext(symbols, transaction) {
    const actions = await undone({ symbol: symbols }, transaction);
    const toJob = ([symbol, runAt]) => ({
      kind: ACTION_JOB,
      key: symbol,
      runAt,
      payload: { symbol },
    });
    await jobs.schedule([...firstBySymbol(actions)].map(toJob), transaction);
    const pauses = firstPauses(actions);
    const pairs = symbols.map((symbol) => [symbol, pauses.get(symbol) ?? null]);
    transaction.afterCommit(() => bus.publish('corporate', pairs));
  }

  const locked = (id, transaction) =>
    db.find(CorporateAction, { where: { id }, order: ['id'], lock: true, transaction });

  return {
    /** Whether an action that changes an instrument's shares is due and not yet done. */
    isPaused: ({ symbol, underlying }, nowMs) => pausesAt.get(underlying ?? symbol) <= nowMs,

    async load() {
      const pauses = firstPauses(await undone());
      pausesAt.clear();
      for (const [symbol, at] of pauses) pausesAt.set(symbol, Date.parse(at));
    },

    /** Adds the feed's rows, or replaces or withdraws those not begun. Gives how many it kept. */
    announce: (rows) =>
      db.write(async (transaction) => {
        const offered = rows.filter(concernsInstrument).map(actionOf);
        const ids = offered.map(({ id }) => id);
        const known = new Map((await locked(ids, transaction)).map((row) => [row.id, row]));
        const kept = offered.filter(
          ({ id }) => (known.get(id)?.state ?? 'announced') === 'announced',
        );

        const firstAccount = await db.findOne(Account, { order: ['id'], transaction });
        const actions = new Map();
        for (const action of kept) {
          const { id, kind, effectiveAt } = action;
          // Years of past dividends come at once, and nobody held a share for those.
          const paysNobody = effectiveAt < (firstAccount?.createdAt ?? action.announcedAt);
          if (kind === 'dividend' && paysNobody && action.dueAt < action.announcedAt) {
            action.state = 'done';
          }
          actions.set(id, { ...action, announcedAt: (known.get(id) ?? action).announcedAt });
        }
        const latest = [...actions.values()];
        await db.saveAll(CorporateAction, latest, transaction);
        await db.removeAll(
          CorporateAction,
          latest.filter(({ withdrawn }) => withdrawn),
          transaction,
        );
        await planNext([...new Set(kept.map(({ symbol }) => symbol))], transaction);
        return kept.length;
      }),

    /** Marks a symbol's next action as started and gives it, if it is due. */
    begin: (symbol) =>
      db.write(async (transaction) => {
        const waiting = await undone({ symbol }, transaction);
        const next = waiting.find(({ state }) => state === 'started') ?? waiting[0];
        const [action] = next ? await locked(next.id, transaction) : [];
        if (!action || action.state === 'done' || Date.parse(action.dueAt) > clock.now()) {
          return void (await planNext([symbol], transaction));
        }
        await db.saveAll(CorporateAction, [{ ...action, state: 'started' }], transaction);
        return action;
      }),

    /** Gives what `find(transaction)` gave the first time, committed along with what it wrote. */
    once: ({ id }, name, find) =>
      db.write(async (transaction) => {
        const [action] = await locked(id, transaction);
        if (name in action.memory) return action.memory[name];
        const found = JSON.parse(JSON.stringify((await find(transaction)) ?? null));
        const memory = { ...action.memory, [name]: found };
        await db.saveAll(CorporateAction, [{ ...action, memory }], transaction);
        return found;
      }),

    finish: ({ id, symbol }) =>
      db.write(async (transaction) => {
        await CorporateAction.update({ state: 'done' }, { where: { id }, transaction });
        await planNext([symbol], transaction);
      }),
  };
}
