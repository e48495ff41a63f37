import { convert, shownRate } from '@aliquot/core/conversion';
import { MISSING, formatMoney } from '@aliquot/core/format';
import { CURRENCIES } from '@aliquot/core/instruments';
import { useRef } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { AMOUNT_RULE, AmountField, CurrencyChoice } from '../../components/funding/AmountField';
import { useSendTransfer } from '../../hooks/funding/transfers';
import { formatRate } from '../../components/funding/wording';
import { FigureRow, Loaded, Panel, Rule, Screen, showToast } from '../../components/kit';
import { refresh, useApi } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';
import { readNumber } from '../../utils/forms';

const TITLE = 'Convert';
const NO_RATE = 'There is no current exchange rate. Try again shortly';

function offerOf(rates, { currency, toCurrency, amount }) {
  const [from, to] = [currency, toCurrency].map((name) =>
    rates.find((rate) => rate.currency === name),
  );
  const paid = readNumber(amount);
  if (!from || !to) return { paid };
  return { paid, rate: shownRate(from, to).toString(), received: paid && convert(paid, from, to) };
}

/** Gives `convertAt(rate, values)`. A try that got no answer is repeated at its own rate, so it is the same request. */
function useConvertAt() {
  const send = useSendTransfer();
  const unansweredRate = useRef(null);
  return async (rate, values) => {
    if (!rate) throw new Error(NO_RATE);
    unansweredRate.current ??= rate;
    try {
      return await send({ ...values, rate: unansweredRate.current });
    } catch (error) {
      if (error.isRefusal) unansweredRate.current = null;
      refresh('/rates');
      throw error;
    }
  };
}

function ConversionForm({ rates, wanted, navigation }) {
  const { balances } = useAccount();
  const convertAt = useConvertAt();
  const form = useForm({
    initialValues: {
      kind: 'fx',
      currency: wanted === 'USD' ? 'SGD' : 'USD',
      toCurrency: wanted,
      amount: '',
    },
    rules: { amount: AMOUNT_RULE },
    async onSubmit(values) {
      const done = await convertAt(offerOf(rates, values).rate, values);
      showToast(`You got ${formatMoney(done.toAmount, done.toCurrency)}`);
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { currency, toCurrency } = form.values;
  const { available } = balances.find((cash) => cash.currency === currency);
  const { paid, rate, received } = offerOf(rates, form.values);
  const choose = (from, to) =>
    form.setValues({
      ...form.values,
      ...(from === to
        ? { currency: toCurrency, toCurrency: currency }
        : { currency: from, toCurrency: to }),
    });

  return (
    <FormScreen
      form={form}
      title={TITLE}
      action="Convert"
      movesMoney
      onRefresh={() => refresh('/rates', '/accounts')}
    >
      <CurrencyChoice label="From" value={currency} onChange={(from) => choose(from, toCurrency)} />
      <AmountField
        form={form}
        most={available}
        hint={`You have ${formatMoney(available, currency)}`}
      />
      <CurrencyChoice label="To" value={toCurrency} onChange={(to) => choose(currency, to)} />
      <Panel>
        <FigureRow label="You pay" value={formatMoney(paid, currency)} />
        <FigureRow label="Rate" value={rate ? formatRate(rate, currency, toCurrency) : MISSING} />
        <FigureRow label="Our fee" value="None" />
        <Rule />
        <FigureRow strong label="You get" value={formatMoney(received, toCurrency)} />
      </Panel>
    </FormScreen>
  );
}

export function ConvertScreen({ navigation, route }) {
  const rates = useApi('/rates', undefined, { staleTime: 0, refetchInterval: 5000 });
  const wanted = CURRENCIES.find((currency) => currency === route.params?.toCurrency) ?? 'HKD';
  return rates.data ? (
    <ConversionForm rates={rates.data} wanted={wanted} navigation={navigation} />
  ) : (
    <Screen title={TITLE}>
      <Loaded query={rates} />
    </Screen>
  );
}
