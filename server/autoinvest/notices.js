import { formatMoney } from '@aliquot/core/format';

const nameOf = ({ frequency, amountUsd }) => `${frequency} ${formatMoney(amountUsd, 'USD')} plan`;

export const skipNotice = (plan, reason, runs = 1) => ({
  kind: 'auto_invest_skipped',
  title: `Auto-invest skipped ${plan.symbol}${runs > 1 ? ` ${runs} times` : ''}`,
  body: `${reason}. Nothing was bought, and your ${nameOf(plan)} carries on with its next run.`,
  target: { planId: plan.id },
});

export const pauseNotice = (plan, reason) => ({
  kind: 'auto_invest_paused',
  title: `Auto-invest paused for ${plan.symbol}`,
  body: `${reason}, so your ${nameOf(plan)} is paused.`,
  target: { planId: plan.id },
});
