import { DAY_MS, formatDate } from '@aliquot/core/dates';
import { marketName, noData, openScreen, source } from '../findings.js';
import { listOf, nameOf, quoted } from '../wording.js';
import { isAboutOwn, symbolsInScope } from './scope.js';

const STORIES_TOLD = 3;

export const isFresh = (instant, { nowMs }) => nowMs - Date.parse(instant) <= DAY_MS;

export const headlineOf = (story) =>
  `${quoted(story.headline)} (${formatDate(story.publishedAt.slice(0, 10))})`;

export const storySource = (story) => source(story.source, story.publishedAt);
export const openStory = ({ id }) => openScreen('Read the story', 'Article', { id });

async function topicsOf(step, view) {
  if (step.symbols.length > 0) {
    const about = listOf(step.symbols.map(view.instrumentOf).map(nameOf));
    return { about, queries: step.symbols.map((symbol) => ({ symbol })) };
  }
  if (isAboutOwn(step)) {
    const { symbols, among } = await symbolsInScope(step, view);
    return { about: among, queries: symbols.map((symbol) => ({ symbol })) };
  }
  const [market] = step.markets ?? [];
  return { about: market ? `the ${marketName(market)}` : 'the markets', queries: [{ market }] };
}

export async function news(step, view) {
  const { about, queries } = await topicsOf(step, view);
  const found = await Promise.all(
    queries.map((query) => view.news({ ...query, limit: STORIES_TOLD })),
  );
  const stories = [...new Map(found.flat().map((story) => [story.id, story])).values()]
    .sort((a, b) => b.publishedAt.localeCompare(a.publishedAt))
    .slice(0, STORIES_TOLD);
  const [latest, ...earlier] = stories;
  if (!latest) return noData(`I have no news about ${about}.`);
  return {
    facts: [
      `The latest news about ${about}: ${headlineOf(latest)}.`,
      earlier.length > 0 && `Before that: ${listOf(earlier.map(headlineOf))}.`,
      latest.summary && `The latest story says: ${quoted(latest.summary)}`,
    ],
    sources: stories.map(storySource),
    actions: [openStory(latest)],
    followUps: latest.symbols.slice(0, 1).map((symbol) => `What is going on with ${symbol}?`),
  };
}
