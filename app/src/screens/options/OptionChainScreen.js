import { formatDate, formatDayMonth } from '@aliquot/core/dates';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips, Empty, Loaded, Screen } from '../../components/kit';
import { ChainTable } from '../../components/options/ChainTable';
import { formatDaysLeft } from '../../components/options/days-left';
import { OptionsGuard } from '../../components/options/OptionsGuard';
import { PriceCell } from '../../components/quotes/LivePrice';
import { refresh, useApi } from '../../hooks/useApi';

// Strikes are added and expiries pass while the screen is open.
const REFETCH_MS = 60_000;
const YEAR_SHOWN_FROM_DAYS = 300;

function chipOf({ date, daysLeft }) {
  const day = daysLeft < YEAR_SHOWN_FROM_DAYS ? formatDayMonth(date) : formatDate(date);
  return { value: date, label: `${day} · ${formatDaysLeft(daysLeft)}` };
}

function Chain({ symbol, onLeave }) {
  const path = `/options/chains/${encodeURIComponent(symbol)}`;
  const options = { refetchInterval: useIsFocused() && REFETCH_MS, meta: { isTransient: true } };
  const [chosen, setChosen] = useState(null);
  const nearest = useApi(path, undefined, options);
  const isLater = nearest.data?.expiries.slice(1).some(({ date }) => date === chosen) ?? false;
  const later = useApi(path, { expiry: chosen }, { ...options, enabled: isLater });

  return (
    <Loaded query={nearest}>
      {({ expiries, expiry }) =>
        expiry === null ? (
          <Empty
            icon="layers-outline"
            title={`${symbol} has no options`}
            message="Options are listed on larger US stocks and ETFs."
            action={{ label: 'Go back', onPress: onLeave }}
          />
        ) : (
          <>
            <Chips
              inset
              label="Expiry"
              options={expiries.map(chipOf)}
              value={isLater ? chosen : expiry}
              onChange={setChosen}
            />
            <Loaded query={isLater ? later : nearest}>
              {(chain) => <ChainTable chain={chain} onRefresh={() => refresh(path)} />}
            </Loaded>
          </>
        )
      }
    </Loaded>
  );
}

export function OptionChainScreen({ navigation, route }) {
  const { symbol } = route.params;
  const title = `${symbol} options`;
  const price = (
    <View style={styles.price}>
      <PriceCell instrument={{ symbol, market: 'US' }} />
    </View>
  );
  return (
    <OptionsGuard title={title}>
      <Screen title={title} right={price} scroll={false}>
        <Chain key={symbol} symbol={symbol} onLeave={() => navigation.goBack()} />
      </Screen>
    </OptionsGuard>
  );
}

const styles = StyleSheet.create({ price: { paddingRight: 10 } });
