import { TradeScreen } from './TradeScreen';

export const tab = {
  name: 'Trade',
  path: 'trade',
  icon: 'swap-horizontal',
  getComponent: () => TradeScreen,
};
