import { MARKET_NAMES } from '@aliquot/core/instruments';
import { StyleSheet } from 'react-native';
import { BriefCard } from '../../components/assistant/BriefCard';
import { Column, Deferred, Loaded, Pills, Scroll, optionsFrom } from '../../components/kit';
import { GreyMarket } from '../../components/markets/GreyMarket';
import { IndexCards } from '../../components/markets/IndexCards';
import { MarketHours } from '../../components/markets/MarketHours';
import { Movers } from '../../components/markets/Movers';
import { NewsSection } from '../../components/markets/NewsSection';
import { Shortcuts } from '../../components/markets/Shortcuts';
import { useDrifting, useSparklines } from '../../hooks/markets';
import { refresh } from '../../hooks/useApi';
import { useIsPro } from '../../hooks/useCustomer';
import { usePreferences } from '../../store/preferences';

const MARKET_OPTIONS = optionsFrom(MARKET_NAMES, ['US', 'SG', 'HK']);
const TOOLS = [
  { label: 'Screener', icon: 'options-outline', screen: 'Screener' },
  { label: 'Compare', icon: 'git-compare-outline', screen: 'Compare' },
];

const refreshMarkets = () => refresh('/markets', '/sparklines', '/grey-market', '/news');

export function MarketsScreen() {
  const market = usePreferences(({ shownMarket = 'US' }) => shownMarket);
  const isPro = useIsPro();
  const query = useDrifting(`/markets/${market}/overview`);
  const sparklines = useSparklines(Object.values(query.data ?? {}).flat());

  return (
    <Scroll onRefresh={refreshMarkets}>
      <Column gap={6} style={styles.top}>
        <Pills
          label="Market"
          options={MARKET_OPTIONS}
          value={market}
          onChange={(shownMarket) => usePreferences.setState({ shownMarket })}
        />
        <MarketHours market={market} />
      </Column>
      <Loaded query={query}>
        {(overview) => (
          <>
            <IndexCards indices={overview.indices} sparklines={sparklines} />
            <Shortcuts shortcuts={TOOLS} />
            {isPro && market === 'HK' && <GreyMarket />}
            <Deferred>
              <Movers overview={overview} sparklines={sparklines} />
              <BriefCard market={market} />
              <NewsSection market={market} />
            </Deferred>
          </>
        )}
      </Loaded>
    </Scroll>
  );
}

const styles = StyleSheet.create({ top: { marginTop: -8, marginBottom: -4 } });
