import { WatchlistScreen } from './WatchlistScreen';

export const tab = {
  name: 'Watchlist',
  path: 'watchlist',
  icon: 'star',
  getComponent: () => WatchlistScreen,
};
