import { topicOf } from '@aliquot/core/notification-topics';
import { StyleSheet, View } from 'react-native';
import { labelled } from '../../services/notifications/targets';
import { colors } from '../../theme';
import { formatAgo } from '../../utils/time';
import { Card, Column, Icon, Row, Tag, Text } from '../kit';
import { TOPIC_LOOKS } from './topics';

export function NotificationCard({ notification, onPress }) {
  const { kind, title, body, readAt, createdAt } = labelled(notification);
  return (
    <Card onPress={onPress} style={[styles.card, readAt && styles.read]}>
      <View style={[styles.disc, { backgroundColor: readAt ? colors.lavender : colors.indigo }]}>
        <Icon
          name={TOPIC_LOOKS[topicOf(kind)].icon}
          size={18}
          color={readAt ? 'indigo' : 'white'}
        />
      </View>
      <Column grow gap={2}>
        <Text variant="strong" color={readAt ? 'ink' : 'indigo'}>
          {title}
        </Text>
        <Text variant="caption" color="ink">
          {body}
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
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
});
