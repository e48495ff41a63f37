import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Text, Touch } from '../components/kit';
import { chooseAccount, useAccount, useAccounts, useOpenDemo } from '../hooks/useCustomer';
import { colors } from '../theme';

const KINDS = [
  { kind: 'live', label: 'Live', ground: colors.indigo, ink: 'white' },
  { kind: 'demo', label: 'Demo', ground: colors.orange, ink: 'indigo' },
];

/** Switches between the accounts. Choosing one that the customer lacks starts opening it. */
export function AccountSwitch() {
  const navigation = useNavigation();
  const accounts = useAccounts();
  const chosen = useAccount().kind;
  const openDemo = useOpenDemo();

  function choose(kind) {
    if (accounts.some((account) => account.kind === kind)) chooseAccount(kind);
    else if (kind === 'demo') openDemo.mutate();
    else navigation.navigate('AccountOpening');
  }

  return (
    <View role="radiogroup" aria-label="Account" style={styles.group}>
      <View style={styles.track} />
      {KINDS.map(({ kind, label, ground, ink }) => (
        <Touch key={kind} role="radio" aria-checked={kind === chosen} onPress={() => choose(kind)}>
          <View style={[styles.face, kind === chosen && { backgroundColor: ground }]}>
            <Text
              variant="label"
              weight={600}
              color={kind === chosen ? ink : 'grey'}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: 18,
    backgroundColor: colors.white,
  },
  face: { height: 30, justifyContent: 'center', paddingHorizontal: 11, borderRadius: 15 },
});
