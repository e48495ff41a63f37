import { useEffect } from 'react';
import { useAccount } from '../../hooks/useCustomer';
import { startDelivery } from '../../services/notifications/delivery';
import { offerAlertsOnLeaving } from '../../services/notifications/permission';

export function NotificationListener() {
  // The navigator is replaced when onboarding ends, and its listeners go with it.
  const hasAccount = Boolean(useAccount());
  useEffect(() => startDelivery(), []);
  useEffect(() => (hasAccount ? offerAlertsOnLeaving() : undefined), [hasAccount]);
  return null;
}
