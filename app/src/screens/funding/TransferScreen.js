import { api } from '../../api/client';
import { TransferDetails } from '../../components/funding/TransferDetails';
import { nameOf } from '../../components/funding/wording';
import { Button, Loaded, Screen } from '../../components/kit';
import { WebPage } from '../../components/me/WebPage';
import { useTransfer } from '../../hooks/funding/transfers';
import { useAction } from '../../hooks/useAction';
import { refreshAccounts } from '../../hooks/useApi';
import { confirm } from '../../store/dialog';

const CANCELLING = {
  title: 'Cancel this deposit?',
  message: 'Cancel it only if you have not sent the money.',
  confirmLabel: 'Cancel deposit',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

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
      <Loaded query={query}>{() => <TransferDetails transfer={transfer} />}</Loaded>
    </Screen>
  );
}
