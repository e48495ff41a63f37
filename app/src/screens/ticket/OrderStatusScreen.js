import { ZERO } from '@aliquot/core/decimal';
import { isOption } from '@aliquot/core/instruments';
import { isWorking } from '@aliquot/core/orders/states';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { Button, Card, Loaded, Row, Screen } from '../../components/kit';
import { OrderButtons } from '../../components/orders/OrderButtons';
import { OrderCharges } from '../../components/orders/OrderCharges';
import { OrderFills } from '../../components/orders/OrderFills';
import { OrderOutcome } from '../../components/orders/OrderOutcome';
import { OrderTerms } from '../../components/orders/OrderTerms';
import { Timeline } from '../../components/orders/Timeline';
import { useOrder } from '../../hooks/orders/useOrder';
import { useOrderActions } from '../../hooks/orders/useOrderActions';
import { refresh, useApi } from '../../hooks/useApi';

function AskAssistant({ order, instrument }) {
  const navigation = useNavigation();
  const symbol = instrument.underlying ?? instrument.symbol;
  const question = isWorking(order)
    ? `Why has my ${order.title} order not filled?`
    : `Why was my ${order.title} order rejected?`;
  return (
    <Button
      kind="link"
      icon="sparkles"
      label="Ask the assistant"
      onPress={() => navigation.navigate('Assistant', { symbol, question })}
    />
  );
}

function Details({ order, instrument }) {
  const navigation = useNavigation();
  // The outcome is drawn first, since the customer is waiting for it.
  const isDue = useDeferredValue(true, false);
  if (!isDue) return null;

  const { symbol, accountId, status } = order;
  const page = isOption(instrument) ? 'OptionContract' : 'Stock';
  return (
    <>
      {(isWorking(order) || status === 'rejected') && <AskAssistant {...{ order, instrument }} />}
      <Card onPress={() => navigation.navigate(page, { symbol })}>
        <OrderTerms {...{ order, instrument, accountId }} />
      </Card>
      <OrderCharges order={order} />
      <Timeline order={order} market={instrument.market} />
      {ZERO.lt(order.filledQty) && <OrderFills order={order} />}
    </>
  );
}

function Status({ order }) {
  return (
    <Loaded query={useApi(`/instruments/${order.symbol}`)}>
      {(instrument) => (
        <>
          <OrderOutcome order={order} instrument={instrument} />
          <Details order={order} instrument={instrument} />
        </>
      )}
    </Loaded>
  );
}

const WorkingFooter = ({ order }) => <OrderButtons actions={useOrderActions(order)} />;

function EndedFooter({ order }) {
  const navigation = useNavigation();
  const [section, label] =
    order.status === 'filled' ? ['portfolio', 'Portfolio'] : ['orders', 'Orders'];
  const openTrade = () =>
    navigation.navigate('Tabs', { screen: 'Trade', params: { section } }, { pop: true });
  return (
    <Row>
      <Button grow kind="quiet" label={label} onPress={openTrade} />
      <Button grow label="Done" onPress={() => navigation.goBack()} />
    </Row>
  );
}

export function OrderStatusScreen({ route }) {
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const order = query.data;
  const Footer = order?.stage === 'working' ? WorkingFooter : EndedFooter;
  return (
    <Screen
      title="Order status"
      subtitle={order?.title}
      onRefresh={() => refresh(`/orders/${orderId}`, '/fills')}
      footer={order && <Footer order={order} />}
    >
      <Loaded query={query}>{() => <Status order={order} />}</Loaded>
    </Screen>
  );
}
