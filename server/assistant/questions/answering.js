import { once } from 'node:events';
import { toInstant } from '../../platform/clock.js';
import { presentQuestion } from './present.js';

const ANSWER_JOB = 'assistant.answer';
const MOST_ATTEMPTS = 3;
const PREVIEW_LENGTH = 140;

function noticeOf({ id, question, answer, extras, status }) {
  const text = answer?.replace(`\n\n${extras.reading}`, '') ?? question;
  const letters = [...text.replace(/\s+/g, ' ')];
  const body = letters.slice(0, PREVIEW_LENGTH).join('');
  return {
    kind: 'ai_answer',
    title: status === 'done' ? 'Your answer is ready' : 'Your question was not answered',
    body: letters.length > PREVIEW_LENGTH ? `${body.replace(/ \S*$/, '')}…` : body,
    target: { questionId: id },
  };
}

/**
 * Defines the job that answers questions, and gives the function that schedules it. A job takes up
 * to `perJob` questions that arrived together, and commits their answers together.
 */
export function createAnswering(context, answer, { perJob, concurrency, deadlineMs }) {
  const { db, bus, jobs, clock, log, notifications } = context;
  const { AiQuestion } = db.models;

  async function attempt(row, isLastAttempt) {
    const signal = AbortSignal.timeout(deadlineMs);
    const timedOut = once(signal, 'abort').then(() => Promise.reject(signal.reason));
    try {
      return { ...row, ...(await Promise.race([answer(row), timedOut])), status: 'done' };
    } catch (error) {
      log.error({ err: error, questionId: row.id }, 'A question was not answered');
      return isLastAttempt ? { ...row, status: 'failed' } : null;
    }
  }

  async function saveAnswers(rows, transaction) {
    // Another server may have taken over the lease and answered first.
    const unanswered = await db.find(AiQuestion, {
      attributes: ['id'],
      where: { id: rows.map(({ id }) => id), status: 'generating' },
      order: ['id'],
      lock: true,
      transaction,
    });
    const saved = rows.filter((row) => unanswered.some(({ id }) => id === row.id));
    if (saved.length === 0) return;
    await db.saveAll(AiQuestion, saved, transaction);
    const events = saved.map((row) => ({
      userId: row.userId,
      type: 'ai.done',
      data: presentQuestion(row),
    }));
    transaction.afterCommit(() => bus.publish('events', events));
    const deliveries = saved.map((row) => ({ userId: row.userId, notice: noticeOf(row) }));
    await notifications.notifyAll(deliveries, transaction);
  }

  async function answerAll({ ids }, job) {
    const where = { id: ids, status: 'generating' };
    const rows = await db.find(AiQuestion, { where, order: ['id'] });
    const finished = [];
    for (const row of rows) {
      // Attempts past the last are those that a crash cut short.
      const isSpent = job.attempt > MOST_ATTEMPTS;
      const result = isSpent
        ? { ...row, status: 'failed' }
        : await attempt(row, job.attempt === MOST_ATTEMPTS);
      if (result) finished.push(result);
    }
    await db.write((transaction) => saveAnswers(finished, transaction));
    if (finished.length < rows.length) throw new Error('Some questions need another attempt');
  }

  jobs.define(ANSWER_JOB, answerAll, { lane: 'assistant', concurrency });

  return (rows, transaction) => {
    const runAt = toInstant(clock.now());
    const due = Array.from({ length: Math.ceil(rows.length / perJob) }, (_, index) => {
      const ids = rows.slice(index * perJob, (index + 1) * perJob).map(({ id }) => id);
      return { kind: ANSWER_JOB, key: ids[0], runAt, payload: { ids } };
    });
    return jobs.schedule(due, transaction);
  };
}
