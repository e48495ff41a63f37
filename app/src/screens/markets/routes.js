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
  component: MarketsScreen,
};

export const routes = [
  { name: 'Search', path: 'search', component: SearchScreen },
  { name: 'Stock', path: 'stock/:symbol', component: StockScreen },
  { name: 'Screener', path: 'screener', component: ScreenerScreen },
  { name: 'Compare', path: 'compare', component: CompareScreen },
  { name: 'Article', path: 'news/:id', component: ArticleScreen },
];
