export * from './delivery';
export * from './deliveryCommands';
