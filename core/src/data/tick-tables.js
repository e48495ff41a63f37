// Bands are [highest price, tick], lowest first; a null price has no end. Of the tables that share
// a name, the one with the latest `from` date that has come applies.
// Sources: HKEX spread tables, SGX Regulatory Notice 8.5.2, SEC Rule 612, the US penny programme.

const HK_FROM_10 = [
  ['20', '0.01'],
  ['50', '0.02'],
  ['100', '0.05'],
  ['200', '0.1'],
  ['500', '0.2'],
  ['1000', '0.5'],
  ['2000', '1'],
  ['5000', '2'],
  ['9995', '5'],
];

// prettier-ignore
export const TICK_TABLES = [
  { name: 'us_stock', from: '2005-08-29', bands: [['1', '0.0001'], [null, '0.01']] },
  { name: 'us_option', from: '2020-07-01', bands: [['3', '0.05'], [null, '0.1']] },
  { name: 'us_option_penny', from: '2020-07-01', bands: [['3', '0.01'], [null, '0.05']] },
  { name: 'us_option_all_penny', from: '2020-07-01', bands: [[null, '0.01']] },
  { name: 'sg_stock', from: '2017-11-13', bands: [['0.2', '0.001'], ['1', '0.005'], [null, '0.01']] },
  { name: 'sg_etf', from: '2017-11-13', bands: [[null, '0.001']] },
  { name: 'hk_stock', from: '2025-08-04', lowest: '0.01',
    bands: [['0.25', '0.001'], ['0.5', '0.005'], ['10', '0.01'], ...HK_FROM_10] },
  { name: 'hk_stock', from: '2026-08-03', lowest: '0.01',
    bands: [['0.25', '0.001'], ['10', '0.005'], ...HK_FROM_10] },
  { name: 'hk_etf', from: '2020-06-01', lowest: '0.01',
    bands: [['1', '0.001'], ['5', '0.002'], ['10', '0.005'], ['20', '0.01'], ['100', '0.02'],
      ['200', '0.05'], ['500', '0.1'], ['1000', '0.2'], ['2000', '0.5'], ['9999', '1']] },
];
