import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePages } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { Chips, List, optionsFrom } from '../kit';
import { OrderCard } from './OrderCard';

const STAGES = optionsFrom({ working: 'Open', filled: 'Filled', ended: 'Cancelled' });

const EMPTY = {
  working: {
    title: 'No open orders',
    message: 'An order waits here until it fills, expires or you cancel it.',
  },
  filled: { title: 'No filled orders yet', message: 'You can start with as little as USD 1.' },
  ended: {
    title: 'No cancelled orders',
    message: 'Rejected and expired orders are kept here too.',
  },
};

const renderOrder = (order) => <OrderCard order={order} />;

/** The current account's orders, by stage. */
export function OrderList() {
  const navigation = useNavigation();
  const [stage, setStage] = useState('working');
  const query = usePages('/orders', { accountId: useAccount().id, stage });
  const action = stage !== 'ended' && {
    label: 'Find a stock',
    onPress: () => navigation.navigate('Search'),
  };
  return (
    <>
      <Chips inset label="Orders to show" options={STAGES} value={stage} onChange={setStage} />
      <List
        key={stage}
        query={query}
        renderRow={renderOrder}
        initialNumToRender={6}
        windowSize={5}
        empty={{ icon: 'receipt-outline', ...EMPTY[stage], action }}
      />
    </>
  );
}
