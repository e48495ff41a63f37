import { formatCompact, formatNumber, formatPrice, formatQty } from '@aliquot/core/format';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useQuotes } from '../../store/quotes';
import { colors } from '../../theme';
import { Text, Touch } from '../kit';
import { DENSE_TEXT, ROW_HEIGHT, columns } from './chain-layout';

const COMPACT_FROM = 100_000;
const DETAILS_ACTION = [{ name: 'longpress', label: 'Contract details' }];

const formatTally = (count) => (count >= COMPACT_FROM ? formatCompact(count) : formatNumber(count));

/** The later of the chain's own figures and the live quote. */
function latestOf(listed, quote) {
  const { bid, ask, volume, openInterest } = quote?.sequence >= listed.sequence ? quote : listed;
  return { bid, ask, volume, openInterest };
}

function Figure({ price, tally, color }) {
  return (
    <View style={columns.figure}>
      <Text variant="strong" color={color} style={price.length > 6 && styles.long} {...DENSE_TEXT}>
        {price}
      </Text>
      <Text variant="fine" {...DENSE_TEXT}>
        {tally}
      </Text>
    </View>
  );
}

const ContractCell = memo(function ContractCell(props) {
  const { symbol, latest, right, strike, isInTheMoney, isOld, onTrade, onInspect } = props;
  const [bid, ask] = [formatPrice(latest.bid), formatPrice(latest.ask)];
  const [volume, interest] = [formatTally(latest.volume), formatTally(latest.openInterest)];
  const name = `${strike} ${right}${isInTheMoney ? ', in the money' : ''}`;
  return (
    <Touch
      aria-label={`${name}: bid ${bid}, ask ${ask}, volume ${volume}, open interest ${interest}`}
      accessibilityActions={DETAILS_ACTION}
      onAccessibilityAction={() => onInspect(symbol)}
      onLongPress={() => onInspect(symbol)}
      onPress={() => onTrade(symbol)}
      style={[columns.side, isInTheMoney && columns.inTheMoney]}
    >
      <Figure price={bid} tally={volume} color={isOld || !latest.bid ? 'grey' : 'green'} />
      <Figure price={ask} tally={interest} color={isOld || !latest.ask ? 'grey' : 'red'} />
      {isInTheMoney && <View style={[columns.moneyBar, styles[right]]} />}
    </Touch>
  );
});

function LiveContractCell({ listed, ...cellProps }) {
  const latest = useQuotes(useShallow((quotes) => latestOf(listed, quotes[listed.symbol])));
  // A deferred render is interruptible, so quote updates do not block scrolling or taps.
  return <ContractCell symbol={listed.symbol} latest={useDeferredValue(latest)} {...cellProps} />;
}

/** One strike. `rightInTheMoney` is `call`, `put` or null. A tick redraws only its own side. */
export const ChainRow = memo(function ChainRow({ row, rightInTheMoney, ...shared }) {
  const strike = formatQty(row.strike);
  const sideOf = (right) =>
    row[right] ? (
      <LiveContractCell
        listed={row[right]}
        isInTheMoney={right === rightInTheMoney}
        {...{ right, strike }}
        {...shared}
      />
    ) : (
      <View style={columns.side} />
    );
  return (
    <View style={styles.row}>
      {sideOf('call')}
      <View style={[columns.strike, styles.spine]}>
        <Text
          variant="strong"
          color="indigo"
          style={strike.length > 6 && styles.long}
          {...DENSE_TEXT}
        >
          {strike}
        </Text>
      </View>
      {sideOf('put')}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: ROW_HEIGHT, borderBottomWidth: 1, borderColor: colors.line },
  spine: { backgroundColor: colors.mist },
  long: { fontSize: 12 },
  call: { right: 0 },
  put: { left: 0 },
});
