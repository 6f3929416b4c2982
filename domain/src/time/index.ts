import type { CommandContracts } from '../core';

export * from './checkPoint';
export * from './shift';
export * from './timeMark';
export * from './workDays';
export const timeCommands = {} satisfies CommandContracts;
export type TimeErrorCode = never;
export type TimeNotificationParams = object;
