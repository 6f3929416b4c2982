export * from './task';
export * from './taskCommands';
export * from './taskGroups';
