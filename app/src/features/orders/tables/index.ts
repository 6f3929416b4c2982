import { BillScreen } from '../bills/BillScreen';
import { TodayBillsScreen } from '../bills/TodayBillsScreen';
import { OrderEditorScreen } from '../editor/OrderEditorScreen';
import { TableDetailScreen } from './TableDetailScreen';

export { tableNotificationPresenters } from './tableNotificationPresenters';
export { TablesSection } from './TablesSection';
export { useTableActionItems } from './useTableActionItems';
export { useTableCaption } from './useTableCaption';
export { useUnconfirmedOrders } from './useUnconfirmedOrders';

export const tableScreens = {
  TableDetail: TableDetailScreen,
  OrderEditor: OrderEditorScreen,
  Bill: BillScreen,
  TodayBills: TodayBillsScreen,
};
