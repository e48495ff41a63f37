import { QTY_DECIMALS, roundHalfUp } from '@aliquot/core/decimal';
import { titleOf } from '@aliquot/core/instruments';

export function presentPositions(market, book) {
  return [...book.positions.values()].map((position) => ({
    ...position,
    title: titleOf(market.instruments.get(position.symbol)),
    avgCost: roundHalfUp(position.avgCost, QTY_DECIMALS).toString(),
  }));
}
