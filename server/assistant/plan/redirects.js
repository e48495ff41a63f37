// Neighbouring intents share most of their words, and one keyword tells them apart more reliably than
// the classifier does. The first rule that matches the masked question applies.

// prettier-ignore
const REDIRECTS = [
  { from: ['compare', 'screen'], to: 'key_figures', pattern: /(?=.*STOCK.*STOCK).*\b(pe|eps|cap|capitalisation|valuation)\b/ },
  { from: ['compare', 'screen'], to: 'dividends', pattern: /(?=.*STOCK.*STOCK).*\b(yield|dividend)/ },
  { from: ['option_payoff'], to: 'quote', pattern: /^(?!.*\b(my|breakeven)\b).*\b(bid|ask|quote)\b.*CONTRACT/ },
  { from: ['option_payoff'], to: 'position', pattern: /^(?!.*\b(if|expir\w+)\b).*\b(pnl|unrealised)\b.*\bmy\b/ },
  { from: ['trade_cost'], to: 'option_payoff', pattern: /(?=.*CONTRACT).*\bbreakeven\b/ },
  { from: ['open_orders'], to: 'trades', pattern: /^which .*\b(have|were|got) (executed|filled)\b/ },
  { from: ['trades'], to: 'position', pattern: /STOCK.*\bhow many .*\b(left|remain\w*)\b/ },
  { from: ['order_story'], to: 'open_orders', pattern: /^(list|show|display) .*\b(all|every)\b/ },
  { from: ['open_orders'], to: 'order_story', pattern: /\bmy order\b|\bdid i cancel\b/ },
  { from: ['quote'], to: 'why_move', pattern: /\b(behind|driving|brief on)\b/ },
  { from: ['compare'], to: 'performance', pattern: /^(STOCK )?PERIOD( performance)?$/ },
  { from: ['movers'], to: 'screen', pattern: /\b(biggest|largest|smallest) compan/ },
];

/** Returns the id of the intent that should handle a question classified as `intentId`. */
export function redirectIntent(intentId, maskedText) {
  const redirect = REDIRECTS.find(
    ({ from, pattern }) => from.includes(intentId) && pattern.test(maskedText),
  );
  return redirect?.to ?? intentId;
}
