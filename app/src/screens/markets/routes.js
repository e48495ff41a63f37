import { ArticleScreen } from './ArticleScreen';
import { CompareScreen } from './CompareScreen';
import { MarketsScreen } from './MarketsScreen';
import { ScreenerScreen } from './ScreenerScreen';
import { SearchScreen } from './SearchScreen';
import { StockScreen } from './StockScreen';

export const tab = {
  name: 'Markets',
  path: 'markets',
  icon: 'stats-chart',
  getComponent: () => MarketsScreen,
};

export const routes = [
  { name: 'Search', path: 'search', getComponent: () => SearchScreen },
  { name: 'Stock', path: 'stock/:symbol', getComponent: () => StockScreen },
  { name: 'Screener', path: 'screener', getComponent: () => ScreenerScreen },
  { name: 'Compare', path: 'compare', getComponent: () => CompareScreen },
  { name: 'Article', path: 'news/:id', getComponent: () => ArticleScreen },
];
