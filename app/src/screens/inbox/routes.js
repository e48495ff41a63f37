import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export { InboxButton as HeaderButton } from '../../components/inbox/InboxButton';
export { NotificationListener as Listener } from '../../components/inbox/NotificationListener';

export const routes = [
  { name: 'Inbox', path: 'inbox', getComponent: () => InboxScreen },
  {
    name: 'NotificationSettings',
    path: 'inbox/settings',
    getComponent: () => NotificationSettingsScreen,
  },
];
