import { DAY_MS } from '@aliquot/core/dates';
import { formatMoney, formatNumber } from '@aliquot/core/format';
import { format } from 'date-fns/format';
import { memo, useState } from 'react';
import { LineChart } from '../charts/LineChart';
import { Chips, Column, Text } from '../kit';

const RANGES = [
  { value: 7, label: '1W' },
  { value: 31, label: '1M' },
  { value: 92, label: '3M' },
  { value: 366, label: '1Y' },
];
const ALL = { value: Infinity, label: 'All' };
// Of the account's value, so that one small fee does not fill the chart like a crash.
const LEAST_SPAN = 0.005;

const formatValue = (value) => formatMoney(value, 'USD');
const formatTick = (value) => formatNumber(value, { most: 2 });

function patternFor(days) {
  if (days < 1) return 'HH:mm';
  return days < 360 ? 'd MMM' : 'd MMM yy';
}

/** The account's value at the end of each day, and now. It offers only ranges that it can fill. */
export const ValueChart = memo(function ValueChart({ history, asOf, valueUsd }) {
  const [range, setRange] = useState(ALL.value);
  const all = valueUsd === null ? history : [...history, { at: asOf, valueUsd }];
  if (all.length < 2) return null;

  const ageOf = ({ at }) => (Date.parse(asOf) - Date.parse(at)) / DAY_MS;
  const ranges = RANGES.filter(({ value }) => value < ageOf(all[0]));
  const points = all
    .filter((point) => ageOf(point) <= range)
    .map((point) => ({ at: point.at, value: point.valueUsd }));
  const pattern = patternFor(Math.min(range, ageOf(all[0])));
  return (
    <Column>
      <LineChart
        {...{ points, formatValue, formatTick }}
        label="Account value over time"
        height={ranges.length > 0 ? 170 : 130}
        leastSpan={Number(all.at(-1).valueUsd) * LEAST_SPAN}
        formatAt={(at) => (at === asOf ? 'Now' : format(at, pattern))}
      />
      {ranges.length > 0 ? (
        <Chips label="Period" options={[...ranges, ALL]} value={range} onChange={setRange} />
      ) : (
        <Text variant="fine">Since your first money came in. Each day adds a point.</Text>
      )}
    </Column>
  );
});
