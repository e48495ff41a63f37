import { isFractionable } from '@aliquot/core/instruments';

const MOST_SUGGESTIONS = 4;

function aboutInstrument(instrument, { holding, workingOrders }) {
  const { symbol, type } = instrument;
  const usual = {
    option: [`What is the break-even of ${symbol}?`, 'What happens when an option expires?'],
    index: [`What is going on with ${symbol}?`, `How has ${symbol} done this year?`],
  }[type] ?? [
    `What is going on with ${symbol}?`,
    isFractionable(instrument)
      ? `How much ${symbol} does USD 100 buy?`
      : `What would it cost to buy a lot of ${symbol} with fees?`,
    type === 'stock' && `When are the next earnings of ${symbol}?`,
    `How has ${symbol} done over the past year?`,
  ];
  return [
    workingOrders.length > 0 && `Why is my ${symbol} order still waiting?`,
    holding.qty !== '0' && `How is my ${symbol} position doing?`,
    ...usual,
  ];
}

const aboutAccount = ({ orders, positions }) => [
  orders.size > 0 && 'Why is my order still waiting?',
  ...(positions.size > 0
    ? ['How is my portfolio doing?', 'How much have I paid in fees?']
    : ['How do I buy a stock?', 'What are fractional shares?']),
  'How is the market today?',
  'Which markets are open now?',
];

/** Gives `suggest(user, {accountId, symbol?})`: questions that fit the account and the page. */
export const createSuggestions =
  ({ books, trading }) =>
  async (user, { accountId, symbol }) => {
    const ticket = symbol && (await trading.orders.contextFor(user, { accountId, symbol }));
    const questions = ticket
      ? aboutInstrument(ticket.instrument, ticket)
      : await books.run(accountId, aboutAccount, { userId: user.id });
    return questions.filter(Boolean).slice(0, MOST_SUGGESTIONS);
  };
