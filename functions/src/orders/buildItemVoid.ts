import type { OrderItemVoid } from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';

export function buildItemVoid({ employee, nowMs }: CommandContext, qty: number, reason: string): OrderItemVoid {
  return { qty, reason, employeeId: employee.id, employeeName: employee.name, at: nowMs };
}
