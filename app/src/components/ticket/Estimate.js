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

/** The total of an estimate or preview in one line, which stays in view above the keyboard. */
export function TotalLine({ side, terms, currency }) {
  return (
    <Text variant="caption" align="center">
      {side === 'buy' ? 'You pay about ' : 'You receive about '}
      <Text variant="label" weight={700}>
        {formatMoney(terms && totalOf(side, terms), currency)}
      </Text>
      {side === 'buy' ? ' with fees' : ' after fees'}
    </Text>
  );
}

export function EstimatedTotal({ form }) {
  const currency = currencyOf(form.context.instrument);
  return <TotalLine side={form.ticket.side} terms={useEstimate(form)} currency={currency} />;
}
