import { useNavigation } from '@react-navigation/native';
import { refresh } from '../../hooks/useApi';
import { chooseAccount, useOpenDemo, useUser } from '../../hooks/useCustomer';
import { Intro } from '../forms/Intro';
import { Button, Notice, Screen } from '../kit';
import { Milestones } from './Milestones';
import { KYC_STATES } from './states';

export function ApplicationStatus({ title, onApplyAgain }) {
  const navigation = useNavigation();
  const { kycState, kycRejectReason } = useUser();
  const state = KYC_STATES[kycState];
  const openDemo = useOpenDemo();

  function deposit() {
    chooseAccount('live');
    navigation.replace('Deposit');
  }
  const nextSteps = {
    pending: {
      label: 'Practise in demo',
      busy: openDemo.isPending,
      onPress: () => openDemo.mutate(undefined, { onSuccess: () => navigation.goBack() }),
    },
    approved: { label: 'Make a deposit', onPress: deposit },
    rejected: { label: 'Apply again', onPress: onApplyAgain },
  };

  return (
    <Screen
      title={title}
      onRefresh={() => refresh('/me')}
      footer={<Button {...nextSteps[kycState]} />}
    >
      <Intro scene={kycState} title={state.title}>
        {state.message}
      </Intro>
      {kycState === 'rejected' ? <Notice tone="bad">{kycRejectReason}</Notice> : <Milestones />}
    </Screen>
  );
}
