import { getCalendarDate, OPEN_TICKET_STATUSES } from '@kezek/domain';
import type { DocumentData, Query } from 'firebase-admin/firestore';
import type { BusinessCollections } from '../../database/collections';
import type { BusinessContext } from '../../pipeline/context';

interface Release {
  query: Query;
  changes: DocumentData;
}

function defineRelease<Data extends DocumentData>(query: Query<Data, Data>, changes: Partial<NoInfer<Data>>): Release {
  return { query, changes };
}

function listReleases(collections: BusinessCollections, employeeId: string): Release[] {
  const { tables, orders, calls, deliveries, requests, bookings, windows, tickets } = collections;
  const unassigned = { assigneeId: null, assigneeName: null };

  return [
    defineRelease(tables.where('waiterId', '==', employeeId), { waiterId: null }),
    defineRelease(orders.where('waiterId', '==', employeeId).where('isOpen', '==', true), { waiterId: null }),
    defineRelease(calls.where('waiterId', '==', employeeId).where('status', '==', 'queued'), { waiterId: null }),
    defineRelease(calls.where('assigneeId', '==', employeeId).where('status', '==', 'taken'), {
      status: 'queued',
      assigneeId: null,
      waiterId: null,
      takenAt: null,
    }),
    // A picked-up delivery stays with the courier who has its food, until a manager hands it over or closes it.
    defineRelease(orders.where('courierId', '==', employeeId).where('status', 'in', ['sent', 'ready']), {
      courierId: null,
    }),
    defineRelease(deliveries.where('courierId', '==', employeeId).where('status', '==', 'taken'), {
      status: 'new',
      courierId: null,
      courierName: null,
    }),
    defineRelease(requests.where('assigneeId', '==', employeeId).where('status', '==', 'taken'), {
      ...unassigned,
      status: 'new',
    }),
    defineRelease(bookings.where('assigneeId', '==', employeeId).where('status', '==', 'taken'), {
      ...unassigned,
      status: 'booked',
    }),
    defineRelease(windows.where('operatorId', '==', employeeId), { operatorId: null }),
    defineRelease(tickets.where('assigneeId', '==', employeeId).where('status', 'in', OPEN_TICKET_STATUSES), {
      status: 'waiting',
      assigneeId: null,
      windowId: null,
      windowLabel: null,
      callCount: 0,
      calledAt: null,
      startedAt: null,
    }),
  ];
}

/** Makes the employee's open work available to colleagues, and deletes their shifts that have not started. */
export async function releaseAssignments(context: BusinessContext, employeeId: string): Promise<void> {
  const { transaction, collections, business, nowMs } = context;
  const today = getCalendarDate(nowMs, business.timezone);
  const [shiftSnapshot, ...releases] = await Promise.all([
    transaction.get(collections.shifts.where('employeeId', '==', employeeId).where('date', '>=', today)),
    ...listReleases(collections, employeeId).map(async ({ query, changes }) => ({
      snapshot: await transaction.get(query),
      changes,
    })),
  ]);

  for (const { snapshot, changes } of releases) {
    for (const document of snapshot.docs) transaction.update(document.ref, changes);
  }
  for (const document of shiftSnapshot.docs) {
    if (document.data().plannedStart > nowMs) transaction.delete(document.ref);
  }
}
