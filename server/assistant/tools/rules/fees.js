import { ZERO } from '@aliquot/core/decimal';
import { applicableFeeRules, feeLines, feeRulesFor, totalFee } from '@aliquot/core/fees';
import { formatMoney } from '@aliquot/core/format';
import { currencyOf, isOption } from '@aliquot/core/instruments';
import { describeSchedule } from '../../../fees/schedule.js';
import { feeLinesTold } from '../account/history.js';
import { marketName, marketsOf, openScreen, source } from '../findings.js';

const NO_OTHER_FEES =
  'There are no hidden fees: deposits, withdrawals, currency conversion, exercise and assignment are free, and there is no account, platform, custody or inactivity fee. Auto-invest pays the same as any order.';
const ASKS_OTHER =
  /hidden|deposit|withdraw|money (in|out)\b|conver|fx|currency|monthly|inactiv|platform|custody|account|exercis|assign|autoinvest|subscription/;
const LINE_NAMES = /stamp|sec\b|finra|occ\b|sfc|afrc|clearing|settlement|regulatory/;

const rowTold = ({ name, rate, notes }) =>
  `${name} ${rate}${notes.length > 0 ? ` (${notes.map((note) => note[0].toLowerCase() + note.slice(1)).join(', ')})` : ''}`;

/** The schedule's lines whose names match, as one fact for each product that has any. */
export function feeFacts(view, names, fits = () => true) {
  return describeSchedule(view.rulebook.feeSchedule, view.today)
    .filter(fits)
    .flatMap(({ title, tiers }) => {
      const told = tiers.flatMap(({ heading, rows }) => {
        const named = rows.filter(({ name }) => names.test(name.toLowerCase())).map(rowTold);
        return named.length > 0
          ? `${heading ? `on o${heading.slice(1)}, ` : ''}${named.join(', ')}`
          : [];
      });
      return told.length > 0 ? `${title}: ${told.join('; ')}.` : [];
    });
}

/** The fee on an order of some value, where it does not depend on the number of shares. */
function exampleFact(market, { amount }, view) {
  const all = feeRulesFor({ market, type: 'stock' }, view.rulebook.feeSchedule, view.today(market));
  const rules = applicableFeeRules(all, 'buy', amount);
  if (rules.length === 0 || rules.some(({ perShare }) => !ZERO.eq(perShare))) return null;
  const lines = feeLines(rules, { side: 'buy', qty: 1, value: amount });
  const money = (value) => formatMoney(value, currencyOf({ market }));
  return `Buying ${money(amount)} of a stock in the ${marketName(market)} costs ${money(totalFee(lines))} in fees: ${feeLinesTold(lines)}.`;
}

export function feeSchedule(step, view) {
  const { text, symbols, money } = step;
  const named = marketsOf(step, view).map((market) => market.slice(0, 2));
  const isUs = /fraction|small|autoinvest/.test(text);
  const implied =
    (money || isUs) &&
    named.find((market) => currencyOf({ market }) === (money?.currency ?? 'USD'));
  const markets = named.length === 3 && implied ? [implied] : named;
  const asksOptions = /option|contract/.test(text) || symbols.map(view.instrumentOf).some(isOption);
  const fits = ({ market, title }) =>
    markets.includes(market) && /option/.test(title) === asksOptions;
  const [line] = text.match(LINE_NAMES) ?? [];
  const isOverview = markets.length > 1 && !asksOptions;
  const asked = line
    ? feeFacts(view, new RegExp(line), ({ market }) => markets.includes(market))
    : [];
  return {
    facts: [
      ASKS_OTHER.test(text) && NO_OTHER_FEES,
      money &&
        markets.length === 1 &&
        !/under|below/.test(text) &&
        exampleFact(markets[0], money, view),
      ...(asked.length > 0 ? asked : feeFacts(view, isOverview ? /commission/ : /./, fits)),
      ...(isOverview && !line
        ? feeFacts(view, /commission/, ({ title }) => /option/.test(title))
        : []),
      isOverview && !line && "Exchanges' and regulators' charges come on top.",
      'The preview of an order lists each fee, and that total is what you pay.',
    ],
    sources: [source('Fee schedule', view.today(markets[0]))],
    actions: [openScreen('See the fee schedule', 'FeeSchedule')],
    followUps: ['How much have I paid in fees?'],
  };
}
