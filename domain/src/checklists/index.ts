export * from './checklistAnalytics';
export * from './checklistAnswers';
export * from './checklistCommands';
export * from './checklistRun';
export * from './todayChecklists';
