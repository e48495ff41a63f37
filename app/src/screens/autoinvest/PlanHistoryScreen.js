import { formatMoney } from '@aliquot/core/format';
import { RESULT_TAGS, describeRun, formatDay } from '../../components/autoinvest/wording';
import { Card, Column, List, Row, Screen, Tag, Text } from '../../components/kit';
import { usePages } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';

const EMPTY = {
  icon: 'time-outline',
  title: 'No runs yet',
  message: 'Each run is listed here, with what it bought or why it was skipped.',
};

function RunCard({ run, onPress }) {
  return (
    <Card onPress={onPress}>
      <Column gap={2}>
        <Row spread>
          <Text variant="strong">{formatDay(run.dueDate)}</Text>
          <Tag {...RESULT_TAGS[run.result]} />
        </Row>
        <Text>{describeRun(run)}</Text>
        {run.result === 'ok' && (
          <Text variant="caption">
            {formatMoney(run.cost, 'USD')} and a fee of {formatMoney(run.fee, 'USD')}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export function PlanHistoryScreen({ navigation, route }) {
  const { planId } = route.params;
  // Both are keyed by the account, whose events then refetch them.
  const ofAccount = { accountId: useAccount().id };
  const plan = usePages('/autoinvest', ofAccount).data?.find(({ id }) => id === planId);
  const runs = usePages(`/autoinvest/${planId}/runs`, ofAccount);

  function renderRun(run) {
    const openOrder = () => navigation.navigate('OrderStatus', { orderId: run.orderId });
    return <RunCard run={run} onPress={run.orderId ? openOrder : undefined} />;
  }
  return (
    <Screen title="Plan history" subtitle={plan && `${plan.symbol} · ${plan.name}`} scroll={false}>
      <List query={runs} renderRow={renderRun} empty={EMPTY} />
    </Screen>
  );
}
