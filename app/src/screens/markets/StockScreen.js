import { Button, Loaded, Row, Screen } from '../../components/kit';
import { PriceHeadline } from '../../components/quotes/LivePrice';
import { useApi } from '../../hooks/useApi';

export function StockScreen({ navigation, route }) {
  const { symbol } = route.params;
  const query = useApi(`/instruments/${symbol}`);
  const footer = (
    <Row>
      <Button
        grow
        kind="buy"
        label="Buy"
        onPress={() => navigation.navigate('Ticket', { symbol, side: 'buy' })}
      />
      <Button
        grow
        kind="sell"
        label="Sell"
        onPress={() => navigation.navigate('Ticket', { symbol, side: 'sell' })}
      />
    </Row>
  );
  return (
    <Screen title={symbol} subtitle={query.data?.name} footer={footer}>
      <Loaded query={query}>{(instrument) => <PriceHeadline instrument={instrument} />}</Loaded>
    </Screen>
  );
}
