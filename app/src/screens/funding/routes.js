import { BankAccountsScreen } from './BankAccountsScreen';
import { ConvertScreen } from './ConvertScreen';
import { DepositScreen } from './DepositScreen';
import { NewBankAccountScreen } from './NewBankAccountScreen';
import { TransferScreen } from './TransferScreen';
import { WithdrawScreen } from './WithdrawScreen';

export const routes = [
  { name: 'Deposit', path: 'deposit', getComponent: () => DepositScreen },
  { name: 'Withdraw', path: 'withdraw', getComponent: () => WithdrawScreen },
  { name: 'Convert', path: 'convert', getComponent: () => ConvertScreen },
  { name: 'Transfer', path: 'transfer/:transferId', getComponent: () => TransferScreen },
  { name: 'BankAccounts', path: 'bank-accounts', getComponent: () => BankAccountsScreen },
  { name: 'NewBankAccount', path: 'bank-accounts/new', getComponent: () => NewBankAccountScreen },
];
