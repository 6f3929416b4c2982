import type { CommandContracts } from '../core';

export const taskCommands = {} satisfies CommandContracts;
export type TaskErrorCode = never;
export type TaskNotificationParams = object;
export interface Task {
  id: string;
}
export interface TaskMirror {
  id: string;
}
