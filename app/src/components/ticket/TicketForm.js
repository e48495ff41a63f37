import { isOption } from '@aliquot/core/instruments';
import { hoursOf } from '@aliquot/core/ticket/hours';
import { memo } from 'react';
import { Card, Column } from '../kit';
import { ContractInsight } from '../options/ContractInsight';
import { OrderTerms } from '../orders/OrderTerms';
import { Depth } from './Depth';
import { Estimate } from './Estimate';
import { Hours, SessionOffer } from './Hours';
import { LiteFields } from './LiteFields';
import { NothingToSell } from './NothingToSell';
import { OpenOrders } from './OpenOrders';
import { ProFields } from './ProFields';
import { OtherProblem } from './Problems';
import { QuoteCard } from './QuoteCard';
import { SideChoice } from './TicketChoices';

const Market = memo(function Market({ context: { instrument, mode }, isClosed, ...depth }) {
  return (
    <QuoteCard instrument={instrument} isClosed={isClosed}>
      {mode === 'pro' && <Depth symbol={instrument.symbol} {...depth} />}
    </QuoteCard>
  );
});

function Terms({ form, hours }) {
  const { order, context, ticket } = form;
  const { instrument } = context;
  const Fields = context.mode === 'pro' || order ? ProFields : LiteFields;
  return (
    <>
      <OtherProblem form={form} />
      <Fields form={form} />
      {hours?.openSession && <SessionOffer session={hours.openSession} onChoose={form.choose} />}
      <Estimate form={form} />
      {hours && <Hours market={instrument.market} {...hours} />}
      {isOption(instrument) && (
        <ContractInsight
          instrument={instrument}
          side={ticket.side}
          effect={form.effect}
          qty={ticket.qty}
          price={ticket.limitPrice ?? ticket.stopPrice}
        />
      )}
    </>
  );
}

export function TicketForm({ form }) {
  const { order, context, draft, choose } = form;
  const { instrument } = context;
  const hours = hoursOf(draft, context, order);
  // An amendment cannot turn a market order into a limit order.
  const takesPrice = order?.orderType !== 'market';
  return (
    <Column gap={10}>
      <Market
        context={context}
        isClosed={Boolean(hours?.opensAt)}
        orderType={draft.orderType}
        onChoose={takesPrice ? choose : null}
      />
      {order ? (
        <Card>
          <OrderTerms order={order} instrument={instrument} />
        </Card>
      ) : (
        <SideChoice side={draft.side} context={context} onChoose={choose} />
      )}
      {form.hasNothingToSell ? <NothingToSell form={form} /> : <Terms form={form} hours={hours} />}
      <OpenOrders orders={context.workingOrders} instrument={instrument} />
    </Column>
  );
}
