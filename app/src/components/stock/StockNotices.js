import { formatDate } from '@aliquot/core/dates';
import { formatPrice } from '@aliquot/core/format';
import { isGrey } from '@aliquot/core/instruments';
import { instrumentPath } from '../../hooks/markets';
import { useApi } from '../../hooks/useApi';
import { useIsPro } from '../../hooks/useCustomer';
import { useMarketStatus } from '../../hooks/useMarketStatus';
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

function actionWords({ kind, exDate, from, to }) {
  const day = formatDate(exDate);
  if (kind === 'split')
    return `A ${to}-for-${from} split takes effect on ${day}, and cancels open orders.`;
  return kind !== 'dividend' && `This listing ends on ${day}.`;
}

/** An instrument's corporate actions that are still to come, latest first. */
function useComingActions({ symbol, market }) {
  const today = useMarketStatus(market)?.today;
  const { data: actions = [] } = useApi(`${instrumentPath(symbol)}/corporate-actions`);
  return actions.filter(({ exDate }) => exDate > today);
}

export function DividendNotice({ instrument }) {
  const dividend = useComingActions(instrument).findLast(({ kind }) => kind === 'dividend');
  if (!dividend) return null;
  const { currency, amount, exDate, payDate } = dividend;
  return (
    <Notice icon="cash-outline">
      Next dividend: {currency} {formatPrice(amount)} a share on {formatDate(payDate)}, for shares
      held going into {formatDate(exDate)}.
    </Notice>
  );
}

/** What a customer should know before trading an instrument. On most days that is nothing. */
export function StockNotices({ instrument }) {
  const isPro = useIsPro();
  const today = useMarketStatus(instrument.market)?.today;
  const coming = useComingActions(instrument);
  if (instrument.delisted) {
    return <Notice tone="bad">This is no longer listed, and cannot be traded.</Notice>;
  }
  const warnings = [
    instrument.halted && 'Trading is halted. Orders wait until it resumes.',
    instrument.lastTradingDate && lastDayWords(instrument, today),
    isGrey(instrument) && greyWords(instrument, isPro),
    ...coming.map(actionWords),
  ];
  return warnings.filter(Boolean).map((words) => (
    <Notice key={words} tone="warning">
      {words}
    </Notice>
  ));
}
