import { formatDate } from '@aliquot/core/dates';
import { ZERO, dec, max } from '@aliquot/core/decimal';
import { formatAmount, formatNumber, formatPrice } from '@aliquot/core/format';
import { SHARES_PER_CONTRACT } from '@aliquot/core/instruments';
import { midPrice } from '@aliquot/core/options/analysis';
import { intrinsicValue, isInTheMoney } from '@aliquot/core/options/payoff';
import { priceOrNull } from '@aliquot/core/quotes';
import { StyleSheet } from 'react-native';
import { useQuote } from '../../hooks/useQuote';
import { Column, FigureColumns, FigureRow, Panel, Tag, Text } from '../kit';
import { formatDaysLeft } from './days-left';

export function ContractTags({ contract: { instrument, daysLeft } }) {
  const spot = priceOrNull(useQuote(instrument.underlying)?.last);
  return (
    <Column gap={6} style={styles.tags}>
      {spot !== null && (
        <Tag label={isInTheMoney(instrument, spot) ? 'In the money' : 'Out of the money'} />
      )}
      <Tag
        tone={daysLeft === 0 ? 'warning' : 'quiet'}
        label={daysLeft === 0 ? 'Expires today' : `${formatDaysLeft(daysLeft)} left`}
      />
    </Column>
  );
}

export function ContractMarket({ symbol }) {
  const quote = useQuote(symbol);
  const figures = [
    { label: 'Bid', value: formatPrice(quote?.bid), color: 'green' },
    { label: 'Ask', value: formatPrice(quote?.ask), color: 'red' },
    { label: 'Volume', value: formatNumber(quote?.volume) },
    { label: 'Open interest', value: formatNumber(quote?.openInterest) },
  ];
  return (
    <Panel>
      <FigureColumns figures={figures} />
    </Panel>
  );
}

function ValueParts({ instrument }) {
  const price = midPrice(useQuote(instrument.symbol));
  const spot = priceOrNull(useQuote(instrument.underlying)?.last);
  const intrinsic = spot && intrinsicValue(instrument, spot);
  const timeValue = price && intrinsic && max(ZERO, dec(price).minus(intrinsic));
  return (
    <>
      <FigureRow label="Intrinsic value" value={formatAmount(intrinsic)} />
      <FigureRow label="Time value" value={formatAmount(timeValue)} />
    </>
  );
}

export function ContractTerms({ contract: { instrument, hasEnded } }) {
  const { symbol, underlying, right, strike, expiry } = instrument;
  return (
    <Panel>
      <Text>
        The right to {right === 'call' ? 'buy' : 'sell'} {SHARES_PER_CONTRACT} shares of{' '}
        {underlying} at USD {formatPrice(strike)} each, until {formatDate(expiry)}.
      </Text>
      {!hasEnded && <ValueParts instrument={instrument} />}
      <Text variant="caption" selectable>
        {symbol}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({ tags: { alignItems: 'flex-end' } });
