// Weighs the classifier's odds against what is known beside the words: the page and the last topic.
import { SEEKS_ADVICE, SEEKS_FORECAST } from '../language/cues.js';

const SURE_ENOUGH = 0.4;
// Declining a fair question costs less than answering a request for advice.
const DECLINE_FROM = 0.35;
const WORTH_OFFERING = 0.04;

const SIGN = { floor: 0.1, factor: 3.5 };
const LACKING_NEED = 0.03;
const UNMET_WORD = { open: 0.75, closed: 0.35 };
// When the evidence is against every intent, the least bad must not become certain.
const ODDS_OF_NONE = 0.02;

const MASK = /\b[A-Z]+\b/;
const LINKING =
  /\b([A-Z]+|and|what|how|about|then|now|for|of|the|same|thing|question|screen|search|list|but|instead|also|too|again|with|in|on|at|over|since|to|do|one|is|it|that|if|i|mean|meant|no|not|make|try|shares?|stocks?|market|lots?|only|as|well|there|daily|weekly|monthly|a|side|ok|okay)\b/g;

const PARTICULAR = /STOCK|TODAY|DATE|FUTURE|\b(its|their|my|here|this)\b|^is it \w+$/;
const AMONG_THEM = /^(and )?which (one|is|has|did)|\bof (them|those|these)\b/;
const OPEN_ENDED = ['declined', 'unsure'];

/** "And Apple?", "what about last year": new details for the question before. */
export const isElliptical = ({ masked }) =>
  MASK.test(masked) &&
  masked.replace(LINKING, '').trim() === '' &&
  !/^(and )?(what|how) is (the )?(STOCK|MARKET|MONEY)|CURRENCY.*CURRENCY|MONEY.*CURRENCY/.test(
    masked,
  );

function explainingPrior({ explainers, masked }) {
  if (explainers.ids.length === 0) return 0.2;
  if (/STOCK|\bits\b|^what is their\b/.test(masked)) return 0.5;
  return explainers.isWhole && !PARTICULAR.test(masked) ? 2 : 0.8;
}

/** How well an intent fits the instruments in view and the question before. */
function priorOf(intent, reading, { hasInstrument, topic }) {
  if (intent.family === 'explaining') return explainingPrior(reading);
  const isHypothetical = intent.id === 'option_payoff' && reading.slots.strike;
  const lacksInstrument = intent.instrument === 'needed' && !hasInstrument && !isHypothetical;
  if (lacksInstrument && !intent.without) return 0.25;
  const takesInstrument = intent.instrument || intent.with || OPEN_ENDED.includes(intent.family);
  if (!takesInstrument && reading.mentions.some(({ symbols }) => symbols.length > 0)) return 0.25;
  const isAmongHoldings =
    ['holdings', 'totals'].includes(topic?.family) && AMONG_THEM.test(reading.masked);
  if (isAmongHoldings) return ['holdings', 'totals'].includes(intent.family) ? 10 : 0.3;
  const last =
    topic && (intent.id === topic.intent || (intent.family && intent.family === topic.family));
  return last && reading.masked.split(' ').length <= 6 ? 1.5 : 1;
}

function hasSign({ id, signs }, { masked, meanings, strangeWords, explainers }) {
  if (id === 'explain') return explainers.isTerm && !PARTICULAR.test(masked);
  // A short question that turns on a word in no example is most likely about something we lack.
  const isStrange = id === 'unsupported' && strangeWords.length * 2 > meanings.length;
  return (isStrange && !explainers.isWhole) || signs?.test(masked);
}

/** The classifier's odds, weighed by an intent's evidence and by the words that it has never met. */
function evidenceFor(intent, odds, reading) {
  const { masked, meanings } = reading;
  const signed = hasSign(intent, reading) ? (odds + SIGN.floor) * SIGN.factor : odds;
  const unmet = meanings.filter((each) => !each.some((name) => intent.meanings.has(name))).length;
  const isOpen = OPEN_ENDED.includes(intent.family) || intent.family === 'story';
  const doubt = (isOpen ? UNMET_WORD.open : UNMET_WORD.closed) ** Math.min(unmet, 2);
  return signed * doubt * (intent.needs?.test(masked) === false ? LACKING_NEED : 1);
}

function ranked(intents, reading, situation) {
  const weighed = reading.odds.map(({ label, odds }) => {
    const intent = intents.get(label);
    return {
      intent,
      odds: evidenceFor(intent, odds, reading) * priorOf(intent, reading, situation),
    };
  });
  const total = weighed.reduce((sum, { odds }) => sum + odds, ODDS_OF_NONE);
  return weighed
    .map(({ intent, odds }) => ({ intent, odds: odds / total }))
    .sort((a, b) => b.odds - a.odds);
}

const WHY_AFTER = {
  price: 'why_move',
  story: 'why_move',
  totals: 'pnl_drivers',
  orders: 'order_story',
  market: 'market_summary',
};

function getAdviceIntent(maskedText) {
  if (/\btax/.test(maskedText)) return 'tax';
  return /\b(legal|law|sue|creditor)/.test(maskedText) ? 'legal' : 'advice';
}

/** What needs no classifier, or null. */
function evidentIntent(reading, { topic }) {
  if (reading.masked === '') return 'greeting';
  if (topic && isElliptical(reading)) return topic.intent;
  if (topic && /^(and |but )?why( is that| is it| though| not| like that)?$/.test(reading.masked)) {
    return WHY_AFTER[topic.family] ?? topic.intent;
  }
  if (SEEKS_ADVICE.test(reading.masked)) return getAdviceIntent(reading.masked);
  if (
    /^(buy|sell|hold|keep)( STOCK| it| now| more)*$/.test(reading.masked) &&
    reading.typed.endsWith('?')
  )
    return 'advice';
  if (SEEKS_FORECAST.test(reading.masked)) return 'forecast';
  const isGeneral = !/TODAY|DATE|FUTURE|\bits\b/.test(reading.masked);
  return isGeneral && reading.explainers.isDefinition ? 'explain' : null;
}

/**
 * Gives the likeliest `intent`, its `confidence`, whether that `isSure` enough to answer, and the
 * `others` worth offering. Intents of one family give much the same facts, so their odds add up.
 */
export function chooseIntent(intents, reading, situation) {
  const evident = evidentIntent(reading, situation);
  if (evident) return { intent: intents.get(evident), confidence: 1, isSure: true, others: [] };

  const all = ranked(intents, reading, situation);
  const familyOf = ({ intent }) => intent.family ?? intent.id;
  const oddsOf = (family) =>
    all.filter((each) => familyOf(each) === family).reduce((sum, { odds }) => sum + odds, 0);
  const [likeliest] = all
    .slice(0, 3)
    .map(familyOf)
    .sort((a, b) => oddsOf(b) - oddsOf(a));
  const family = oddsOf('declined') >= DECLINE_FROM ? 'declined' : likeliest;
  const confidence = oddsOf(family);
  return {
    intent: all.find((each) => familyOf(each) === family).intent,
    confidence,
    isSure: family === 'declined' ? confidence >= DECLINE_FROM / 2 : confidence >= SURE_ENOUGH,
    others: all
      .filter(({ intent, odds }) => intent.offer && odds >= WORTH_OFFERING)
      .map(({ intent }) => intent),
  };
}
