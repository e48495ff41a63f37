import { addDays } from '@aliquot/core/dates';
import { FREQUENCY_LABELS, FURTHEST_START_DAYS } from '@aliquot/core/plans';
import { useDeletePlan } from '../../hooks/autoinvest/usePlanActions';
import { amountProblem, usePlanForm } from '../../hooks/autoinvest/usePlanForm';
import { useApi } from '../../hooks/useApi';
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
  Notice,
  Screen,
  Segments,
  Text,
  optionsFrom,
} from '../kit';
import { InstrumentField } from './InstrumentField';
import { NextRuns, RunCost } from './PlanPreview';

const FREQUENCIES = optionsFrom(FREQUENCY_LABELS);
const ACCOUNT_LABELS = { live: 'Live account', demo: 'Demo account' };

function Choice(segments) {
  return (
    <Column gap={4}>
      <Text aria-hidden variant="label">
        {segments.label}
      </Text>
      <Segments {...segments} />
    </Column>
  );
}

/** It switches the whole app, so that the Demo banner tells the truth about the plan. */
function AccountChoice() {
  const { kind } = useAccount();
  if (useAccounts().length === 1)
    return <FigureRow label="Pay from" value={ACCOUNT_LABELS[kind]} />;
  const options = optionsFrom(ACCOUNT_LABELS);
  return <Choice label="Pay from" options={options} value={kind} onChange={chooseAccount} />;
}

function Timing({ form, earliest }) {
  return (
    <>
      <Choice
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
  const { data: context } = useApi(
    '/orders/context',
    { accountId, symbol: chosen },
    { enabled: chosen !== '', gcTime: 0, meta: { isTransient: true } },
  );
  const deletion = useDeletePlan(finish);
  const isOffline = useIsOffline();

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
    <Screen title={title} subtitle={plan && `${plan.symbol} · ${plan.name}`} footer={footer}>
      {context?.lock && <Notice tone="warning">{context.lock.message}</Notice>}
      {!plan && <InstrumentField form={form} name={context?.instrument.name} />}
      <FormField
        form={form}
        name="amountUsd"
        label="Amount (USD)"
        inputMode="decimal"
        maxLength={20}
        hint="From USD 1. The fee comes on top."
      />
      <Timing form={form} earliest={earliest} />
      {!plan && <AccountChoice />}
      {context && !amountProblem(amountUsd) && (
        <RunCost amountUsd={readNumber(amountUsd)} context={context} />
      )}
      {dates.startDate !== '' && !form.errors.startDate && (
        <NextRuns {...dates} planId={plan?.id} />
      )}
      {plan && <Button kind="danger" label="Delete plan" onPress={() => deletion.mutate(plan)} />}
    </Screen>
  );
}
