import type { CommandContracts } from '../core';

export const queueCommands = {} satisfies CommandContracts;
export type QueueErrorCode = never;
export type QueueNotificationParams = object;
export interface QueueService {
  id: string;
}
export interface ServiceWindow {
  id: string;
}
export interface Ticket {
  id: string;
}
