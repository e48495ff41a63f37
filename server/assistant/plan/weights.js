// The weights are maximum-likelihood coefficients, fitted on 1,900 of the `open` questions in
// bench/questions. A candidate counted as correct if its answer passed that question's label.

export const INTENT_WEIGHTS = {
  bias: 4.14,
  logProbability: 1.24,
  sign: 0.36,
  missingNeed: -1.13,
  unseenShare: -3.06,
  explaining: -6.39,
  explainerProbability: 6.9,
  explainerIsBareTerm: -0.39,
  explainerWithInstrument: -0.86,
  explainerWithOwner: 0.62,
  declined: 0.42,
  unsure: 0.15,
  refusalSign: 1.09,
  missingInstrument: -1.91,
  redirectedForInstrument: -1.45,
  expectedInstrument: 1.16,
  unexpectedInstrument: -1.6,
  continuesTopic: 4.53,
};

export const EXPLAINER_WEIGHTS = {
  bias: -3.98,
  logProbability: 0.63,
  isWholeTerm: 1.23,
  coverage: 1.26,
  keywordScore: 2.22,
  hasUnknownQualifier: -1.28,
  termRarity: 0.79,
  similarity: 1.54,
  kindShare: 0.99,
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
