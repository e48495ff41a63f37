import { dec } from '@aliquot/core/decimal';
import { formatAmount, formatMoney } from '@aliquot/core/format';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { refreshAccounts, usePages } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { colors, space } from '../../theme';
import { formatMoment } from '../../utils/time';
import { Button, Card, Column, FigureRow, Icon, List, Row, Rule, Tag, Text, Touch } from '../kit';
import { STATUSES, nameOf } from './transfers';

const KINDS = {
  deposit: { icon: 'arrow-down', screen: 'Deposit' },
  withdrawal: { icon: 'arrow-up', screen: 'Withdraw' },
  fx: { icon: 'swap-horizontal', screen: 'Convert' },
};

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
        icon={KINDS.fx.icon}
        label="Convert"
        onPress={() => navigation.navigate('Convert')}
      />
    );
  }
  return (
    <Row>
      {Object.values(KINDS).map(({ icon, screen }) => (
        <Touch key={screen} onPress={() => navigation.navigate(screen)} style={styles.action}>
          <View style={[styles.disc, styles.filled]}>
            <Icon name={icon} color="white" />
          </View>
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
    <Text variant="heading" role="heading" aria-level={2}>
      History
    </Text>
  </Column>
);

function TransferRow({ transfer }) {
  const navigation = useNavigation();
  const { id, kind, amount, currency, status, createdAt } = transfer;
  const change = kind === 'withdrawal' ? dec(amount).neg() : amount;
  return (
    <Card onPress={() => navigation.navigate('Transfer', { transferId: id })}>
      <Row gap={10}>
        <View style={styles.disc}>
          <Icon name={KINDS[kind].icon} size={18} />
        </View>
        <Column grow gap={2}>
          <Row spread wrap gap={0}>
            <Text variant="strong">{nameOf(transfer)}</Text>
            <Text variant="strong" color={status === 'failed' ? 'grey' : 'ink'}>
              {formatMoney(change, currency, { signed: kind !== 'fx' })}
            </Text>
          </Row>
          <Row spread>
            <Text variant="caption">{formatMoment(createdAt)}</Text>
            <Tag {...STATUSES[status]} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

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
  disc: { padding: 9, borderRadius: 24, backgroundColor: colors.lavender },
  filled: { padding: 12, backgroundColor: colors.indigo },
});
