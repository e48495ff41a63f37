import { formatDate } from '@aliquot/core/dates';
import { dec } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPercent } from '@aliquot/core/format';
import { askedFirst, noData, openPage, source, tableCard } from '../findings.js';
import { nameOf, priceIn } from '../wording.js';

/** A dividend or a split, in the tense that fits its dates. */
export function actionFact(instrument, { kind, amount, exDate, payDate, from, to }, today) {
  if (kind === 'split') {
    return `${nameOf(instrument)} ${exDate > today ? 'splits' : 'split'} ${to}-for-${from} on ${formatDate(exDate)}.`;
  }
  return `${nameOf(instrument)} ${payDate < today ? 'paid' : 'pays'} a dividend of ${priceIn(instrument, amount)} a share on ${formatDate(payDate)}, to those who held it before the ex-dividend date of ${formatDate(exDate)}.`;
}

async function ownShareFact({ symbol }, dividend, { account }) {
  const held = (await account?.ticketContext(symbol))?.holding.qty;
  if (!(Number(held) > 0)) return null;
  return `On your ${formatCount(held, 'share')} that comes to ${formatMoney(dec(held).times(dividend.amount), dividend.currency)}.`;
}

function describeAnnualDividend(instrument, amountPerShare, yieldPercent) {
  if (dec(amountPerShare).eq(0)) return `${nameOf(instrument)} pays no regular dividend.`;
  const yieldText = yieldPercent ? `, a dividend yield of ${formatPercent(yieldPercent)}` : '';
  return `${instrument.symbol} pays ${priceIn(instrument, amountPerShare)} a share in a year${yieldText}.`;
}

export async function dividendsOf(instrument, { text }, view) {
  const { symbol } = instrument;
  const today = view.today(instrument.market);
  const actions = await view.actionsOf(symbol);
  const extras = {
    sources: [source('Corporate actions and key figures')],
    actions: [openPage(instrument)],
  };
  const split = actions.find(({ kind }) => kind === 'split');
  const splitFact = split && actionFact(instrument, split, today);
  if (/split/.test(text)) {
    return split
      ? { ...extras, facts: [splitFact] }
      : noData(`I know of no split of ${nameOf(instrument)}.`);
  }

  const { dividendPerShare, dividendYieldPct } = await view.keyFigures(symbol);
  const dividends = actions.filter(({ kind }) => kind === 'dividend');
  const next = dividends.findLast(({ payDate }) => payDate >= today);
  const last = dividends.find(({ payDate }) => payDate < today);
  const own = next?.exDate > today && (await ownShareFact(instrument, next, view));
  const facts = askedFirst(text, [
    [null, next && [actionFact(instrument, next, today), own].filter(Boolean).join(' ')],
    [
      /yield|percent|annual|a year/,
      dividendPerShare && describeAnnualDividend(instrument, dividendPerShare, dividendYieldPct),
    ],
    [/last|latest|previous|did|history/, last && actionFact(instrument, last, today)],
    [/action/, splitFact],
  ]);
  if (facts.length === 0) return noData(`I have no dividend on record for ${nameOf(instrument)}.`);
  return {
    ...extras,
    facts,
    cards: [
      tableCard('Dividends', ['Ex-date', 'A share'], dividends, (each) => [
        formatDate(each.exDate),
        priceIn(instrument, each.amount),
      ]),
    ],
    followUps: ['What is an ex-dividend date?'],
  };
}
