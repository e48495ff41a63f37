import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { instrumentPath, useDrifting } from '../../hooks/markets';
import { useApi } from '../../hooks/useApi';
import { useAccount, useIsPro } from '../../hooks/useCustomer';
import { useMarketStatus } from '../../hooks/useMarketStatus';
import { usePreferences } from '../../store/preferences';
import { useQuotes } from '../../store/quotes';
import { colors } from '../../theme';
import { useWidth } from '../charts/scales';
import { Column, Empty, Loaded, Row, Segments, Text, Touch } from '../kit';
import { PricePlot, plotHeightWith } from './PricePlot';
import { RANGES, tradesOn, withLivePrice } from './chart-data';
import { STUDIES } from './studies';

const RANGE_OPTIONS = Object.keys(RANGES).map((range) => ({ value: range, label: range }));
const TOOLS = ['Candles', ...Object.keys(STUDIES)];
const FIRST_TOOLS = ['Volume'];
const NO_TOOLS = [];
const MOST_FILLS = 200;

function ToolSwitches({ tools }) {
  function toggle(tool) {
    const others = tools.filter((each) => each !== tool);
    usePreferences.setState({ chartTools: tools.includes(tool) ? others : [...tools, tool] });
  }
  return (
    <Row gap={4} role="group" aria-label="Chart tools">
      {TOOLS.map((tool) => {
        const isOn = tools.includes(tool);
        return (
          <Touch
            key={tool}
            role="checkbox"
            aria-checked={isOn}
            onPress={() => toggle(tool)}
            style={styles.tool}
          >
            <View style={[styles.face, isOn && styles.on]}>
              <Text variant="label" color={isOn ? 'white' : 'grey'} align="center">
                {tool}
              </Text>
            </View>
          </Touch>
        );
      })}
    </Row>
  );
}

const TradedPlot = memo(function TradedPlot({ instrument, chart, live, tools, ...plot }) {
  const { symbol, market } = instrument;
  const { data: fills = [] } = useApi('/fills', {
    accountId: useAccount().id,
    symbol,
    limit: MOST_FILLS,
  });
  const offset = useMarketStatus(market)?.opensAt?.slice(-6) ?? 'Z';
  return (
    <PricePlot
      symbol={symbol}
      chart={withLivePrice(chart, live)}
      trades={tradesOn(chart, fills, offset)}
      studyNames={tools}
      showsCandles={tools.includes('Candles')}
      {...plot}
    />
  );
});

const livePriceOf = (quote) => ({
  price: quote?.open && quote.regularLast,
  tradeDate: quote?.tradeDate,
});

function LivePlot(props) {
  const live = useQuotes(useShallow((quotes) => livePriceOf(quotes[props.instrument.symbol])));
  return <TradedPlot live={useDeferredValue(live)} {...props} />;
}

/** An instrument's chart with its ranges and, in Pro, its tools. */
export function PriceChart({ instrument }) {
  const [range, setRange] = useState('1D');
  const [width, onLayout] = useWidth();
  const isPro = useIsPro();
  const tools = usePreferences(({ chartTools = FIRST_TOOLS }) => (isPro ? chartTools : NO_TOOLS));
  // Only the day's chart is kept for offline use: five ranges of every stock seen would fill the storage.
  const meta = { isTransient: range !== '1D' };
  const query = useDrifting(`${instrumentPath(instrument.symbol)}/chart`, { range }, { meta });

  const plotOf = (chart) =>
    chart.candles.length > 0 ? (
      width > 0 && <LivePlot {...{ instrument, chart, range, tools, width }} />
    ) : (
      <Empty
        icon="analytics-outline"
        title="No prices in this range"
        message="The chart begins with the next trade in regular hours."
      />
    );
  return (
    <Column gap={4}>
      <Segments label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <View onLayout={onLayout} style={{ minHeight: plotHeightWith(tools) }}>
        <Loaded query={query}>{plotOf}</Loaded>
      </View>
      {isPro && <ToolSwitches tools={tools} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1 },
  face: {
    paddingVertical: 5,
    paddingHorizontal: 6,
    borderRadius: 18,
    backgroundColor: colors.mist,
  },
  on: { backgroundColor: colors.indigo },
});
