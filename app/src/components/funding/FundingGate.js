import { useNavigation } from '@react-navigation/native';
import { useApi } from '../../hooks/useApi';
import { chooseAccount, useAccount, useUser } from '../../hooks/useCustomer';
import { finishInPlace } from '../../hooks/useFinish';
import { Empty, Loaded, Screen } from '../kit';
import { KYC_STATES } from '../kyc/states';
import { EmailAddressForm } from '../me/EmailAddressForm';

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

/** Shows its screen once real money may move, and until then the next thing to do. */
export function FundingGate({ title, isOffered = () => true, inAnyAccount, children }) {
  const navigation = useNavigation();
  const { kycState, emailVerifiedAt } = useUser();
  const isInDemo = useAccount().kind === 'demo' && !inAnyAccount;
  const capabilities = useApi('/capabilities');
  const explain = (obstacle) => (
    <Screen title={title}>
      <Loaded query={capabilities}>{() => <Empty {...obstacle} />}</Loaded>
    </Screen>
  );

  if (!capabilities.data || !isOffered(capabilities.data)) return explain(UNAVAILABLE);
  if (kycState !== 'approved') {
    const { action: label, ...state } = KYC_STATES[kycState];
    const onPress = () => navigation.navigate('AccountOpening');
    return explain({ ...state, action: { label, onPress } });
  }
  if (isInDemo) return explain(IN_DEMO);
  if (emailVerifiedAt) return children;
  if (!capabilities.data.mail) return explain(UNAVAILABLE);
  return <EmailAddressForm title={title} finish={finishInPlace} />;
}
