import { ZERO } from '@aliquot/core/decimal';
import { formatAmount, formatMoney } from '@aliquot/core/format';
import { currencyOf } from '@aliquot/core/instruments';
import { warningsFor } from '@aliquot/core/orders/warnings';
import { totalOf } from '@aliquot/core/ticket/estimate';
import { describeCover } from '@aliquot/core/ticket/wording';
import { useEstimate } from '../../hooks/ticket/useEstimate';
import { FigureColumns, Notice, Panel, Text } from '../kit';

/** What the customer should read first: a ticket's or preview's warnings, and any cover. */
export function Cautions({ order, instrument, warnings }) {
  const cover = order && describeCover(order, instrument);
  return (
    <>
      {warnings.map((warning, index) => (
        <Notice key={index} tone="warning">
          {warning}
        </Notice>
      ))}
      {cover && <Notice icon="lock-closed">{cover}</Notice>}
    </>
  );
}

/** The charges and cautions of the form as it stands, on the live quote. */
export function Estimate({ form }) {
  const { ticket, context } = form;
  const { instrument } = context;
  const estimate = useEstimate(form);
  const isShort = estimate && ZERO.gt(estimate.buyingPowerAfter);
  // A halt or a last trading day is worth knowing before anything is typed.
  const warnings = estimate?.warnings ?? warningsFor({ side: ticket.side }, context);
  return (
    <>
      <Cautions order={estimate && { ...ticket, ...estimate }} {...{ instrument, warnings }} />
      <Panel>
        <FigureColumns
          figures={[
            {
              label: `Value (${currencyOf(instrument)})`,
              value: formatAmount(estimate?.estimatedCost),
            },
            { label: 'Fees', value: formatAmount(estimate?.fee) },
            {
              label: 'Cash after',
              value: formatAmount(estimate?.buyingPowerAfter),
              color: isShort ? 'red' : 'ink',
            },
          ]}
        />
      </Panel>
    </>
  );
}

/** The total in one line, which stays in view above the keyboard. */
export function EstimatedTotal({ form }) {
  const { side } = form.ticket;
  const estimate = useEstimate(form);
  const total = formatMoney(
    estimate && totalOf(side, estimate),
    currencyOf(form.context.instrument),
  );
  return (
    <Text variant="caption" align="center">
      {side === 'buy' ? 'You pay about ' : 'You receive about '}
      <Text variant="label" weight={700}>
        {total}
      </Text>
      {side === 'buy' ? ', fees included' : ' after fees'}
    </Text>
  );
}
