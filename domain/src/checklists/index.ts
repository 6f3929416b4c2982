import type { CommandContracts } from '../core';

export const checklistCommands = {} satisfies CommandContracts;
export type ChecklistErrorCode = never;
export interface ChecklistRun {
  id: string;
}
export interface ChecklistSummary {
  id: string;
}
