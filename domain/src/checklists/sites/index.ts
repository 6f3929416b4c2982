import type { CommandContracts } from '../../core';

export * from './checklist';
export * from './checklistTemplate';
export * from './mapBounds';
export * from './site';
export const siteCommands = {} satisfies CommandContracts;
export type SiteErrorCode = never;
