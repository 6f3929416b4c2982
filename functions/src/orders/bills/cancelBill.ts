import type { ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { getOpenBill } from './getOpenBill';

export async function cancelBill(context: CommandContext, input: ParsedInput<'cancelBill'>): Promise<void> {
  const { bill, tableId } = await getOpenBill(context, input.billId);

  context.transaction.delete(context.collections.bills.doc(bill.id));
  context.transaction.update(context.collections.tables.doc(tableId), 'tableSession.openBillId', null);
}
