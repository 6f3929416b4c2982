export * from './salesReport';
export * from './salesSummary';
