import { formatDate } from '../../dates.js';
import { isGrey, isOption, titleOf } from '../../instruments.js';
import { effectOf } from '../holdings.js';
import { problem } from './problem.js';

export function checkTradable(_ticket, { instrument, today, hasEnded }) {
  const refuse = (message) => problem('not_tradable', 'symbol', message);
  const title = titleOf(instrument);
  if (instrument.type === 'index') return refuse('An index cannot be traded. Try an ETF on it');
  if (isGrey(instrument) && (hasEnded || today !== instrument.greyMarketDate)) {
    const day = formatDate(instrument.greyMarketDate);
    return refuse(
      today < instrument.greyMarketDate
        ? `The grey market for ${title} takes orders only on ${day}`
        : `The grey market for ${title} closed on ${day}`,
    );
  }
  if (hasEnded)
    return refuse(`${title} has ${isOption(instrument) ? 'expired' : 'stopped trading'}`);
}

export function checkAccess({ side, orderType }, { instrument, mode, optionsEnabled, holding }) {
  const needPro = (field, what) =>
    problem('pro_required', field, `${what} need Pro mode. Switch to Pro in Me`);
  if (orderType === 'iceberg' && mode !== 'pro') return needPro('orderType', 'Iceberg orders');
  if (effectOf(instrument, side, holding) === 'close') return;
  if (isGrey(instrument) && mode !== 'pro') return needPro('symbol', 'Grey-market orders');
  if (!isOption(instrument)) return;
  if (mode !== 'pro') return needPro('symbol', 'Options');
  if (!optionsEnabled) {
    return problem('options_not_enabled', 'symbol', 'Options are not enabled on this account');
  }
}
