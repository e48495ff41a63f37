import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

const NOT_FOUND = 404;

export function Loading({ label = 'Loading' }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colors.indigo} />
    </View>
  );
}

/** Says what is missing and, with `action` as `{label, onPress}`, what to do next. */
export function Empty({ icon = 'file-tray-outline', title, message, action }) {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} size={68} />
      <Text variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="grey" align="center">
          {message}
        </Text>
      )}
      {action && <Button small style={styles.action} {...action} />}
    </View>
  );
}

function NotFound({ title }) {
  // Undefined while the app is starting, before any navigator is mounted.
  const navigation = useContext(NavigationContext);
  return (
    <Empty
      icon="search-outline"
      title={title}
      message="It may have been removed, or the link may be wrong."
      action={navigation?.canGoBack() && { label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}

export function Failure({ error, onRetry }) {
  // Asking again would not find it.
  if (error.status === NOT_FOUND) return <NotFound title={error.message} />;
  const isOffline = error.code === 'offline';
  return (
    <Empty
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'You are offline' : 'That did not load'}
      message={error.message}
      action={{ label: 'Retry', onPress: () => onRetry() }}
    />
  );
}

/** Calls `children(data)` once a query has data, however old. Until then it spins or says why not. */
export function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <Failure error={query.error} onRetry={query.refetch} /> : <Loading />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 28 },
  title: { marginTop: 8 },
  action: { minWidth: 120, marginTop: 10 },
});
