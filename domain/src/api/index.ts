export * from './apiError';
export * from './billing';
export * from './draftResponse';
export * from './signIn';
