import { NotificationCard } from '../../components/inbox/NotificationCard';
import { PermissionPanel } from '../../components/inbox/PermissionPanel';
import { Button, IconButton, List, Row, Screen, Text } from '../../components/kit';
import { useMarkRead, useUnreadCount } from '../../hooks/notifications';
import { usePages } from '../../hooks/useApi';
import { openTarget } from '../../services/notifications/targets';

const EMPTY = {
  icon: 'notifications-outline',
  title: 'Nothing here yet',
  message: "Fills, reminders and the assistant's answers will arrive here.",
};

export function InboxScreen({ navigation }) {
  const query = usePages('/notifications');
  const unread = useUnreadCount();
  const markRead = useMarkRead();

  function open({ id, readAt, target }) {
    if (!readAt) markRead.mutate({ ids: [id] });
    openTarget(target);
  }

  const settings = (
    <IconButton
      icon="settings-outline"
      label="Notification settings"
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  const header = (
    <>
      <PermissionPanel />
      {unread > 0 && query.data && (
        <Row spread>
          <Text variant="caption">{unread} unread</Text>
          <Button kind="link" label="Mark all as read" onPress={() => markRead.mutate()} />
        </Row>
      )}
    </>
  );
  return (
    <Screen title="Inbox" right={settings} scroll={false}>
      <List
        query={query}
        header={header}
        empty={EMPTY}
        renderRow={(each) => <NotificationCard notification={each} onPress={() => open(each)} />}
      />
    </Screen>
  );
}
