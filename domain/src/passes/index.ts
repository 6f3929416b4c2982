export * from './passCommands';
export * from './passVerdict';
export * from './visitPass';
