export * from './localDate';
export * from './zonedTime';
