import { formatMoney } from '@aliquot/core/format';
import { StyleSheet } from 'react-native';
import { formatMoment } from '../../utils/time';
import { Column, FigureRow, Panel, Tag, Text } from '../kit';
import { BankInstructions } from './BankInstructions';
import { STATUSES, formatRate } from './wording';

const NEWS = {
  deposit: {
    pending:
      'Send this amount from your bank, with the reference below. We will tell you when it arrives.',
    completed: 'It is in your account, ready to invest.',
  },
  withdrawal: {
    pending:
      'The money is set aside while we check your request. We will tell you when it is sent.',
    completed: 'We have sent it to your bank.',
  },
  fx: { completed: 'It is in your account, ready to invest.' },
};

const factsOf = ({
  reference,
  payTo,
  destination,
  rate,
  currency,
  toAmount,
  toCurrency,
  createdAt,
}) =>
  Object.entries({
    Reference: !payTo && reference,
    To: destination,
    Rate: rate && formatRate(rate, currency, toCurrency),
    'You got': toAmount && formatMoney(toAmount, toCurrency),
    'Our fee': 'None',
    Started: formatMoment(createdAt),
  }).filter(([, value]) => value);

export function TransferDetails({ transfer }) {
  const { kind, status, amount, currency, failReason, payTo, reference } = transfer;
  return (
    <>
      <Column gap={8} style={styles.summary} aria-live="polite">
        <Text variant="display" align="center" maxFontSizeMultiplier={1.2}>
          {formatMoney(amount, currency)}
        </Text>
        <Tag {...STATUSES[status]} />
        <Text color="grey" align="center">
          {failReason ?? NEWS[kind][status]}
        </Text>
      </Column>
      {payTo && <BankInstructions {...payTo} reference={reference} />}
      <Panel>
        {factsOf(transfer).map(([label, value]) => (
          <FigureRow key={label} label={label} value={value} />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', paddingVertical: 8 } });
