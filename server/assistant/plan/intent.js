import { SEEKS_ADVICE, SEEKS_FORECAST } from '../language/cues.js';
import { BACK_REFERENCE, isContinuation, isElliptical } from './follow-up.js';
import { rankIntents } from './intent-ranking.js';
import { redirectIntent } from './redirects.js';
import { THRESHOLDS } from './weights.js';

const MIN_PROBABILITY_TO_OFFER = 0.04;

const WHY_AFTER = {
  price: 'why_move',
  story: 'why_move',
  totals: 'pnl_drivers',
  orders: 'order_story',
  market: 'market_summary',
};

/** Returns the id of an intent that rules alone determine, or null. */
function findRuleBasedIntent(reading, { topic, followsExplainer }) {
  if (reading.masked === '') return 'greeting';
  if (topic && isElliptical(reading)) return topic.intent;
  if (followsExplainer && isElliptical(reading) && reading.mentions.length === 0) return 'explain';
  if (topic && /^(and |but )?why( is that| is it| though| not| like that)?$/.test(reading.masked)) {
    return WHY_AFTER[topic.family] ?? topic.intent;
  }
  if (SEEKS_ADVICE.test(reading.masked)) {
    const isLikely = ({ label, odds }) =>
      ['tax', 'legal'].includes(label) && odds >= THRESHOLDS.decline;
    return reading.odds.find(isLikely)?.label ?? 'advice';
  }
  if (
    /^(buy|sell|hold|keep|cut loss|take profit)( STOCK| it| now| more)*$/.test(reading.masked) &&
    /(\?|or not|anot)$/.test(reading.typed)
  )
    return 'advice';
  if (SEEKS_FORECAST.test(reading.masked)) return 'forecast';
  const continuesExplainer =
    followsExplainer && isContinuation(reading) && BACK_REFERENCE.test(reading.masked);
  if (continuesExplainer && !/STOCK|\b(my|mine)\b/.test(reading.masked)) return 'explain';
  const isGeneral = !/TODAY|DATE|FUTURE|\bits\b/.test(reading.masked);
  return isGeneral && reading.explainers.isDefinition ? 'explain' : null;
}

/**
 * Gives the likeliest `intent`, its `confidence`, whether that `isSure` enough to answer, and the
 * `others` worth offering. Intents of one family give much the same facts, so their odds add up.
 */
export function chooseIntent(intents, reading, situation) {
  const ruleBasedId = findRuleBasedIntent(reading, situation);
  if (ruleBasedId)
    return { intent: intents.get(ruleBasedId), confidence: 1, isSure: true, others: [] };

  const ranking = rankIntents(intents, reading, situation);
  const getFamily = ({ intent }) => intent.family ?? intent.id;
  const sumProbability = (family) =>
    ranking
      .filter((entry) => getFamily(entry) === family)
      .reduce((sum, { probability }) => sum + probability, 0);
  const [likeliestFamily] = ranking
    .slice(0, 3)
    .map(getFamily)
    .sort((a, b) => sumProbability(b) - sumProbability(a));
  // Declining a fair question costs less than answering a request for advice.
  const isDeclined = sumProbability('declined') >= THRESHOLDS.decline;
  const family = isDeclined ? 'declined' : likeliestFamily;
  const confidence = sumProbability(family);
  const thresholds = { declined: THRESHOLDS.decline, explaining: THRESHOLDS.explain };
  const { intent } = ranking.find((entry) => getFamily(entry) === family);
  return {
    intent: intents.get(redirectIntent(intent.id, reading.masked)),
    confidence,
    isSure: confidence >= (thresholds[family] ?? THRESHOLDS.answer),
    others: ranking
      .filter(({ intent, probability }) => intent.offer && probability >= MIN_PROBABILITY_TO_OFFER)
      .map(({ intent }) => intent),
  };
}
