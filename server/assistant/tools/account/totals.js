import { ZERO, dec, sum } from '@aliquot/core/decimal';
import { formatAmount, formatCount, formatMoney } from '@aliquot/core/format';
import { describeOrder } from '@aliquot/core/ticket/wording';
import { daysOf } from '../../language/periods.js';
import { accountSource, askedFirst, noData, openTrade, tableCard } from '../findings.js';
import { inAskedCurrency } from '../rules/rates.js';
import { gainOrLoss, largestFirst, listOf } from '../wording.js';
import { fillsOf, totalsByCurrency } from './history.js';

const SETTLEMENT_FACT = 'Money from a sale can be withdrawn only once the sale has settled.';

export const usd = (amount) => formatMoney(amount, 'USD');

export const cannotValue = () =>
  noData('I cannot value your whole account, because a price or an exchange rate is missing.', {
    actions: [openTrade('Open your portfolio', 'portfolio')],
  });

export const accountExtras = (summary) => ({
  sources: [accountSource(summary)],
  actions: [openTrade('Open your portfolio', 'portfolio')],
});

const valueFact = ({ kind, totals, positions }) =>
  `Your ${kind} account is worth ${usd(totals.valueUsd)}: ${usd(totals.cashUsd)} in cash and ${usd(totals.positionsUsd)} in ${formatCount(positions.length, 'position')}.`;

export function gainFacts({ totals }, text) {
  const { dayGainUsd, dayGainPct, unrealisedUsd, realisedUsd, feesPaidUsd, positionsUsd } = totals;
  const cost = dec(positionsUsd).minus(unrealisedUsd);
  const percent = cost.gt(ZERO) ? dec(unrealisedUsd).times(100).div(cost) : null;
  const gross = realisedUsd && feesPaidUsd && sum([unrealisedUsd, realisedUsd]);
  return askedFirst(text, [
    [
      /unrealised|paper/,
      `Unrealised, your positions show ${gainOrLoss(unrealisedUsd, 'USD', percent)}.`,
    ],
    [
      /today|\bday\b|daily|morning|since yesterday/,
      dayGainUsd && `Today your account shows ${gainOrLoss(dayGainUsd, 'USD', dayGainPct)}.`,
    ],
    [
      /\brealis|locked|sales|sold|banked/,
      realisedUsd && `On sales you have realised ${gainOrLoss(realisedUsd, 'USD')}.`,
    ],
    [
      /total|overall|\bnet\b/,
      gross &&
        `Realised and unrealised together make ${gainOrLoss(gross, 'USD')}, or ${gainOrLoss(gross.minus(feesPaidUsd), 'USD')} after ${usd(feesPaidUsd)} of fees.`,
    ],
  ]);
}

export async function accountValue(step, view) {
  const summary = await view.account.summary();
  if (summary.totals.valueUsd === null) return cannotValue();
  return {
    ...accountExtras(summary),
    facts: [
      valueFact(summary),
      inAskedCurrency(summary.totals.valueUsd, 'USD', step, view),
      availableFact(summary.cash),
      ...gainFacts(summary, step.text).slice(0, 2),
    ],
    followUps: ['Which of my holdings did best?', 'How concentrated is my portfolio?'],
  };
}

/** Over a longer time than today, only what sales realised is on record. */
async function realisedFact(step, view) {
  const days = daysOf(step, view.today());
  if (
    !days ||
    days.label === 'today' ||
    /since yesterday|\bi (opened|started|began|begin|joined)\b/.test(step.text)
  )
    return null;
  const totals = totalsByCurrency((await fillsOf(step, view)).rows, 'realised');
  const told = listOf(totals.map(({ total, currency }) => gainOrLoss(total, currency)));
  return `Your sales ${days.label} realised ${told ?? 'nothing'}. The other figures here are for the account's whole life, or for today.`;
}

export async function profitAndLoss(step, view) {
  const summary = await view.account.summary();
  if (summary.totals.valueUsd === null) return cannotValue();
  return {
    ...accountExtras(summary),
    facts: [await realisedFact(step, view), ...gainFacts(summary, step.text), valueFact(summary)],
    followUps: ['Which of my holdings did best?', 'How much have I paid in fees?'],
  };
}

function availableFact(cash, asked = []) {
  const isAsked = ({ currency }) => asked.includes(currency);
  const others = cash.filter(
    (each) => !isAsked(each) && (each.currency === 'USD' || !ZERO.eq(each.total)),
  );
  const amounts = [...cash.filter(isAsked), ...others].map(({ available, currency }) =>
    formatMoney(available, currency),
  );
  return `Your available cash, which is your buying power, is ${listOf(amounts)}.`;
}

function holdFact({ currency, held, total, holds }, orders, view) {
  const money = (amount) => formatMoney(amount, currency);
  const holding = orders.filter((order) => order.currency === currency && ZERO.lt(order.heldCash));
  const causes = [
    ZERO.lt(holds.writtenPuts) && `${money(holds.writtenPuts)} to secure written puts`,
    ZERO.lt(holds.withdrawals) && `${money(holds.withdrawals)} for withdrawals`,
    ...largestFirst(holding, ({ heldCash }) => heldCash).map(
      (order) =>
        `${money(order.heldCash)} for the open order "${describeOrder(order, view.instrumentOf(order.symbol))}"`,
    ),
  ];
  return `${money(held)} of your ${money(total)} is held: ${listOf(causes, 3) ?? 'for open orders'}.`;
}

async function withdrawableFact({ kind }, view) {
  if (kind === 'demo') return 'Demo money is for practice, and cannot be withdrawn.';
  const { balances } = await view.account.withdrawable();
  return `You can withdraw your settled cash: ${listOf(balances.map((each) => formatMoney(each.withdrawable, each.currency)))}.`;
}

export async function cash({ text, currencies }, view) {
  const summary = await view.account.summary();
  const { totals, positions } = summary;
  const isAsked = ({ currency }) => Boolean(currencies?.includes(currency));
  const held = summary.cash
    .filter((each) => ZERO.lt(each.held))
    .sort((a, b) => isAsked(b) - isAsked(a));
  const { rows } =
    held.length > 0 ? await view.account.orders({ stage: 'working', limit: 200 }) : {};
  const inUse = summary.cash.filter(({ total }) => !ZERO.eq(total));
  const spent = totalsByCurrency(positions, 'cost').map(({ total, currency }) =>
    formatMoney(total, currency),
  );
  return {
    facts: [
      /(withdraw|take out)/.test(text) && /\b(sold|sale)\b/.test(text) && SETTLEMENT_FACT,
      /withdraw|settled/.test(text) && (await withdrawableFact(summary, view)),
      availableFact(summary.cash, currencies),
      /\b(stocks|shares|invested)\b/.test(text) && totals.valueUsd && valueFact(summary),
      ...held.map((balance) => holdFact(balance, rows, view)),
      held.length === 0 && 'None of your cash is held.',
      inUse.length > 1 && totals.cashUsd && `Together your cash is worth ${usd(totals.cashUsd)}.`,
      spent.length > 0 && `Your positions cost ${listOf(spent)}.`,
    ],
    sources: [accountSource(summary)],
    cards: [
      tableCard('Cash', ['Currency', 'Available', 'Held'], inUse, (each) => [
        each.currency,
        formatAmount(each.available),
        formatAmount(each.held),
      ]),
    ],
    actions: [
      held.length > 0
        ? openTrade('See your orders', 'orders')
        : openTrade('See your activity', 'activity'),
    ],
    followUps: ['What is my account worth?', 'What is my currency exposure?'],
  };
}
