import { formatMoney, formatPrice, formatQty } from '@aliquot/core/format';
import { fieldsOf } from '@aliquot/core/ticket/draft';
import { useNavigation } from '@react-navigation/native';
import { refreshAccounts } from '../../hooks/useApi';
import { useUpdateUser } from '../../hooks/useCustomer';
import { Button, Column, Notice, Row } from '../kit';
import { CHOICES } from './TicketChoices';

function wordFor(field, value) {
  if (field in CHOICES) return CHOICES[field].labels[value].toLowerCase();
  if (field === 'notionalUsd') return formatMoney(value, 'USD');
  return field.endsWith('Price') ? formatPrice(value) : formatQty(value);
}

/** A problem's nearest valid values, each one tap away. */
export function Fixes({ form, problem: { field, suggestions = [] } }) {
  if (suggestions.length === 0) return null;
  return (
    <Row wrap>
      {suggestions.map((value, index) => (
        <Button
          key={index}
          small
          kind="quiet"
          label={`Use ${wordFor(field, value)}`}
          onPress={() => form.choose({ [field]: value })}
        />
      ))}
    </Row>
  );
}

function SwitchToPro() {
  const update = useUpdateUser();
  const switchMode = () => update.mutate({ mode: 'pro' }, { onSuccess: refreshAccounts });
  return <Button small label="Switch to Pro" busy={update.isPending} onPress={switchMode} />;
}

function EnableOptions() {
  const navigation = useNavigation();
  return (
    <Button small label="Enable options" onPress={() => navigation.navigate('EnableOptions')} />
  );
}

/** A problem that lies with no number on the form, and the way out of it. */
export function OtherProblem({ form }) {
  const problem = form.problems.find(({ field }) => !fieldsOf(form.draft).includes(field));
  if (!problem) return null;
  // Of the choices, an amendment can change only the time in force.
  const canFix = !form.order || problem.field === 'tif';
  return (
    <Column gap={8}>
      <Notice tone="bad">{problem.message}</Notice>
      {problem.code === 'pro_required' && <SwitchToPro />}
      {problem.code === 'options_not_enabled' && <EnableOptions />}
      {canFix && <Fixes form={form} problem={problem} />}
    </Column>
  );
}
