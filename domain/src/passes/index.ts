import type { CommandContracts } from '../core';

export const passCommands = {} satisfies CommandContracts;
export type PassErrorCode = never;
export type PassNotificationParams = object;
export interface VisitPass {
  id: string;
}
