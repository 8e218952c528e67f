export * from './exitPin';
export * from './getIdleWarningSeconds';
export * from './getLaunchReadiness';
export * from './kioskSettings';
