import { QTY_DECIMALS, roundHalfUp } from '@aliquot/core/decimal';
import { titleOf } from '@aliquot/core/instruments';
import { Page } from '../platform/http/paging.js';

export function presentPosition(position, instrument) {
  const { accountId, symbol, currency, qty, heldCash, lastDay } = position;
  const avgCost = roundHalfUp(position.avgCost, QTY_DECIMALS).toString();
  const title = titleOf(instrument);
  return { accountId, symbol, title, currency, qty, avgCost, heldCash, lastDay };
}

export const newestFirst = (positions) =>
  [...positions.values()].sort((a, b) => (a.serial < b.serial ? 1 : -1));

export function pageOfPositions({ instruments }, book, { limit, cursor }) {
  const rest = newestFirst(book.positions).filter(({ serial }) => !cursor || serial < cursor);
  const next = rest.length > limit ? rest[limit - 1].serial : undefined;
  return new Page(rest.slice(0, limit), next).map((position) =>
    presentPosition(position, instruments.get(position.symbol)),
  );
}
