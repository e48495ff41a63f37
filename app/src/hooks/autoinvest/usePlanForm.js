import { checkPlanAmount, checkStartDate } from '@aliquot/core/plans';
import { string } from 'yup';
import { api } from '../../api/client';
import { showToast } from '../../components/kit';
import { openTrade } from '../../layout/navigation';
import { offerAlerts } from '../../services/notifications/permission';
import { readNumber, ruledBy, writeNumber } from '../../utils/forms';
import { refresh } from '../useApi';
import { useForm } from '../useForm';
import { useLeaveGuard } from '../useLeaveGuard';
import { usePostOnce } from '../usePostOnce';

export function amountProblem(typed) {
  const amount = readNumber(typed);
  return amount === null ? 'Enter an amount, such as 25' : checkPlanAmount(amount)?.message;
}

const rulesFrom = (earliest) => ({
  symbol: string().required('Choose a stock or fund'),
  amountUsd: ruledBy(amountProblem),
  startDate: ruledBy((date) => (date ? checkStartDate(date, earliest)?.message : 'Choose a date')),
});

/** The form of a `plan`, or of a new one. `finish` leaves for the list without asking. */
export function usePlanForm({ plan, accountId, symbol = '', earliest }) {
  const startPlan = usePostOnce('/autoinvest');
  const form = useForm({
    initialValues: {
      symbol: plan?.symbol ?? symbol,
      amountUsd: writeNumber(plan?.amountUsd),
      frequency: plan?.frequency ?? 'weekly',
      startDate: plan?.startDate ?? earliest,
    },
    rules: rulesFrom(earliest),
    async onSubmit({ symbol: chosen, amountUsd, ...dates }) {
      const terms = { amountUsd: readNumber(amountUsd), ...dates };
      if (plan) await api.patch(`/autoinvest/${plan.id}`, terms);
      else await startPlan({ accountId, symbol: chosen, ...terms });
      await refresh('/autoinvest');
      showToast(plan ? 'Plan saved' : 'Plan started');
      finish();
      offerAlerts();
    },
  });
  const leave = useLeaveGuard(form.dirty, plan ? 'Discard this change?' : 'Discard this plan?');

  function finish() {
    leave(() => openTrade('plans'));
  }

  return { form, finish };
}
