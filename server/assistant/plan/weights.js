// The weights are maximum-likelihood coefficients, fitted on the `open` questions in bench/questions,
// some of them asked again after an unrelated question. A candidate counted as correct if its answer
// passed that question's label.

export const INTENT_WEIGHTS = {
  bias: 4.04,
  logProbability: 1.18,
  sign: 0.4,
  missingNeed: -1.53,
  unseenShare: -2.69,
  explaining: -7.81,
  explainerProbability: 8.47,
  explainerIsBareTerm: -0.11,
  explainerWithInstrument: -0.85,
  explainerWithOwner: 0.67,
  declined: -0.12,
  unsure: -0.11,
  refusalSign: 1.16,
  missingInstrument: -2.71,
  redirectedForInstrument: -2.03,
  expectedInstrument: 0.58,
  unexpectedInstrument: -1.75,
  continuesTopic: 2.94,
};

export const EXPLAINER_WEIGHTS = {
  bias: -5.36,
  logProbability: 0.47,
  isWholeTerm: 0.63,
  coverage: 2.85,
  keywordScore: 2.26,
  hasUnknownQualifier: -1.3,
  termRarity: 1.1,
  similarity: 1.71,
  kindShare: 1.46,
};

/** The minimum probability for each decision. */
export const THRESHOLDS = {
  answer: 0.42,
  explain: 0.5,
  decline: 0.3,
  // For a sentence, or one side of an "and", to count as a request of its own.
  clause: 0.7,
  conjunct: 0.75,
  explainer: 0.4,
  contrastedTerm: 0.5,
  bareTerm: 0.8,
};
