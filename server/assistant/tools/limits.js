// What the assistant says when it will not, or cannot, answer.
import { isFractionable } from '@aliquot/core/instruments';
import { holdingFact } from './account/positions.js';
import { joined, noData, openScreen, openTrade, quoteCard, quoteSource } from './findings.js';
import { nextReportFact } from './market/earnings.js';
import { priceFact, pricedQuote } from './market/quote.js';
import { returnsFact } from './market/returns.js';
import { contractOf, namesContract } from './trading/contracts.js';
import { askedQty, openTicket, sideOf } from './trading/sizing.js';
import { listOf, nameOf, quoted } from './wording.js';

const SCOPE =
  'prices, news, earnings and key figures, your own account and orders, fees and market hours, and investing terms';
const STARTERS = ['How is my portfolio doing?', "What are today's top movers?", 'What is an ETF?'];

async function backgroundOf(symbol, view) {
  const instrument = view.instrumentOf(symbol);
  const quote = pricedQuote(view, instrument);
  const position = (await view.account?.summary())?.positions.find(
    (each) => each.symbol === symbol,
  );
  const { next } = await view.earnings(symbol);
  return {
    facts: [
      quote && priceFact(instrument, quote, view),
      position && holdingFact(instrument, position),
      await returnsFact(instrument, view),
      next && nextReportFact(instrument, next, view),
    ],
    sources: [quote && quoteSource(quote)],
    cards: [quoteCard(instrument)],
  };
}

/** Declines, and gives the facts that bear on the question. */
const declining =
  (refusal) =>
  async ({ symbols }, view) => {
    if (symbols.length === 0) {
      return {
        outcome: 'declined',
        facts: [
          refusal,
          'I can give you the facts on any listed stock or on your account, and explain the ideas behind a choice.',
        ],
        followUps: [
          'How concentrated is my portfolio?',
          'What is diversification?',
          'What is risk tolerance?',
        ],
      };
    }
    const background = joined(
      await Promise.all(symbols.map((symbol) => backgroundOf(symbol, view))),
    );
    return {
      ...background,
      outcome: 'declined',
      facts: [
        refusal,
        background.facts.some(Boolean) && 'Here are the facts.',
        ...background.facts,
      ],
      followUps: [
        `What is going on with ${symbols[0]}?`,
        `What are the key figures of ${symbols[0]}?`,
      ],
    };
  };

export const advice = declining(
  'I cannot recommend what to buy, sell or hold, as that depends on your own goals and circumstances.',
);
export const forecast = declining(
  'I cannot predict prices or markets, and past moves do not tell the next one.',
);

export const tax = () => ({
  outcome: 'declined',
  facts: [
    'I cannot give tax advice. Tax depends on where you live and on your own affairs, so ask your tax authority or a qualified adviser.',
    'Your activity list has every trade, fee and dividend that they may need.',
  ],
  actions: [openTrade('See your activity', 'activity')],
  followUps: ['How much profit have I realised?', 'How much have I received in dividends?'],
});

export const legal = () => ({
  outcome: 'declined',
  facts: [
    'I cannot give legal advice. The law differs from place to place, so ask a qualified lawyer or your regulator.',
  ],
});

async function ticketFor(step, view) {
  const instrument = namesContract(step)
    ? await contractOf(step, view)
    : view.instrumentOf(step.symbols[0]);
  if (!instrument || instrument.type === 'index') return openScreen('Find a stock', 'Search');
  const qty = askedQty(step, instrument);
  const isUsd = (step.money?.currency ?? 'USD') === 'USD';
  const limitPrice = /\bstop\b/.test(step.text) ? undefined : step.price;
  const notionalUsd = !qty && isUsd && isFractionable(instrument) && step.money?.amount;
  return openTicket({
    symbol: instrument.symbol,
    side: sideOf(step),
    qty,
    notionalUsd,
    limitPrice,
    orderType: limitPrice && 'limit',
  });
}

const PLACES = [
  [/cancel|amend|change/, openTrade('See your orders', 'orders')],
  [/plan|daily|weekly|monthly|every|autoinvest/, openTrade('Open your plans', 'plans')],
  [/withdraw|deposit|transfer|convert/, openTrade('Open Funding', 'funding')],
  [
    /everything|all (my )?(shares|positions)|portfolio|reset/,
    openTrade('Open your portfolio', 'portfolio'),
  ],
];

export const tradeRequest = async (step, view) => ({
  outcome: 'declined',
  facts: [
    'I cannot place or change orders, or move money, and nothing has been done.',
    'You can do it yourself from the button below, and review it before you confirm.',
  ],
  actions: [PLACES.find(([cue]) => cue.test(step.text))?.[1] ?? (await ticketFor(step, view))],
});

export const unsupported = ({ symbols: [symbol] }) =>
  noData(
    `I do not have that information. For US, Singapore and Hong Kong listings, I can help with ${SCOPE}.`,
    {
      followUps: symbol
        ? [`What are the key figures of ${symbol}?`, `Any news on ${symbol}?`]
        : STARTERS,
    },
  );

export const offTopic = () =>
  noData(`That is outside what I know. I can help with ${SCOPE}.`, { followUps: STARTERS });

export const greeting = () =>
  noData(`Happy to help. Ask me about ${SCOPE}.`, { followUps: STARTERS });

export const abilities = () => ({
  facts: [
    `I am Aliquot's automated assistant, and I can help with ${SCOPE}.`,
    'Every figure that I give comes from the same data as your screens.',
    'I do not recommend, predict or trade, and I give no tax or legal opinions.',
  ],
  followUps: STARTERS,
});

const DOUBTS = {
  unknown_name: ({ name }) =>
    `I do not know ${quoted(name)}. It is not listed here, nor is it a term that I can explain.`,
  several_instruments: ({ name, choices }, view) =>
    `${quoted(name)} fits more than one listing, such as ${listOf(choices.map(view.instrumentOf).map(nameOf))}. Which do you mean?`,
  no_instrument: () => 'Which stock or fund do you mean? Give its name or symbol.',
  no_explainer: () => 'I have no explanation of that.',
  several_readings: () =>
    'I am not sure what you are asking. Pick one of these, or put it another way.',
};

export function unsure(step, view) {
  const { reason, offers = [], explainers = [] } = step;
  const readings = [...offers, ...explainers.map((id) => view.explainers.get(id).question)];
  return noData(DOUBTS[reason](step, view), {
    followUps: readings.length === 0 && reason === 'several_readings' ? STARTERS : readings,
    actions: [
      ['unknown_name', 'no_instrument'].includes(reason) &&
        openScreen('Search the listings', 'Search'),
    ],
  });
}
