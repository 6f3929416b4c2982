import { listStaffWithPermission, notifyStaff } from '../common/notifications';
import { getRequiredDocument } from '../database/documents';
import type { GuestContext } from '../http/routes';
import { listOpenCalls } from './listOpenCalls';

/** A table has one open call: pressing the button again returns it. */
export async function createGuestCall(context: GuestContext): Promise<{ callId: string }> {
  const { transaction, collections, tableId } = context;
  const [[openCall], table, waiters] = await Promise.all([
    listOpenCalls(context, tableId),
    tableId ? getRequiredDocument(transaction, collections.tables.doc(tableId)) : null,
    listStaffWithPermission(context, 'calls.answer'),
  ]);

  if (openCall) return { callId: openCall.id };

  const callRef = collections.calls.doc();
  const tableLabel = table?.label ?? null;
  const waiterId = table?.waiterId ?? null;

  transaction.create(callRef, {
    id: callRef.id,
    tableId,
    tableLabel,
    waiterId,
    status: 'queued',
    assigneeId: null,
    createdAt: context.nowMs,
    takenAt: null,
    doneAt: null,
  });
  notifyStaff(
    context,
    { candidates: waiters, assigneeId: waiterId },
    { type: 'calls.created', refId: callRef.id, params: { tableLabel } },
  );
  return { callId: callRef.id };
}
