import { ZERO } from '@aliquot/core/decimal';
import { applicableFeeRules, feeLines, totalFee } from '@aliquot/core/fees';
import { formatMoney } from '@aliquot/core/format';
import { qtyForAmount } from '@aliquot/core/orders/costs';
import { marketPrice } from '@aliquot/core/quotes';
import { keepPreviousData } from '@tanstack/react-query';
import { useApi } from '../../hooks/useApi';
import { useQuote } from '../../hooks/useQuote';
import { FigureRow, Notice, Panel, Row, Rule, Text } from '../kit';
import { formatDay } from './wording';

/** What each run costs at today's price. `context` is the ticket's. */
export function RunCost({ amountUsd, context: { instrument, feeRules, availableCash } }) {
  const price = marketPrice(useQuote(instrument.symbol), 'buy');
  const order = {
    side: 'buy',
    qty: price ? qtyForAmount(amountUsd, price) : ZERO,
    value: amountUsd,
  };
  const fee = totalFee(feeLines(applicableFeeRules(feeRules, 'buy', amountUsd), order));
  const total = fee.plus(amountUsd);
  return (
    <>
      <Panel>
        <FigureRow label="Invested" value={formatMoney(amountUsd, 'USD')} />
        <FigureRow label="Estimated fee" value={formatMoney(fee, 'USD')} />
        <Rule />
        <FigureRow strong label="Each run" value={formatMoney(total, 'USD')} />
      </Panel>
      {total.gt(availableCash) && (
        <Notice tone="warning">
          You have {formatMoney(availableCash, 'USD')} available. A run that your cash cannot cover
          is skipped.
        </Notice>
      )}
    </>
  );
}

/** The next three runs of `{frequency, startDate, planId?}`, by the server's calendar. */
export function NextRuns(dates) {
  const options = { placeholderData: keepPreviousData, meta: { isTransient: true } };
  const { data: runs = [], error } = useApi('/autoinvest/schedule', dates, options);
  return (
    <Panel>
      <Text variant="label" weight={600} role="heading" aria-level={2}>
        Next three runs
      </Text>
      {runs.map(({ dueDate, runAt }) => (
        <Row key={dueDate} spread wrap gap={0} accessible>
          <Text variant="strong">{formatDay(runAt)}</Text>
          {!runAt.startsWith(dueDate) && <Text variant="caption">After a closed day</Text>}
        </Row>
      ))}
      <Text variant="caption" color={error ? 'red' : 'grey'}>
        {error?.message ?? 'Each buys at the market price when New York opens, at 09:30 there.'}
      </Text>
    </Panel>
  );
}
