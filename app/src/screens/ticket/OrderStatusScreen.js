import { ZERO } from '@aliquot/core/decimal';
import { isWorking } from '@aliquot/core/orders/states';
import { remainderOf } from '@aliquot/core/ticket/draft';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Column, Deferred, Icon, Loaded, Row, Screen } from '../../components/kit';
import { OrderButtons } from '../../components/orders/OrderButtons';
import { OrderCharges } from '../../components/orders/OrderCharges';
import { OrderFills } from '../../components/orders/OrderFills';
import { OrderOutcome } from '../../components/orders/OrderOutcome';
import { OrderTerms } from '../../components/orders/OrderTerms';
import { Timeline } from '../../components/orders/Timeline';
import { openInstrument } from '../../components/quotes/InstrumentRow';
import { useOrder } from '../../hooks/orders/useOrder';
import { useOrderActions } from '../../hooks/orders/useOrderActions';
import { refresh, useApi } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { openTrade } from '../../layout/navigation';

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
  return (
    <>
      {(isWorking(order) || order.status === 'rejected') && (
        <AskAssistant {...{ order, instrument }} />
      )}
      <Card onPress={() => openInstrument(navigation, instrument)}>
        <Row>
          <Column grow gap={8}>
            <OrderTerms order={order} instrument={instrument} />
          </Column>
          <Icon name="chevron-forward" size={18} color="grey" />
        </Row>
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
          <Deferred>
            <Details order={order} instrument={instrument} />
          </Deferred>
        </>
      )}
    </Loaded>
  );
}

const WorkingFooter = ({ order }) => <OrderButtons actions={useOrderActions(order)} />;

function EndedFooter({ order }) {
  const navigation = useNavigation();
  const isFilled = order.status === 'filled';
  // A ticket trades in the chosen account, and a demo order must never come back as a live one.
  const canRepeat = useAccount().id === order.accountId && !isFilled;
  const repeat = () =>
    navigation.replace('Ticket', { symbol: order.symbol, ...remainderOf(order) });
  return (
    <Row>
      {isFilled && (
        <Button grow kind="quiet" label="Portfolio" onPress={() => openTrade('portfolio')} />
      )}
      {canRepeat && <Button grow kind="quiet" label="Order again" onPress={repeat} />}
      <Button grow label="Done" onPress={() => navigation.goBack()} />
    </Row>
  );
}

export function OrderStatusScreen({ navigation, route }) {
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const order = query.data;
  const isWaiting = order?.stage === 'working';
  const Footer = isWaiting ? WorkingFooter : EndedFooter;
  // Without it, Cancel could be taken for the way out.
  const done = <Button kind="link" label="Done" onPress={() => navigation.goBack()} />;
  return (
    <Screen
      title="Order status"
      subtitle={order?.title}
      right={isWaiting && done}
      onRefresh={() => refresh(`/orders/${orderId}`, '/fills')}
      footer={order && <Footer order={order} />}
    >
      <Loaded query={query}>{() => <Status order={order} />}</Loaded>
    </Screen>
  );
}
