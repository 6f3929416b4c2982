import type { CommandContracts } from '../core';

export const requestCommands = {} satisfies CommandContracts;
export type RequestErrorCode = never;
export type RequestNotificationParams = object;
export interface RequestType {
  id: string;
}
export interface ServiceRequest {
  id: string;
}
