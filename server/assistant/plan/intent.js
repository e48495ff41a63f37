// Weighs the classifier's odds against what is known beside the words: the page and the last topic.

const SURE_ENOUGH = 0.4;
// Declining a fair question costs less than answering a request for advice.
const DECLINE_FROM = 0.35;
const WORTH_OFFERING = 0.04;

const MASK = /\b[A-Z]+\b/;
const LINKING =
  /\b([A-Z]+|and|what|how|about|then|now|for|of|the|same|thing|question|but|instead|also|too|again|with|in|on|at|over|since|to|do|one|is|it|that|if|i|mean|meant|no|not|make|try|shares?|stocks?|market|lots?|only|as|well|there|daily|weekly|monthly|a|side)\b/g;

const EXPLAINING = ['explain', 'how_to'];

/** "And Apple?", "what about last year": new details for the question before. */
export const isElliptical = ({ masked }) =>
  MASK.test(masked) &&
  masked.replace(LINKING, '').trim() === '' &&
  !/^(and )?(what|how) is (the )?(STOCK|MARKET|MONEY)|CURRENCY.*CURRENCY|MONEY.*CURRENCY/.test(
    masked,
  );

function priorOf(intent, reading, { hasInstrument, topic }) {
  if (EXPLAINING.includes(intent.id)) return reading.explainers.ids.length > 0 ? 1.2 : 0.4;
  const isHypothetical = intent.id === 'option_payoff' && reading.slots.strike;
  const lacksInstrument = intent.instrument === 'needed' && !hasInstrument && !isHypothetical;
  if (lacksInstrument && !intent.without) return 0.3;
  const last =
    topic && (intent.id === topic.intent || (intent.family && intent.family === topic.family));
  return last && reading.masked.split(' ').length <= 6 ? 2 : 1;
}

function ranked(intents, reading, situation) {
  const weighed = reading.odds.map(({ label, odds }) => {
    const intent = intents.get(label);
    return { intent, odds: odds * (odds > 0.005 ? priorOf(intent, reading, situation) : 1) };
  });
  const total = weighed.reduce((sum, { odds }) => sum + odds, 0);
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

/** What needs no classifier, or null. */
function evidentIntent(reading, { topic }) {
  if (reading.masked === '') return 'greeting';
  if (topic && isElliptical(reading)) return topic.intent;
  if (topic && /^(and |but )?why( is that| is it| though| not| like that)?$/.test(reading.masked)) {
    return WHY_AFTER[topic.family] ?? topic.intent;
  }
  const isGeneral = !/STOCK|TODAY|DATE|FUTURE|\bits\b/.test(reading.masked);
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
