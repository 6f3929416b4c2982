export * from './attendance';
export * from './checkPoint';
export * from './markSequence';
export * from './shift';
export * from './timeCommands';
export * from './timeMark';
export * from './workDays';
