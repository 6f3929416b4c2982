import { SalesAnalyticsScreen } from './analytics/SalesAnalyticsScreen';
import { CourierOrderScreen } from './deliveries/CourierOrderScreen';
import { deliveryNotificationPresenters } from './deliveries/deliveryNotificationPresenters';
import { kitchenNotificationPresenters } from './kitchen/kitchenNotificationPresenters';
import { OrdersScreen } from './OrdersScreen';
import { tableNotificationPresenters, tableScreens } from './tables';

export { useUnconfirmedOrders } from './tables';
export { useOrderActionItems } from './useOrderActionItems';
export { useOrderCaption } from './useOrderCaption';

export const orderScreens = {
  ...tableScreens,
  Orders: OrdersScreen,
  CourierOrder: CourierOrderScreen,
  SalesAnalytics: SalesAnalyticsScreen,
};

export const orderNotificationPresenters = {
  ...tableNotificationPresenters,
  ...kitchenNotificationPresenters,
  ...deliveryNotificationPresenters,
};
