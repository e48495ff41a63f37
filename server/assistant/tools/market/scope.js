import { largestFirst } from '../wording.js';

// Each instrument in scope costs a query.
const MOST_IN_SCOPE = 40;

export const isAboutOwn = ({ text }) => /\b(my|mine|i (own|hold|have)|watchlist)\b/.test(text);

async function candidatesOf(step, view) {
  if (!isAboutOwn(step) || !view.account) {
    return [
      'the listed companies',
      view.screen({ market: step.markets?.[0], limit: MOST_IN_SCOPE + 1 }),
    ];
  }
  if (/watchlist/.test(step.text)) return ['your watchlist', await view.account.watchlist()];
  const { positions } = await view.account.summary();
  return ['your holdings', largestFirst(positions, ({ marketValue, cost }) => marketValue ?? cost)];
}

/** The instruments that a question about "my stocks" or a whole market covers, and words for them. */
export async function symbolsInScope(step, view) {
  const [name, rows] = await candidatesOf(step, view);
  const symbols = [
    ...new Set(rows.map(({ symbol }) => view.instrumentOf(symbol).underlying ?? symbol)),
  ];
  const among = symbols.length > MOST_IN_SCOPE ? `the top ${MOST_IN_SCOPE} of ${name}` : name;
  return { symbols: symbols.slice(0, MOST_IN_SCOPE), among };
}
