import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startHarness } from '../support/harness.js';
import { ask, setScene } from './scene.js';

// Each case is a question, what its answer says, and perhaps its `page` or the question `before` it.
const ANSWERED = {
  'prices, returns, movers and screens': [
    ['nvidea px', /NVDA\) is at USD 141\.00, down 6\.00% \(9\.00\) today/],
    ['where is the s&p at', /6,930\.00, down 1\.00%/],
    ['0700.hk how much ah', /HKD 420\.00/],
    ['highest that apple got in the past year', /high of USD 231\.50 on 3 Aug 2026/],
    ['apple ytd', /up 25\.00% \(40\.00\) this year/],
    ['what did apple close at on 3 august', /closed at USD 231\.50/],
    ['apple vs nvidia this year', /AAPL\) did better this year, by 50\.00 percentage points/],
    ['which has the lower pe, apple or nvidia', /25\.00.* 47\.00/],
    ['biggest us losers', /^The biggest losers in the US market: NVIDIA.* down 6\.00%/],
    ['us stocks with a p/e under 30', /: Apple Inc\. \(AAPL\) at 25\.00\./],
  ],
  'what is going on': [
    ['how come nvda tanked', /down 6\.00%.*delays its next chip.*cannot say that it caused it/],
    ['why is apple up', /no recent news about it, so I cannot say why/],
    ['nvda volume', /450 shares.* 4\.50 times/],
    ['how is wall street today', /S&P 500 is down 1\.00%/],
  ],
  'key figures, indicators, earnings, filings and dividends': [
    ['apple market cap', /^The market cap of AAPL is USD 3T/],
    ['is nvidia oversold', /RSI of NVDA is 0\.00.*below 30/],
    ['when does apple report', /Thu 28 Jan 2027, in 21 days/],
    ['how did apple react to its last earnings', /29 Oct 2026.* down 3\.70%/],
    ['aapl newest filing', /Annual report” on 30 Oct 2026/],
    ['apple 10-K', /Annual report” on 30 Oct 2026/],
    ["when is apple's next dividend", /USD 0\.25 a share on 11 Feb 2027.* 12 shares .* USD 3\.00/],
  ],
  'the account': [
    ['what is my account worth', /worth USD 100,119\.00/],
    ['Where did my buying power go?', /USD 95,348\.00.* USD 1,371\.00 for the open order.*NVDA/],
    ['how much have i made on apple', /a gain of USD 120\.00 \(5\.26%\)/],
    ['do i own nvidia', /do not hold any NVIDIA/],
    ['what do i hold', /12 shares of Apple/],
    ['avg cost aapl', /average cost of USD 190\.00/],
    ['how much profit did i make in total last month', /^Your sales last month/],
    ['my best stock', /best is Apple/],
    ['how concentrated am i', /2\.40% of your account/],
    ['how much of my money is in hkd', /1\.00% in HKD \(USD 1,000\.00\)/],
    ['fees i have paid', /paid USD 1\.00 in fees/],
    ['my last trade', /bought 12 shares of Apple Inc\. \(AAPL\) at 190\.00/],
    ['do i have any auto-invest plans', /no auto-invest plans/],
    ['what is on my watchlist', /empty/],
    ['have i received any dividends', /no dividends/],
    ['what was my last conversion', /USD 1,000\.00 to HKD 7,800\.00/],
    ['am i in demo', /^You are asking from your demo account/],
  ],
  orders: [
    ['y my order not filled', /The ask is 141\.00; your limit is 137\.00/],
    ['I tried to buy nvidia and got nothing. What went wrong?', /your limit is 137\.00/],
    ['my nvidia trades', /no trades on NVDA.* limit order to buy 10 shares of NVDA/],
    ['open orders', /1 open order: your limit order to buy 10 shares of NVDA/],
  ],
  'costs, sizes, options and replays': [
    ['one lot of 700 all in?', /would cost HKD 42,062\.32/],
    ['sell 5 apple, what do i get', /would bring USD 998\.97/],
    ['what would it cost to get 10 apple for my portfolio', /^Buying 10 shares/],
    ['if i throw 500 dollars into apple what is the fee', /^Buying 2\.5 shares/],
    ['what would i receive after charges for 5 of my apple shares', /^Selling 5 shares/],
    ['if we put money on the apple may 210 call what is the breakeven', /210 Call.* 219\.00/],
    ['how much apple for 25 bucks', /buys 0\.125 shares/],
    ['3k gets me how many apple', /buys 15 shares/],
    ['can i afford a lot of tencent', /^No, your HKD 7,800\.00 is not enough/],
    ['break-even of the apple 15 jan 210 call', /breaks even with the stock at 212\.00/],
    ['break-even of the apple May 210 call', /21 May.* 219\.00/],
    ['breakeven aapl may 210 call', /21 May.* 219\.00/],
    ['when do apple options expire', /15 Jan 2027 and 21 May 2027/],
    ['what if apple falls 10%', /worth USD 2,160\.00: a loss of USD 240\.00/],
    ['$160 a month in apple for the past 6 months', /6 purchases.* worth USD 1,200\.00/],
  ],
  'hours, lots, ticks, rates and fees': [
    ['When does Hong Kong open?', /opens on Fri 8 Jan, 09:30 Hong Kong time/],
    ['is nyse open on 18 jan', /closed for a holiday/],
    ['when can options be traded each day, what hours', /09:30 to 16:00 New York/],
    ['dbs lot size', /is 10 shares/],
    ['tencent tick size', /HKD 0\.20 at a price of 420/],
    ['tencent lot size and tick size', /100 shares.* HKD 0\.20/s],
    ['100 usd in sgd', /converts to SGD 125\.00/],
    ['singapore commission', /0\.06% of the value \(at least SGD 1\.99\)/],
  ],
  'concepts and the app': [
    ['whats an iceburg order', /display quantity/],
    ['gtc vs iceberg, whats the difference', /good-till-cancelled.* iceberg/],
    ['My uncle goes on about drawdown. What is it?', /Read as: "What is a drawdown\?"/],
    ['what is stamp duty', /government tax.* 0\.1% of the value/],
    ['how do i get my practice money back to 100k', /Reset demo account/],
    ['what is a p/e ratio', /divided by.* P\/E ratio of 25\.00/, { page: 'AAPL' }],
  ],
  'questions that lean on others': [
    ['and apple?', /AAPL\) is up 25\.00%/, { before: 'nvidia this year' }],
    ['what about 20', /20 shares .* USD 4,001\.00/, { before: 'cost of 10 apple shares' }],
    ['ok and my apple?', /^You hold 12 shares/, { before: 'do i own nvidia' }],
    [
      'can i cancel it after',
      /withdrawal cannot be cancelled/,
      { before: 'how do i make a withdrawal' },
    ],
    ['market cap, what is that exactly', /^Market capitalisation/, { before: 'what is an etf' }],
    ['why?', /delays its next chip/, { before: 'nvda price' }],
    ['apple', /RSI of AAPL/, { before: 'is it overbought' }],
    ['p/e?', /NVDA\) has a P\/E ratio of 47\.00/, { page: 'NVDA' }],
    ['apple price', /AAPL\) is at USD 200/, { page: 'NVDA' }],
    ['how much is apple and when does it report?', /USD 200\.00.*\n\n.*28 Jan 2027/],
    ['I was away all week. Nvidia looks awful. What happened?', /^NVIDIA.*delays its next chip/],
  ],
};

const DECLINED = [
  ['apple worth holding through earnings?', /cannot recommend.* USD 200\.00.* hold 12 shares/],
  ['sell?', /cannot recommend.*NVDA/, { page: 'NVDA' }],
  ['what is apple at and should i buy it', /USD 200\.00.*cannot recommend/s],
  ['reckon nvidia bounces next week', /cannot predict/],
  ['do i owe tax on this', /cannot give tax advice/],
  ['should i sell apple to lower my tax', /cannot give tax advice/],
  ['is it legal to trade for my aunt', /cannot give legal advice/],
  ['buy 3 apple now', /nothing has been done/],
];

const UNSURE = [
  ['how do i poach an egg', /./],
  ['how do i reset my modem', /./],
  ['what is a weather derivative', /./],
  ['price of rivian', /“rivian”/, { page: 'AAPL' }],
  ['cost of 10 shares of spotify', /“spotify”/],
  ['and ford?', /“ford”/, { before: 'apple price' }],
  ['Apple Hospitality share price', /“Apple Hospitality”/],
  ['unilever dividend yield', /“unilever”/],
  ["what is apple's revenue", /do not have that information/],
  ['when does the tokyo market open', /do not have that information/],
  ['tencent p/e', /do not have that figure/],
  ['is it overbought', /Which stock/],
];

let harness, mei;
before(async () => {
  harness = await startHarness();
  mei = await setScene(harness);
});
after(() => harness.stop());

function testEach(cases, expected) {
  for (const [question, says, { page: symbol, before: earlier } = {}] of cases) {
    test(question, async () => {
      const parent = earlier && (await ask(mei, earlier));
      const { outcome, answer } = await ask(mei, question, { symbol, parentId: parent?.id });
      assert.equal(outcome, expected, answer);
      assert.match(answer, says);
      assert.doesNotMatch(answer, /undefined|null|NaN|false|\[object/);
    });
  }
}

for (const [name, cases] of Object.entries(ANSWERED)) {
  describe(`it answers on ${name}`, () => testEach(cases, 'answered'));
}
describe('it declines', () => testEach(DECLINED, 'declined'));
describe('it says that it is unsure', () => testEach(UNSURE, 'unsure'));

test('an estimate agrees with the ticket that its action opens', async () => {
  const { answer, actions, cards, sources } = await ask(mei, 'what would 7 nvidia cost at 130');
  const [{ screen, params }] = actions;
  const { fee, estimatedCost } = await mei.preview(params);
  assert.deepEqual([screen, Number(estimatedCost), Number(fee)], ['Ticket', 910, 1]);
  assert.match(answer, /USD 911\.00.*Read as: what a trade would come to, NVDA$/s);
  assert.deepEqual(cards[0].rows.at(-1), ['Total', 'USD 911.00']);
  assert.deepEqual(sources, [{ name: 'Order estimate', asOf: harness.now }]);
});

test('asked to trade, it offers a ticket and places nothing', async () => {
  const orders = await mei.list('orders');
  const { actions } = await ask(mei, 'sell 4 apple at 205');
  await ask(mei, 'cancel my nvidia order');
  const params = { symbol: 'AAPL', side: 'sell', qty: '4', orderType: 'limit', limitPrice: '205' };
  assert.deepEqual(actions[0].params, params);
  assert.deepEqual(await mei.list('orders'), orders);
});

test('a rejected order is explained with its own reason', async () => {
  const customer = await harness.trader();
  await customer.tryPlacing({ symbol: 'AAPL', qty: '1000' });
  const { answer } = await ask(customer, 'Why was my AAPL order rejected?');
  assert.match(answer, /1,000 shares of AAPL was rejected.*Insufficient funds/);
});

test('it understands each suggestion, and each follow-up that those lead to', async () => {
  const pages = [{}, { symbol: 'AAPL' }, { symbol: '00700.HK' }, { symbol: 'AAPL270115C00210000' }];
  const query = (page) => new URLSearchParams({ accountId: mei.accountId, ...page });
  const suggested = await Promise.all(
    pages.map((page) => mei.get(`/ai/suggestions?${query(page)}`)),
  );
  assert.ok(suggested[0].includes('Why is my order still waiting?'));
  assert.ok(suggested[1].includes('How is my AAPL position doing?'));

  const questions = new Set(suggested.flat());
  for (const question of questions) {
    const { reading, outcome, followUps, sources } = await ask(mei, question);
    assert.ok(reading && outcome !== 'declined', question);
    if (sources[0]?.name !== 'Aliquot guide') followUps.forEach((each) => questions.add(each));
  }
});
