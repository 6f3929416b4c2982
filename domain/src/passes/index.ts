import type { CommandContracts } from '../core';

export * from './visitPass';
export const passCommands = {} satisfies CommandContracts;
export type PassErrorCode = never;
