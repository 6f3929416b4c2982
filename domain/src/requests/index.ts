export * from './createRequestSearch';
export * from './requestCommands';
export * from './requestFieldValues';
export * from './requestType';
export * from './serviceRequest';
