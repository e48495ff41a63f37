import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/kit/Icon';
import { Text } from '../components/kit/Text';
import { useAccount, useCapabilities } from '../hooks/useCustomer';
import { useIsOffline } from '../store/connection';
import { colors } from '../theme';

function Strip({ ground, ink = 'indigo', icon, top = 0, children, ...props }) {
  return (
    <View
      style={[styles.strip, { backgroundColor: colors[ground], paddingTop: top + 3 }]}
      {...props}
    >
      <Icon name={icon} size={13} color={ink} />
      <Text variant="fine" weight={600} color={ink} align="center" style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

/** Fills the status bar's room, and in the Demo account goes on into its banner. */
export function TopEdge(props) {
  const { top } = useSafeAreaInsets();
  const { simulatedPrices } = useCapabilities();
  if (useAccount()?.kind !== 'demo') return <View style={[styles.statusBar, { height: top }]} />;
  return (
    <Strip ground="orange" icon="flask" top={top} {...props}>
      Demo account · {simulatedPrices ? 'simulated prices' : 'practice money'}
    </Strip>
  );
}

/** What stands above every screen. It also keeps them clear of the status bar. */
export function Banners() {
  const kind = useAccount()?.kind;
  const { simulatedPrices } = useCapabilities();
  const isOffline = useIsOffline();
  return (
    <>
      <TopEdge />
      {kind === 'live' && simulatedPrices && (
        <Strip ground="indigo" ink="white" icon="information-circle">
          Sandbox · simulated prices and money
        </Strip>
      )}
      {kind && isOffline && (
        <Strip role="alert" ground="red" ink="white" icon="cloud-offline">
          You are offline. Showing the last data received
        </Strip>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.lavender },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingBottom: 3,
  },
  words: { flexShrink: 1 },
});
