export * from './queueCommands';
export * from './queueRules';
export * from './ticket';
