import { CommandError, type GuestPage } from '@kezek/domain';
import { listOpenCalls } from '../calls/listOpenCalls';
import type { GuestContext } from '../http/routes';

export async function getGuestPage(context: GuestContext): Promise<GuestPage> {
  const { business, collections, tableId } = context;
  const canCall = business.enabledModules.includes('calls');

  if (!tableId && !canCall)
    throw new CommandError('module_disabled', 'A guestToken with no table needs the module "calls".');

  const [tableSnapshot, [openCall]] = await Promise.all([
    tableId ? collections.tables.doc(tableId).get() : null,
    listOpenCalls(context, tableId),
  ]);

  return {
    businessName: business.name,
    currency: business.currency,
    tableLabel: tableSnapshot?.data()?.label ?? null,
    canOrder: tableId !== null && business.enabledModules.includes('orders'),
    canCall,
    callStatus: openCall?.status ?? null,
  };
}
