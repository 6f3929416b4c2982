import type { CommandContracts } from '../core';

export const conversationCommands = {} satisfies CommandContracts;
export interface Message {
  id: string;
}
export interface Thread {
  id: string;
}
