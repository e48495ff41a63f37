import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatAgo } from '../../utils/time';
import { Avatar, Column, Text, Touch } from '../kit';

/** A name with its initial and a line beneath, as one button that fills its row. */
export function NameButton({ name, detail, onPress }) {
  return (
    <Touch onPress={onPress} style={styles.button}>
      <Avatar name={name} size={34} />
      <Column grow>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        {Boolean(detail) && (
          <Text variant="fine" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Column>
    </Touch>
  );
}

/** Who wrote a post or a comment, and when. It opens their profile. */
export function Byline({ writing: { author, createdAt } }) {
  const navigation = useNavigation();
  return (
    <NameButton
      name={author.displayName}
      detail={formatAgo(createdAt)}
      onPress={() => navigation.navigate('Profile', { userId: author.id })}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
