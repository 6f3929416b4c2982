export * from './checklist';
export * from './checklistAssignment';
export * from './checklistTemplate';
export * from './mapBounds';
export * from './planSiteReminders';
export * from './site';
export * from './siteCommands';
export * from './siteProgress';
