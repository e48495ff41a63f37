import { TOPICS } from '@aliquot/core/notification-topics';
import { PermissionPanel } from '../../components/inbox/PermissionPanel';
import { TOPIC_LOOKS } from '../../components/inbox/topics';
import { Card, Loaded, Screen, Section, SwitchRow, Text } from '../../components/kit';
import {
  useAlertSettings,
  useChangeAlertSettings,
} from '../../hooks/notifications/useAlertSettings';

function TopicSwitch({ topic, isOn }) {
  const change = useChangeAlertSettings();
  return (
    <SwitchRow
      {...TOPIC_LOOKS[topic]}
      value={change.isPending ? change.variables[topic] : isOn}
      onChange={(value) => change.mutate({ [topic]: value })}
    />
  );
}

export function NotificationSettingsScreen() {
  const query = useAlertSettings();
  return (
    <Screen title="Notifications" onRefresh={query.refetch}>
      <PermissionPanel />
      <Loaded query={query}>
        {(settings) => (
          <Section title="Alert me about">
            <Card>
              {TOPICS.map((topic) => (
                <TopicSwitch key={topic} topic={topic} isOn={settings[topic]} />
              ))}
            </Card>
            <Text variant="caption">
              Your inbox keeps all of these, whichever you turn off. While the app is closed, a
              phone gives only final-day reminders. You see the rest when you come back.
            </Text>
          </Section>
        )}
      </Loaded>
    </Screen>
  );
}
