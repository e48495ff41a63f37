const ASKING =
  "(?:what|wat|how|hw|when|why|where|which|who|is|are|am|was|do|does|did|has|have|can|could|should|will|would|any|show|tell|give|list|explain|compare)(?:'?s)?";

const SENTENCE_END =
  /(?<=[?!;])\s*|(?<!\b(?:vs|inc|co|corp|ltd|st|mr|u\.s|e\.g|i\.e|[a-z]))\.+\s+|\n+/i;
const NEXT_QUESTION = new RegExp(
  String.raw`(?:,?\s+(?:and|n|&|plus|also|then|but)(?: also| then)?,?|,|\s[-–—])\s+(?=${ASKING}\b)`,
  'i',
);
const CONJUNCTION = /,?\s+(?:and also|as well as|and|plus|also|&|\+)\s+|,\s+/gi;
const MOST_CLAUSES = 8;

/** A question's sentences, parted again wherever another question begins. */
export const clausesOf = (question) =>
  question
    .split(SENTENCE_END)
    .flatMap((sentence) => sentence.split(NEXT_QUESTION))
    .filter((clause) => /[\p{L}\p{N}]/u.test(clause))
    .slice(-MOST_CLAUSES);

/** Each way to cut a clause in two at an "and", which may or may not join two requests. */
export const halvesOf = (clause) =>
  [...clause.matchAll(CONJUNCTION)]
    .slice(0, MOST_CLAUSES)
    .map(({ 0: joint, index }) => [clause.slice(0, index), clause.slice(index + joint.length)]);

const OPENS_QUESTION = new RegExp(`^(?:(?:and|also|but|then|now) )*(?!when i\\b)${ASKING}\\b`);
const TELLS =
  /^(?:(?:and|but) )*(?:i|we|my \w+ (?:says?|said|told|keeps)|if|when|suppose|say|assume|it|that|someone|everyone|people|been|saw|heard|thinking|looking|new)\b/;
const MOST_TERSE_WORDS = 6;

/** Whether a clause that has been read is put as a question. */
export const isQuestion = ({ typed, text }) => OPENS_QUESTION.test(text) || typed.endsWith('?');

/** "Apple's P/E" asks as surely as a question does, where a longer statement only sets the scene. */
export const isTerseRequest = ({ text }) =>
  !TELLS.test(text) && text.split(' ').length <= MOST_TERSE_WORDS;

export const joinsRequests = (question) => /\b(and|n|also|plus|then)\b|[&+;\n]/i.test(question);
