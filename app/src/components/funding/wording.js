export const STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  completed: { label: 'Completed', tone: 'good' },
  failed: { label: 'Not completed', tone: 'quiet' },
};

export function nameOf({ kind, method, currency, toCurrency }) {
  if (kind === 'fx') return `${currency} to ${toCurrency}`;
  if (kind === 'withdrawal') return 'Withdrawal';
  return method === 'card' ? 'Card deposit' : 'Bank deposit';
}

export const formatRate = (rate, currency, toCurrency) => `1 ${currency} = ${rate} ${toCurrency}`;
