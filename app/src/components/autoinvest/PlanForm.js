import { addDays } from '@aliquot/core/dates';
import { FREQUENCY_LABELS, FURTHEST_START_DAYS } from '@aliquot/core/plans';
import { useDeletePlan } from '../../hooks/autoinvest/usePlanActions';
import { amountProblem, usePlanForm } from '../../hooks/autoinvest/usePlanForm';
import { useTicketContext } from '../../hooks/ticket/useTicketContext';
import { chooseAccount, useAccount, useAccounts } from '../../hooks/useCustomer';
import { useIsOffline } from '../../store/connection';
import { readNumber } from '../../utils/forms';
import {
  Button,
  Column,
  DateField,
  Disclosure,
  FigureRow,
  FormError,
  FormField,
  IconButton,
  Keys,
  Notice,
  Screen,
  Segments,
  optionsFrom,
} from '../kit';
import { NUMBER_INPUT } from '../ticket/NumberField';
import { QUICK_AMOUNTS } from '../ticket/QuickSizes';
import { InstrumentField } from './InstrumentField';
import { NextRuns, RunCost } from './PlanPreview';

const FREQUENCIES = optionsFrom(FREQUENCY_LABELS);
const ACCOUNT_LABELS = { live: 'Live account', demo: 'Demo account' };

/** It switches the whole app, so that the Demo banner tells the truth about the plan. */
function AccountChoice() {
  const { kind } = useAccount();
  if (useAccounts().length === 1)
    return <FigureRow label="Pay from" value={ACCOUNT_LABELS[kind]} />;
  const options = optionsFrom(ACCOUNT_LABELS);
  return (
    <Segments titled label="Pay from" options={options} value={kind} onChange={chooseAccount} />
  );
}

function Timing({ form, earliest }) {
  return (
    <>
      <Segments
        titled
        label="How often"
        options={FREQUENCIES}
        value={form.values.frequency}
        onChange={(frequency) => form.setFieldValue('frequency', frequency)}
      />
      <DateField
        label="Start date"
        value={form.values.startDate}
        error={form.errors.startDate}
        earliest={earliest}
        latest={addDays(earliest, FURTHEST_START_DAYS)}
        onChange={(date) => form.setFieldValue('startDate', date)}
      />
    </>
  );
}

/** Edits `plan`, or starts a new one. `earliest` is the date of the next open. */
export function PlanForm({ title, plan, symbol, earliest }) {
  const account = useAccount();
  const accountId = plan?.accountId ?? account.id;
  const { form, finish } = usePlanForm({ plan, accountId, symbol, earliest });
  const { amountUsd, symbol: chosen, ...dates } = form.values;
  const context = useTicketContext({ accountId, symbol: chosen }).data;
  const deletion = useDeletePlan(finish);
  const isOffline = useIsOffline();

  const remove = (
    <IconButton
      icon="trash-outline"
      color="red"
      label="Delete plan"
      onPress={() => deletion.mutate(plan)}
    />
  );
  const footer = (
    <>
      <FormError form={form} />
      <Button
        label={plan ? 'Save changes' : 'Start plan'}
        busy={form.isSubmitting}
        disabled={isOffline || Boolean(context?.lock)}
        onPress={() => form.submitForm()}
      />
      <Disclosure />
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={plan && `${plan.symbol} · ${plan.name}`}
      right={plan && remove}
      footer={footer}
    >
      {context?.lock && <Notice tone="warning">{context.lock.message}</Notice>}
      {!plan && <InstrumentField form={form} name={context?.instrument.name} />}
      <Column gap={8}>
        <FormField
          form={form}
          name="amountUsd"
          label="Amount (USD)"
          placeholder="From USD 1"
          {...NUMBER_INPUT}
        />
        <Keys
          options={QUICK_AMOUNTS}
          onPress={(amount) => form.setFieldValue('amountUsd', amount)}
        />
      </Column>
      <Timing form={form} earliest={earliest} />
      {!plan && <AccountChoice />}
      {context && !amountProblem(amountUsd) && (
        <RunCost amountUsd={readNumber(amountUsd)} context={context} />
      )}
      {dates.startDate !== '' && !form.errors.startDate && (
        <NextRuns {...dates} planId={plan?.id} />
      )}
    </Screen>
  );
}
