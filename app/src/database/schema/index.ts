export * from './counters';
export * from './deviceState';
export * from './forms';
export * from './responses';
