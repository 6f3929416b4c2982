import type { CommandContracts } from '../../core';

export const kitchenCommands = {} satisfies CommandContracts;
export type KitchenErrorCode = never;
export type KitchenNotificationParams = object;
