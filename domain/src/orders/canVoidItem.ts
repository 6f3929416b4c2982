import { hasPermission, type Principal } from '../core';
import type { OrderItem } from './order';

/** A waiter may void a dish until the kitchen starts it; a manager at any stage. */
export function canVoidItem(principal: Principal, item: OrderItem): boolean {
  return item.stage === 'new' || hasPermission(principal, 'orders.manage');
}
