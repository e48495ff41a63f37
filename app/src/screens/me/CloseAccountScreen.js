import { api } from '../../api/client';
import { FormScreen } from '../../components/forms/FormScreen';
import { Intro } from '../../components/forms/Intro';
import { PROOF_RULES, PROOF_VALUES, ProofField, withProof } from '../../components/auth/ProofField';
import { Icon, Panel, Row, Text } from '../../components/kit';
import { useForm } from '../../hooks/useForm';
import { confirm } from '../../store/dialog';
import { endSession } from '../../store/session';

const CONSEQUENCES = [
  [
    'wallet-outline',
    'Your live account must first be empty: no orders, positions, cash or transfers.',
  ],
  ['trash-outline', 'Your sign-in, posts, plans and demo trades are erased.'],
  [
    'archive-outline',
    'We keep your identity check and the record of your live trades and transfers.',
  ],
];
const LAST_QUESTION = {
  title: 'Close your account for good?',
  message: 'This cannot be undone.',
  confirmLabel: 'Close for good',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

async function close(values) {
  if (!(await confirm(LAST_QUESTION))) return;
  await api.post('/me/close', withProof(values));
  await endSession();
}

export function CloseAccountScreen() {
  const form = useForm({ initialValues: PROOF_VALUES, rules: PROOF_RULES, onSubmit: close });
  return (
    <FormScreen
      form={form}
      title="Close account"
      action="Close account"
      actionKind="danger"
      isDisposable
    >
      <Intro title="Before you go" />
      <Panel>
        {CONSEQUENCES.map(([icon, consequence]) => (
          <Row key={icon} gap={12}>
            <Icon name={icon} />
            <Text grow>{consequence}</Text>
          </Row>
        ))}
      </Panel>
      <ProofField form={form} />
    </FormScreen>
  );
}
