import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { refreshAccounts, useApi } from '../../hooks/useApi';
import { useAccount, useIsPro, useOpenDemo, useUpdateUser } from '../../hooks/useCustomer';
import { Button, Empty, Loaded, Notice, Screen } from '../kit';
import { Risks } from './Risks';

export function useHasOptions() {
  const isPro = useIsPro();
  return useAccount().optionsEnabled && isPro;
}

function NeedsPro({ title }) {
  const update = useUpdateUser();
  const onPress = () => update.mutate({ mode: 'pro' });
  return (
    <Screen title={title}>
      <Empty
        icon="lock-closed-outline"
        title="Options are part of Pro mode"
        message="You can go back to Lite at any time, in Me."
        action={{ label: 'Switch to Pro', busy: update.isPending, onPress }}
      />
    </Screen>
  );
}

function UnderReview() {
  const openDemo = useOpenDemo();
  const onPress = () => openDemo.mutate();
  return (
    <Empty
      icon="time-outline"
      title="Your request is under review"
      message="We will tell you as soon as it is decided. Until then, you can try options in demo."
      action={{ label: 'Practise in demo', busy: openDemo.isPending, onPress }}
    />
  );
}

function NeedsEnabling({ title }) {
  const { id: accountId, kind } = useAccount();
  const path = `/accounts/${accountId}/options`;
  const request = useApi(path, { accountId });
  const ask = useAction(() => api.post(path, { acknowledged: true }).then(refreshAccounts));

  const footer = request.data && request.data.state !== 'pending' && (
    <Button
      label={kind === 'demo' ? 'Accept and enable' : 'Accept and apply'}
      busy={ask.isPending}
      onPress={() => ask.mutate()}
    />
  );
  return (
    <Screen title={title} footer={footer} onRefresh={refreshAccounts}>
      {request.data?.state === 'rejected' && (
        <Notice tone="warning">Your last request was not approved. {request.data.reason}</Notice>
      )}
      <Loaded query={request}>
        {({ state }) => (state === 'pending' ? <UnderReview /> : <Risks accountKind={kind} />)}
      </Loaded>
    </Screen>
  );
}

/** Shows its screen only to an account that may open options, and otherwise the way to get there. */
export function OptionsGuard({ title, children }) {
  const isPro = useIsPro();
  if (useHasOptions()) return children;
  return isPro ? <NeedsEnabling title={title} /> : <NeedsPro title={title} />;
}
