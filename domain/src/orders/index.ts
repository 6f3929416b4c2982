import type { CommandContracts } from '../core';

export * from './bills/bill';
export * from './menu';
export * from './order';
export * from './table';
export const orderCommands = {} satisfies CommandContracts;
export type OrderErrorCode = never;
export type OrderNotificationParams = object;
