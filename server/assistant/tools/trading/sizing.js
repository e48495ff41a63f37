import { convert } from '@aliquot/core/conversion';
import { ZERO, dec, floorToStep } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPrice } from '@aliquot/core/format';
import { currencyOf, isFractionable, unitOf, valueOf } from '@aliquot/core/instruments';
import { checkOrder } from '@aliquot/core/orders/check';
import { buyingPowerAfter, priceOrder } from '@aliquot/core/orders/costs';
import { applyTrade } from '@aliquot/core/positions';
import { marketPrice, priceOrNull } from '@aliquot/core/quotes';
import { totalOf } from '@aliquot/core/ticket/estimate';
import { portionOf } from '@aliquot/core/ticket/portions';
import { feeLinesTold } from '../account/history.js';
import { askedFirst, noData, openScreen, source, tableCard } from '../findings.js';
import { noPrice } from '../market/quote.js';
import { inAskedCurrency, noRate } from '../rules/rates.js';
import { gainOrLoss, nameOf, sentence } from '../wording.js';

const SELLS =
  /\b(sell|selling|sold|sale|proceeds|clos(e|ed|ing)|dump|dumped|throw (away|(all |half )?my)|rid of|let go|trim|offload|liquidat\w+|exit|cash(ed)? out|out of|short|stop loss|unload|(receive|get)( \w+ (fees|charges))? for (\S+ )?(of )?my)\b/;
const PLAIN = {
  orderType: 'market',
  qty: null,
  notionalUsd: null,
  limitPrice: null,
  stopPrice: null,
  displayQty: null,
  session: 'regular',
  tif: 'day',
};

export const sideOf = ({ text }) => (SELLS.test(text) ? 'sell' : 'buy');

/** The quantity that a question gives, in shares or contracts. */
export const askedQty = ({ lots, qty }, { lotSize }) =>
  lots ? String(dec(lots).times(lotSize)) : qty;

/** Opens a ticket with the fields that are known. Nothing is placed until the customer confirms. */
export function openTicket({ symbol, side, qty, notionalUsd, orderType, limitPrice }) {
  const fields = Object.entries({ symbol, side, qty, notionalUsd, orderType, limitPrice });
  return openScreen(
    'Review in a ticket',
    'Ticket',
    Object.fromEntries(fields.filter(([, value]) => value)),
  );
}

function sizeTold(instrument, qty) {
  const lots =
    instrument.lotSize > 1 ? ` (${formatCount(dec(qty).div(instrument.lotSize), 'lot')})` : '';
  return `${formatCount(qty, unitOf(instrument))}${lots} of ${nameOf(instrument)}`;
}

/** An amount in the instrument's currency, or null without the rate. */
function budgetIn(instrument, { amount, currency }, view) {
  if (!currency || currency === currencyOf(instrument)) return amount;
  const [from, to] = [currency, currencyOf(instrument)].map(view.rateOf);
  return from && to ? convert(amount, from, to).toFixed(2) : null;
}

/** Gives `look` a ticket without a size, and the context that the app's own ticket would have. */
const withTicket = (look) => async (instrument, step, view) => {
  if (instrument.type === 'index')
    return noData(`${nameOf(instrument)} is an index, which cannot be traded.`);
  const context = await view.account.ticketContext(instrument.symbol);
  const [side, limitPrice] = [sideOf(step), priceOrNull(step.price)];
  const expectedPrice = limitPrice ?? marketPrice(context.quote, side);
  if (!expectedPrice) return noPrice(instrument);
  const budget = step.money && budgetIn(instrument, step.money, view);
  if (budget === null) return noRate();
  const ticket = {
    ...PLAIN,
    symbol: instrument.symbol,
    side,
    ...(limitPrice && { orderType: 'limit', limitPrice }),
  };
  return look(ticket, { ...context, expectedPrice }, { ...step, budget }, view);
};

function estimate(ticket, context, step, view) {
  const { instrument, availableCash, quote } = context;
  const money = (amount) => formatMoney(amount, currencyOf(instrument));
  const terms = priceOrder(ticket, context);
  const total = totalOf(ticket.side, terms);
  const left = buyingPowerAfter({ ...ticket, ...terms }, instrument, availableCash);
  const [doing, result, joint] =
    ticket.side === 'buy' ? ['Buying', 'cost', 'plus'] : ['Selling', 'bring', 'less'];
  const problem = checkOrder(ticket, context);
  const facts = [
    `${doing} ${sizeTold(instrument, terms.qty)} at ${formatPrice(terms.expectedPrice)} would ${result} ${money(total)}: ${money(terms.estimatedCost)} ${joint} ${money(terms.fee)} in fees.`,
    inAskedCurrency(total, currencyOf(instrument), step, view),
    problem && `The ticket would not take it as it stands: ${sentence(problem.message)}`,
    ...askedFirst(step.text, [
      [/fee|commission|duty|charge/, `The fees are ${feeLinesTold(terms.feeLines) ?? 'nil'}.`],
      [
        /left|afford|enough/,
        left.lt(ZERO)
          ? `You have ${money(availableCash)} available, which is ${money(left.abs())} short.`
          : `Your available cash would go from ${money(availableCash)} to ${money(left)}.`,
      ],
    ]),
  ];
  const lines = [
    { name: 'Value', amount: terms.estimatedCost },
    ...terms.feeLines,
    { name: 'Total', amount: total },
  ];
  return {
    facts,
    sources: [source('Order estimate', quote?.asOf)],
    cards: [
      tableCard('Estimate', ['Item', 'Amount'], lines, ({ name, amount }) => [name, money(amount)]),
    ],
    actions: [openTicket(ticket)],
  };
}

function sizeFor(ticket, context, step) {
  const { instrument, holding, expectedPrice } = context;
  const qty =
    askedQty(step, instrument) ??
    (step.budget || /\b(all|half) (of )?my\b/.test(step.text) ? null : step.number);
  if (qty) return { qty };
  if (step.budget && isFractionable(instrument)) return { notionalUsd: step.budget };
  const lots =
    step.budget &&
    floorToStep(dec(step.budget).div(valueOf(instrument, 1, expectedPrice)), instrument.lotSize);
  if (lots?.gt(ZERO)) return { qty: String(lots) };
  const part = step.percent ? dec(step.percent).div(100) : /\bhalf\b/.test(step.text) ? '0.5' : '1';
  const held =
    ticket.side === 'sell' &&
    ZERO.lt(holding.qty) &&
    portionOf(ticket, 'qty', part, { ...context, holding: { ...holding, free: holding.qty } });
  return { qty: held?.qty ?? String(instrument.lotSize) };
}

export const costOf = withTicket(async (unsized, context, step, view) => {
  const { instrument, holding, expectedPrice } = context;
  const ticket = { ...unsized, ...sizeFor(unsized, context, step) };
  const finding = estimate(ticket, context, step, view);
  const { qty, fee } = priceOrder(ticket, context);
  if (ticket.side === 'buy' || !ZERO.lt(qty) || dec(qty).gt(holding.qty)) return finding;

  const position = (await view.account.summary()).positions.find(
    ({ symbol }) => symbol === ticket.symbol,
  );
  const { realised } = applyTrade(instrument, position, dec(qty).neg(), expectedPrice);
  const told = (amount) => gainOrLoss(amount, currencyOf(instrument));
  return {
    ...finding,
    facts: finding.facts.toSpliced(
      1,
      0,
      `On what you paid, that realises ${told(realised)}, or ${told(realised.minus(fee))} after these fees.`,
    ),
  };
});

function verdictOn(ticket, context, step, view) {
  const { instrument, availableCash } = context;
  const cash = step.budget ?? availableCash;
  const isEnough = totalOf('buy', priceOrder(ticket, context)).lte(cash);
  const verdict = `${isEnough ? 'Yes' : 'No'}, ${step.budget ? '' : 'your '}${formatMoney(cash, currencyOf(instrument))} is ${isEnough ? '' : 'not '}enough.`;
  const finding = estimate(ticket, context, step, view);
  return { ...finding, facts: finding.facts.with(0, `${verdict} ${finding.facts[0]}`) };
}

export const affordableOf = withTicket((unsized, context, step, view) => {
  const { instrument, expectedPrice } = context;
  const ticket = { ...unsized, side: 'buy' };
  const asked = askedQty(step, instrument);
  if (asked && !/how many|fraction/.test(step.text))
    return verdictOn({ ...ticket, qty: asked }, context, step, view);

  const cash = step.budget ?? context.availableCash;
  const most = (field) =>
    portionOf(ticket, field, '1', { ...context, availableCash: cash })?.[field];
  const whole = most('qty');
  const amount = isFractionable(instrument) && (step.budget ?? most('notionalUsd'));
  if (!whole && !amount)
    return verdictOn({ ...ticket, qty: String(instrument.lotSize) }, context, step, view);

  const sized = { ...ticket, ...(amount ? { notionalUsd: amount } : { qty: whole }) };
  const { qty } = priceOrder(sized, context);
  const fees = amount && step.budget ? 'with the fee on top' : 'with fees paid';
  const inWholeShares =
    amount && whole && whole !== qty
      ? `, or ${formatCount(whole, 'whole share')} fees included`
      : '';
  const lead = `${step.budget ? '' : 'Your '}${formatMoney(cash, currencyOf(instrument))} buys ${sizeTold(instrument, qty)} at ${formatPrice(expectedPrice)} ${fees}${inWholeShares}.`;
  const finding = estimate(sized, context, step, view);
  return { ...finding, facts: [lead, ...finding.facts] };
});
