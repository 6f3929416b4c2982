import { combineAllergyNotes, getGroupAllergy, type Order, type StaffProfile, type TableGroup } from '@kezek/domain';
import type { CommandContext } from '../pipeline/context';
import { notifyStationsOfOrder } from './notifyStations';
import { assertAllergyLength, assertBillLineCount, countSessionLines, getOrStartSession } from './tables/tableSessions';

/** Saves `order` as the actor's, adds it to its table's session, and alerts the stations. */
export function sendToKitchen(
  context: CommandContext,
  order: Order,
  group: TableGroup,
  kitchenStaff: StaffProfile[],
): void {
  const { transaction, collections, employee } = context;
  const table = group.tables.find(({ id }) => id === order.tableId) ?? group.root;
  const session = getOrStartSession(context, table);
  const guestAllergy = combineAllergyNotes([getGroupAllergy(group), order.guestAllergy]);

  assertAllergyLength(guestAllergy);
  assertBillLineCount(countSessionLines(group.tables) + order.items.length);

  const sentOrder: Order = {
    ...order,
    status: 'sent',
    sentAt: context.nowMs,
    tableLabel: table.label,
    tableSessionId: session.id,
    waiterId: employee.id,
    waiterName: employee.name,
    guestAllergy,
  };

  transaction.set(collections.orders.doc(order.id), sentOrder);
  transaction.update(collections.tables.doc(table.id), {
    waiterId: table.waiterId ?? employee.id,
    tableSession: {
      ...session,
      guestAllergy: combineAllergyNotes([session.guestAllergy, order.guestAllergy]),
      orderIds: [...session.orderIds, order.id],
      lineCount: session.lineCount + order.items.length,
    },
  });
  notifyStationsOfOrder(context, kitchenStaff, sentOrder);
}
