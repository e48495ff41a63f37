import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button, Empty } from '../kit';
import { useRefreshControl } from '../kit/useRefreshControl';
import { Exchange } from './Exchange';
import { Suggestions } from './Suggestions';

const Welcome = () => (
  <Empty
    icon="sparkles"
    title="Ask about markets or your account"
    message="Prices, news, orders, fees and investing terms. Every figure comes from the same data as your screens."
  />
);

/**
 * The history, oldest first. An answer leads with what was asked, so the view rests at the top of
 * the exchange in focus, or of the suggestions when there is none.
 */
export function Conversation({ history, records, focusId, symbol, onAsk }) {
  const scroller = useRef(null);
  const focus = useRef(null);
  const content = useRef(null);
  const pagedAt = useRef(null);

  function showFocus() {
    if (pagedAt.current && pagedAt.current.focusId === focusId) return;
    focus.current?.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: y - space.gap, animated: false }),
    );
  }

  function showEarlier() {
    pagedAt.current = { focusId };
    history.fetchNextPage();
  }

  return (
    <ScrollView
      ref={scroller}
      refreshControl={useRefreshControl(history.refetch)}
      onContentSizeChange={showFocus}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.fill}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {records.length === 0 && <Welcome />}
        {history.hasNextPage && (
          <Button
            kind="link"
            label="Show earlier questions"
            busy={history.isFetchingNextPage}
            onPress={showEarlier}
          />
        )}
        {records.map((record) => (
          <View key={record.id} ref={record.id === focusId ? focus : null} collapsable={false}>
            <Exchange record={record} onAsk={record.id === focusId ? onAsk : undefined} />
          </View>
        ))}
        {!focusId && (
          <View ref={records.length > 0 ? focus : null} collapsable={false}>
            <Suggestions symbol={symbol} onAsk={(question) => onAsk(question, null)} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 20, padding: space.gutter },
});
