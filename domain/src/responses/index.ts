export * from './buildResponse';
export * from './buildSearchText';
export * from './listCounterKeys';
export * from './pendingResponse';
export * from './response';
export * from './responseFilter';
