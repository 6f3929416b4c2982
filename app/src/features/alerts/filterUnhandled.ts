import type { CollectionName, CollectionTypes, NotificationType, StaffNotification } from '@kezek/domain';
import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';

interface HandledCheck<Name extends CollectionName = CollectionName> {
  collection: Name;
  isHandled(record: CollectionTypes[Name]): boolean;
}

function defineCheck<Name extends CollectionName>(
  collection: Name,
  isHandled: HandledCheck<Name>['isHandled'],
): HandledCheck {
  return { collection, isHandled };
}

/** For each notification that asks for work: how its record (`refId`) shows that the work is no longer needed. */
const HANDLED_CHECKS: Partial<Record<NotificationType, HandledCheck>> = {
  'calls.created': defineCheck('calls', (call) => call.status !== 'queued'),
  'calls.returned': defineCheck('calls', (call) => call.status !== 'queued'),
  'calls.handedOver': defineCheck('calls', (call) => call.status === 'done'),
};

/** Drops the notifications whose work somebody has already taken or finished. */
export async function filterUnhandled(
  firestore: Firestore,
  businessId: string,
  notifications: StaffNotification[],
): Promise<StaffNotification[]> {
  async function isHandled({ type, refId }: StaffNotification): Promise<boolean> {
    const check = HANDLED_CHECKS[type];
    if (!check) return false;

    const snapshot = await getDocFromServer(doc(firestore, 'businesses', businessId, check.collection, refId));
    return !snapshot.exists() || check.isHandled(snapshot.data());
  }

  // If a record cannot be read, alerting is the safer mistake.
  const handledFlags = await Promise.all(
    notifications.map((notification) => isHandled(notification).catch(() => false)),
  );
  return notifications.filter((_, index) => !handledFlags[index]);
}
