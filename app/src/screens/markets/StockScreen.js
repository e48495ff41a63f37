import { currencyOf, isGrey } from '@aliquot/core/instruments';
import { useNavigation } from '@react-navigation/native';
import { BriefCard } from '../../components/assistant/BriefCard';
import { TickerPosts } from '../../components/community/TickerPosts';
import { Button, Column, Deferred, Loaded, Row, Screen } from '../../components/kit';
import { MarketHours } from '../../components/markets/MarketHours';
import { NewsSection } from '../../components/markets/NewsSection';
import { Shortcuts } from '../../components/markets/Shortcuts';
import { HeldPosition } from '../../components/portfolio/PositionCard';
import { PriceHeadline } from '../../components/quotes/LivePrice';
import { EarningsCard } from '../../components/stock/EarningsCard';
import { Filings } from '../../components/stock/Filings';
import { KeyFigures } from '../../components/stock/KeyFigures';
import { PriceChart } from '../../components/stock/PriceChart';
import { StockNotices } from '../../components/stock/StockNotices';
import { WatchButton } from '../../components/watchlist/WatchButton';
import { instrumentPath, useDrifting } from '../../hooks/markets';
import { refresh, refreshAccounts } from '../../hooks/useApi';
import { useIsPro } from '../../hooks/useCustomer';

function TradeButtons({ instrument }) {
  const navigation = useNavigation();
  const mayBuy = useIsPro() || !isGrey(instrument);
  const trade = (side) => () => navigation.navigate('Ticket', { symbol: instrument.symbol, side });
  return (
    <Row>
      <Button grow kind="buy" label="Buy" disabled={!mayBuy} onPress={trade('buy')} />
      <Button grow kind="sell" label="Sell" onPress={trade('sell')} />
    </Row>
  );
}

function shortcutsFor({ symbol, hasOptions, autoInvestEligible, delisted }, isPro) {
  const to = (screen, label, icon, params = { symbol }) => ({ screen, label, icon, params });
  return [
    isPro && hasOptions && !delisted && to('OptionChain', 'Options chain', 'layers-outline'),
    autoInvestEligible && !delisted && to('PlanEditor', 'Auto-invest', 'repeat'),
    to('Compare', 'Compare', 'git-compare-outline', { symbols: [symbol] }),
    to('Assistant', 'Ask AI', 'sparkles-outline'),
  ];
}

function StockPage({ instrument }) {
  const { symbol, market, type } = instrument;
  const isPro = useIsPro();
  return (
    <>
      <StockNotices instrument={instrument} />
      <Column gap={4}>
        <PriceHeadline
          instrument={instrument}
          unit={type === 'index' ? 'points' : currencyOf(instrument)}
        />
        <MarketHours market={market} />
      </Column>
      <PriceChart instrument={instrument} />
      <Shortcuts shortcuts={shortcutsFor(instrument, isPro)} />
      <Deferred>
        <HeldPosition symbol={symbol} />
        <BriefCard symbol={symbol} />
        <KeyFigures instrument={instrument} />
        {type === 'stock' && <EarningsCard instrument={instrument} />}
        <NewsSection symbol={symbol} />
        {type !== 'index' && <Filings symbol={symbol} />}
        <TickerPosts symbol={symbol} />
      </Deferred>
    </>
  );
}

export function StockScreen({ route }) {
  const symbol = route.params.symbol.toUpperCase();
  const query = useDrifting(instrumentPath(symbol));
  const instrument = query.data;
  const isIndex = instrument?.type === 'index';
  const isTradable = instrument && !isIndex && !instrument.delisted;
  const refreshPage = () =>
    Promise.all([
      refresh(instrumentPath(symbol), '/news', '/posts', '/follows'),
      refreshAccounts(),
    ]);
  return (
    <Screen
      key={symbol}
      title={isIndex ? instrument.name : symbol}
      subtitle={isIndex ? 'Index' : instrument?.name}
      right={instrument && <WatchButton symbol={symbol} />}
      footer={isTradable && <TradeButtons instrument={instrument} />}
      onRefresh={refreshPage}
    >
      <Loaded query={query}>{() => <StockPage instrument={instrument} />}</Loaded>
    </Screen>
  );
}
