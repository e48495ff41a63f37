import { ZERO } from '@aliquot/core/decimal';
import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../hooks/useCustomer';
import { Card, MenuRow, Section } from '../kit';

const step = (screen, icon, label, detail) => ({ screen, icon: `${icon}-outline`, label, detail });

const INVESTING = [
  step('Search', 'search', 'Buy a stock or fund', 'Start with as little as USD 1'),
  step('PlanEditor', 'repeat', 'Set up auto-invest', 'A little each day, week or month'),
  step('Assistant', 'sparkles', 'Ask the assistant', 'Plain answers on stocks and fees'),
];
const FUNDING = step('Deposit', 'wallet', 'Add money', 'Deposits are free');
const BY_KYC_STATE = {
  pending: step(
    'AccountOpening',
    'time',
    'Account under review',
    'We will tell you when you can trade',
  ),
  rejected: step(
    'AccountOpening',
    'alert-circle',
    'Application not approved',
    'See why, and apply again',
  ),
};

/** What to do next with an account that holds nothing. */
export function FirstSteps({ summary: { kind, cash } }) {
  const navigation = useNavigation();
  const { kycState } = useUser();
  const isEmpty = cash.every(({ total }) => ZERO.eq(total));
  const hurdle = kind === 'live' && (BY_KYC_STATE[kycState] ?? (isEmpty && FUNDING));
  return (
    <Section title="No positions yet">
      <Card>
        {(hurdle ? [hurdle] : INVESTING).map(({ screen, ...row }) => (
          <MenuRow key={screen} {...row} onPress={() => navigation.navigate(screen)} />
        ))}
      </Card>
    </Section>
  );
}
