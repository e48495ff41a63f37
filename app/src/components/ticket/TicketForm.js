import { isOption } from '@aliquot/core/instruments';
import { effectOf } from '@aliquot/core/orders/holdings';
import { useIsOffline } from '../../store/connection';
import { Card, Notice, Text } from '../kit';
import { ContractInsight } from '../options/ContractInsight';
import { OrderTerms } from '../orders/OrderTerms';
import { Depth } from './Depth';
import { Estimate, EstimatedTotal } from './Estimate';
import { Hours } from './Hours';
import { LiteFields } from './LiteFields';
import { ProFields } from './ProFields';
import { OtherProblem } from './Problems';
import { QuoteCard } from './QuoteCard';
import { OFFLINE_REASON, StepRail } from './StepRail';
import { SideChoice } from './TicketChoices';

function hoursOf({ context, draft, order }) {
  const hours = context.hours[draft.session];
  // An order that stands until cancelled counts its days from when it was placed.
  const expiresAt = order?.tif === draft.tif ? order.expiresAt : hours?.expiresAt[draft.tif];
  // A market order in open hours is done at once, so its expiry would only puzzle.
  const waits = hours?.opensAt || draft.orderType !== 'market';
  return hours && waits ? { opensAt: hours.opensAt, expiresAt } : null;
}

export function TicketForm({ form }) {
  const { order, context, ticket } = form;
  const { instrument } = context;
  const hours = hoursOf(form);
  const Fields = context.mode === 'pro' || order ? ProFields : LiteFields;
  return (
    <>
      <QuoteCard instrument={instrument} isClosed={Boolean(hours?.opensAt)}>
        {context.mode === 'pro' && <Depth form={form} />}
      </QuoteCard>
      {order ? (
        <Card>
          <OrderTerms order={order} instrument={instrument} accountId={order.accountId} />
        </Card>
      ) : (
        <SideChoice form={form} />
      )}
      <OtherProblem form={form} />
      <Fields form={form} />
      <Estimate form={form} />
      {hours && <Hours market={instrument.market} {...hours} />}
      {isOption(instrument) && (
        <ContractInsight
          instrument={instrument}
          side={ticket.side}
          effect={effectOf(instrument, ticket.side, context.holding)}
          qty={ticket.qty}
          price={ticket.limitPrice ?? ticket.stopPrice}
        />
      )}
    </>
  );
}

export function FormFooter({ form }) {
  const reason = useIsOffline() ? OFFLINE_REASON : form.blocker;
  return (
    <>
      {form.failure && !reason && <Notice tone="bad">{form.failure}</Notice>}
      {reason ? (
        <Text variant="caption" align="center" numberOfLines={2}>
          {reason}
        </Text>
      ) : (
        <EstimatedTotal form={form} />
      )}
      <StepRail
        first={{ disabled: Boolean(reason), busy: form.isSubmitting, onPress: form.submit }}
      />
    </>
  );
}
