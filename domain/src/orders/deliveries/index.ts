import type { CommandContracts } from '../../core';

export const deliveryCommands = {} satisfies CommandContracts;
export type DeliveryErrorCode = never;
export type DeliveryNotificationParams = object;
export interface Delivery {
  id: string;
}
