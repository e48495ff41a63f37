import { useState } from 'react';
import { api } from '../../api/client';
import { CodeStep } from '../../components/auth/CodeStep';
import { FormScreen } from '../../components/forms/FormScreen';
import { Intro } from '../../components/forms/Intro';
import { PHONE_RULES, PHONE_VALUES, PhoneFields } from '../../components/auth/PhoneFields';
import { PROOF_RULES, PROOF_VALUES, ProofField, withProof } from '../../components/auth/ProofField';
import { Button } from '../../components/kit';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';
import { confirm } from '../../store/dialog';
import { useFinish } from '../../hooks/useFinish';

const TITLE = 'Phone number';
const REMOVAL = {
  title: 'Remove this number?',
  message: 'You will sign in with your e-mail address and password.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export function PhoneNumberScreen() {
  const { phone } = useUser();
  const finish = useFinish();
  const [sentTo, setSentTo] = useState(null);

  const sendCode = async (values) =>
    setSentTo((await api.post('/me/phone-code', withProof(values))).sentTo);
  const form = useForm({
    initialValues: { ...PHONE_VALUES, ...PROOF_VALUES },
    rules: { ...PHONE_RULES, ...PROOF_RULES },
    onSubmit: sendCode,
  });
  const remove = useAction(async () => {
    if (await confirm(REMOVAL)) await finish(api.delete('/me/phone'), 'Your number is removed');
  });

  return sentTo ? (
    <CodeStep
      scene="phone"
      title={TITLE}
      message={`We have texted it to ${sentTo}.`}
      action="Link number"
      resend={() => sendCode(form.values)}
      onSubmit={({ code }) =>
        finish(api.put('/me/phone', { phone: sentTo, code }), 'Your number is linked')
      }
      change={{ label: 'Use another number', onPress: () => setSentTo(null) }}
    />
  ) : (
    <FormScreen form={form} title={TITLE} action="Send code">
      <Intro title={phone ? 'Change your number' : 'Link your phone'}>
        {phone
          ? `It is now ${phone}.`
          : 'Then you can sign in with a code in place of your password.'}
      </Intro>
      <PhoneFields form={form} />
      <ProofField form={form} />
      {Boolean(phone) && (
        <Button
          small
          kind="danger"
          label="Remove my number"
          busy={remove.isPending}
          onPress={() => remove.mutate()}
        />
      )}
    </FormScreen>
  );
}
