import type { BookingNotificationParams } from './bookings';
import type { CallNotificationParams } from './calls';
import type { ModuleName } from './core';
import type { OrderNotificationParams } from './orders';
import type { DeliveryNotificationParams } from './orders/deliveries';
import type { KitchenNotificationParams } from './orders/kitchen';
import type { PassNotificationParams } from './passes';
import type { QueueNotificationParams } from './queue';
import type { RequestNotificationParams } from './requests';
import type { TaskNotificationParams } from './tasks';
import type { TimeNotificationParams } from './time';

/** Maps each notification type, named `<module>.<event>`, to the parameters that its text is rendered from. */
export type NotificationParams = BookingNotificationParams &
  CallNotificationParams &
  DeliveryNotificationParams &
  KitchenNotificationParams &
  OrderNotificationParams &
  PassNotificationParams &
  QueueNotificationParams &
  RequestNotificationParams &
  TaskNotificationParams &
  TimeNotificationParams;

export type NotificationType = keyof NotificationParams;

export interface NotificationContent<Type extends NotificationType = NotificationType> {
  type: Type;
  /** The id of the record that the notification is about. */
  refId: string;
  params: NotificationParams[Type];
}

export interface StaffNotification<Type extends NotificationType = NotificationType> extends NotificationContent<Type> {
  id: string;
  employeeId: string;
  module: ModuleName;
  at: number;
  read: boolean;
}

export function getNotificationModule(type: `${ModuleName}.${string}`): ModuleName {
  return type.split('.')[0] as ModuleName;
}
