import pLimit from 'p-limit';
import { overloaded } from './refusal.js';

/** Gives `admit(work)`, which refuses at once while `most` are under way. */
export function admitAtMost(most) {
  let underWay = 0;
  return async (work) => {
    if (underWay >= most) throw overloaded();
    underWay += 1;
    try {
      return await work();
    } finally {
      underWay -= 1;
    }
  };
}

/** Gives `inTurn(work)`, which runs `atOnce` at a time and refuses once `mostWaiting` wait. */
export function boundedLine({ atOnce, mostWaiting }) {
  const admit = admitAtMost(atOnce + mostWaiting);
  const inTurn = pLimit(atOnce);
  return (work) => admit(() => inTurn(work));
}
