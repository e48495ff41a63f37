import { checkAccess, checkTradable } from './checks/access.js';
import { checkChoices, checkFields, checkSizing } from './checks/combination.js';
import { checkCover } from './checks/cover.js';
import {
  checkGreyReach,
  checkHasPrice,
  checkHongKongBand,
  checkSelfCross,
  checkStop,
  checkTicks,
} from './checks/price.js';
import { checkAboveFilled, checkDisplayQty, checkQuantity, checkWorth } from './checks/quantity.js';
import { expectedPriceOf } from './prices.js';

// In order: each rule may assume that those before it hold.
const FORM_RULES = [
  checkTradable,
  checkAccess,
  checkSizing,
  checkAboveFilled,
  checkQuantity,
  checkChoices,
  checkFields,
  checkDisplayQty,
  checkTicks,
];
const MARKET_RULES = [
  checkHasPrice,
  checkHongKongBand,
  checkGreyReach,
  checkStop,
  checkCover,
  checkWorth,
  checkSelfCross,
];

function firstProblem(rules, ticket, context) {
  for (const rule of rules) {
    const found = rule(ticket, context);
    if (found) return found;
  }
  return null;
}

/**
 * The first rule that a ticket breaks, as `{code, field, message, suggestions}`, or null. Cash is
 * not checked here, since a short ticket can still be previewed.
 *
 * `ticket`: side, orderType, session, tif, qty or notionalUsd, limitPrice, stopPrice, displayQty.
 * An amendment adds its order's filledQty, filledValue and triggeredAt.
 *
 * `context`: instrument, quote, ticks, feeRules, today (in the market), hasEnded, mode,
 * optionsEnabled, holding (see `effectOf`) and the account's other workingOrders in the instrument.
 */
export function checkOrder(ticket, context) {
  const malformed = firstProblem(FORM_RULES, ticket, context);
  if (malformed) return malformed;
  const expectedPrice = context.expectedPrice ?? expectedPriceOf(ticket, context.quote);
  return firstProblem(MARKET_RULES, ticket, { ...context, expectedPrice });
}
