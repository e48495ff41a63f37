// The fee schedule as customers read it, from the rows that orders are charged by.
import { ZERO, dec } from '@aliquot/core/decimal';
import { applicableFeeRules, feeLines, feeRulesFor, totalFee } from '@aliquot/core/fees';
import { formatCount, formatMoney, formatNumber } from '@aliquot/core/format';
import { currencyOf, unitOf, valueOf } from '@aliquot/core/instruments';

const SIDES = { buy: 'Buy', sell: 'Sell' };
const ONE_SIDE = { buy: 'Buys only', sell: 'Sales only' };
const ONE_TYPE = { stock: 'Not on ETFs', etf: 'ETFs only' };
const SHARES = ['stock', 'etf'];

// Examples are [side, quantity, price].
// prettier-ignore
const PRODUCTS = [
  { title: 'US stocks and ETFs', market: 'US', types: SHARES,
    examples: [['buy', '0.005', '200'], ['buy', '10', '200'], ['sell', '100', '200']] },
  { title: 'US options', market: 'US', types: ['option'], examples: [['buy', '2', '5.10']] },
  { title: 'Hong Kong and its grey market', market: 'HK', types: SHARES, examples: [['buy', '500', '80']] },
  { title: 'Singapore', market: 'SG', types: SHARES, examples: [['buy', '1000', '6.50']] },
];

const percent = (fraction) => `${formatNumber(dec(fraction).times(100), { most: 12 })}%`;

function rowOf(rule, { types }) {
  const money = (amount) => formatMoney(amount, rule.currency, { most: 12 });
  const charged = types.filter((type) => rule.types.includes(type));
  const rate = [
    !ZERO.eq(rule.perShare) && `${money(rule.perShare)} a ${unitOf({ type: types[0] })}`,
    !ZERO.eq(rule.pct) && `${percent(rule.pct)} of the value`,
  ].filter(Boolean);
  const notes = [
    rate.length > 0 && !ZERO.eq(rule.min) && `At least ${money(rule.min)}`,
    rule.max && `At most ${money(rule.max)}`,
    rule.maxPct && `Never over ${percent(rule.maxPct)} of the value`,
    rule.roundUpToDollar && 'Rounded up to a dollar',
    charged.length < types.length && ONE_TYPE[charged[0]],
    ONE_SIDE[rule.side],
  ].filter(Boolean);
  const flat = ZERO.eq(rule.min) ? 'Free' : `${money(rule.min)} an order`;
  return { name: rule.name, rate: rate.join(' + ') || flat, notes };
}

function headingOf(from, below, currency) {
  const [low, high] = [from, below].map((amount) => formatMoney(amount, currency));
  if (ZERO.eq(from)) return below ? `Orders under ${high}` : null;
  return below ? `Orders from ${low} to under ${high}` : `Orders of ${low} or more`;
}

/** The rows that some order pays, for each range of order values that has its own. */
function tiersOf(product, rulesByType) {
  const bounds = rulesByType.flat().flatMap((rule) => [rule.valueFrom, rule.valueBelow]);
  const starts = [...new Set(['0', ...bounds.filter(Boolean)])].sort((a, b) => dec(a).cmp(b));
  return starts.map((start, index) => {
    const paid = rulesByType.flatMap((rules) =>
      Object.keys(SIDES).flatMap((side) => applicableFeeRules(rules, side, start)),
    );
    return {
      heading: headingOf(start, starts[index + 1], currencyOf(product)),
      rows: [...new Set(paid)].map((rule) => rowOf(rule, product)),
    };
  });
}

function exampleOf(instrument, rules, [side, qty, price]) {
  const money = (amount) => formatMoney(amount, currencyOf(instrument));
  const value = valueOf(instrument, qty, price);
  const lines = feeLines(applicableFeeRules(rules, side, value), { side, qty, value });
  return {
    order: `${SIDES[side]} ${formatCount(qty, unitOf(instrument))} at ${money(price)}`,
    value: money(value),
    lines: lines.map(({ name, amount }) => ({ name, amount: money(amount) })),
    total: money(totalFee(lines)),
  };
}

/** Each product's `{title, tiers, examples}` on a date. */
export function describeSchedule(schedule, dateOf) {
  return PRODUCTS.map((product) => {
    const { title, market, types, examples } = product;
    const instruments = types.map((type) => ({ market, type }));
    const rulesByType = instruments.map((each) => feeRulesFor(each, schedule, dateOf(market)));
    return {
      title,
      market,
      tiers: tiersOf(product, rulesByType),
      examples: examples.map((example) => exampleOf(instruments[0], rulesByType[0], example)),
    };
  });
}
