export * from './call';
export * from './callCommands';
