import { formatNumber, formatPrice } from '@aliquot/core/format';
import { MARKET_NAMES } from '@aliquot/core/instruments';
import { indicesOf } from '../tools/findings.js';
import { headlineOf, isFresh } from '../tools/market/news.js';
import { capitalised, listOf, movement, nameOf } from '../tools/wording.js';

function breadthFact(market, view) {
  const changes = view
    .listed(market)
    .filter(({ type }) => type !== 'index')
    .map(({ symbol }) => view.quoteOf(symbol))
    .filter((quote) => quote?.change != null && isFresh(quote.asOf, view))
    .map(({ change }) => Math.sign(change));
  const count = (sign) => formatNumber(changes.filter((each) => each === sign).length);
  return (
    changes.length > 1 &&
    `Of ${formatNumber(changes.length)} ${MARKET_NAMES[market]} listings, ${count(1)} rose and ${count(-1)} fell.`
  );
}

/** What there is to say about a market today, as `[{fact, isNew, story?}]` in order of weight. */
export async function observeMarket(market, view) {
  const indices = indicesOf(market, view).filter(({ changePct }) => changePct !== null);
  const { gainers, losers, active } = view.movers(market);
  const stories = await view.news({ market, limit: 2 });
  const [headline, second] = stories.filter(({ publishedAt }) => isFresh(publishedAt, view));

  const priced = ([row], tell) =>
    row && { fact: tell(row), isNew: isFresh(view.quoteOf(row.symbol).asOf, view) };
  const reported = (story) =>
    story && { fact: `In the news: ${headlineOf(story)}.`, isNew: true, story };
  const level = ({ name, last, changePct }) =>
    `the ${name} is ${movement(changePct)} at ${formatPrice(last)}`;
  const leader = (row, role) =>
    row && `${nameOf(row)} leads the ${role}, ${movement(row.changePct)}`;
  const breadth = breadthFact(market, view);
  return [
    priced(indices, () => `${capitalised(listOf(indices.slice(0, 3).map(level)))}.`),
    priced(
      [...gainers, ...losers],
      () =>
        `${[leader(gainers[0], 'gainers'), leader(losers[0], 'losers')].filter(Boolean).join('; ')}.`,
    ),
    reported(headline),
    breadth && { fact: breadth, isNew: true },
    priced(active, (row) => `The most traded by value is ${nameOf(row)}.`),
    reported(second),
  ].filter(Boolean);
}
