export const SIDE_COLORS = { buy: 'green', sell: 'red' };

/** The colour's name for a gain, a loss, or neither. */
export const changeColor = (change) => ['red', 'grey', 'green'][Math.sign(change ?? 0) + 1];
