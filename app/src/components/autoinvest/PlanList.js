import { useNavigation } from '@react-navigation/native';
import { usePages } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { FloatingButton, List } from '../kit';
import { PlanCard } from './PlanCard';

const EMPTY = {
  icon: 'repeat-outline',
  title: 'Invest a little, regularly',
  message: 'From USD 1, we buy a US stock or fund for you each day, week or month.',
};

const renderPlan = (plan) => <PlanCard plan={plan} />;

export function PlanList() {
  const navigation = useNavigation();
  const query = usePages('/autoinvest', { accountId: useAccount().id });
  const action = { label: 'New plan', onPress: () => navigation.navigate('PlanEditor') };
  return (
    <>
      <List query={query} renderRow={renderPlan} empty={{ ...EMPTY, action }} />
      {query.data?.length > 0 && <FloatingButton {...action} />}
    </>
  );
}
