import {
  DAY_MS,
  getNotificationModule,
  getPermittedRoles,
  selectRecipients,
  type NotificationContent,
  type NotificationType,
  type Permission,
  type StaffProfile,
} from '@kezek/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { queryDocumentsUnlocked } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

const NOTIFICATION_TTL_MS = 90 * DAY_MS;

interface Audience {
  /** Everyone who could do the work, from `listStaffWithPermission`. */
  candidates: StaffProfile[];
  assigneeId: string | null;
}

/** Reads outside the transaction, so it can run in parallel with a handler's other reads. */
export function listStaffWithPermission(context: BusinessContext, permission: Permission): Promise<StaffProfile[]> {
  const roles = getPermittedRoles(permission);
  const activeStaff = context.collections.staffProfiles.where('isActive', '==', true);
  return queryDocumentsUnlocked(roles ? activeStaff.where('roles', 'array-contains-any', roles) : activeStaff);
}

/** Writes one notification, unless `employeeId` is the actor. */
export function notifyEmployee<Type extends NotificationType>(
  context: BusinessContext,
  employeeId: string,
  content: NotificationContent<Type>,
): void {
  if (employeeId === context.employee?.id) return;

  const notificationRef = context.collections.notifications.doc();
  context.transaction.create(notificationRef, {
    ...(content as NotificationContent),
    id: notificationRef.id,
    employeeId,
    module: getNotificationModule(content.type),
    at: context.nowMs,
    read: false,
    expiresAt: Timestamp.fromMillis(context.nowMs + NOTIFICATION_TTL_MS),
  });
}

/** Notifies the part of `audience` that `selectRecipients` chooses. */
export function notifyStaff<Type extends NotificationType>(
  context: BusinessContext,
  audience: Audience,
  content: NotificationContent<Type>,
): void {
  for (const recipient of selectRecipients(context, audience.candidates, audience.assigneeId)) {
    notifyEmployee(context, recipient.id, content);
  }
}
