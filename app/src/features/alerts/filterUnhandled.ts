import type {
  CollectionName,
  CollectionTypes,
  NotificationType,
  Order,
  OrderItemStage,
  StaffNotification,
} from '@kezek/domain';
import { doc, getDocFromServer, type Firestore, type FirestoreError } from 'firebase/firestore';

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

function hasItemAtStage(order: Order, stage: OrderItemStage): boolean {
  return order.isOpen && order.items.some((item) => item.qty > 0 && item.stage === stage);
}

/** For each notification that asks for work: how its record (`refId`) shows that the work is no longer needed. */
const HANDLED_CHECKS: Partial<Record<NotificationType, HandledCheck>> = {
  'calls.created': defineCheck('calls', (call) => call.status !== 'queued'),
  'calls.returned': defineCheck('calls', (call) => call.status !== 'queued'),
  'calls.handedOver': defineCheck('calls', (call) => call.status === 'done'),
  'orders.guestOrdered': defineCheck('orders', (order) => order.status !== 'pending_confirm'),
  'orders.sentToStation': defineCheck('orders', (order) => !hasItemAtStage(order, 'new')),
  'orders.itemReady': defineCheck('orders', (order) => !hasItemAtStage(order, 'ready')),
  'orders.deliveryCreated': defineCheck('deliveries', (delivery) => delivery.status !== 'new'),
  'orders.deliveryReturned': defineCheck('deliveries', (delivery) => delivery.status !== 'new'),
  'orders.deliveryReady': defineCheck('deliveries', ({ status }) => status !== 'new' && status !== 'taken'),
  'queue.ticketCreated': defineCheck('tickets', (ticket) => ticket.status !== 'waiting'),
  'requests.created': defineCheck('requests', (request) => request.status !== 'new'),
  'requests.handedOver': defineCheck('requests', (request) => request.status === 'done'),
  'bookings.created': defineCheck('bookings', (booking) => booking.status !== 'booked'),
  'passes.approvalRequested': defineCheck('visitPasses', (pass) => pass.status !== 'pending'),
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

  // The rules hide a delivery once another courier has it. After any other error, alerting is the safer mistake.
  const handledFlags = await Promise.all(
    notifications.map((notification) =>
      isHandled(notification).catch((error: FirestoreError) => error.code === 'permission-denied'),
    ),
  );
  return notifications.filter((_, index) => !handledFlags[index]);
}
