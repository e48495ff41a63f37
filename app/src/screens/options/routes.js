import { OptionChainScreen } from './OptionChainScreen';
import { OptionContractScreen } from './OptionContractScreen';

export const routes = [
  { name: 'OptionChain', path: 'options/:symbol', getComponent: () => OptionChainScreen },
  { name: 'OptionContract', path: 'contract/:symbol', getComponent: () => OptionContractScreen },
];
