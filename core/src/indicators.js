// Chart studies. They take closes as numbers, oldest first, and give a value for each close, which is
// null until there are enough closes. Nothing here is ever booked, so floats will do.

const mean = (values) => values.reduce((total, value) => total + value, 0) / values.length;

const differences = (left, right) =>
  left.map((value, index) =>
    value === null || right[index] === null ? null : value - right[index],
  );

/** Starts from the mean of the first full period, then moves `weight` of the way to each value. */
function smoothed(values, period, weight) {
  const seed = [];
  let average = null;
  return values.map((value) => {
    if (average !== null) average += (value - average) * weight;
    else if (value !== null && seed.push(value) === period) average = mean(seed);
    return average;
  });
}

/** The simple moving average. */
export function sma(closes, period) {
  let total = 0;
  return closes.map((close, index) => {
    total += close - (closes[index - period] ?? 0);
    return index >= period - 1 ? total / period : null;
  });
}

/** The exponential moving average. */
export const ema = (closes, period) => smoothed(closes, period, 2 / (period + 1));

/** Wilder's relative strength index, from 0 to 100. A price that has never moved reads 50. */
export function rsi(closes, period = 14) {
  const moves = differences(closes, [null, ...closes]);
  const [gains, losses] = [1, -1].map((sign) => {
    const sizes = moves.map((move) => (move === null ? null : Math.max(move * sign, 0)));
    return smoothed(sizes, period, 1 / period);
  });
  return gains.map((gain, index) => {
    if (gain === null) return null;
    const movement = gain + losses[index];
    return movement === 0 ? 50 : 100 * (gain / movement);
  });
}

/** Moving average convergence and divergence, as `{line, signal, histogram}`. */
export function macd(closes, { fast = 12, slow = 26, signalPeriod = 9 } = {}) {
  const line = differences(ema(closes, fast), ema(closes, slow));
  const signal = ema(line, signalPeriod);
  return { line, signal, histogram: differences(line, signal) };
}
