import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPriceFile, readPriceSeries } from '../../price-files/read.js';

const HEADER = 'Date,Open,High,Low,Close,Volume';
const CANDLES = [
  {
    date: '2026-03-12',
    open: '1204.5',
    high: '1230.25',
    low: '1199.1',
    close: '1222.45',
    volume: 1150000,
  },
  {
    date: '2026-03-13',
    open: '1223',
    high: '1241.8',
    low: '1220',
    close: '1238.65',
    volume: 98000,
  },
];
const read = (...lines) => readPriceFile(Buffer.from(lines.join('\n')));
const dated = (first, second) => [
  HEADER,
  `${first},1204.5,1230.25,1199.1,1222.45,1150000`,
  `${second},1223,1241.8,1220,1238.65,98000`,
];
const PLAIN = dated('2026-03-12', '2026-03-13');

const FILES = {
  Yahoo: [
    'Date,Open,High,Low,Close,Adj Close,Volume',
    '2026-03-12,1204.500000,1230.250000,1199.100000,1222.450000,1100.000000,1150000',
    '2026-03-13,1223.000000,1241.800000,1220.000000,1238.650000,1110.000000,98000',
  ],
  'yfinance, with the noise of single precision': [
    'Datetime,Open,High,Low,Close,Volume,Dividends',
    `2026-03-12 00:00:00+08:00,${[1204.5, 1230.25, 1199.1, 1222.45].map(Math.fround)},1150000.0,0.0`,
    `2026-03-13 00:00:00+08:00,${[1223, 1241.8, 1220, 1238.65].map(Math.fround)},98000.0,0.0`,
  ],
  "yfinance's three-row header": [
    'Price,Close,High,Low,Open,Volume',
    'Ticker,0700.HK,0700.HK,0700.HK,0700.HK,0700.HK',
    'Date,,,,,',
    '2026-03-12,1222.45,1230.25,1199.1,1204.5,1150000',
    '2026-03-13,1238.65,1241.8,1220.0,1223.0,98000',
  ],
  "Stooq's bulk layout": [
    '<TICKER>,<PER>,<DATE>,<TIME>,<OPEN>,<HIGH>,<LOW>,<CLOSE>,<VOL>,<OPENINT>',
    'ACME.US,D,20260312,000000,1204.5,1230.25,1199.1,1222.45,1149999.6,0',
    'ACME.US,D,20260313,000000,1223,1241.8,1220,1238.65,98000,0',
  ],
  Nasdaq: [
    'Date, Close/Last, Volume, Open, High, Low',
    '03/13/2026, $1238.65, 98000, $1223, $1241.8, $1220',
    '03/12/2026,"$1,222.45 ", 1150000, $1204.5, $1230.25, $1199.1',
  ],
  'Investing.com': [
    '\uFEFF"Date","Price","Open","High","Low","Vol.","Change %"',
    '"03/13/2026","1,238.65","1,223.00","1,241.80","1,220.00","98.00K","1.33%"',
    '"03/12/2026","1,222.45","1,204.50","1,230.25","1,199.10","1.15M","-0.20%"',
  ],
  'a European spreadsheet, with a title, units, empty rows and a total': [
    'Acme "daily" prices, 2026;;;;;\r\n;;;;;\r',
    'CLOSE; date ;open;high;low;volume\r\nUSD;;USD;USD;USD;shares\r',
    '1.222,45;12.03.2026;1204,5;1\u00A0230,25;1199,1;1.15M\r\n;;;;;\r',
    '1.238,65;13.03.2026;1.223;1241,8;1220;9,8E+04\r',
    ';Total;;;;1248000\r\nSource: Acme;;;;;',
  ],
  'two downloads joined': [...PLAIN, ...PLAIN],
  'short American dates': dated('3/12/26 0:00', '3/13/26 0:00'),
  'day-first dates': dated('12/03/2026', '13/03/2026'),
  'named months': dated('12-Mar-26', '"Friday, March 13, 2026"'),
  'Chinese dates': dated('2026/3/12', '2026年3月13日'),
  "a spreadsheet's day numbers": dated('46093', '46094'),
};

for (const [name, lines] of Object.entries(FILES)) {
  test(`reads ${name}`, () => assert.deepEqual(read(...lines), { candles: CANDLES, skipped: 0 }));
}

test("reads Excel's Unicode text", () => {
  const text = `\uFEFF${PLAIN.join('\r\n').replaceAll(',', '\t')}\r\n`;
  assert.deepEqual(readPriceFile(Buffer.from(text, 'utf16le')).candles, CANDLES);
});

test('counts days without prices, and widens a range that misses the close', () => {
  assert.deepEqual(
    read(HEADER, '2026-03-11,null,null,null,null,null', '2026-03-12,10,11,9,11.5,-'),
    {
      candles: [
        { date: '2026-03-12', open: '10', high: '11.5', low: '9', close: '11.5', volume: 0 },
      ],
      skipped: 1,
    },
  );
});

test("a few days of one month in Nasdaq's layout are month first", () => {
  const lines = [
    'Date,Close/Last,Volume,Open,High,Low',
    '03/04/2026,$2,5,$2,$2,$2',
    '03/02/2026,$2,5,$2,$2,$2',
  ];
  assert.deepEqual(
    read(...lines).candles.map(({ date }) => date),
    ['2026-03-02', '2026-03-04'],
  );
});

for (const [lines, message] of [
  [dated('01/02/2026', '01/03/2026'), /^Line 2: "01\/02\/2026" could be day first or month first/],
  [dated('26/03/12', '26/03/13'), /^Line 2: .* year first or year last/],
  [dated('13/03/2026', '03/16/2026'), /^Line 3: .* another order than line 2/],
  [dated('2026-02-27', '2026-02-30'), /^Line 3: "2026-02-30" is not a date/],
  [dated('2026-03-11 16:00:00+00:00', ''), /^Line 2: .* or 2026-03-12 in Hong Kong/],
  [['Date;Open;High;Low;Close', '2026-03-12;1.234;1.240;1.230;1.235'], /^Line 2: .* 1.234 or 1234/],
  [
    [...PLAIN, '2026-03-16,"1,5",2,1,2,5'],
    /^Line 4: the open "1,5" does not use the decimal point/,
  ],
  [[HEADER, '2026-03-16,1,5,2,5,1,5,2,5,100'], /^Line 2: there are more values/],
  [[...PLAIN, '', '2026-03-16,10,11,9,ten,5'], /^Line 5: the close "ten" is not a number/],
  [[HEADER, '2026-03-16,10,11,-9,10,5'], /^Line 2: the low "-9" is not a number/],
  [[HEADER, '2026-03-16,10,11,9,,5'], /^Line 2: the close is missing/],
  [[HEADER, '2026-03-16,10,11,9,1'], /^Line 2: there are fewer values/],
  [[HEADER, '2026-03-16,10,9,11,10,5'], /^Line 2: the high 9 is below the low 11/],
  [dated('2026-03-12 09:30', '2026-03-12 09:35'), /^Line 3: 2026-03-12 appears again/],
  [[...PLAIN, '"2026-03-16,10,11,9,10,5'], /^Line 4: a quotation mark is never closed/],
  [['Date,Open,High,Low,Adj Close'], /^Line 1: the header has no Close column/],
  [['Price,Close,Close,High,High,Low,Low,Open,Open'], /^Line 1: the header has more than one/],
  [[HEADER], /^Line 1: no prices follow/],
  [['PK\u0003\u0004'], /^No header row was found/],
]) {
  test(`refuses a file with ${message}`, () =>
    assert.throws(() => read(...lines), { status: 400, message }));
}

test('several tickers make a series each, and never one instrument’s prices', () => {
  const lines = [`Ticker,${HEADER}`, `ONE,${PLAIN[1]}`, `TWO,${PLAIN[1]}`, `ONE,${PLAIN[2]}`];
  assert.deepEqual(readPriceSeries(Buffer.from(lines.join('\n'))), [
    { ticker: 'ONE', line: 2, skipped: 0, candles: CANDLES },
    { ticker: 'TWO', line: 3, skipped: 0, candles: [CANDLES[0]] },
  ]);
  assert.throws(() => read(...lines), { message: /^Line 3: "TWO" follows "ONE"/ });
});
