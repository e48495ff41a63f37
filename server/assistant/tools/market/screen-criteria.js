import { formatAmount, formatCompact, formatPercent } from '@aliquot/core/format';
import { currencyOf, isFractionable } from '@aliquot/core/instruments';
import { NUMBER, numberFrom } from '../../language/numbers.js';
import { priceIn, signedPercent } from '../wording.js';

// prettier-ignore
export const MEASURES = {
  peRatio: { cue: /\bpe\b|valuations?|multiples?|times earnings/g, label: 'P/E', tell: (row) => row.peRatio && formatAmount(row.peRatio) },
  dividendYieldPct: { cue: /yield|dividend|pay/g, label: 'dividend yield', unit: '%', tell: (row) => Number(row.dividendYieldPct) > 0 && formatPercent(row.dividendYieldPct) },
  marketValueUsd: { cue: /\bcaps?\b|capitalisation|\bsize\b|market value|worth|valuable|(largest|biggest|most big|smallest)(?! (dividend|yield|pe|multiple|earnings))/g, label: 'market cap', tell: (row) => row.marketValue && `${currencyOf(row)} ${formatCompact(row.marketValue)}` },
  changePct: { cue: /\b(up|down|gain|rose|risen|fell|fallen|drop|lost|moved)/g, label: 'day change', unit: '%', tell: (row) => row.changePct && signedPercent(row.changePct) },
  turnoverUsd: { cue: /turnover|volume|most (traded|active)/g, label: 'turnover', tell: (row) => row.volume > 0 && `${formatCompact(row.volume)} shares traded` },
  price: { cue: /price|cost|cheap|expensive/g, label: 'price', tell: (row) => priceIn(row, row.last) },
};

const FLAGS = [
  [/autoinvest|recurring/, 'open to auto-invest', (row) => row.autoInvestEligible],
  [/fraction/, 'sold in fractions', isFractionable],
  [/halted|suspended/, 'halted', (row) => row.halted],
];

const SECTORS =
  /\b(tech|bank|financ|health|energy|consumer|industrial|utilit|real estate|reit|propert|telecom|communication|material|semiconductor|airline|insur|auto(?!invest)|pharma|retail)/;
const VALUE = String.raw`(?:\D{0,4}?)(${NUMBER})`;
const BOUND = new RegExp(
  String.raw`(?:(under|below|less than|lower than|cheaper than|at most|<)|over|above|more than|greater than|higher than|at least|exceed\w*|>) ${VALUE}|between ${VALUE}%? and ${VALUE}`,
  'g',
);

const placesOf = (text) =>
  Object.entries(MEASURES).flatMap(([name, { cue }]) =>
    [...text.matchAll(cue)].map(({ index }) => ({ name, index })),
  );

/** Each bound belongs to the measure named last before it, or else first after it. */
function boundsIn(text) {
  const places = placesOf(text).sort((a, b) => a.index - b.index);
  return [...text.matchAll(BOUND)].map(({ 1: isCeiling, 2: value, 3: from, 4: to, index }) => {
    const name = (places.findLast((place) => place.index < index) ?? places[0])?.name ?? 'price';
    if (from) return { name, least: numberFrom(from), most: numberFrom(to) };
    const isFall = name === 'changePct' && /\b(down|fell|fallen|drop|lost)/.test(text);
    return {
      name,
      [Boolean(isCeiling) === isFall ? 'least' : 'most']:
        `${isFall ? '-' : ''}${numberFrom(value)}`,
    };
  });
}

/** What a screening question asks for: `bounds` on measures, `tests` of rows, and how to `sort`. */
export function criteriaIn(text) {
  const bounds = boundsIn(text);
  const sort = bounds[0]?.name ?? placesOf(text)[0]?.name;
  const [sector] = text.match(SECTORS) ?? [];
  const inSector = (row) => `${row.sector} ${row.name}`.toLowerCase().includes(sector);
  const flags = FLAGS.filter(([cue]) => cue.test(text)).map(([, label, test]) => ({ label, test }));
  return {
    bounds,
    sort,
    isAscending: bounds[0]
      ? !bounds[0].least
      : /\b(low|lowest|small|smallest|cheap|cheapest|least)\b/.test(text),
    type: /\b(etfs?|funds)\b/.test(text) ? 'etf' : undefined,
    tests: [
      ...flags,
      ...(sector ? [{ label: `"${sector}" in the sector or name`, test: inSector }] : []),
    ],
  };
}
