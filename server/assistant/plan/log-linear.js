/**
 * Adds a `probability` to each `{features}` candidate, and sorts by it, highest first. It is a softmax
 * over weighted features. An implicit "none of these" candidate scores 0, so that the least bad
 * candidate does not normalise to certainty.
 */
export function rankCandidates(candidates, weights) {
  const scores = candidates.map(({ features }) =>
    Math.exp(
      Object.entries(features).reduce(
        (sum, [name, value]) => sum + weights[name] * value,
        weights.bias,
      ),
    ),
  );
  const total = scores.reduce((sum, score) => sum + score, 1);
  return candidates
    .map((candidate, index) => ({ ...candidate, probability: scores[index] / total }))
    .sort((a, b) => b.probability - a.probability);
}
