export * from './kitchenBoard';
export * from './kitchenCommands';
export * from './kitchenStages';
export * from './sortStopList';
