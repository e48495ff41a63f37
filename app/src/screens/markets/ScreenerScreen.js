import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, List, Row, Screen, Text } from '../../components/kit';
import { FilterPill } from '../../components/markets/FilterPill';
import { ValuationColumns } from '../../components/markets/ValuationColumns';
import { FILTERS, FILTER_HINTS } from '../../components/markets/screener-filters';
import { InstrumentRow } from '../../components/quotes/InstrumentRow';
import { useDrifting } from '../../hooks/markets';
import { space } from '../../theme';

const MOST_SHOWN = 100;
const OPTIONS = { placeholderData: keepPreviousData, meta: { isTransient: true } };

const renderRow = (instrument) => (
  <InstrumentRow instrument={instrument} footer={<ValuationColumns instrument={instrument} />} />
);

function countWords(count) {
  if (count === MOST_SHOWN) return `The first ${count} matches`;
  return count === 1 ? '1 match' : `${count} matches`;
}

export function ScreenerScreen() {
  const [chosen, setChosen] = useState({});
  const filters = Object.assign({}, ...Object.values(chosen).map(({ params }) => params));
  const query = useDrifting('/screener', { ...filters, limit: MOST_SHOWN }, OPTIONS);
  const reset = Object.keys(filters).length > 0 && {
    label: 'Reset filters',
    onPress: () => setChosen({}),
  };

  const summary = query.data?.length > 0 && (
    <Row spread style={styles.summary}>
      <Text variant="caption">{countWords(query.data.length)}</Text>
      {reset && <Button kind="link" {...reset} />}
    </Row>
  );
  return (
    <Screen title="Screener" scroll={false}>
      <Row wrap gap={0} style={styles.filters}>
        {Object.entries(FILTERS).map(([name, choices]) => (
          <FilterPill
            key={name}
            {...{ name, choices }}
            hint={FILTER_HINTS[name]}
            chosen={chosen[name]}
            onChoose={(choice) => setChosen({ ...chosen, [name]: choice })}
          />
        ))}
      </Row>
      <List
        query={query}
        renderRow={renderRow}
        header={summary || null}
        windowSize={5}
        empty={{
          icon: 'options-outline',
          title: 'Nothing matches',
          message: 'Loosen a filter to see more stocks and funds.',
          action: reset,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: 8, paddingLeft: space.gutter, paddingRight: 8 },
  summary: { minHeight: space.target, marginVertical: -8 },
});
