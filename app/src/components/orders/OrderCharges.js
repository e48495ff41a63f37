import { ZERO, toCents } from '@aliquot/core/decimal';
import { formatMoney } from '@aliquot/core/format';
import { totalOf } from '@aliquot/core/ticket/estimate';
import { FigureRow, Panel, Rule, Text } from '../kit';
import { FeeLines } from './FeeLines';

/** The fees that were confirmed, and the money that has moved or is held. */
export function OrderCharges({ order }) {
  const { side, stage, feePaid, heldCash } = order;
  const hasFills = ZERO.lt(order.filledQty);
  if (stage === 'ended' && !hasFills) return null;

  const money = (amount) => formatMoney(amount, order.currency);
  const value = toCents(order.filledValue);
  const total = (
    <FigureRow
      strong
      label={side === 'buy' ? 'You paid' : 'You received'}
      value={money(totalOf(side, { estimatedCost: value, fee: feePaid }))}
    />
  );
  // An amendment can leave more paid than the new fee, and then the lines are not what was paid.
  if (stage === 'filled' && toCents(feePaid).eq(order.fee)) {
    return (
      <Panel>
        <FigureRow label="Value" value={money(value)} />
        <FeeLines of={order} />
        <Rule />
        {total}
      </Panel>
    );
  }
  return (
    <Panel>
      <Text variant="label">Fees for the whole order</Text>
      <FeeLines of={order} />
      {(hasFills || ZERO.lt(heldCash)) && <Rule />}
      {ZERO.lt(heldCash) && <FigureRow label="Cash set aside" value={money(heldCash)} />}
      {hasFills && (
        <>
          <FigureRow label="Value traded" value={money(value)} />
          <FigureRow label="Fees paid" value={money(feePaid)} />
          {total}
        </>
      )}
    </Panel>
  );
}
