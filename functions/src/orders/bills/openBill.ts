import type { CommandResult, ParsedInput } from '@kezek/domain';
import type { CommandContext } from '../../pipeline/context';
import { loadGroupWithOrders } from '../tables/loadTableGroup';
import { buildBillContent } from './buildBillContent';

/** Creates the group's bill, or brings its open bill up to date with the orders. */
export async function openBill(
  context: CommandContext,
  input: ParsedInput<'openBill'>,
): Promise<CommandResult<'openBill'>> {
  const { transaction, collections } = context;
  const group = await loadGroupWithOrders(context, input.tableId);
  const billId = group.root.tableSession?.openBillId ?? collections.bills.doc().id;

  transaction.set(collections.bills.doc(billId), {
    ...buildBillContent(context, group),
    id: billId,
    status: 'open',
    method: null,
    createdAt: context.nowMs,
    paidAt: null,
    paidByName: null,
    businessDate: null,
  });
  transaction.update(collections.tables.doc(group.root.id), 'tableSession.openBillId', billId);
  return { billId };
}
