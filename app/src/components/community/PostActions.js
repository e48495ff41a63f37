import { percentChange } from '@aliquot/core/decimal';
import { formatCompact, formatCount, formatPercent } from '@aliquot/core/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSetLiked } from '../../hooks/community/posts';
import { useQuote } from '../../hooks/useQuote';
import { useIsOffline } from '../../store/connection';
import { colors } from '../../theme';
import { changeColor } from '../../utils/colors';
import { Icon, Row, Text, Touch } from '../kit';

function Tally({ icon, count, color = 'indigo', ...touch }) {
  return (
    <Touch style={styles.action} {...touch}>
      <Icon name={icon} size={19} color={color} />
      <Text variant="label" weight={600} color={color}>
        {formatCompact(count)}
      </Text>
    </Touch>
  );
}

/** A tagged ticker with its move today. */
function TickerMove({ symbol }) {
  const navigation = useNavigation();
  const quote = useQuote(symbol);
  const isLive = !useIsOffline() && quote?.change != null;
  return (
    <Touch
      style={[styles.action, styles.ticker]}
      onPress={() => navigation.push('Stock', { symbol })}
    >
      <Text variant="label" weight={600} numberOfLines={1} style={styles.shrinks}>
        {symbol}
      </Text>
      {isLive && (
        <Text variant="label" color={changeColor(quote.change)} align="right" style={styles.move}>
          {formatPercent(percentChange(quote.prevClose, quote.last), { signed: true })}
        </Text>
      )}
    </Touch>
  );
}

export function PostActions({ post, onComment }) {
  const { id, isLiked, likeCount, commentCount, cashtags } = post;
  const setLiked = useSetLiked(id);
  return (
    <Row gap={0} style={styles.strip}>
      <Tally
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        icon={isLiked ? 'heart' : 'heart-outline'}
        color={isLiked ? 'red' : 'indigo'}
        count={likeCount}
        onPress={() => setLiked(!isLiked)}
      />
      <Tally
        aria-label={`Comment, ${formatCount(commentCount, 'comment')}`}
        icon="chatbubble-outline"
        count={commentCount}
        onPress={onComment}
      />
      {cashtags.length > 0 && <TickerMove symbol={cashtags[0]} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 2, backgroundColor: colors.mist },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 12 },
  ticker: { flexShrink: 1, marginLeft: 'auto', gap: 4 },
  shrinks: { flexShrink: 1 },
  move: { minWidth: 50 },
});
