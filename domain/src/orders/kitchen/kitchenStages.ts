import { hasPermission, type Employee, type Principal } from '../../core';
import { deriveOrderState, type Order, type OrderItemStage } from '../order';

/** The columns of the kitchen board. */
export const KITCHEN_STAGES = ['new', 'cooking'] as const;
export type KitchenStage = (typeof KITCHEN_STAGES)[number];

export const NEXT_KITCHEN_STAGES = { new: 'cooking', cooking: 'ready' } as const;
export const PREVIOUS_KITCHEN_STAGES = { cooking: 'new', ready: 'cooking' } as const;

/** The one station that a cook is limited to; null for a manager or a cook with no station. */
export function getAssignedStationId(principal: Principal & { employee: Pick<Employee, 'stationId'> }): string | null {
  return hasPermission(principal, 'orders.manage') ? null : principal.employee.stationId;
}

export function setOrderItemStage(order: Order, itemId: string, stage: OrderItemStage, nowMs: number): Order {
  const readyAt = stage === 'ready' ? nowMs : null;
  const items = order.items.map((item) => (item.id === itemId ? { ...item, stage, readyAt } : item));
  return deriveOrderState({ ...order, items });
}
