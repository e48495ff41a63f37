import { BankAccountsScreen } from './BankAccountsScreen';
import { ConvertScreen } from './ConvertScreen';
import { DepositScreen } from './DepositScreen';
import { NewBankAccountScreen } from './NewBankAccountScreen';
import { TransferScreen } from './TransferScreen';
import { WithdrawScreen } from './WithdrawScreen';

export const routes = [
  { name: 'Deposit', path: 'deposit', component: DepositScreen },
  { name: 'Withdraw', path: 'withdraw', component: WithdrawScreen },
  { name: 'Convert', path: 'convert', component: ConvertScreen },
  { name: 'Transfer', path: 'transfer/:transferId', component: TransferScreen },
  { name: 'BankAccounts', path: 'bank-accounts', component: BankAccountsScreen },
  { name: 'NewBankAccount', path: 'bank-accounts/new', component: NewBankAccountScreen },
];
