const MASK = /\b[A-Z]+\b/;
const LINKING =
  /\b([A-Z]+|and|what|how|about|then|now|next|for|of|the|same|thing|question|screen|search|list|but|instead|also|too|again|with|in|on|at|over|since|to|do|one|ones|is|it|that|if|i|mean|meant|no|not|make|try|shares?|stocks?|market|lots?|only|as|well|there|daily|weekly|monthly|a|side|ok|okay)\b/g;
const CONTINUATION =
  /^(and|then|only|ok|okay|now|but|also|same|what about|how about|what if)\b|\b(then|instead|as well)$/;
const NEW_SUBJECT = /^(my|portfolio|account|what (is|are))\b|\bversus\b/;
const MAX_FRAGMENT_WORDS = 4;
// With more keywords than this, a pronoun most likely refers to one of them.
const MAX_FOLLOW_UP_KEYWORDS = 2;

export const BACK_REFERENCE = /\b(it|that|those|these|they|them|one|him|her)\b/;

/** "And Apple?", "what about last year": only new parameters for the previous question. */
export const isElliptical = ({ masked }) =>
  MASK.test(masked) &&
  masked.replace(LINKING, '').trim() === '' &&
  !/^(and )?(what|how) is (the )?(STOCK|MARKET|MONEY)|CURRENCY.*CURRENCY|MONEY.*CURRENCY/.test(
    masked,
  );

export const isContinuation = ({ masked }) => CONTINUATION.test(masked);

/** Whether a question probably depends on the previous one, rather than starting a new topic. */
export function isFollowUp({ masked, meanings }) {
  if (CONTINUATION.test(masked)) return true;
  if (masked.includes('STOCK') || meanings.length > MAX_FOLLOW_UP_KEYWORDS) return false;
  const isFragment = masked.split(' ').length <= MAX_FRAGMENT_WORDS && !NEW_SUBJECT.test(masked);
  return isFragment || BACK_REFERENCE.test(masked);
}

export const isSameTopic = ({ id, family }, topic) =>
  Boolean(topic) && (topic.intent === id || (Boolean(family) && family === topic.family));
