import { formatMoney } from '@aliquot/core/format';
import { StyleSheet } from 'react-native';
import { api } from '../../api/client';
import { STATUSES, nameOf, useTransfer } from '../../components/funding/transfers';
import { Button, Column, Loaded, Panel, Row, Screen, Tag, Text } from '../../components/kit';
import { WebPage } from '../../components/me/WebPage';
import { useAction } from '../../hooks/useAction';
import { refreshAccounts } from '../../hooks/useApi';
import { confirm } from '../../store/dialog';
import { formatMoment } from '../../utils/time';

const NEWS = {
  deposit: {
    pending:
      'Send this amount from your bank, with the reference below. We will tell you when it arrives.',
    completed: 'It is in your account, ready to invest.',
  },
  withdrawal: {
    pending:
      'The money is set aside while we check your request. We will tell you when it is sent.',
    completed: 'We have sent it to your bank.',
  },
  fx: { completed: 'Converted with no fee.' },
};
const CANCELLING = {
  title: 'Cancel this deposit?',
  message: 'Cancel it only if you have not sent the money.',
  confirmLabel: 'Cancel deposit',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

const factsOf = ({ reference, payTo, destination, rate, toAmount, toCurrency, createdAt }) =>
  Object.entries({
    Reference: reference,
    'Pay to': payTo?.beneficiary,
    Bank: payTo?.bankName,
    Account: payTo?.accountNumber,
    'SWIFT code': payTo?.swiftCode,
    To: destination,
    Rate: rate,
    'You got': toAmount && formatMoney(toAmount, toCurrency),
    Started: formatMoment(createdAt),
  }).filter(([, value]) => value);

function Details({ transfer }) {
  const { kind, status, amount, currency, failReason } = transfer;
  return (
    <>
      <Column gap={8} style={styles.summary} aria-live="polite">
        <Text variant="display" align="center">
          {formatMoney(amount, currency)}
        </Text>
        <Tag {...STATUSES[status]} />
        <Text color="grey" align="center">
          {failReason ?? NEWS[kind][status]}
        </Text>
      </Column>
      <Panel>
        {factsOf(transfer).map(([label, value]) => (
          <Row key={label} gap={12}>
            <Text color="grey">{label}</Text>
            <Text variant="strong" align="right" selectable grow>
              {value}
            </Text>
          </Row>
        ))}
      </Panel>
    </>
  );
}

export function TransferScreen({ navigation, route }) {
  const query = useTransfer(route.params.transferId);
  const transfer = query.data;
  const cancel = useAction(async () => {
    if (await confirm(CANCELLING))
      await api.delete(`/transfers/${transfer.id}`).finally(refreshAccounts);
  });
  const cancelButton = transfer?.kind === 'deposit' && transfer.status === 'pending' && (
    <Button
      kind="link"
      label="Cancel deposit"
      disabled={cancel.isPending}
      onPress={() => cancel.mutate()}
    />
  );

  if (transfer?.paymentUrl) {
    return (
      <Screen title={nameOf(transfer)} backIcon="close" scroll={false} footer={cancelButton}>
        <WebPage title="Card payment" url={transfer.paymentUrl} />
      </Screen>
    );
  }
  const footer = (
    <>
      <Button label="Done" onPress={() => navigation.goBack()} />
      {cancelButton}
    </>
  );
  return (
    <Screen
      title={transfer ? nameOf(transfer) : 'Transfer'}
      onRefresh={query.refetch}
      footer={footer}
    >
      <Loaded query={query}>{() => <Details transfer={transfer} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', paddingVertical: 8 } });
