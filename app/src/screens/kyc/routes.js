import { useEffect, useRef } from 'react';
import { useAccount } from '../../hooks/useCustomer';
import { navigationRef } from '../../layout/navigation';
import { AccountOpeningScreen } from './AccountOpeningScreen';

export const routes = [
  {
    name: 'AccountOpening',
    path: 'live-account',
    getComponent: () => AccountOpeningScreen,
    needsNoAccount: true,
  },
];

/** A first account replaces onboarding's navigator. An applicant is kept on their status screen. */
export function Listener() {
  const kind = useAccount()?.kind;
  const hadAccount = useRef(Boolean(kind));
  useEffect(() => {
    if (hadAccount.current || !kind) return undefined;
    hadAccount.current = true;
    if (kind !== 'live') return undefined;
    const showStatus = () => navigationRef.navigate('AccountOpening');
    return navigationRef.isReady() ? showStatus() : navigationRef.addListener('ready', showStatus);
  }, [kind]);
  return null;
}
