import { dec, max, min, roundUp, sum, toCents } from './decimal.js';
import { isGrey } from './instruments.js';

/** The rows of a schedule that concern an instrument and are in force on a date, oldest first. */
export function feeRulesFor(instrument, schedule, date) {
  const market = isGrey(instrument) ? 'HK' : instrument.market;
  return schedule
    .filter((row) => row.market === market && row.types.includes(instrument.type))
    .filter(({ from, replacedOn }) => from <= date && (replacedOn == null || date < replacedOn))
    .sort((a, b) => Number(a.from > b.from) - Number(a.from < b.from));
}

/** Of an instrument's rows, those that one order pays: the latest of each name. */
export function applicableFeeRules(feeRules, side, orderValue) {
  const value = dec(orderValue);
  const applies = (rule) =>
    (rule.side === 'both' || rule.side === side) &&
    (rule.valueFrom == null || value.gte(rule.valueFrom)) &&
    (rule.valueBelow == null || value.lt(rule.valueBelow));
  return [...new Map(feeRules.filter(applies).map((rule) => [rule.name, rule])).values()];
}

function charge(rule, qty, value) {
  let amount = max(rule.min, qty.times(rule.perShare).plus(value.times(rule.pct)));
  if (rule.max != null) amount = min(amount, rule.max);
  if (rule.maxPct != null) amount = min(amount, value.times(rule.maxPct));
  return rule.roundUpToDollar ? roundUp(amount, 0) : toCents(amount);
}

/** The named lines that `rules` charge on a quantity and its value. A sale's stop at its proceeds. */
export function feeLines(rules, { side, qty, value }) {
  let proceedsLeft = side === 'sell' ? toCents(value) : null;
  return rules.map((rule) => {
    let amount = charge(rule, dec(qty), dec(value));
    if (proceedsLeft) {
      amount = min(amount, proceedsLeft);
      proceedsLeft = proceedsLeft.minus(amount);
    }
    return { name: rule.name, amount: amount.toFixed(2) };
  });
}

export const totalFee = (lines) => sum(lines.map(({ amount }) => amount));
