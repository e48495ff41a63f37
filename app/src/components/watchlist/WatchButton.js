import { useWatchActions, useWatchlist } from '../../hooks/watchlist';
import { IconButton } from '../kit';

/** A star that adds a symbol to the watchlist or takes it off. In a list, `isNamed` speaks the symbol. */
export function WatchButton({ symbol, isNamed }) {
  const item = useWatchlist().data?.find((each) => each.symbol === symbol);
  const { watch, unwatch } = useWatchActions();
  const name = isNamed ? ` ${symbol}` : '';
  return (
    <IconButton
      icon={item ? 'star' : 'star-outline'}
      label={item ? `Remove${name} from watchlist` : `Add${name} to watchlist`}
      disabled={watch.isPending || unwatch.isPending}
      onPress={() => (item ? unwatch.mutate(item) : watch.mutate({ symbol }))}
    />
  );
}
