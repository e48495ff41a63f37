// Reranks the classifier's intents by keyword evidence, the page and the previous question.
import { isFollowUp, isSameTopic } from './follow-up.js';
import { rankCandidates } from './log-linear.js';
import { INTENT_WEIGHTS } from './weights.js';

const SPECIFIC = /STOCK|TODAY|DATE|FUTURE|\b(its|they|their|my|here|this)\b|^is it \w+$/;
const ABOUT_OWNER = /\b(my|mine|i (have|paid|bought|sold|own|hold)|(did|have) i)\b/;
const AMONG_THEM = /^(and )?which (one|is|has|did)|\bof (them|those|these)\b/;
const PORTFOLIO_FAMILIES = ['holdings', 'totals'];
// Lets keyword evidence recover an intent that the classifier has all but ruled out.
const PROBABILITY_FLOOR = 0.0005;

const namesListedInstrument = ({ mentions }) =>
  mentions.some(({ symbols, words }) => symbols.length > 0 && !words);

function extractExplainerFeatures({ id }, reading) {
  const { explainers, masked } = reading;
  return {
    explaining: 1,
    explainerProbability: explainers.probability,
    explainerIsBareTerm: Boolean(explainers.isTerm) && !SPECIFIC.test(masked),
    explainerWithInstrument:
      namesListedInstrument(reading) || /\bits\b|^what is their\b/.test(masked),
    explainerWithOwner: id === 'explain' && ABOUT_OWNER.test(masked),
  };
}

function extractRefusalFeatures({ family, signs }, { masked }) {
  return { [family]: 1, refusalSign: Boolean(signs?.test(masked)) };
}

function extractToolFeatures(intent, { slots, mentions }, { hasInstrument }) {
  const isHypothetical = intent.id === 'option_payoff' && Boolean(slots.strike);
  const needsInstrument = intent.instrument === 'needed' && !isHypothetical;
  const namesInstrument = mentions.some(({ symbols }) => symbols.length > 0);
  return {
    missingInstrument: needsInstrument && !hasInstrument && !intent.without,
    redirectedForInstrument: needsInstrument && !hasInstrument && Boolean(intent.without),
    expectedInstrument: namesInstrument && Boolean(intent.instrument),
    unexpectedInstrument: namesInstrument && !intent.instrument && !intent.with,
  };
}

const FAMILY_EXTRACTORS = {
  explaining: extractExplainerFeatures,
  declined: extractRefusalFeatures,
  unsure: extractRefusalFeatures,
};

function extractTopicFeatures(intent, reading, { topic, followsExplainer }) {
  const { family } = intent;
  const isAmongHoldings =
    PORTFOLIO_FAMILIES.includes(topic?.family) && AMONG_THEM.test(reading.masked);
  if (isAmongHoldings) return { continuesTopic: PORTFOLIO_FAMILIES.includes(family) };
  if (!(topic || followsExplainer) || !isFollowUp(reading)) return {};
  if (followsExplainer) return { continuesTopic: family === 'explaining' };
  return { continuesTopic: isSameTopic(intent, topic) };
}

function extractKeywordFeatures({ signs, needs, meanings: seenMeanings }, { masked, meanings }) {
  const unseen = meanings.filter((senses) => !senses.some((sense) => seenMeanings.has(sense)));
  return {
    sign: Boolean(signs?.test(masked)),
    missingNeed: needs?.test(masked) === false,
    unseenShare: unseen.length / (meanings.length || 1),
  };
}

/** Returns `[{intent, features, probability}]`, most probable first. */
export function rankIntents(intents, reading, situation) {
  const candidates = reading.odds.map(({ label, odds }) => {
    const intent = intents.get(label);
    const extractFamilyFeatures = FAMILY_EXTRACTORS[intent.family] ?? extractToolFeatures;
    const features = Object.assign(
      { logProbability: Math.log(odds + PROBABILITY_FLOOR) },
      extractKeywordFeatures(intent, reading),
      extractFamilyFeatures(intent, reading, situation),
      extractTopicFeatures(intent, reading, situation),
    );
    return { intent, features };
  });
  return rankCandidates(candidates, INTENT_WEIGHTS);
}
