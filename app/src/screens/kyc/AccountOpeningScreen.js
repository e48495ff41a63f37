import { useState } from 'react';
import { Loaded, Screen } from '../../components/kit';
import { ApplicationForm } from '../../components/kyc/ApplicationForm';
import { ApplicationStatus } from '../../components/kyc/ApplicationStatus';
import { useApi } from '../../hooks/useApi';
import { useUser } from '../../hooks/useCustomer';

const TITLE = 'Live account';

function Application({ isRepeat }) {
  const questions = useApi('/kyc/questions');
  const earlier = useApi('/kyc', undefined, {
    enabled: isRepeat,
    gcTime: 0,
    meta: { isTransient: true },
  });
  const awaited = [questions, isRepeat && earlier].find((query) => query && !query.data);
  return awaited ? (
    <Screen title={TITLE}>
      <Loaded query={awaited} />
    </Screen>
  ) : (
    <ApplicationForm title={TITLE} questions={questions.data} earlier={earlier.data} />
  );
}

function Stage({ kycState }) {
  const [isApplying, setApplying] = useState(kycState === 'none');
  return isApplying ? (
    <Application isRepeat={kycState === 'rejected'} />
  ) : (
    <ApplicationStatus title={TITLE} onApplyAgain={() => setApplying(true)} />
  );
}

export function AccountOpeningScreen() {
  const { kycState } = useUser();
  return <Stage key={kycState} kycState={kycState} />;
}
