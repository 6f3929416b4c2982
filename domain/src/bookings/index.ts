import type { CommandContracts } from '../core';

export const bookingCommands = {} satisfies CommandContracts;
export type BookingErrorCode = never;
export type BookingNotificationParams = object;
export interface Booking {
  id: string;
}
