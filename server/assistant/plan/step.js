// A step names a tool and all that it needs: `{intent, symbols, text, …slots}`.
import { currencyOf } from '@aliquot/core/instruments';
import { isContinuation, isElliptical, isFollowUp, isSameTopic } from './follow-up.js';

const MOST_INSTRUMENTS = 6;
const MOST_OFFERS = 3;

const PRONOUN =
  /\b(it|its|they|them|their|those|these|this(?! (week|month|quarter|year|morning|app|account))|that (one|stock|company|trade|order)|the (stock|company|shares)|both|either|here$)\b/;
const WHOLE_ACCOUNT =
  /\b(portfolio|account|overall|total|altogether|all(?! in)|everything|holdings|stocks|positions|market|markets|watchlist|orders)\b/;
const COMPARISON = /\b(compared?|versus|against|than|beat|outperform\w*)\b/;
const COMPARISON_WITH_STOCK = /\b(compared? (to|with)|versus|against|than) STOCK/;
const SIZES = ['qty', 'lots', 'money', 'number'];
const TIMES = ['period', 'dates'];
// With no instrument named, these are about the one in view. The rest are about the whole account.
const FOLLOW_THE_PAGE = ['news', 'advice', 'forecast', 'trade_request', 'tick_size', 'scenario'];
const MARKET_LEVEL_INTENTS = ['hours', 'holidays', 'currency_exposure'];
const NAME_PLACE = String.raw`(^|\b(of|on|for|about|in|is|does|did|has|buy|sell|own|my|and) )`;

/** One company's listings in two markets are told apart by the rest of the question. */
function narrowed({ symbols }, { slots }, { inView, instrumentOf }) {
  const tests = [
    (each) => !each.delisted,
    (each) => slots.markets?.includes(each.market),
    (each) => [slots.money?.currency, ...(slots.currencies ?? [])].includes(currencyOf(each)),
    (each) => slots.lots && each.lotSize > 1,
    (each) => slots.strike && each.market === 'US',
    (each) => inView.includes(each.symbol),
  ];
  const fitting = tests.reduce((left, test) => {
    const passing = left.filter(test);
    return passing.length > 0 ? passing : left;
  }, symbols.map(instrumentOf));
  return fitting.map(({ symbol }) => symbol);
}

function inheritedSymbols(intent, reading, named, { inView, topic }) {
  const { text, masked, slots } = reading;
  if (!intent.instrument) return [];
  const refersBack = PRONOUN.test(text);
  if (named.length > 0) {
    const isAgainst = COMPARISON.test(text) && (refersBack || COMPARISON_WITH_STOCK.test(text));
    return named.length === 1 && (intent.id === 'compare' || isAgainst) ? inView.slice(0, 1) : [];
  }
  if (isElliptical(reading) && !slots.markets) return inView;
  if (intent.instrument === 'needed' && !intent.without) return inView;
  if (refersBack) return inView;
  const isWider = WHOLE_ACCOUNT.test(masked) || slots.markets;
  if (intent.instrument === 'needed') return isWider && intent.id !== 'trade_cost' ? [] : inView;
  const continuesTopic =
    topic && isFollowUp(reading) && (isContinuation(reading) || isSameTopic(intent, topic));
  return (FOLLOW_THE_PAGE.includes(intent.id) || continuesTopic) && !isWider ? inView : [];
}

/** What a follow-up keeps of the question before. A new size or time replaces the old in any form. */
function inheritedSlots(intent, reading, topic) {
  const refersToParent = /\b(same|(compare|versus|against) (that|it)|(that|it) compare)\b/.test(
    reading.text,
  );
  const continues =
    isElliptical(reading) ||
    isContinuation(reading) ||
    reading.mentions.length === 0 ||
    refersToParent;
  if (!isSameTopic(intent, topic) || !continues) return {};
  const { intent: _, family, symbols, text, ...kept } = topic;
  for (const group of [SIZES, TIMES]) {
    if (group.some((name) => name in reading.slots)) group.forEach((name) => delete kept[name]);
  }
  if (/\b(call|put)s?\b/.test(reading.text)) delete kept.right;
  if (!isElliptical(reading))
    return intent.instrument && intent.id !== 'quote' ? kept : { markets: kept.markets };

  // "And 50?" counts whatever the question before counted.
  const { number } = reading.slots;
  const counted =
    number && ['strike', 'lots', 'qty', 'money', 'percent', 'price'].find((name) => topic[name]);
  if (counted) kept[counted] = counted === 'money' ? { ...topic.money, amount: number } : number;
  return { ...kept, text };
}

const unsure = (reason, more) => ({ intent: 'unsure', symbols: [], reason, ...more });

function offersOf(intents, [symbol]) {
  const offers = intents
    .map(({ offer }) => offer)
    .filter((offer) => symbol || !offer.includes('STOCK'));
  return offers.slice(0, MOST_OFFERS).map((offer) => offer.replace('STOCK', symbol));
}

/** The name that stops a step from being answered, since it may be an instrument that is not listed. */
function unknownNameOf(intent, reading, inherited) {
  const unlisted = reading.mentions.filter(({ symbols }) => symbols.length === 0);
  const matters = intent.instrument || intent.with;
  // In "I am in Boston. Is the US market open?" the subject is the market.
  const { markets, currencies } = reading.slots;
  if (MARKET_LEVEL_INTENTS.includes(intent.id) && (markets || currencies)) return undefined;
  const blocking = unlisted.find(({ isCertain }) => isCertain || matters);
  if (blocking || inherited.length === 0 || PRONOUN.test(reading.text)) return blocking?.raw;
  return reading.strangeWords.find(
    (word) =>
      /^\p{L}+$/u.test(word) && new RegExp(`${NAME_PLACE}${word}( |$)`).test(reading.masked),
  );
}

function explaining({ explainers, mentions, text }, { inView }) {
  if (explainers.ids.length > 0) {
    const symbols = mentions.flatMap((mention) => mention.symbols.slice(0, 1));
    return { intent: 'explain', symbols, text, explainers: explainers.ids, inView };
  }
  const name = mentions.find(({ symbols }) => symbols.length === 0)?.raw;
  return unsure(name ? 'unknown_name' : 'no_explainer', { name, explainers: explainers.nearest });
}

/** Joins a clause, its chosen intent and what it inherits into a step. */
export function stepOf(reading, choice, situation) {
  const { intents, topic, instrumentOf } = situation;
  const candidates = reading.mentions.map((mention) => narrowed(mention, reading, situation));
  const named = [...new Set(candidates.flat())];
  const inherited = inheritedSymbols(choice.intent, reading, named, situation);
  const symbols = [...new Set([...inherited, ...named])].slice(0, MOST_INSTRUMENTS);

  if (!choice.isSure) {
    const offers = offersOf(choice.others, [...named, ...situation.inView]);
    const { ids, nearest = ids } = reading.explainers;
    return unsure('several_readings', {
      offers,
      explainers: choice.intent.family === 'explaining' ? nearest : ids,
    });
  }
  if (choice.intent.family === 'explaining') return explaining(reading, situation);

  const redirect = symbols.length > 0 ? choice.intent.with : choice.intent.without;
  const intent = intents.get(redirect) ?? choice.intent;
  const slots = { text: reading.text, ...inheritedSlots(intent, reading, topic), ...reading.slots };
  const step = { intent: intent.id, family: intent.family, symbols, ...slots };
  const name = unknownNameOf(choice.intent, reading, inherited);
  if (['declined', 'unsure'].includes(intent.family) || intent.id === 'trade_request') {
    return name ? { ...step, symbols: named, name } : step;
  }
  if (name)
    return unsure('unknown_name', {
      name,
      pending: { ...step, intent: choice.intent.id, symbols: [] },
    });

  const firstWordOf = (symbol) => instrumentOf(symbol).name.split(' ')[0].toLowerCase();
  const isDualListed = ([one, other, ...rest]) =>
    rest.length === 0 &&
    firstWordOf(one) === firstWordOf(other) &&
    instrumentOf(one).type === 'stock';
  const unclear = candidates.findIndex((each) => each.length > 1 && !isDualListed(each));
  if (unclear >= 0) {
    const { raw } = reading.mentions[unclear];
    const choices = candidates[unclear].slice(0, MOST_OFFERS);
    const offers = choices.map((symbol) =>
      reading.typed.includes(raw)
        ? reading.typed.replace(raw, symbol)
        : offersOf([intent], [symbol])[0],
    );
    return unsure('several_instruments', { name: raw, choices, offers });
  }
  if (intent.instrument === 'needed' && symbols.length === 0 && intent.id !== 'option_payoff') {
    const isGeneral =
      reading.explainers.isWhole && !PRONOUN.test(reading.text) && intent.family !== 'price';
    return isGeneral ? explaining(reading, situation) : unsure('no_instrument', { pending: step });
  }
  return intent.id === 'order_story' ? { ...step, inView: situation.inView } : step;
}
