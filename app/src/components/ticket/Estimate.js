import { ZERO } from '@aliquot/core/decimal';
import { formatAmount } from '@aliquot/core/format';
import { currencyOf } from '@aliquot/core/instruments';
import { warningsFor } from '@aliquot/core/orders/warnings';
import { memo, useDeferredValue } from 'react';
import { useEstimate } from '../../hooks/ticket/useEstimate';
import { FigureColumns, Panel } from '../kit';
import { Cautions } from './Cautions';

function cashFigure(left) {
  return left && ZERO.gt(left)
    ? { label: 'Short by', value: formatAmount(ZERO.minus(left)), color: 'amber' }
    : { label: 'Cash after', value: formatAmount(left) };
}

const EstimatePanel = memo(function EstimatePanel({ form }) {
  const { ticket, context } = form;
  const { instrument } = context;
  const estimate = useEstimate(form);
  // A halt or a last trading day is worth knowing before anything is typed.
  const warnings = estimate?.warnings ?? warningsFor({ side: ticket.side }, context);
  const figures = [
    { label: `Value (${currencyOf(instrument)})`, value: formatAmount(estimate?.estimatedCost) },
    { label: 'Fees', value: formatAmount(estimate?.fee) },
    cashFigure(estimate?.buyingPowerAfter),
  ];
  return (
    <>
      <Cautions order={estimate && { ...ticket, ...estimate }} {...{ instrument, warnings }} />
      <Panel>
        <FigureColumns figures={figures} />
      </Panel>
    </>
  );
});

/** The charges and cautions of the form on the live quote, rendered after the keystroke's own paint. */
export function Estimate({ form }) {
  return <EstimatePanel form={useDeferredValue(form)} />;
}
