import { api } from '../../api/client';
import {
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  List,
  Row,
  Screen,
  Text,
} from '../../components/kit';
import { useAction } from '../../hooks/useAction';
import { refresh, useApi } from '../../hooks/useApi';
import { confirm } from '../../store/dialog';

export const NO_BANK_ACCOUNT = {
  icon: 'business-outline',
  title: 'No bank account yet',
  message: 'Withdrawals go to a bank account in your own name.',
};

function BankAccountCard({ id, bankName, lastDigits, holderName }) {
  const name = `${bankName} ending ${lastDigits}`;
  const remove = useAction(async () => {
    const message = 'A withdrawal that is under way still goes to it.';
    if (
      !(await confirm({
        title: `Remove ${name}?`,
        message,
        confirmLabel: 'Remove',
        isDestructive: true,
      }))
    )
      return;
    await api.delete(`/bank-accounts/${id}`);
    await refresh('/bank-accounts');
  });
  return (
    <Card>
      <Row gap={12}>
        <Icon name="business-outline" size={24} />
        <Column grow>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{holderName}</Text>
        </Column>
        <IconButton
          icon="trash-outline"
          color="grey"
          label={`Remove ${name}`}
          onPress={() => remove.mutate()}
        />
      </Row>
    </Card>
  );
}

export function BankAccountsScreen({ navigation }) {
  const banks = useApi('/bank-accounts');
  const footer = (
    <Button label="Add bank account" onPress={() => navigation.navigate('NewBankAccount')} />
  );
  return (
    <Screen title="Bank accounts" scroll={false} footer={footer}>
      <List
        query={banks}
        renderRow={(bank) => <BankAccountCard {...bank} />}
        empty={NO_BANK_ACCOUNT}
      />
    </Screen>
  );
}
