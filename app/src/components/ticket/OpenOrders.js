import { describeOrder, describePrice } from '@aliquot/core/ticket/wording';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Column, MenuRow, Rule, Text } from '../kit';

const MOST_SHOWN = 5;

/** The customer's other working orders in the ticket's instrument, so that none is placed twice. */
export const OpenOrders = memo(function OpenOrders({ orders, instrument }) {
  const navigation = useNavigation();
  if (orders.length === 0) return null;
  return (
    <>
      <Rule />
      <Column>
        <Text variant="label" role="heading" aria-level={2}>
          Already open ({orders.length})
        </Text>
        {orders
          .slice(-MOST_SHOWN)
          .reverse()
          .map((order) => (
            <MenuRow
              key={order.id}
              label={describeOrder(order, instrument)}
              detail={describePrice(order)}
              onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
            />
          ))}
      </Column>
    </>
  );
});
