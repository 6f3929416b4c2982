import type { CommandContracts } from '../../core';

export * from './site';
export const siteCommands = {} satisfies CommandContracts;
export type SiteErrorCode = never;
export interface Checklist {
  id: string;
}
export interface ChecklistTemplate {
  id: string;
}
