import { formatAmount } from '@aliquot/core/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { refreshAccounts, usePages } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { space } from '../../theme';
import { Button, Card, Column, FigureRow, List, Row, Rule, Section, Text, Touch } from '../kit';
import { KindIcon } from './KindIcon';
import { TransferRow } from './TransferRow';

const SCREENS = { deposit: 'Deposit', withdrawal: 'Withdraw', fx: 'Convert' };

const NOTHING_YET = {
  live: 'Your deposits, withdrawals and conversions will be listed here.',
  demo: 'Convert some US dollars to trade in Singapore or Hong Kong.',
};

function Actions() {
  const navigation = useNavigation();
  if (useAccount().kind === 'demo') {
    return (
      <Button
        small
        icon="swap-horizontal"
        label="Convert"
        onPress={() => navigation.navigate('Convert')}
      />
    );
  }
  return (
    <Row>
      {Object.entries(SCREENS).map(([kind, screen]) => (
        <Touch key={screen} onPress={() => navigation.navigate(screen)} style={styles.action}>
          <KindIcon kind={kind} size={44} filled />
          <Text variant="label">{screen}</Text>
        </Touch>
      ))}
    </Row>
  );
}

const Summary = ({ balances }) => (
  <Column gap={space.gutter}>
    <Card raised>
      <Text variant="heading">Available cash</Text>
      {balances.map(({ currency, available }) => (
        <FigureRow key={currency} label={currency} value={formatAmount(available)} />
      ))}
      <Rule />
      <Actions />
    </Card>
    <Section title="History" />
  </Column>
);

/** The current account's cash, the ways to move it, and its transfers. */
export function FundingSection() {
  const { id: accountId, kind, balances } = useAccount();
  const transfers = usePages('/transfers', { accountId });
  return (
    <List
      query={{ ...transfers, refetch: refreshAccounts }}
      header={<Summary balances={balances} />}
      renderRow={(transfer) => <TransferRow transfer={transfer} />}
      empty={{ icon: 'wallet-outline', title: 'No transfers yet', message: NOTHING_YET[kind] }}
    />
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: 4, paddingTop: 4 },
});
