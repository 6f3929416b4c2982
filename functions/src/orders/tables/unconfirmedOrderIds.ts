import type { TableGroup } from '@kezek/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { BusinessContext } from '../../pipeline/context';

function updateOrderIds(context: BusinessContext, tableId: string, unconfirmedOrderIds: FieldValue | string[]): void {
  context.transaction.update(context.collections.tables.doc(tableId), { unconfirmedOrderIds });
}

export function addUnconfirmedOrderId(context: BusinessContext, tableId: string, orderId: string): void {
  updateOrderIds(context, tableId, FieldValue.arrayUnion(orderId));
}

export function removeUnconfirmedOrderId(context: BusinessContext, tableId: string, orderId: string): void {
  updateOrderIds(context, tableId, FieldValue.arrayRemove(orderId));
}

export function clearUnconfirmedOrderIds(context: BusinessContext, { tables }: TableGroup): void {
  for (const table of tables) updateOrderIds(context, table.id, []);
}
