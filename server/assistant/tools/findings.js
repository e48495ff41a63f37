// A tool gives a finding: `{facts, sources?, cards?, actions?, followUps?, outcome?}`. Each fact is
// a sentence that stands alone, and the first answers what was asked.
import { MARKET_NAMES, isOption, titleOf } from '@aliquot/core/instruments';

const CHART_POINTS = 60;
const TABLE_ROWS = 12;
// What fits on a phone before the reader has to scroll.
const LEAD_LENGTH = 500;

export const source = (name, asOf = null) => ({ name, asOf });
export const quoteSource = (quote) => source('Latest quote', quote.asOf);
export const accountSource = ({ kind, asOf }) => source(`Your ${kind} account`, asOf);

export const noData = (fact, more) => ({ outcome: 'unsure', facts: [fact], ...more });

/** Takes `[[cue, fact]]`, and puts first the facts whose cue the question has. */
export function askedFirst(text, cued) {
  const known = cued.filter(([, fact]) => fact);
  const isAsked = ([cue]) => cue?.test(text);
  return [...known.filter(isAsked), ...known.filter((each) => !isAsked(each))].map(
    ([, fact]) => fact,
  );
}

/** As many of the first facts as leave room for the other parts of an answer, and at least `fewest`. */
export function leadOf({ facts, fewest = 1 }, parts) {
  let length = 0;
  return facts
    .filter(Boolean)
    .filter((fact, index) => (length += fact.length + 1) < LEAD_LENGTH / parts || index < fewest);
}

const gather = (findings, part) => findings.flatMap((finding) => finding[part] ?? []);

/** Several findings as one, in which each gets its say before any goes into detail. */
export function joined(findings) {
  if (findings.length === 1) return findings[0];
  return {
    outcome: findings.every(({ outcome }) => outcome === 'unsure') ? 'unsure' : undefined,
    facts: [...new Set(findings.flatMap((finding) => leadOf(finding, findings.length)))],
    sources: gather(findings, 'sources'),
    cards: gather(findings, 'cards').filter((card) => card?.kind === 'quote'),
  };
}

/** Makes a tool of `look(instrument, step, view)`, run for each instrument of the step. */
export const perInstrument = (look) => async (step, view) =>
  joined(await Promise.all(step.symbols.map((each) => look(view.instrumentOf(each), step, view))));

/** The markets that a step names, directly or by its instruments, or else all three. */
export function marketsOf({ markets = [], symbols }, view) {
  const named = [...markets, ...symbols.map((symbol) => view.instrumentOf(symbol).market)];
  return named.length > 0 ? [...new Set(named)] : ['US', 'HK', 'SG'];
}

const BENCHMARKS = /S&P 500|Hang Seng Index|Straits Times/;

/** A market's indices, with the one that best stands for it first. */
export const indicesOf = (market, view) =>
  view.indices(market).toSorted((a, b) => BENCHMARKS.test(b.name) - BENCHMARKS.test(a.name));

export const marketName = (market) => `${MARKET_NAMES[market]} market`;

export const quoteCard = (instrument) => !isOption(instrument) && { kind: 'quote', instrument };

export const tableCard = (title, columns, rows, cellsOf = (row) => row) =>
  rows.length > 1 && {
    kind: 'table',
    title,
    columns,
    rows: rows.slice(0, TABLE_ROWS).map(cellsOf),
  };

export function chartCard(title, candles) {
  const stride = Math.ceil(candles.length / CHART_POINTS);
  const points = candles
    .filter((_, index) => index % stride === 0 || index === candles.length - 1)
    .map(({ date, close }) => ({ at: date, value: close }));
  return points.length > 2 && { kind: 'chart', title, points };
}

export const openScreen = (label, screen, params) => ({ label, screen, params });
export const openTab = (label, screen, params) => openScreen(label, 'Tabs', { screen, params });
export const openTrade = (label, section) => openTab(label, 'Trade', { section });
export const openPage = (instrument) =>
  openScreen(`Open ${titleOf(instrument)}`, isOption(instrument) ? 'OptionContract' : 'Stock', {
    symbol: instrument.symbol,
  });
