import { DAY_MS } from '@aliquot/core/dates';
import { MARKET_NAMES } from '@aliquot/core/instruments';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '../../api/server-clock';
import { useApi } from '../../hooks/useApi';
import { colors } from '../../theme';
import { formatMoment } from '../../utils/time';
import { Button, Disclosure, Icon, Loaded, Panel, Row, Text } from '../kit';

const REFRESH_MS = 60_000;

// A brief that was cached for offline use ages too.
const isCurrent = ({ bullets, generatedAt }) =>
  bullets.length > 0 && serverNow() - Date.parse(generatedAt) < DAY_MS;

function Bullets({ brief }) {
  if (!isCurrent(brief)) return <Text color="grey">No brief today</Text>;
  return (
    <>
      {brief.bullets.map((bullet) => (
        <Row key={bullet} style={styles.bullet}>
          <View style={styles.dot} />
          <Text grow>{bullet}</Text>
        </Row>
      ))}
      <Text variant="fine">As of {formatMoment(brief.generatedAt)}</Text>
    </>
  );
}

/** Today's brief of one `symbol`, or of a `market`. */
export function BriefCard({ symbol, market }) {
  const navigation = useNavigation();
  const owner = symbol ? `/instruments/${encodeURIComponent(symbol)}` : `/markets/${market}`;
  const query = useApi(`${owner}/brief`, undefined, { refetchInterval: REFRESH_MS });
  return (
    <Panel style={styles.panel}>
      <Row>
        <Icon name="sparkles" size={18} />
        <Text variant="heading" role="heading" aria-level={2} grow>
          {symbol ? 'AI Focus' : `${MARKET_NAMES[market]} daily brief`}
        </Text>
        <Button
          kind="link"
          icon="chatbubble-ellipses-outline"
          label="Ask"
          aria-label={symbol ? `Ask about ${symbol}` : 'Ask about the market'}
          onPress={() => navigation.navigate('Assistant', symbol && { symbol })}
        />
      </Row>
      <Loaded query={query}>{(brief) => <Bullets brief={brief} />}</Loaded>
      <Disclosure />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 6 },
  bullet: { alignItems: 'flex-start' },
  dot: { width: 6, height: 6, marginTop: 7, borderRadius: 3, backgroundColor: colors.mauve },
});
