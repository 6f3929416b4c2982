import {
  hasPermission,
  MODULE_NAMES,
  OPEN_TICKET_STATUSES,
  WAITING_TICKET_STATE,
  type Employee,
  type Permission,
  type Role,
} from '@kezek/domain';
import type { DocumentData, Query } from 'firebase-admin/firestore';
import type { BusinessCollections } from '../../database/collections';
import type { BusinessContext } from '../../pipeline/context';

/** The permissions whose work is assigned to one employee. */
export const ASSIGNMENT_PERMISSIONS = [
  'orders.serve',
  'calls.answer',
  'orders.deliver',
  'requests.handle',
  'bookings.handle',
  'queue.serve',
] as const satisfies Permission[];

type AssignmentPermission = (typeof ASSIGNMENT_PERMISSIONS)[number];

interface Release {
  query: Query;
  changes: DocumentData;
}

function defineRelease<Data extends DocumentData>(query: Query<Data, Data>, changes: Partial<NoInfer<Data>>): Release {
  return { query, changes };
}

function buildReleases(collections: BusinessCollections, employeeId: string): Record<AssignmentPermission, Release[]> {
  const { tables, orders, calls, deliveries, requests, bookings, windows, tickets } = collections;
  const unassigned = { assigneeId: null, assigneeName: null };

  return {
    'orders.serve': [
      defineRelease(tables.where('waiterId', '==', employeeId), { waiterId: null }),
      defineRelease(orders.where('waiterId', '==', employeeId).where('isOpen', '==', true), { waiterId: null }),
    ],
    'calls.answer': [
      defineRelease(calls.where('waiterId', '==', employeeId).where('status', '==', 'queued'), { waiterId: null }),
      defineRelease(calls.where('assigneeId', '==', employeeId).where('status', '==', 'taken'), {
        status: 'queued',
        assigneeId: null,
        waiterId: null,
        takenAt: null,
      }),
    ],
    // A picked-up delivery stays with the courier who has its food, until a manager hands it over or closes it.
    'orders.deliver': [
      defineRelease(orders.where('courierId', '==', employeeId).where('status', 'in', ['sent', 'ready']), {
        courierId: null,
      }),
      defineRelease(deliveries.where('courierId', '==', employeeId).where('status', '==', 'taken'), {
        status: 'new',
        courierId: null,
        courierName: null,
      }),
    ],
    'requests.handle': [
      defineRelease(requests.where('assigneeId', '==', employeeId).where('status', '==', 'taken'), {
        ...unassigned,
        status: 'new',
      }),
    ],
    'bookings.handle': [
      defineRelease(bookings.where('assigneeId', '==', employeeId).where('status', '==', 'taken'), {
        ...unassigned,
        status: 'booked',
      }),
    ],
    'queue.serve': [
      defineRelease(windows.where('operatorId', '==', employeeId), { operatorId: null }),
      defineRelease(tickets.where('assigneeId', '==', employeeId).where('status', 'in', OPEN_TICKET_STATUSES), {
        ...WAITING_TICKET_STATE,
        assigneeId: null,
      }),
    ],
  };
}

/** Includes disabled modules, because they keep their open work and can be enabled again. */
export function listRevokedPermissions({ id, roles }: Employee, newRoles: Role[]): AssignmentPermission[] {
  const business = { enabledModules: MODULE_NAMES };

  return ASSIGNMENT_PERMISSIONS.filter(
    (permission) =>
      hasPermission({ business, employee: { id, roles } }, permission) &&
      !hasPermission({ business, employee: { id, roles: newRoles } }, permission),
  );
}

/** Makes the employee's open work under `permissions` available to colleagues. It reads, so it precedes any write. */
export async function releaseAssignments(
  { transaction, collections }: BusinessContext,
  employeeId: string,
  permissions: readonly AssignmentPermission[],
): Promise<void> {
  const releasesByPermission = buildReleases(collections, employeeId);
  const results = await Promise.all(
    permissions
      .flatMap((permission) => releasesByPermission[permission])
      .map(async ({ query, changes }) => ({ snapshot: await transaction.get(query), changes })),
  );

  for (const { snapshot, changes } of results) {
    for (const document of snapshot.docs) transaction.update(document.ref, changes);
  }
}
