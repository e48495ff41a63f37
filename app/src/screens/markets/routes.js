import { SearchScreen } from './SearchScreen';
import { StockScreen } from './StockScreen';

export const routes = [
  { name: 'Search', path: 'search', component: SearchScreen },
  { name: 'Stock', path: 'stock/:symbol', component: StockScreen },
];
