import { ZERO } from '@aliquot/core/decimal';
import { formatMoney, formatPrice, formatQty } from '@aliquot/core/format';
import { isPricedAtLimit, totalOf } from '@aliquot/core/ticket/estimate';
import { memo } from 'react';
import { FigureRow, Panel, Rule, Text } from '../kit';
import { FeeLines } from '../orders/FeeLines';
import { OrderTerms } from '../orders/OrderTerms';
import { Cautions } from './Cautions';
import { Hours } from './Hours';
import { QuoteCard } from './QuoteCard';

function Charges({ ticket, preview }) {
  const money = (amount) => formatMoney(amount, preview.currency);
  const isBuy = ticket.side === 'buy';
  return (
    <Panel>
      {ticket.notionalUsd && <FigureRow label="Estimated shares" value={formatQty(preview.qty)} />}
      <FigureRow label="Expected price" value={formatPrice(preview.expectedPrice)} />
      <FigureRow
        label={`Estimated ${isBuy ? 'cost' : 'proceeds'}${isPricedAtLimit(ticket) ? ' at limit' : ''}`}
        value={money(preview.estimatedCost)}
      />
      <FeeLines of={preview} />
      <Rule />
      <FigureRow
        strong
        label={isBuy ? 'Total' : 'You receive'}
        value={money(totalOf(ticket.side, preview))}
      />
      <FigureRow
        label="Buying power left"
        value={money(preview.buyingPowerAfter)}
        color={ZERO.gt(preview.buyingPowerAfter) ? 'red' : 'ink'}
      />
    </Panel>
  );
}

/** The order spelt out, then any `children`, then the server's figures for it. */
export const Review = memo(function Review({ ticket, preview, instrument, accountId, children }) {
  const order = { ...ticket, accountId, effect: preview.effect };
  return (
    <>
      <QuoteCard instrument={instrument}>
        <Rule />
        <OrderTerms order={order} instrument={instrument} />
      </QuoteCard>
      {children}
      <Cautions order={order} instrument={instrument} warnings={preview.warnings} />
      <Charges ticket={ticket} preview={preview} />
      <Text variant="caption">
        {ZERO.lt(ticket.filledQty ?? 0)
          ? `These figures are for the whole order, with the ${formatQty(ticket.filledQty)} already filled.`
          : 'These fees are fixed when you confirm, even if the price then moves.'}
      </Text>
      {(preview.opensAt || ticket.orderType !== 'market') && (
        <Hours market={instrument.market} opensAt={preview.opensAt} expiresAt={preview.expiresAt} />
      )}
    </>
  );
});
