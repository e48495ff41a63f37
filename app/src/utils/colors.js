import { dec } from '@aliquot/core/decimal';

export const SIDE_COLORS = { buy: 'green', sell: 'red' };

/** The colour's name for a gain, a loss, or neither. */
export const changeColor = (change) => ['red', 'grey', 'green'][dec(change ?? 0).cmp(0) + 1];
