import { formatDate } from '@aliquot/core/dates';
import { formatPrice } from '@aliquot/core/format';
import { isGrey } from '@aliquot/core/instruments';
import { instrumentPath } from '../../hooks/markets';
import { useApi } from '../../hooks/useApi';
import { useIsPro } from '../../hooks/useCustomer';
import { useMarketStatus } from '../../hooks/useQuote';
import { Notice } from '../kit';

function lastDayWords({ lastTradingDate }, today) {
  if (lastTradingDate < today) return `Trading ended on ${formatDate(lastTradingDate)}.`;
  const day = lastTradingDate === today ? 'Today' : formatDate(lastTradingDate);
  return `${day} is the last trading day. Open orders expire at its close.`;
}

function greyWords({ greyMarketDate, listingDate }, isPro) {
  const dates = `Grey market on ${formatDate(greyMarketDate)}, before listing on ${formatDate(listingDate)}.`;
  return `${dates} ${isPro ? 'Trades are reversed if the listing is cancelled.' : 'Buying it needs Pro mode.'}`;
}

function actionWords({ kind, exDate, payDate, amount, currency, from, to }) {
  const day = formatDate(exDate);
  if (kind === 'split')
    return `A ${to}-for-${from} split takes effect on ${day}, and cancels open orders.`;
  if (kind !== 'dividend') return `This listing ends on ${day}.`;
  return `Shares bought before ${day} get a dividend of ${currency} ${formatPrice(amount)} each on ${formatDate(payDate)}.`;
}

/** What a customer should know before trading an instrument. On most days that is nothing. */
export function StockNotices({ instrument }) {
  const isPro = useIsPro();
  const today = useMarketStatus(instrument.market)?.today;
  const { data: actions = [] } = useApi(`${instrumentPath(instrument.symbol)}/corporate-actions`);
  if (instrument.delisted)
    return <Notice tone="bad">This is no longer listed, and cannot be traded.</Notice>;

  const warnings = [
    instrument.halted && 'Trading is halted. Orders wait until it resumes.',
    instrument.lastTradingDate && lastDayWords(instrument, today),
    isGrey(instrument) && greyWords(instrument, isPro),
  ].filter(Boolean);
  const coming = actions.filter(({ exDate }) => exDate > today).map(actionWords);
  return [...new Set([...warnings, ...coming])].map((words) => (
    <Notice key={words} tone={warnings.includes(words) ? 'warning' : 'neutral'}>
      {words}
    </Notice>
  ));
}
