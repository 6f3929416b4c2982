import type { CommandContracts } from '../core';

export const timeCommands = {} satisfies CommandContracts;
export type TimeErrorCode = never;
export type TimeNotificationParams = object;
export interface CheckPoint {
  id: string;
}
export interface Shift {
  id: string;
}
export interface TimeMark {
  id: string;
}
