import { useNavigation } from '@react-navigation/native';
import { useUnreadCount } from '../../hooks/notifications';
import { IconButton } from '../kit';

export function AssistantButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      filled
      icon="sparkles"
      label="Assistant"
      count={useUnreadCount('ai_answer')}
      onPress={() => navigation.navigate('Assistant')}
    />
  );
}
