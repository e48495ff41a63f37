import { StyleSheet, View } from 'react-native';
import { PlanList } from '../../components/autoinvest/PlanList';
import { FundingSection } from '../../components/funding/FundingSection';
import { Column, Pills } from '../../components/kit';
import { OrderList } from '../../components/orders/OrderList';
import { TradeFeed } from '../../components/orders/TradeFeed';
import { ActivityList } from '../../components/portfolio/ActivityList';
import { Portfolio } from '../../components/portfolio/Portfolio';
import { useAccount } from '../../hooks/useCustomer';

const SECTIONS = [
  { value: 'portfolio', label: 'Portfolio', Content: Portfolio },
  { value: 'orders', label: 'Orders', Content: OrderList },
  { value: 'feed', label: 'Trade feed', Content: TradeFeed },
  { value: 'plans', label: 'Auto-invest', Content: PlanList },
  { value: 'funding', label: 'Funding', Content: FundingSection },
  { value: 'activity', label: 'Activity', Content: ActivityList },
];

export function TradeScreen({ navigation, route }) {
  const { id } = useAccount();
  const { value, Content } =
    SECTIONS.find((each) => each.value === route.params?.section) ?? SECTIONS[0];
  const show = (section) => navigation.setParams({ section });
  return (
    <Column grow>
      <View style={styles.pills}>
        <Pills inset label="Section" options={SECTIONS} value={value} onChange={show} />
      </View>
      <Content key={id} />
    </Column>
  );
}

const styles = StyleSheet.create({ pills: { paddingTop: 6, paddingBottom: 2 } });
