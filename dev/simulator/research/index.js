import { setTimeout as sleep } from 'node:timers/promises';
import { MARKETS } from '@aliquot/core/instruments';
import { planFilling } from './plan.js';

const PAUSE_MS = 2;
/** A long move of the clock is many short ones, and only the last is worth filling in for. */
const SETTLING_MS = 250;

/** Keeps the research filled in, a step at a time, so that requests pass in between. */
export function createFilling(context, parts) {
  const { clock, log } = context;
  let steps = [];
  let plannedFor;
  let hasGap = false;
  let running = null;

  const complain = (error) => log.error({ err: error }, 'Sample research was not saved');

  async function run() {
    let begun;
    while (steps.length > 0) {
      const planned = steps;
      await sleep(planned === begun ? PAUSE_MS : SETTLING_MS);
      begun = planned;
      const isListening = Boolean(context.url);
      if (isListening && steps === planned) await steps.shift()?.().catch(complain);
    }
    [hasGap, running] = [false, null];
  }

  return {
    /** Plans anew after a gap in the quotes, or when a market has closed another day. */
    catchUp(isAfterGap) {
      const closedDates = MARKETS.map((name) =>
        parts.timeline.lastClosedDate(name, clock.now()),
      ).join();
      if (!isAfterGap && closedDates === plannedFor) return;
      plannedFor = closedDates;
      hasGap ||= isAfterGap;
      steps = planFilling(context, { ...parts, hasGap });
      running ??= run();
    },

    whenFilled: async () => running,

    async stop() {
      steps = [];
      await running;
    },
  };
}
