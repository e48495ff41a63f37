import { formatDate, formatWallTime } from '@aliquot/core/dates';
import { formatCount, formatMoney, formatPrice } from '@aliquot/core/format';
import { askedFirst, openScreen, openTab, openTrade, source } from '../findings.js';
import { movesTable } from '../market/movers.js';
import { dayChangeOf, pricedQuote } from '../market/quote.js';
import { largestFirst, listOf, movement, nameOf, quoted } from '../wording.js';

const PLANS_TOLD = 5;

const RUN_RESULTS = {
  ok: 'bought as planned',
  insufficient_funds: 'was skipped for insufficient funds',
  market_closed: 'was missed, as there was no trading',
  waiting: 'is waiting for a price',
  cancelled: 'was cancelled',
};

const KYC_STATES = {
  none: 'You have not applied for a live account yet',
  pending: 'Your live account is under review, and stays locked until it is approved',
  approved: 'Your live account is approved',
  rejected: 'Your application for a live account was not approved',
};

function planFact({ symbol, amountUsd, frequency, status, nextRunAt, lastRun }, view) {
  const state =
    status === 'paused'
      ? 'is paused'
      : `is active, and next runs on ${formatWallTime(nextRunAt)} New York time`;
  const last = lastRun
    ? ` Its run of ${formatDate(lastRun.dueDate)} ${RUN_RESULTS[lastRun.result]}.`
    : '';
  return `Your plan of ${formatMoney(amountUsd, 'USD')} ${frequency} in ${nameOf(view.instrumentOf(symbol))} ${state}.${last}`;
}

export async function plans({ symbols, text }, view) {
  const firstStatus = /paus|stopp/.test(text) ? 'paused' : 'active';
  const getRank = ({ status }) => (status === firstStatus ? 0 : 1);
  const found = (await view.account.plans())
    .filter(({ symbol }) => symbols.length === 0 || symbols.includes(symbol))
    .sort((a, b) => getRank(a) - getRank(b) || Date.parse(a.nextRunAt) - Date.parse(b.nextRunAt));
  const sources = [source('Your auto-invest plans', view.now)];
  if (found.length === 0) {
    return {
      facts: [
        `You have no auto-invest plan${symbols.length > 0 ? ` for ${listOf(symbols)}` : 's'} in this account.`,
      ],
      sources,
      actions: [openScreen('Start a plan', 'PlanEditor')],
      followUps: ['How does auto-invest work?'],
    };
  }
  return {
    facts: [
      ...found.slice(0, PLANS_TOLD).map((plan) => planFact(plan, view)),
      symbols.length === 0 && `You have ${formatCount(found.length, 'plan')} in all.`,
    ],
    sources,
    actions: [openTrade('Open your plans', 'plans')],
  };
}

export async function accountStatus({ text }, { account, now }) {
  const { kind, optionsEnabled } = await account.details();
  const { state, reason } = account.kyc;
  return {
    facts: askedFirst(text, [
      [null, `${KYC_STATES[state]}${reason ? `: ${quoted(reason)}` : ''}.`],
      [
        /demo|real money|which account|practice|paper|type/,
        `You are asking from your ${kind} account, which uses ${kind === 'demo' ? 'practice' : 'real'} money.`,
      ],
      [/lite|\bpro\b|mode/, `You are in ${account.mode === 'pro' ? 'Pro' : 'Lite'} mode.`],
      [/option/, `Options are ${optionsEnabled ? '' : 'not '}enabled on this account.`],
    ]),
    sources: [source('Your profile', now)],
    actions: [openTab('Open Me', 'Me')],
  };
}

export async function watchlist({ symbols, text }, view) {
  const rows = (await view.account.watchlist()).map(({ instrument }) => {
    const quote = pricedQuote(view, instrument);
    return { ...instrument, last: quote?.last, changePct: dayChangeOf(quote) };
  });
  const ranked = largestFirst(rows, ({ changePct }) => changePct ?? 0);
  if (/worst|los|down|\bred\b/.test(text)) ranked.reverse();
  const told = (row) =>
    [
      nameOf(row),
      row.changePct && movement(row.changePct),
      row.last && `at ${formatPrice(row.last)}`,
    ]
      .filter(Boolean)
      .join(' ');
  return {
    facts: [
      ...symbols.map(
        (symbol) =>
          `${symbol} is ${rows.some((row) => row.symbol === symbol) ? '' : 'not '}on your watchlist.`,
      ),
      rows.length > 0
        ? `Your watchlist has ${formatCount(rows.length, 'listing')}: ${listOf(ranked.map(told), 6)}.`
        : 'Your watchlist is empty.',
    ],
    sources: [source('Your watchlist', view.now)],
    cards: [movesTable('Watchlist', ranked)],
    actions: [openTab('Open your watchlist', 'Watchlist')],
  };
}
