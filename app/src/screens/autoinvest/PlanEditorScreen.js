import { PlanForm } from '../../components/autoinvest/PlanForm';
import { Loaded, Screen } from '../../components/kit';
import { useApi } from '../../hooks/useApi';

// A form starts from what the server says now, never from a stored copy.
const FRESH = { gcTime: 0, staleTime: 0, meta: { isTransient: true } };

export function PlanEditorScreen({ route }) {
  const { planId, symbol } = route.params ?? {};
  const plan = useApi(`/autoinvest/${planId}`, undefined, { ...FRESH, enabled: Boolean(planId) });
  const opens = useApi('/autoinvest/schedule', { frequency: 'daily' }, FRESH);
  const title = planId ? 'Edit plan' : 'New plan';

  const awaited = (planId ? [plan, opens] : [opens]).find(({ data }) => !data);
  if (awaited) {
    return (
      <Screen title={title}>
        <Loaded query={awaited} />
      </Screen>
    );
  }
  return (
    <PlanForm
      key={planId}
      {...{ title, symbol }}
      plan={plan.data}
      earliest={opens.data[0].dueDate}
    />
  );
}
