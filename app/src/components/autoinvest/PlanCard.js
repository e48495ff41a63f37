import { formatDayMonth } from '@aliquot/core/dates';
import { formatMoney } from '@aliquot/core/format';
import { useNavigation } from '@react-navigation/native';
import { useSetPlanStatus } from '../../hooks/autoinvest/usePlanActions';
import { Button, Card, Column, Icon, MenuRow, Row, Rule, Tag, Text } from '../kit';
import { MomentRow } from '../orders/MarketTime';
import { RESULT_TAGS, describeRhythm, describeRun } from './wording';

function NextRun({ status, nextRunAt }) {
  if (status === 'paused')
    return <Text variant="caption">Nothing is bought until you resume.</Text>;
  return <MomentRow label="Next run" at={nextRunAt} market="US" color="ink" />;
}

export function PlanCard({ plan }) {
  const navigation = useNavigation();
  const setStatus = useSetPlanStatus(plan);
  const { id: planId, symbol, lastRun } = plan;
  const isActive = plan.status === 'active';
  const result = RESULT_TAGS[lastRun?.result];
  return (
    <Card role="group" aria-label={`${symbol} plan`}>
      <Column>
        <Row spread wrap gap={0}>
          <Row gap={6}>
            <Text variant="heading">{symbol}</Text>
            {isActive ? <Tag label="Active" tone="good" /> : <Tag label="Paused" tone="quiet" />}
          </Row>
          <Text variant="heading" weight={600} color="ink">
            {formatMoney(plan.amountUsd, 'USD')}
          </Text>
        </Row>
        <Row>
          <Text variant="caption" numberOfLines={1} grow>
            {plan.name}
          </Text>
          <Text variant="caption">{describeRhythm(plan)}</Text>
        </Row>
      </Column>
      <Rule />
      <NextRun {...plan} />
      {lastRun && (
        <MenuRow
          label="History"
          detail={`${formatDayMonth(lastRun.dueDate)}: ${describeRun(lastRun)}`}
          after={
            <Row gap={4}>
              <Tag {...result} />
              <Icon name="chevron-forward" size={18} color="grey" />
            </Row>
          }
          onPress={() => navigation.navigate('PlanHistory', { planId })}
        />
      )}
      <Row>
        <Button
          small
          grow
          kind="quiet"
          label={isActive ? 'Pause' : 'Resume'}
          busy={setStatus.isPending}
          onPress={() => setStatus.mutate(isActive ? 'paused' : 'active')}
        />
        <Button
          small
          grow
          kind="quiet"
          label="Edit"
          onPress={() => navigation.navigate('PlanEditor', { planId })}
        />
      </Row>
    </Card>
  );
}
