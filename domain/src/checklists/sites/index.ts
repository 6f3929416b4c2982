export * from './checklist';
export * from './checklistAssignment';
export * from './checklistTemplate';
export * from './mapBounds';
export * from './selectReminderSites';
export * from './site';
export * from './siteCommands';
export * from './siteProgress';
