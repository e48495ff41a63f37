import { DECIMAL_PATTERN } from '@aliquot/core/decimal';
import { SIDE_LABELS } from '@aliquot/core/orders/labels';
import { mapNumbers } from '@aliquot/core/ticket/draft';
import { Failure, Loading, Text } from '../../components/kit';
import { QuoteCard } from '../../components/ticket/QuoteCard';
import { OFFLINE_REASON, StepRail } from '../../components/ticket/StepRail';
import { Ticket } from '../../components/ticket/Ticket';
import { TicketFrame } from '../../components/ticket/TicketFrame';
import { LockedAccount, OtherAccount } from '../../guards/TradingGuard';
import { useOrder } from '../../hooks/orders/useOrder';
import { useTicketContext } from '../../hooks/ticket/useTicketContext';
import { useApi } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { useIsOffline } from '../../store/connection';

// A link can carry anything.
const decimalOrNull = (value) => (DECIMAL_PATTERN.test(value) ? String(value) : null);

/** The ticket's frame while no order can be entered: the last known price, and why. */
function Closed({ wanted: { symbol, side, orderId }, children }) {
  const instrument = useApi(`/instruments/${symbol}`, undefined, { enabled: false }).data;
  const isOffline = useIsOffline();
  const footer = (
    <>
      {isOffline && (
        <Text variant="caption" align="center">
          {OFFLINE_REASON}
        </Text>
      )}
      <StepRail />
    </>
  );
  return (
    <TicketFrame
      action={orderId ? 'Amend' : SIDE_LABELS[side]}
      instrument={instrument ?? { symbol }}
      footer={footer}
    >
      {instrument && <QuoteCard instrument={instrument} />}
      {children}
    </TicketFrame>
  );
}

const Awaited = ({ query }) =>
  query.error ? <Failure error={query.error} onRetry={query.refetch} /> : <Loading />;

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
      {context ? <LockedAccount lock={context.lock} /> : <Awaited query={query} />}
    </Closed>
  );
}

function Amendment({ accountId, wanted }) {
  const query = useOrder(wanted.orderId);
  const order = query.data;
  if (order?.accountId === accountId) return <Entry {...{ accountId, wanted, order }} />;
  return <Closed wanted={wanted}>{order ? <OtherAccount /> : <Awaited query={query} />}</Closed>;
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
