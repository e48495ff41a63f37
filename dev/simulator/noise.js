// Seeded randomness with no state: any point can be read at any time, and always reads the same.

const LONGEST_WAVE_DAYS = 512;
const SHORTEST_WAVE_DAYS = 2 ** -16;

function mix(seed, index) {
  let bits = Math.imul(seed ^ Math.imul(index, 0x9e3779b1), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 15), 0xc2b2ae35);
  bits = Math.imul(bits ^ (bits >>> 13), 0x27d4eb2f);
  return bits ^ (bits >>> 16);
}

export const seedOf = (name) => [...name].reduce((seed, char) => mix(seed, char.charCodeAt(0)), 1);

/** From 0 up to 1. */
export const uniform = (seed, index) => (mix(seed, index) >>> 0) / 2 ** 32;

export const pick = (choices, seed, index) =>
  choices[Math.floor(uniform(seed, index) * choices.length)];

/** Bunched around 0, with a variance of 1. */
export function bell(seed, index) {
  const bits = mix(seed, index);
  return (((bits >>> 16) + (bits & 0xffff)) / 0xffff - 1) * Math.sqrt(6);
}

const WAVES = [];
for (let days = LONGEST_WAVE_DAYS; days >= SHORTEST_WAVE_DAYS; days /= 2) {
  WAVES.push({ days, height: Math.sqrt(days / 365) / 2, offset: uniform(1, WAVES.length) });
}

/**
 * A path that moves like a random walk with a variance of 1 a year, from seconds up to about a
 * year, and never strays far. It is a sum of random waves, each half as long as the one before.
 */
export function wander(seed, day) {
  let total = 0;
  for (let wave = 0; wave < WAVES.length; wave += 1) {
    const { days, height, offset } = WAVES[wave];
    const place = day / days + offset;
    const knot = Math.floor(place);
    const waveSeed = mix(seed, wave);
    const from = bell(waveSeed, knot);
    total += height * (from + (bell(waveSeed, knot + 1) - from) * (place - knot));
  }
  return total;
}
