import { formatMoney } from '@aliquot/core/format';
import { conversionFor } from '@aliquot/core/ticket/shortfall';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAction } from '../../hooks/useAction';
import { refresh, refreshAccounts, useApi } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { usePostOnce } from '../../hooks/usePostOnce';
import { useIsOffline } from '../../store/connection';
import { Button, Column, Notice, Text } from '../kit';

const RATES_EVERY_MS = 10_000;

function Conversion({ offer, accountId, onFunded }) {
  const isOffline = useIsOffline();
  const transfer = usePostOnce('/transfers');
  const conversion = useAction(
    ({ amount, currency, toCurrency, rate }) =>
      transfer({ accountId, kind: 'fx', amount, currency, toCurrency, rate }),
    {
      onSuccess: () => Promise.all([onFunded(), refreshAccounts()]),
      onSettled: () => refresh('/rates'),
    },
  );
  // A try that went unanswered is repeated as it was, so that its key still matches it.
  const terms = conversion.error && !conversion.error.isRefusal ? conversion.variables : offer;
  const { amount, currency, toAmount, toCurrency, rate, hasHeadroom } = terms;
  return (
    <>
      <Button
        small
        icon="swap-horizontal"
        label={`Convert ${formatMoney(amount, currency)}`}
        disabled={isOffline}
        busy={conversion.isPending}
        onPress={() => conversion.mutate(terms)}
      />
      <Text variant="caption" align="center">
        Gives {formatMoney(toAmount, toCurrency)} at {rate}, with no fee.
        {hasHeadroom && ' That leaves a little over, in case the price rises.'}
      </Text>
    </>
  );
}

/** Says how much cash is missing, and offers to convert it from another currency or deposit it. */
export function Shortfall({ ticket, preview, onFunded }) {
  const navigation = useNavigation();
  const { id: accountId, kind, balances } = useAccount();
  const rates = useApi('/rates', undefined, { staleTime: 0, refetchInterval: RATES_EVERY_MS }).data;
  const offer = rates && conversionFor(ticket, preview, { balances, rates });

  const onReturn = useEffectEvent(() => onFunded());
  useEffect(() => navigation.addListener('focus', () => onReturn()), [navigation]);

  return (
    <Column gap={8}>
      <Notice tone="warning">
        You are {formatMoney(preview.shortfall, preview.currency)} short, so this order would be
        rejected.
      </Notice>
      {offer && <Conversion {...{ offer, accountId, onFunded }} />}
      {rates && !offer && kind === 'live' && (
        <Button small label="Deposit" onPress={() => navigation.navigate('Deposit')} />
      )}
    </Column>
  );
}
