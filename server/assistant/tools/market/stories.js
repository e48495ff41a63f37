import { observeInstrument } from '../../brief/instrument.js';
import { observeMarket } from '../../brief/market.js';
import { lookBackOf } from '../../language/periods.js';
import {
  indicesOf,
  joined,
  marketName,
  marketsOf,
  noData,
  openTab,
  quoteCard,
  source,
} from '../findings.js';
import { listOf } from '../wording.js';
import { openStory, storySource } from './news.js';
import { noPrice } from './quote.js';
import { performanceOf, returnsFact } from './returns.js';

const OTHERS_TOLD = 3;

const factsOf = (observations) => observations.map(({ fact }) => fact);
const storiesIn = (observations) => observations.flatMap(({ story }) => story ?? []);

export async function storyOf(instrument, step, view) {
  const observations = await observeInstrument(instrument, view);
  const [price, ...rest] = observations;
  if (price?.kind !== 'price') return noPrice(instrument);
  const period = lookBackOf(step, view.today(instrument.market));
  const stories = storiesIn(rest);
  return {
    facts: [
      period && period.label !== 'today' && (await returnsFact(instrument, view, [period])),
      price.fact,
      ...factsOf(rest.filter(({ story }) => story)),
      stories.length > 0
        ? 'That news coincides with the move; I cannot say that it caused it.'
        : 'I have no recent news about it, so I cannot say why it moved.',
      ...factsOf(rest.filter(({ story, weight }) => !story && weight >= 1).slice(0, OTHERS_TOLD)),
    ],
    sources: [
      source('Latest quote', view.quoteOf(instrument.symbol).asOf),
      ...stories.map(storySource),
    ],
    cards: [quoteCard(instrument)],
    actions: stories.slice(0, 1).map(openStory),
    followUps: [
      `What do the indicators show for ${instrument.symbol}?`,
      `How has ${instrument.symbol} done this year?`,
    ],
  };
}

async function overPeriod(markets, step, view) {
  const indices = markets.flatMap((market) =>
    indicesOf(market, view).slice(0, markets.length > 1 ? 1 : 3),
  );
  if (indices.length === 0)
    return noData('I have no index to measure the market by over that time.');
  return joined(
    await Promise.all(
      indices.map(({ symbol }) => performanceOf(view.instrumentOf(symbol), step, view)),
    ),
  );
}

export async function marketSummary(step, view) {
  const markets = marketsOf(step, view);
  const period = lookBackOf(step, view.today(markets[0]));
  if (period && period.label !== 'today') return overPeriod(markets, step, view);

  const all = await Promise.all(markets.map((market) => observeMarket(market, view)));
  const findings = all.flatMap(([first, ...rest], index) =>
    first
      ? {
          facts: [`${marketName(markets[index])}: ${first.fact}`, ...factsOf(rest)],
          sources: [
            source('Latest quotes', view.now),
            ...storiesIn([first, ...rest]).map(storySource),
          ],
        }
      : [],
  );
  if (findings.length === 0)
    return noData(`I have no moves or news from the ${listOf(markets.map(marketName))} yet.`);
  return {
    ...joined(findings),
    actions: [openTab('Open Markets', 'Markets')],
    followUps: ["What are today's top movers?", 'Any market news?'],
  };
}
