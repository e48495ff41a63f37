import { EnableOptionsScreen } from './EnableOptionsScreen';
import { OrderStatusScreen } from './OrderStatusScreen';
import { TicketScreen } from './TicketScreen';

export const routes = [
  {
    name: 'Ticket',
    path: 'ticket/:symbol',
    getComponent: () => TicketScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'OrderStatus', path: 'order/:orderId', getComponent: () => OrderStatusScreen },
  { name: 'EnableOptions', path: 'enable-options', getComponent: () => EnableOptionsScreen },
];
