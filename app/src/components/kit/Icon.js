import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme';

export function Icon({ name, size = 20, color = 'indigo' }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
