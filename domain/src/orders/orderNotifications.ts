interface StationNotificationParams {
  orderNumber: number;
  /** Null for a delivery. */
  tableLabel: string | null;
  /** From `formatOrderItems`. */
  dishes: string;
}

interface TableNotificationParams {
  tableId: string;
  tableLabel: string;
}

export interface OrderNotificationParams {
  'orders.guestOrdered': TableNotificationParams & { dishCount: number; hasAllergy: boolean };
  'orders.sentToStation': StationNotificationParams;
  'orders.itemsVoided': StationNotificationParams & { reason: string };
  'orders.tableHandedOver': TableNotificationParams & { colleagueName: string };
  'orders.orderHandedOver': TableNotificationParams & { orderNumber: number; colleagueName: string };
}
