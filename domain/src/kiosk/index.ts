export * from './kioskSettings';
