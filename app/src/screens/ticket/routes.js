import { OrderStatusScreen } from './OrderStatusScreen';

export const routes = [
  { name: 'OrderStatus', path: 'order/:orderId', component: OrderStatusScreen },
];
