import { useNavigation } from '@react-navigation/native';
import { Button, Empty } from '../components/kit';
import { chooseAccount, useAccount, useOpenDemo } from '../hooks/useCustomer';

const APPLICATIONS = { kyc_none: 'Open live account', kyc_rejected: 'Apply again' };

/** Stands in for the ticket of an account with a `lock`, and says what can be done meanwhile. */
export function LockedAccount({ lock }) {
  const navigation = useNavigation();
  const openDemo = useOpenDemo();
  const isPending = lock.code === 'kyc_pending';
  return (
    <>
      <Empty
        icon={isPending ? 'time-outline' : 'lock-closed-outline'}
        title={lock.message}
        message={
          isPending
            ? 'We will tell you as soon as you can trade. Until then, the demo account is open.'
            : 'The demo account follows the same rules, with practice money.'
        }
        action={{
          label: 'Practise in demo',
          busy: openDemo.isPending,
          onPress: () => openDemo.mutate(),
        }}
      />
      {lock.code in APPLICATIONS && (
        <Button
          kind="quiet"
          label={APPLICATIONS[lock.code]}
          onPress={() => navigation.navigate('AccountOpening')}
        />
      )}
    </>
  );
}

/** Keeps a live order from being amended under the Demo banner, and the reverse. */
export function OtherAccount() {
  const kind = useAccount().kind === 'demo' ? 'live' : 'demo';
  return (
    <Empty
      icon="swap-horizontal"
      title={`This order is in your ${kind} account`}
      action={{ label: `Switch to ${kind}`, onPress: () => chooseAccount(kind) }}
    />
  );
}
