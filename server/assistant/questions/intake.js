import { replay } from '../../platform/idempotency.js';
import { tooFast } from '../../platform/refusal.js';
import { gathered } from './gathered.js';
import { presentQuestion } from './present.js';

export const MOST_IN_FLIGHT = 5;

const tooMany = () =>
  tooFast(2, `You have ${MOST_IN_FLIGHT} questions waiting. Ask again when one is answered`);

function replayOrRefusal(stored, idempotency) {
  try {
    return replay(stored, idempotency);
  } catch (refusal) {
    return refusal;
  }
}

/** Gives `accept({row, idempotency?})`, which stores a question along with the job that answers it. */
export function createIntake({ db }, scheduleAnswers) {
  const { AiQuestion, IdempotencyKey } = db.models;

  async function acceptAll(requests, transaction) {
    const userId = requests.map(({ row }) => row.userId);
    const where = { userId, status: 'generating' };
    const inFlight = await db.find(AiQuestion, {
      attributes: ['id', 'userId'],
      where,
      transaction,
    });
    const id = requests.flatMap(({ idempotency }) => idempotency?.id ?? []);
    const usedKeys =
      id.length > 0 ? await db.find(IdempotencyKey, { where: { id }, transaction }) : [];
    const [rows, keys] = [[], []];

    const results = requests.map(({ row, idempotency }) => {
      const stored = [...usedKeys, ...keys].find((key) => key.id === idempotency?.id);
      if (stored) return replayOrRefusal(stored, idempotency);
      const result = presentQuestion(row);
      const own = [...inFlight, ...rows].filter((other) => other.userId === row.userId);
      if (own.some((other) => other.id === row.id)) return result;
      if (own.length >= MOST_IN_FLIGHT) return tooMany();
      rows.push(row);
      if (idempotency) keys.push({ ...idempotency, result, createdAt: row.createdAt });
      return result;
    });

    await db.saveAll(AiQuestion, rows, transaction);
    await db.saveAll(IdempotencyKey, keys, transaction);
    await scheduleAnswers(rows, transaction);
    return results;
  }

  return gathered((requests) => db.write((transaction) => acceptAll(requests, transaction)));
}
