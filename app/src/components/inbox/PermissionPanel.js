import { useAction } from '../../hooks/useAction';
import { turnOnAlerts, useAlertPermission } from '../../services/notifications/permission';
import { Button, Panel, Text } from '../kit';

/** Shown while the phone does not let Aliquot alert. */
export function PermissionPanel() {
  const permission = useAlertPermission();
  const turnOn = useAction(turnOnAlerts);
  if (!permission || permission.granted) return null;
  return (
    <Panel>
      <Text variant="strong">Alerts are off on this phone</Text>
      <Text variant="caption">Fills, reminders and answers appear only in your inbox.</Text>
      <Button
        small
        label={permission.canAskAgain ? 'Turn on alerts' : 'Open settings'}
        onPress={() => turnOn.mutate()}
      />
    </Panel>
  );
}
