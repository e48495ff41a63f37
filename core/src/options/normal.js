// The standard normal distribution.

const ROOT_TWO_PI = Math.sqrt(2 * Math.PI);
// Further out than this, the tail is below what a float can add to one.
const TAIL = 8.3;

export const density = (x) => Math.exp((-x * x) / 2) / ROOT_TWO_PI;

/** The chance of a value below `x`, to about 1e-15, by the series x + x³/3 + x⁵/15 + … */
export function cumulative(x) {
  if (Math.abs(x) > TAIL) return x > 0 ? 1 : 0;
  let total = 0;
  for (let term = x, odd = 3; Math.abs(term) > Math.abs(total) * Number.EPSILON; odd += 2) {
    total += term;
    term *= (x * x) / odd;
  }
  return Math.min(Math.max(0.5 + density(x) * total, 0), 1);
}
