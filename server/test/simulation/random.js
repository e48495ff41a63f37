import { seedOf, uniform } from '../../../dev/simulator/noise.js';

/** A stream of choices that a name fixes. Each actor has its own, so timing cannot change them. */
export function createRandom(name) {
  const seed = seedOf(name);
  let drawn = 0;
  const next = () => uniform(seed, drawn++);
  const int = (least, most) => least + Math.floor(next() * (most - least + 1));
  return {
    int,
    chance: (odds) => next() < odds,
    pick: (choices) => choices[int(0, choices.length - 1)],
    /** As likely to have one digit as three. */
    size: (most) => Math.floor((most + 1) ** next()),

    /** A key of `{key: weight}`. */
    weighted(weights) {
      let left = next() * Object.values(weights).reduce((total, weight) => total + weight);
      return Object.keys(weights).find((key) => (left -= weights[key]) < 0);
    },
  };
}
