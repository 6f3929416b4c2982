export * from './photo';
export * from './photoAccess';
