import { DECIMAL_PATTERN } from '@aliquot/core/decimal';
import { mapNumbers } from '@aliquot/core/ticket/draft';
import { Loaded } from '../../components/kit';
import { QuoteCard } from '../../components/ticket/QuoteCard';
import { StepRail } from '../../components/ticket/StepRail';
import { Ticket } from '../../components/ticket/Ticket';
import { TicketFrame, titleFor } from '../../components/ticket/TicketFrame';
import { LockedAccount, OtherAccount } from '../../guards/TradingGuard';
import { useOrder } from '../../hooks/orders/useOrder';
import { useTicketContext } from '../../hooks/ticket/useTicketContext';
import { useApi } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';

// A link can carry anything.
const decimalOrNull = (value) => (DECIMAL_PATTERN.test(value) ? String(value) : null);

/** The ticket's frame while no order can be entered: the last known price, and why. */
function Closed({ wanted, children }) {
  const instrument = useApi(`/instruments/${wanted.symbol}`, undefined, { enabled: false }).data;
  return (
    <TicketFrame
      title={titleFor(instrument ?? { symbol: wanted.symbol }, wanted)}
      footer={<StepRail />}
    >
      {instrument && <QuoteCard instrument={instrument} />}
      {children}
    </TicketFrame>
  );
}

function Entry({ accountId, wanted, order }) {
  const query = useTicketContext({
    accountId,
    symbol: order?.symbol ?? wanted.symbol,
    orderId: order?.id,
  });
  const context = query.data;
  if (context && !context.lock) return <Ticket {...{ accountId, context, wanted, order }} />;
  return (
    <Closed wanted={wanted}>
      {context ? <LockedAccount lock={context.lock} /> : <Loaded query={query} />}
    </Closed>
  );
}

function Amendment({ accountId, wanted }) {
  const query = useOrder(wanted.orderId);
  const order = query.data;
  if (order?.accountId === accountId) return <Entry {...{ accountId, wanted, order }} />;
  return <Closed wanted={wanted}>{order ? <OtherAccount /> : <Loaded query={query} />}</Closed>;
}

export function TicketScreen({ route: { params } }) {
  const accountId = useAccount().id;
  const wanted = {
    ...mapNumbers(params, decimalOrNull),
    side: params.side === 'sell' ? 'sell' : 'buy',
  };
  const Flow = params.orderId ? Amendment : Entry;
  // Another account, or another link, starts a new ticket.
  return <Flow key={accountId + JSON.stringify(params)} accountId={accountId} wanted={wanted} />;
}
