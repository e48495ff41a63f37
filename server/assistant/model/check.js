// A model's draft is shown only if it says nothing that the facts do not.

const SYMBOL = /\b(?:\d{5}\.HK|[A-Z\d]{3,4}\.SI|[A-Z]{2,6}(?:\.[A-Z]|\d{6}[CP]\d{8})?)\b/g;
const CURRENCY = /^(USD|HKD|SGD)$/;
const MONTH = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';
const FIGURE = new RegExp(
  String.raw`(USD|HKD|SGD|HK\$|S\$|\p{Sc})? ?((?<![\w%])[-+−])?(\d[\d,]*(?:[.:]\d+)?)(?: ?(%|per ?cent\b|[KMBT]\b|(?:m|b|tr)illion|thousand|USD|HKD|SGD|(?:${MONTH})(?=[a-z]* \d{4})))?`,
  'giu',
);
const UNITS = {
  $: 'usd',
  hk$: 'hkd',
  s$: 'sgd',
  percent: '%',
  'per cent': '%',
  thousand: 'k',
  million: 'm',
  billion: 'b',
  trillion: 't',
};
const DIRECTION =
  /\b(?:(up|rose|rise[ns]?|rising|gain\w*|profit|higher|above|climb\w*|jump\w*|increas\w*|rall\w*|surg\w*|soar\w*)|down|fell|fall\w*|los[set]\w*|losing|lower|below|drop\w*|declin\w*|decreas\w*|slid\w*|slump\w*|plung\w*|sank)\b/gi;

// Each is allowed only where the facts use the very same words.
const FORBIDDEN = {
  'a link': /[a-z]+:\/\/|www\.|\w\.[a-z]{2,}\b|\]\(|<\/?[a-z]|@\w/g,
  advice:
    /\b(should|ought|recommend\w*|suggest\w*|advis\w*|consider\w*|must|(?:good|great|best|right|bad|strong|solid|safe) (?:time|buy|investment|entry|choice|opportunity|bet|pick)|worth (?:buying|selling|holding)|(?:under|over)valued|bargain|opportunit\w+|(?:buy|sell) (?:now|more|it|today)|(?<=^|[.!] )(?:buy|sell|hold|invest|avoid))\b/gi,
  'a forecast':
    /\b(will|won't|likely|expect\w*|predict\w*|forecast\w*|going to|poised|set to|target|could|might|may(?! \d{4})|guarantee\w*)\b/gi,
  'a cause': /\b(because|due to|caused|driven by|thanks to|as a result)\b/gi,
  'a figure in words':
    /\b(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundreds?|half|halved|doubled?|tripled?|twice)\b|[^\P{N}0-9]/giu,
};

const directionsIn = (text) => [...text.matchAll(DIRECTION)].map(([, isUp]) => (isUp ? 1 : -1));
const symbolsIn = (text) => (text.match(SYMBOL) ?? []).filter((word) => !CURRENCY.test(word));

function directionOf(sign, before, after) {
  if (sign) return sign === '+' ? 1 : -1;
  const [following] = directionsIn(
    after.match(
      /^\)? (above|below|higher|lower|gain|loss|rise|fall|drop|increase|decline)\b/,
    )?.[0] ?? '',
  );
  const nearby = before
    .split(/[.,;:] | and /)
    .at(-1)
    .split(' ')
    .slice(-6)
    .join(' ');
  return following ?? directionsIn(nearby).at(-1) ?? 0;
}

/** Each figure in a text: its value, its unit, which way it points and the last symbol before it. */
function figuresIn(text) {
  const plain = text.replace(SYMBOL, (symbol) => symbol.replace(/\d/g, '_'));
  return [...plain.matchAll(FIGURE)].map(
    ({ 0: whole, 1: prefix, 2: sign, 3: digits, 4: suffix, index }) => {
      const units = [prefix, suffix]
        .filter(Boolean)
        .map((unit) => UNITS[unit.toLowerCase()] ?? unit.toLowerCase());
      return {
        value: Number(digits.replaceAll(',', '').replace(':', '.')),
        currency: units.find((unit) => CURRENCY.test(unit.toUpperCase()) || /\p{Sc}/u.test(unit)),
        scale: units.find((unit) => !CURRENCY.test(unit.toUpperCase()) && !/\p{Sc}/u.test(unit)),
        direction: directionOf(sign, plain.slice(0, index), plain.slice(index + whole.length)),
        owner: symbolsIn(text.slice(0, index)).at(-1),
      };
    },
  );
}

/** Why a draft may not be shown, or null if it may. */
export function faultOf(draft, facts) {
  const isFromFacts = (words) => facts.toLowerCase().includes(words.toLowerCase());
  for (const [name, pattern] of Object.entries(FORBIDDEN)) {
    if (!(draft.match(pattern) ?? []).every(isFromFacts)) return name;
  }
  const symbols = new Set(symbolsIn(facts));
  if (!symbolsIn(draft).every((symbol) => symbols.has(symbol))) return 'another instrument';

  const [stated, known] = [draft, facts].map(figuresIn);
  for (const figure of stated) {
    const same = known.filter(
      ({ value, scale, currency }) =>
        value === figure.value &&
        scale === figure.scale &&
        (!figure.currency ||
          (currency ? currency === figure.currency : isFromFacts(figure.currency))),
    );
    if (same.length === 0) return 'a figure that is in no fact';
    if (same.every(({ direction }) => direction * figure.direction < 0)) return 'a wrong direction';
    if (symbols.size > 1 && same.every(({ owner }) => owner !== figure.owner))
      return "another instrument's figure";
  }
  if (!directionsIn(draft).every((way) => directionsIn(facts).includes(way)))
    return 'a wrong direction';

  // Nonsense has no wrong figure either. A true rewording keeps the lead and much of the vocabulary.
  const words = draft.match(/[^\s\d.,;:%()]{4,}/g) ?? [];
  const keepsLead = known.length === 0 || stated.some(({ value }) => value === known[0].value);
  return keepsLead && words.filter(isFromFacts).length * 2 >= Math.max(words.length, 2)
    ? null
    : 'too little of the facts';
}
