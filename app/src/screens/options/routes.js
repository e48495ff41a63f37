import { OptionChainScreen } from './OptionChainScreen';
import { OptionContractScreen } from './OptionContractScreen';

export const routes = [
  { name: 'OptionChain', path: 'options/:symbol', component: OptionChainScreen },
  { name: 'OptionContract', path: 'contract/:symbol', component: OptionContractScreen },
];
