import type { CommandContracts } from '../core';

export const adminCommands = {} satisfies CommandContracts;
export type AdminErrorCode = 'phone_in_use';
