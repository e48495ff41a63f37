import { currencyOf } from '@aliquot/core/instruments';
import { useEstimate } from '../../hooks/ticket/useEstimate';
import { useIsOffline } from '../../store/connection';
import { Notice } from '../kit';
import { FooterLine, TotalLine } from './FooterLine';
import { StepRail } from './StepRail';

function Standing({ form }) {
  const estimate = useEstimate(form);
  if (form.blocker) return <FooterLine>{form.blocker}</FooterLine>;
  if (form.failure) return <Notice tone="bad">{form.failure}</Notice>;
  const currency = currencyOf(form.context.instrument);
  return <TotalLine ticket={form.ticket} terms={estimate} currency={currency} />;
}

export function FormFooter({ form }) {
  const disabled = useIsOffline() || Boolean(form.blocker);
  return (
    <StepRail
      line={<Standing form={form} />}
      first={{ disabled, busy: form.isSubmitting, onPress: form.submit }}
    />
  );
}
