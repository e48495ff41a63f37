import { ZERO } from '@aliquot/core/decimal';
import { toUsd } from '@aliquot/core/portfolio';
import { useMemo, useState } from 'react';
import { usePortfolio } from '../../hooks/portfolio/usePortfolio';
import { refreshAccounts } from '../../hooks/useApi';
import { Chips, Column, LIVE_LIST_PROPS, List, Loaded, Section, optionsFrom } from '../kit';
import { CashPanel } from './CashPanel';
import { FirstSteps } from './FirstSteps';
import { PositionCard } from './PositionCard';
import { ValueCard } from './ValueCard';

const ORDERS = optionsFrom({ marketValue: 'Value', unrealised: 'Gain', title: 'A–Z' });
const FEWEST_TO_SORT = 3;

/** By the figures of the last fetch, so that rows hold still between ticks. */
function sorted({ positions, cash }, field) {
  if (field === 'title') return [...positions].sort((a, b) => (a.title < b.title ? -1 : 1));
  const rates = Object.fromEntries(cash.map(({ currency, perUsd }) => [currency, perUsd]));
  return positions
    .map((position) => [toUsd(position[field], rates[position.currency]) ?? ZERO, position])
    .sort(([a], [b]) => b.cmp(a))
    .map(([, position]) => position);
}

const renderPosition = (position) => <PositionCard position={position} />;

function Holdings({ summary }) {
  const [order, setOrder] = useState(ORDERS[0].value);
  const rows = useMemo(() => sorted(summary, order), [summary, order]);
  const sorting = rows.length >= FEWEST_TO_SORT && (
    <Chips label="Sort by" options={ORDERS} value={order} onChange={setOrder} />
  );
  const header = (
    <Column gap={14}>
      <ValueCard summary={summary} />
      <CashPanel cash={summary.cash} />
      {rows.length > 0 ? (
        <Section title="Positions" action={sorting} />
      ) : (
        <FirstSteps summary={summary} />
      )}
    </Column>
  );
  return (
    <List
      query={{ data: rows, refetch: refreshAccounts }}
      header={header}
      renderRow={renderPosition}
      ListEmptyComponent={null}
      initialNumToRender={4}
      {...LIVE_LIST_PROPS}
    />
  );
}

export function Portfolio() {
  return <Loaded query={usePortfolio()}>{(summary) => <Holdings summary={summary} />}</Loaded>;
}
