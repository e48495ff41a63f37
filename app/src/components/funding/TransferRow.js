import { dec } from '@aliquot/core/decimal';
import { formatMoney } from '@aliquot/core/format';
import { useNavigation } from '@react-navigation/native';
import { formatMoment } from '../../utils/time';
import { Card, Column, Row, Tag, Text } from '../kit';
import { KindIcon } from './KindIcon';
import { STATUSES, nameOf } from './wording';

export function TransferRow({ transfer }) {
  const navigation = useNavigation();
  const { id, kind, amount, currency, status, createdAt } = transfer;
  const change = kind === 'withdrawal' ? dec(amount).neg() : amount;
  return (
    <Card onPress={() => navigation.navigate('Transfer', { transferId: id })}>
      <Row gap={10}>
        <KindIcon kind={kind} size={36} />
        <Column grow gap={2}>
          <Row spread wrap gap={0}>
            <Text variant="strong">{nameOf(transfer)}</Text>
            <Text variant="strong" color={status === 'failed' ? 'grey' : 'ink'}>
              {formatMoney(change, currency, { signed: kind !== 'fx' })}
            </Text>
          </Row>
          <Row spread>
            <Text variant="caption">{formatMoment(createdAt)}</Text>
            <Tag {...STATUSES[status]} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
