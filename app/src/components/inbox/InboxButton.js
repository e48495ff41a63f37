import { useNavigation } from '@react-navigation/native';
import { useUnreadCount } from '../../hooks/notifications';
import { IconButton } from '../kit';

export function InboxButton() {
  const navigation = useNavigation();
  const count = useUnreadCount();
  const open = () => navigation.navigate('Inbox');
  return <IconButton filled icon="notifications" label="Inbox" count={count} onPress={open} />;
}
