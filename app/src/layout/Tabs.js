import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touch } from '../components/kit';
import { colors } from '../theme';
import { Header } from './Header';
import { TABS } from './features';

const Tab = createBottomTabNavigator();

function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }, index) => {
        const isChosen = index === state.index;
        const color = isChosen ? 'indigo' : 'grey';
        return (
          <Touch
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isChosen}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <View style={[styles.capsule, isChosen && styles.chosen]}>
              <Icon name={isChosen ? icon : `${icon}-outline`} size={22} color={color} />
            </View>
            <Text
              variant="fine"
              weight={500}
              color={color}
              align="center"
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {name}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const renderTabBar = (props) => <TabBar {...props} />;
const OPTIONS = { header: (props) => <Header {...props} />, freezeOnBlur: true };

export function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={OPTIONS}>
      {TABS.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 6, paddingBottom: 4 },
  capsule: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    overflow: 'hidden',
  },
  // The longest name is a little wider than a fifth of a small phone.
  label: { width: 72 },
  chosen: { backgroundColor: colors.lavender },
});
