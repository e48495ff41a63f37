import { formatDate } from '@aliquot/core/dates';
import { dec } from '@aliquot/core/decimal';
import { isOption } from '@aliquot/core/instruments';
import { optionSymbol } from '@aliquot/core/symbols';
import { daysOf, isWithin } from '../../language/periods.js';
import { noData, openScreen } from '../findings.js';

export const rightOf = ({ right, text }) =>
  right ?? text.match(/\bcall(?=s?\b)|(?<!\b(?:i|to|had|and) |^)\bput(?=s?\b)(?! in)/)?.[0];

export const namesContract = (step) => Boolean(step.strike ?? rightOf(step));

export const openChain = (symbol) =>
  openScreen('Open the options chain', 'OptionChain', { symbol });

async function heldContracts({ symbols: [symbol] }, view) {
  const { positions = [] } = (await view.account?.summary()) ?? {};
  return positions
    .map((position) => view.instrumentOf(position.symbol))
    .filter((each) => isOption(each) && (!symbol || each.underlying === symbol));
}

async function listedContracts(step, view) {
  const [[underlying], right, { strike }] = [step.symbols, rightOf(step), step];
  if (!underlying || !right || !strike) return [];
  const { expiries } = await view.chainOf(underlying);
  return expiries.flatMap(
    ({ date }) =>
      view.instrumentOf(optionSymbol({ underlying, expiry: date, right, strike })) ?? [],
  );
}

/** The contract that a step describes: one that is held, or else the nearest to expire. */
export async function contractOf(step, view) {
  const named = step.symbols.map(view.instrumentOf).find(isOption);
  if (named) return named;
  const asked = daysOf(step, view.today('US'), 'coming');
  const days =
    asked?.label === 'today' || /\bi bought\b.*\b(last|ago|yesterday)\b/.test(step.text)
      ? null
      : (asked?.coming ?? asked);
  const right = rightOf(step);
  const fits = (each) =>
    (!right || each.right === right) &&
    (!step.strike || dec(step.strike).eq(each.strike)) &&
    (!days || isWithin(days, each.expiry));
  const isOwn = !step.strike || /\bmy\b/.test(step.text);
  return [
    ...(isOwn ? await heldContracts(step, view) : []),
    ...(await listedContracts(step, view)),
  ].find(fits);
}

export async function noSuchContract({ symbols: [symbol] }, view) {
  const { expiry, strikes = [] } = symbol ? await view.chainOf(symbol) : {};
  const middle = strikes[Math.floor(strikes.length / 2)];
  return noData(
    'I could not find that option. Give its stock, expiry, strike, and whether it is a call or a put.',
    middle && {
      actions: [openChain(symbol)],
      followUps: [
        `What is the break-even of the ${symbol} ${formatDate(expiry)} ${middle.strike} ${middle.call ? 'call' : 'put'}?`,
      ],
    },
  );
}

/** Lets a tool about an instrument take "the AAPL 200 call" for that contract. */
export const orContract = (tool) => async (step, view) => {
  if (!namesContract(step)) return tool(step, view);
  const contract = await contractOf(step, view);
  if (!contract) return noSuchContract(step, view);
  const { dates, period, ...timeless } = step;
  return tool({ ...timeless, symbols: [contract.symbol], price: step.premium ?? step.price }, view);
};
