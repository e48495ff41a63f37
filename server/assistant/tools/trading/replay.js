import { addDays, daysBetween, formatDate } from '@aliquot/core/dates';
import { dec, percentChange, sum } from '@aliquot/core/decimal';
import { applicableFeeRules, feeLines, feeRulesFor, totalFee } from '@aliquot/core/fees';
import { formatCount, formatMoney, formatPrice } from '@aliquot/core/format';
import { currencyOf } from '@aliquot/core/instruments';
import { qtyForAmount } from '@aliquot/core/orders/costs';
import { dueDateFrom } from '@aliquot/core/plans';
import { lookBackOf, trailing } from '../../language/periods.js';
import { chartCard, noData, openPage, openScreen } from '../findings.js';
import { LONGEST_GAP_DAYS, candlesWithin, historySource } from '../market/history.js';
import { gainOrLoss, nameOf } from '../wording.js';

const USUAL_PLAN = '100';
const USUAL_LUMP_SUM = '1000';

/** The days on which a plan would have run: each due date, or the next trading day. */
function runDays(plan, candles) {
  let due = plan.startDate;
  return candles.filter(({ date }) => {
    const isDue = date >= due;
    if (isDue) due = dueDateFrom(plan, addDays(date, 1));
    return isDue;
  });
}

const purchase = (date, price, value) => ({
  date,
  value: dec(value),
  qty: qtyForAmount(value, price),
});

function purchasesOf({ frequency, money, qty }, period, candles, today) {
  if (frequency) {
    const plan = { frequency, startDate: period.isTrailing ? period.base : period.first };
    const closed = candles.filter(({ date }) => date < today);
    return runDays(plan, closed).map(({ date, open }) =>
      purchase(date, open, money?.amount ?? USUAL_PLAN),
    );
  }
  const { date, close } = candles.findLast((candle) => candle.date <= period.base) ?? candles[0];
  return [purchase(date, close, money?.amount ?? (qty ? dec(qty).times(close) : USUAL_LUMP_SUM))];
}

export async function replayOf(instrument, asked, view) {
  const today = view.today(instrument.market);
  const isRecurring = /dca|averag|recurring|plan|autoinvest/.test(asked.text);
  const step = { frequency: isRecurring ? 'monthly' : undefined, ...asked };
  const period = lookBackOf(step, today) ?? trailing(today, 1, 'year');
  const days = { first: addDays(period.base, -LONGEST_GAP_DAYS), last: today };
  const candles = await candlesWithin(view, instrument, days);
  const reaches =
    candles.length > 1 && daysBetween(period.first, candles[0].date) <= LONGEST_GAP_DAYS;
  const purchases = reaches
    ? purchasesOf(
        step,
        period,
        candles.filter(({ date }, index) => index === 0 || date <= period.last),
        today,
      )
    : [];
  const shares = sum(purchases.map(({ qty }) => qty));
  if (shares.eq(0) || period.first > today)
    return noData(
      `I do not have the prices to replay that for ${nameOf(instrument)} ${period.label}.`,
    );

  const currency = currencyOf(instrument);
  const money = (amount) => formatMoney(amount, currency);
  const rules = feeRulesFor(instrument, view.rulebook.feeSchedule, today);
  const fees = sum(
    purchases.map((each) =>
      totalFee(feeLines(applicableFeeRules(rules, 'buy', each.value), { side: 'buy', ...each })),
    ),
  );
  const invested = sum(purchases.map(({ value }) => value));
  const { close, date } = candles.at(-1);
  const worth = shares.times(close);
  const [first] = purchases;
  const what = step.frequency
    ? `${money(first.value)} ${step.frequency} in ${nameOf(instrument)} from ${formatDate(first.date)}, which is ${formatCount(purchases.length, 'purchase')} or ${money(invested)} in all,`
    : `${money(invested)} put into ${nameOf(instrument)} on ${formatDate(first.date)}`;
  return {
    facts: [
      `${what} would now be worth ${money(worth)}: ${gainOrLoss(worth.minus(invested), currency, percentChange(invested, worth))}.`,
      `It would have bought ${formatCount(shares, 'share')} at an average of ${formatPrice(invested.div(shares), { most: 2 })}, against ${formatPrice(close)} now.`,
      `That leaves out dividends, and ${money(fees)} of fees at today's rates. Past returns do not tell future ones.`,
    ],
    sources: [historySource(date)],
    cards: [
      chartCard(
        `${instrument.symbol} since ${formatDate(first.date)}`,
        candles.filter((candle) => candle.date >= first.date),
      ),
    ],
    actions: [
      step.frequency && instrument.autoInvestEligible
        ? openScreen('Open the plan editor', 'PlanEditor', { symbol: instrument.symbol })
        : openPage(instrument),
    ],
    followUps: ['What is dollar-cost averaging?'],
  };
}
