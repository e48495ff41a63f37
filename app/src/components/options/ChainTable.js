import { isInTheMoney } from '@aliquot/core/options/payoff';
import { priceOrNull } from '@aliquot/core/quotes';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useIsOffline } from '../../store/connection';
import { useQuotes } from '../../store/quotes';
import { Deferred, LIVE_LIST_PROPS } from '../kit';
import { useRefreshControl } from '../kit/useRefreshControl';
import { MARKER_HEIGHT, ROW_HEIGHT } from './chain-layout';
import { ChainHeadings, ChainLegend, PriceMarker } from './ChainLabels';
import { ChainRow } from './ChainRow';
import { useVisibleQuotes } from './useVisibleQuotes';

const MARKER = { strike: 'marker' };
const keyOfRow = ({ strike }) => strike;

/**
 * How many strikes lie `below` the underlying's price, and whether the next is right at it. These
 * change far less often than the price does. Without a price there is neither.
 */
function useMoneyLine({ underlying, spot, strikes }) {
  return useQuotes(
    useShallow((quotes) => {
      const price = priceOrNull(quotes[underlying]?.last ?? spot);
      if (price === null) return {};
      const level = Number(price);
      const below = strikes.filter(({ strike }) => Number(strike) < level).length;
      const next = strikes[below] && { right: 'put', strike: strikes[below].strike };
      return { below, isAtStrike: Boolean(next) && !isInTheMoney(next, price) };
    }),
  );
}

function Strikes({ chain, height, onRefresh }) {
  const { navigate } = useNavigation();
  const { strikes } = chain;
  const { below, isAtStrike } = useMoneyLine(chain);
  const rows = useMemo(
    () =>
      below === undefined ? strikes : [...strikes.slice(0, below), MARKER, ...strikes.slice(below)],
    [strikes, below],
  );
  const shared = {
    isOld: useIsOffline(),
    onTrade: useCallback((symbol) => navigate('Ticket', { symbol, side: 'buy' }), [navigate]),
    onInspect: useCallback((symbol) => navigate('OptionContract', { symbol }), [navigate]),
  };

  function rightInTheMoneyAt(index) {
    if (index < below) return 'call';
    return index > below + Number(isAtStrike) ? 'put' : null;
  }
  const layoutOf = (_rows, index) => ({
    index,
    length: index === below ? MARKER_HEIGHT : ROW_HEIGHT,
    offset: index * ROW_HEIGHT - (index > below ? ROW_HEIGHT - MARKER_HEIGHT : 0),
  });

  const inView = Math.ceil(height / ROW_HEIGHT) + 1;
  const centred = (below ?? 0) - Math.round((height - MARKER_HEIGHT) / ROW_HEIGHT / 2);
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOfRow}
      renderItem={({ item, index }) =>
        item === MARKER ? (
          <PriceMarker chain={chain} />
        ) : (
          <ChainRow row={item} rightInTheMoney={rightInTheMoneyAt(index)} {...shared} />
        )
      }
      getItemLayout={layoutOf}
      initialScrollIndex={Math.max(0, Math.min(centred, rows.length - inView))}
      initialNumToRender={inView}
      {...LIVE_LIST_PROPS}
      refreshControl={useRefreshControl(onRefresh)}
      {...useVisibleQuotes()}
    />
  );
}

/** One expiry's calls and puts around their strikes. It opens with the current price in the middle. */
export function ChainTable({ chain, onRefresh }) {
  const [height, setHeight] = useState(0);
  // A covered screen measures zero in the browser, and must keep its place in the list.
  const measure = ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height);
  return (
    <>
      <ChainHeadings />
      <View style={styles.fill} onLayout={measure}>
        {height > 0 && (
          <Deferred>
            <Strikes key={chain.expiry} {...{ chain, height, onRefresh }} />
          </Deferred>
        )}
      </View>
      <ChainLegend />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
