import { formatDate } from '@aliquot/core/dates';
import { formatPercent } from '@aliquot/core/format';
import { MOST_COMPARED } from '@aliquot/core/returns';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ReturnsChart, SERIES_COLORS } from '../../components/charts/ReturnsChart';
import { Swatch } from '../../components/charts/Swatch';
import {
  Button,
  Card,
  Column,
  Empty,
  IconButton,
  Loaded,
  Row,
  Screen,
  Segments,
  Text,
} from '../../components/kit';
import { InstrumentPicker } from '../../components/markets/InstrumentPicker';
import { ValuationColumns } from '../../components/markets/ValuationColumns';
import { useApi } from '../../hooks/useApi';
import { changeColor } from '../../utils/colors';

const PERIODS = ['1M', '6M', 'YTD', '1Y', '5Y'].map((period) => ({ value: period, label: period }));

/** A link gives them as "AAPL,MSFT", and a screen as a list. */
const symbolsIn = (params) =>
  String(params?.symbols ?? '')
    .split(',')
    .filter(Boolean)
    .slice(0, MOST_COMPARED);

function Compared({ series: { instrument, since, returnsPct }, color, onRemove }) {
  const returnPct = returnsPct.at(-1);
  return (
    <Card style={styles.card}>
      <Row style={styles.head}>
        <Swatch color={color} />
        <Column grow>
          <Text variant="strong">{instrument.symbol}</Text>
          <Text variant="fine" numberOfLines={1}>
            {instrument.name}
          </Text>
        </Column>
        <Column>
          <Text variant="heading" color={changeColor(returnPct)} align="right">
            {formatPercent(returnPct, { signed: true })}
          </Text>
          {since && <Text variant="fine">since {formatDate(since)}</Text>}
        </Column>
        <IconButton
          icon="close"
          color="grey"
          label={`Remove ${instrument.symbol}`}
          onPress={() => onRemove(instrument)}
        />
      </Row>
      {instrument.type !== 'index' && <ValuationColumns instrument={instrument} />}
    </Card>
  );
}

function Comparison({ comparison, onRemove }) {
  return (
    <>
      {comparison.dates.length > 1 ? (
        <ReturnsChart comparison={comparison} />
      ) : (
        <Text color="grey">There are no prices to compare in this period.</Text>
      )}
      <Column gap={10}>
        {comparison.series.map((series, place) => (
          <Compared
            key={series.instrument.symbol}
            color={SERIES_COLORS[place]}
            {...{ series, onRemove }}
          />
        ))}
      </Column>
      <Text variant="fine" align="center">
        Price changes in each one’s own currency, without dividends. Past returns do not predict
        future ones.
      </Text>
    </>
  );
}

export function CompareScreen({ navigation, route }) {
  const symbols = symbolsIn(route.params);
  const [period, setPeriod] = useState('1Y');
  const [isPicking, setPicking] = useState(false);
  const isEmpty = symbols.length === 0;
  const options = {
    enabled: !isEmpty,
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  };
  const query = useApi('/comparison', { symbols: symbols.join(), period }, options);

  const without = ({ symbol }) => symbols.filter((each) => each !== symbol);
  const remove = (instrument) => navigation.setParams({ symbols: without(instrument) });
  function add(instrument) {
    setPicking(false);
    navigation.setParams({ symbols: [...without(instrument), instrument.symbol] });
  }

  const footer = symbols.length < MOST_COMPARED && (
    <Button icon="add" label="Add a stock or fund" onPress={() => setPicking(true)} />
  );
  return (
    <Screen title="Compare" footer={footer} onRefresh={query.refetch}>
      {isEmpty ? (
        <Empty
          icon="git-compare-outline"
          title="See which did better"
          message="Put up to four stocks, funds or indices on one chart."
        />
      ) : (
        <>
          <Segments label="Period" options={PERIODS} value={period} onChange={setPeriod} />
          <Loaded query={query}>
            {(comparison) => <Comparison comparison={comparison} onRemove={remove} />}
          </Loaded>
        </>
      )}
      {isPicking && <InstrumentPicker onPick={add} onClose={() => setPicking(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingTop: 8 }, head: { marginRight: -10 } });
