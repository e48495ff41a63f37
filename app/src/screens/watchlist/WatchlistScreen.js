import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chips,
  Column,
  FloatingButton,
  LIVE_LIST_PROPS,
  List,
  Row,
  optionsFrom,
} from '../../components/kit';
import { WatchedRow } from '../../components/watchlist/WatchedRow';
import { useDrifting, useSparklines } from '../../hooks/markets';
import { useWatchActions, useWatchlist } from '../../hooks/watchlist';
import { usePreferences } from '../../store/preferences';
import { space } from '../../theme';

const SORTS = optionsFrom({
  recent: 'Recent',
  symbol: 'A–Z',
  gainers: 'Gainers',
  losers: 'Losers',
});
const CHANGE_SIGNS = { gainers: -1, losers: 1 };

/** Sorts by a snapshot of the quotes, so that rows do not swap places under a finger at each tick. */
function useSorted(items = [], sort) {
  const symbols = items
    .map(({ symbol }) => symbol)
    .sort()
    .join();
  const { data: quotes = [] } = useDrifting(
    '/quotes',
    { symbols },
    {
      enabled: sort in CHANGE_SIGNS && symbols !== '',
      placeholderData: keepPreviousData,
      meta: { isTransient: true },
    },
  );
  const changes = new Map(
    quotes.map(({ symbol, change, prevClose }) => [symbol, change / prevClose]),
  );

  function placeOf({ symbol, addedAt }) {
    if (sort === 'recent') return -Date.parse(addedAt);
    const place = changes.get(symbol) * CHANGE_SIGNS[sort];
    return Number.isNaN(place) ? Number.MAX_VALUE : place;
  }
  return [...items].sort((a, b) => placeOf(a) - placeOf(b) || (a.symbol < b.symbol ? -1 : 1));
}

export function WatchlistScreen({ navigation }) {
  const query = useWatchlist();
  const sort = usePreferences(({ watchlistSort = 'recent' }) => watchlistSort);
  const items = useSorted(query.data, sort);
  const sparklines = useSparklines(query.data);
  const { unwatch } = useWatchActions();
  const [isEditing, setEditing] = useState(false);
  const search = () => navigation.navigate('Search');

  return (
    <Column grow>
      {items.length > 0 && (
        <Row gap={0} style={styles.tools}>
          <Column grow>
            <Chips
              inset
              label="Sort by"
              options={SORTS}
              value={sort}
              onChange={(watchlistSort) => usePreferences.setState({ watchlistSort })}
            />
          </Column>
          <Button
            kind="link"
            label={isEditing ? 'Done' : 'Edit'}
            onPress={() => setEditing(!isEditing)}
          />
        </Row>
      )}
      <List
        query={query}
        rows={items}
        renderRow={(item) => (
          <WatchedRow
            item={item}
            closes={sparklines[item.symbol]}
            isEditing={isEditing}
            onRemove={unwatch.mutate}
          />
        )}
        {...LIVE_LIST_PROPS}
        empty={{
          icon: 'star-outline',
          title: 'Nothing on your watchlist',
          message: 'Tap the star on any stock or fund to follow its price here.',
          action: { label: 'Find a stock', onPress: search },
        }}
      />
      {items.length > 0 && <FloatingButton label="Add a stock" onPress={search} />}
    </Column>
  );
}

const styles = StyleSheet.create({ tools: { paddingTop: 6, paddingRight: space.gap } });
