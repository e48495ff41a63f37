import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touch } from '../components/kit';
import { colors } from '../theme';
import { AccountSwitch } from './AccountSwitch';
import { HEADER_BUTTONS } from './features';

export function Header({ navigation }) {
  return (
    <View style={styles.header}>
      <AccountSwitch />
      <Touch
        aria-label="Search"
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      >
        <Row gap={6} style={styles.pill}>
          <Icon name="search" size={16} color="grey" />
          <Text variant="caption" numberOfLines={1} grow>
            Search
          </Text>
        </Row>
      </Touch>
      {HEADER_BUTTONS.map((HeaderButton, index) => (
        <HeaderButton key={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingLeft: 14,
    paddingRight: 9,
    backgroundColor: colors.lavender,
  },
  search: { flex: 1, marginLeft: 8, marginRight: 3 },
  pill: { height: 36, paddingHorizontal: 10, borderRadius: 18, backgroundColor: colors.white },
});
