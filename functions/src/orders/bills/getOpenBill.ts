import { CommandError, type Bill } from '@kezek/domain';
import { getRequiredDocument } from '../../database/documents';
import type { CommandContext } from '../../pipeline/context';

/** Loads an unpaid bill with the id of its root table, which is the first of `tableIds`. */
export async function getOpenBill(context: CommandContext, billId: string): Promise<{ bill: Bill; tableId: string }> {
  const bill = await getRequiredDocument(context.transaction, context.collections.bills.doc(billId));
  const [tableId] = bill.tableIds;

  // Only a delivery's bill has no table, and it is written already paid.
  if (bill.status === 'paid' || !tableId) throw new CommandError('bill_paid', `Bill ${billId} is already paid.`);
  return { bill, tableId };
}
