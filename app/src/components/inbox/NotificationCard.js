import { topicOf } from '@aliquot/core/notification-topics';
import { StyleSheet } from 'react-native';
import { labelled } from '../../services/notifications/targets';
import { colors } from '../../theme';
import { formatAgo } from '../../utils/time';
import { Card, Column, IconDisc, Row, Tag, Text } from '../kit';
import { TOPIC_LOOKS } from './topics';

const withMoneyUnbroken = (text) => text.replace(/\b([A-Z]{3}) (?=\d)/g, '$1\u00A0');

export function NotificationCard({ notification, onPress }) {
  const { kind, title, body, readAt, createdAt } = labelled(notification);
  return (
    <Card onPress={onPress} style={[styles.card, readAt && styles.read]}>
      <IconDisc name={TOPIC_LOOKS[topicOf(kind)].icon} tone={readAt ? 'neutral' : 'strong'} />
      <Column grow gap={2}>
        <Text variant="strong" color={readAt ? 'ink' : 'indigo'}>
          {title}
        </Text>
        <Text variant="caption" color="ink">
          {withMoneyUnbroken(body)}
        </Text>
        <Row spread>
          <Text variant="fine">{formatAgo(createdAt)}</Text>
          {!readAt && <Tag label="New" />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  read: { borderColor: colors.mist, backgroundColor: colors.mist },
});
