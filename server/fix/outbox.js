import { Op } from 'sequelize';
import { FIX, newRequest } from './venue.js';

const MOST_IN_ROUND = 500;
const IN_SEQUENCE = ['orderId', 'revision'];

const setsTerms = ({ kind }) => kind === 'new' || kind === 'amend';

/** Adds the ids by which the venue knows the order, from the `earlier` requests for it. */
function addressed(request, earlier) {
  const { id, kind, fields } = request;
  if (kind === 'status') {
    const known =
      earlier.findLast((each) => setsTerms(each) && each.state === 'accepted') ?? earlier[0];
    const { Instrument, Side } = known.fields;
    return { ...request, fields: { ClOrdID: known.id, Instrument, Side } };
  }
  const previous =
    earlier.findLast((each) => setsTerms(each) && each.state !== 'refused') ?? earlier[0];
  return { ...request, fields: { ...fields, ClOrdID: id, OrigClOrdID: previous?.id } };
}

export function createOutbox({ db }) {
  const { FixRequest, Order } = db.models;

  /** Every request, in sequence, of each order that has a queued one like `where`. */
  async function historiesWith(where, limit) {
    const options = { where: { state: 'queued', ...where }, order: IN_SEQUENCE, limit };
    const queued = await db.find(FixRequest, { ...options, attributes: ['orderId'] });
    if (queued.length === 0) return [];
    const histories = new Map(queued.map(({ orderId }) => [orderId, []]));
    const all = await db.find(FixRequest, {
      where: { orderId: [...histories.keys()] },
      order: IN_SEQUENCE,
    });
    for (const request of all) histories.get(request.orderId).push(request);
    return [...histories.values()];
  }

  return {
    /** The requests to send next, ready for the wire. */
    async next() {
      return (await historiesWith({}, MOST_IN_ROUND)).flatMap((history) =>
        history.flatMap((request, index) => {
          const earlier =
            request.kind === 'status' ? history.filter(setsTerms) : history.slice(0, index);
          return request.state === 'queued' ? addressed(request, earlier) : [];
        }),
      );
    },

    /** For each order that was cancelled before it left, its requests. */
    async withdrawn() {
      const histories = await historiesWith({ kind: 'cancel' });
      return histories.filter(([{ kind, state }]) => kind === 'new' && state === 'queued');
    },

    sentBetween: (first, last) =>
      db.find(FixRequest, {
        where: { seqNum: { [Op.between]: [first, last] } },
        order: ['seqNum'],
      }),

    /**
     * Once numbers restart, what was lost can no longer be asked for by number. So the venue is asked
     * how each working order stands, and changes that it never answered are sent again.
     */
    async renumber(transaction) {
      await FixRequest.update(
        { seqNum: null },
        { where: { seqNum: { [Op.not]: null } }, transaction },
      );
      const working = await db.find(Order, {
        attributes: ['id'],
        where: { stage: 'working', venue: FIX },
        transaction,
      });
      const where = { orderId: working.map(({ id }) => id), state: ['sent', 'accepted'] };
      const rows = (await db.find(FixRequest, { where, transaction })).flatMap((request) => {
        if (request.kind === 'new')
          return newRequest({ ...request, id: request.orderId }, 'status');
        const isUnanswered = request.state === 'sent' && request.kind !== 'status';
        return isUnanswered ? { ...request, state: 'queued' } : [];
      });
      await db.saveAll(FixRequest, rows, transaction);
    },
  };
}
