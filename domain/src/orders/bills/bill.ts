export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** A billable order item as it was at payment. */
export interface BillLine {
  orderId: string;
  orderNumber: number;
  itemId: string;
  dishId: string;
  name: string;
  price: number;
  qty: number;
  /** Null for a delivery. */
  tableId: string | null;
  tableLabel: string | null;
  /** Who is credited with the sale: the order's waiter, or the courier. */
  employeeId: string;
  employeeName: string;
}

export interface Bill {
  id: string;
  /** Empty for a delivery. */
  tableIds: string[];
  tableLabels: string[];
  orderIds: string[];
  lines: BillLine[];
  total: number;
  status: 'open' | 'paid';
  method: PaymentMethod | null;
  createdAt: number;
  paidAt: number | null;
  paidByName: string | null;
  /** The business date of the payment. */
  businessDate: string | null;
}
