import { useNavigation } from '@react-navigation/native';
import { useApi } from '../../hooks/useApi';
import { chooseAccount, useAccount, useUser } from '../../hooks/useCustomer';
import { Empty, Loaded, Screen } from '../kit';
import { KYC_STATES } from '../kyc/states';

const UNAVAILABLE = {
  icon: 'construct-outline',
  title: 'This is not available yet',
  message: 'Until it is, you can practise with the demo account.',
};
const IN_DEMO = {
  icon: 'swap-horizontal',
  title: 'Real money belongs in Live',
  message: 'The demo account holds only practice money.',
  action: { label: 'Switch to live', onPress: () => chooseAccount('live') },
};

function obstacleOf({ kycState, emailVerifiedAt }, { mail }, navigation) {
  const opening = (screen, label) => ({ label, onPress: () => navigation.navigate(screen) });
  if (kycState !== 'approved') {
    return {
      ...KYC_STATES[kycState],
      action: opening('AccountOpening', KYC_STATES[kycState].action),
    };
  }
  if (emailVerifiedAt) return undefined;
  if (!mail) return UNAVAILABLE;
  return {
    icon: 'mail-outline',
    title: 'Verify your e-mail address',
    message: 'Before real money moves, we make sure that we can reach you.',
    action: opening('EmailAddress', 'Verify now'),
  };
}

/** Shows its screen once real money may move, and until then the next thing to do. */
export function FundingGate({ title, isOffered = () => true, inAnyAccount, children }) {
  const navigation = useNavigation();
  const user = useUser();
  const isInDemo = useAccount().kind === 'demo' && !inAnyAccount;
  const capabilities = useApi('/capabilities');
  const obstacleWith = (abilities) =>
    isOffered(abilities)
      ? (obstacleOf(user, abilities, navigation) ?? (isInDemo && IN_DEMO))
      : UNAVAILABLE;

  if (capabilities.data && !obstacleWith(capabilities.data)) return children;
  return (
    <Screen title={title}>
      <Loaded query={capabilities}>{(abilities) => <Empty {...obstacleWith(abilities)} />}</Loaded>
    </Screen>
  );
}
