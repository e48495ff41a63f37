const LETTERS = String.raw`[\p{L}\p{N}]+`;
const JOINER = String.raw`[.:&'+]|(?<=\d),(?=\d{3}(?![\d]|\.hk))|(?<=\d)[/-](?=\d)`;
const TOKEN = new RegExp(
  String.raw`(?:(?:us|hk|sg?)?\$|\^)?${LETTERS}(?:(?:${JOINER})${LETTERS})*[%$]?|\$+|[%&@<>]`,
  'giu',
);
const LONGEST_PHRASE = 8;

function tokenOf(match) {
  const [raw] = match;
  const startsSentence = /(^|[.?!:"“])\s*$/.test(match.input.slice(0, match.index));
  // Capitals say nothing in a question that is typed wholly in them, or with one on every word.
  const hasCase = /(^|\s)\p{Ll}/u.test(match.input) || !match.input.includes(' ');
  return {
    raw,
    word: raw.toLowerCase(),
    isUpper: hasCase && /^[^\p{Ll}]*\p{Lu}[^\p{Ll}]*('s)?$/u.test(raw),
    isCapital: hasCase && !startsSentence && /^\p{Lu}/u.test(raw),
  };
}

/** The longest phrase of a table that begins at a token, as `{length, value}`. */
export function phraseAt(tokens, start, table) {
  let [phrase, found] = ['', undefined];
  tokens.slice(start, start + LONGEST_PHRASE).forEach(({ word }, index) => {
    phrase = index === 0 ? word : `${phrase} ${word}`;
    if (table.has(phrase)) found = { length: index + 1, value: table.get(phrase) };
  });
  return found;
}

/** Swaps each phrase of a table for the words that it gives. */
export function replacePhrases(tokens, table, isKept = () => false) {
  const replaced = [];
  for (let index = 0; index < tokens.length;) {
    const found = !isKept(tokens[index]) && phraseAt(tokens, index, table);
    replaced.push(...(found ? found.value.map((word) => ({ raw: word, word })) : [tokens[index]]));
    index += found ? found.length : 1;
  }
  return replaced;
}

function withoutPossessive(token) {
  if (!token.word.endsWith("'s")) return token;
  return { ...token, raw: token.raw.slice(0, -2), word: token.word.slice(0, -2), isOwner: true };
}

/** Text as `[{raw, word, isUpper, isCapital, isOwner}]`, with shorthand spelt out. */
export function tokenise(text, shorthand, isKept) {
  const plain = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[‘’`]/g, "'")
    .replace(/\$ (?=\d)/g, '$')
    .replace(/(?<=\d) %/g, '%')
    .replace(/(?<=^|[\s$])\.(?=\d)/g, '0.')
    .replace(/(?<=\p{L}{3})[.:](?!com\b)(?=\p{Ll}{3}|\p{Lu}\p{Ll})/gu, '. ');
  const tokens = [...plain.matchAll(TOKEN)].map(tokenOf);
  return replacePhrases(tokens, shorthand, isKept).map(withoutPossessive);
}

export const textOf = (tokens) => tokens.map(({ word }) => word).join(' ');
